import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  matchStormFanVolumes,
  RAIN,
  startLockedNight,
  startNight,
  STORM_FAN,
} from '../support/scenarios';
import { BEDTIME, launchDevice, type TestDevice } from '../support/testDevice';

async function playSoundAndStop(device: TestDevice, soundId: string, durationMin: number) {
  device.playback.playSound(soundId);
  await device.advance(durationMin * MINUTE_MS, 10 * SECOND_MS);
  device.playback.requestStop();
}

async function playSavedStormFan(device: TestDevice) {
  await device.mixes.saveMix(STORM_FAN);
  device.playback.playMix(STORM_FAN);
  device.playback.requestStop();
}

function getLoggedNames(device: TestDevice) {
  return device.log.entries[0].selections.map(({ name }) => name);
}

function getStoredLogKeys(device: TestDevice) {
  return [...device.disk.keys()].filter((key) => /sessions|heartbeats/.test(key));
}

describe('the last selection', () => {
  test.each([
    { firstMin: 5, secondMin: 1, expectedId: 'heartbeat' },
    { firstMin: 10, secondMin: 9, expectedId: 'box-fan' },
    { firstMin: 10, secondMin: 10, expectedId: 'heartbeat' },
  ])(
    'is $expectedId after $firstMin min of box-fan and $secondMin min of heartbeat',
    async ({ firstMin, secondMin, expectedId }) => {
      const device = await launchDevice();
      await playSoundAndStop(device, 'box-fan', firstMin);
      await playSoundAndStop(device, 'heartbeat', secondMin);
      expect(device.preferences.lastSelection?.selection.refId).toBe(expectedId);
    },
  );

  test('is selected after a force-quit, with its last fader positions', async () => {
    const device = await startNight({ mix: STORM_FAN });
    device.playback.setLayerVolume('box-fan', 70);
    await device.advance(MINUTE_MS);
    await device.relaunch();
    expect(device.playback.selection.layers.map(({ volume }) => volume)).toEqual([100, 70, 15]);
  });

  test('keeps a fader move that came just before a change of sound', async () => {
    const device = await startNight({ mix: STORM_FAN });
    await device.advance(11 * MINUTE_MS);
    device.playback.setLayerVolume('box-fan', 70);
    device.playback.playSound(RAIN);
    expect(device.preferences.lastSelection?.selection.layers[1].volume).toBe(70);
  });

  test('plays its stored layers after its mix is deleted, with a message', async () => {
    const device = await launchDevice();
    await playSavedStormFan(device);
    await device.mixes.deleteMix(STORM_FAN.id);
    device.playback.playLastSelection();
    await device.advance(SECOND_MS);
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
    expect(device.messageTexts).toEqual(['Mix was deleted — playing saved layers']);
  });

  test('plays under the new name of a renamed mix', async () => {
    const device = await launchDevice();
    await playSavedStormFan(device);
    await device.mixes.saveMix({ ...STORM_FAN, name: 'Gale' });
    device.playback.playLastSelection();
    expect(device.playback.selection.name).toBe('Gale');
    expect(device.messageTexts).toEqual([]);
  });
});

describe('the log', () => {
  test('lists every item of a session once', async () => {
    const device = await startNight();
    device.playback.playMix(STORM_FAN);
    device.playback.playSound(RAIN);
    expect(getLoggedNames(device)).toEqual(['Steady Rain', 'Storm fan']);
  });

  test('lists a draft under the name that it is saved with', async () => {
    const device = await startNight();
    device.playback.addLayer('box-fan');
    device.playback.linkDraftToMix(STORM_FAN);
    expect(getLoggedNames(device)).toEqual(['Steady Rain', 'Storm fan']);
  });

  test('keeps the old name of a renamed mix', async () => {
    const device = await launchDevice();
    await playSavedStormFan(device);
    await device.mixes.saveMix({ ...STORM_FAN, name: 'Gale' });
    expect(getLoggedNames(device)).toEqual(['Storm fan']);
  });

  test('closes a killed session at its last heartbeat', async () => {
    const device = await startLockedNight();
    await device.advanceTo('01:00:40');
    device.clock.move(5 * HOUR_MS);
    await device.relaunch();
    expect(device.log.entries).toMatchObject([
      { endReason: 'appKilled', endedAt: BEDTIME + 2 * HOUR_MS, playedSec: 7200 },
    ]);
  });

  test('has the played time of a session that was killed while paused', async () => {
    const device = await startLockedNight();
    await device.advanceTo('23:05:30');
    device.nativeAudio.pressLockScreenPause();
    await device.advance(HOUR_MS, MINUTE_MS);
    await device.relaunch();
    expect(device.log.entries).toMatchObject([{ playedSec: 330 }]);
  });

  test('gets one heartbeat when Play resumes a session', async () => {
    const device = await startNight();
    device.playback.pause();
    await device.advance(5 * MINUTE_MS);
    device.storage.writes.length = 0;
    device.playback.play();
    await device.flush();
    expect(device.storage.writes.filter(({ key }) => key.includes('/heartbeats/'))).toHaveLength(1);
  });

  test('does not close the running session when the app returns to the foreground', async () => {
    const device = await startNight();
    expect(device.log.entries).toMatchObject([{ endedAt: null }]);
  });

  test('is pruned on return to the foreground', async () => {
    const device = await launchDevice();
    await playSoundAndStop(device, RAIN, 1);
    await device.lock();
    device.clock.move(7 * DAY_MS);
    await device.unlock();
    expect(device.log.entries).toEqual([]);
    expect(getStoredLogKeys(device)).toEqual([]);
  });

  test('prunes a heartbeat that a kill left behind its ended session', async () => {
    const device = await startNight();
    device.storage.remainingWriteCount = 1;
    device.playback.requestStop();
    await device.flush();
    device.clock.move(8 * DAY_MS);
    await device.relaunch();
    expect(getStoredLogKeys(device)).toEqual([]);
  });
});
