import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  matchStormFanVolumes,
  matchVolume,
  RAIN,
  startLockedNight,
  startNight,
  STORM_FAN,
} from '../support/scenarios';
import { launchDevice } from '../support/testDevice';

test('a player that fails once is recreated without a message', async () => {
  const device = await launchDevice();
  device.nativeAudio.remainingLoadFailures.set('box-fan', 1);
  device.playback.playMix(STORM_FAN);
  await device.advance(2 * SECOND_MS);
  expect(device.getVolumes()).toEqual(matchStormFanVolumes());
  expect(device.messageTexts).toEqual([]);
});

test('two failures of each player minutes apart do not end the night', async () => {
  const device = await startLockedNight({ mix: STORM_FAN });
  for (let index = 0; index < 2; index += 1) {
    device.nativeAudio.players.forEach((player) => player.fail());
    await device.advance(2 * MINUTE_MS);
  }
  expect(device.getVolumes()).toEqual(matchStormFanVolumes());
});

test('a player that fails twice is named, and the other layers continue', async () => {
  const device = await launchDevice();
  device.nativeAudio.remainingLoadFailures.set('box-fan', 2);
  device.playback.playMix(STORM_FAN);
  await device.advance(2 * SECOND_MS);
  expect(Object.keys(device.getVolumes())).toEqual([RAIN, 'heartbeat']);
  expect(device.messageTexts).toEqual([expect.stringContaining('Box Fan')]);
});

test('the session pauses when every layer fails', async () => {
  const device = await launchDevice();
  device.nativeAudio.remainingLoadFailures.set(RAIN, 2);
  device.playback.play();
  await device.advance(2 * SECOND_MS);
  expect(device.playback.phase).toBe('paused');
});

test('Play tries again after every layer has failed', async () => {
  const device = await launchDevice();
  device.nativeAudio.remainingLoadFailures.set(RAIN, 2);
  device.playback.play();
  await device.advance(2 * SECOND_MS);

  device.playback.play();
  await device.advance(2 * SECOND_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
});

test('lock-screen Play tries again after every layer has failed', async () => {
  const device = await startLockedNight();
  device.nativeAudio.remainingLoadFailures.set('box-fan', 2);
  device.playback.playSound('box-fan');
  await device.advance(2 * SECOND_MS);
  device.nativeAudio.pressLockScreenPlay();
  await device.flush();
  expect(Object.keys(device.getVolumes())).toEqual(['box-fan']);
});

test('removing the last playable layer tries the failed layer again', async () => {
  const device = await startNight();
  device.nativeAudio.remainingLoadFailures.set('box-fan', 2);
  device.playback.addLayer('box-fan');
  await device.advance(SECOND_MS);
  device.playback.removeLayer(RAIN);
  await device.advance(SECOND_MS);
  expect(Object.keys(device.getVolumes())).toEqual(['box-fan']);
});

test('an exception from creating a player is reported like a load error', async () => {
  const device = await startNight();
  jest.spyOn(device.nativeAudio, 'createAudioPlayer').mockImplementation(() => {
    throw new Error('No decoder is available.');
  });
  device.playback.addLayer('box-fan');
  await device.advance(SECOND_MS);
  expect(device.playback.failedSoundIds).toEqual(['box-fan']);
});

test('a control player that fails twice pauses the session, with a message', async () => {
  const device = await launchDevice();
  device.nativeAudio.remainingLoadFailures.set('silence', 2);
  device.playback.play();
  await device.advance(2 * SECOND_MS);
  expect(device.playback.phase).toBe('paused');
  expect(device.getVolumes()).toEqual({});
  expect(device.messageTexts).toEqual([expect.stringContaining('Press Play to try again')]);
});

test('a refused first play shows as paused', async () => {
  const device = await launchDevice();
  device.nativeAudio.isPlayRefused = true;
  device.playback.play();
  await device.advance(4 * SECOND_MS);
  expect(device.playback.phase).toBe('paused');
});

test('a refused resume shows as paused, although no status event reports it', async () => {
  const device = await startNight();
  device.playback.pause();
  await device.advance(SECOND_MS);
  device.nativeAudio.isPlayRefused = true;
  device.nativeAudio.loadDelayMs = MINUTE_MS;
  device.playback.play();
  await device.advance(4 * SECOND_MS);
  expect(device.playback.phase).toBe('paused');
});
