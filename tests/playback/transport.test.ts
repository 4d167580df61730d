import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  getExpectedVolume,
  matchStormFanVolumes,
  matchVolume,
  RAIN,
  startLockedNight,
  startNight,
  STORM_FAN,
} from '../support/scenarios';
import { launchDevice } from '../support/testDevice';

describe('starting', () => {
  test('the audio mode allows background playback and keeps other apps paused', async () => {
    const device = await launchDevice();
    expect(device.nativeAudio.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    });
  });

  test('each layer plays at its fader times its gain times the master gain', async () => {
    const device = await startNight({ mix: STORM_FAN });
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
  });

  test('every player loops', async () => {
    const { nativeAudio } = await startNight({ mix: STORM_FAN });
    expect(nativeAudio.players.map(({ loop }) => loop)).toEqual(Array(4).fill(true));
  });

  test('no player allows external playback', async () => {
    const { nativeAudio } = await startNight({ mix: STORM_FAN });
    const settings = nativeAudio.players.map(({ options }) => options.allowsExternalPlayback);
    expect(settings).toEqual(Array(4).fill(false));
  });

  test('the lock screen shows the name of what plays, on the same control player', async () => {
    const device = await startNight();
    const controlPlayer = device.nativeAudio.lockScreenPlayer;

    device.playback.playMix(STORM_FAN);

    expect(controlPlayer).toMatchObject({
      source: 'silence',
      lockScreenMetadata: { title: 'Storm fan' },
    });
  });
});

describe('ramps', () => {
  test('a sound starts from silence and is at half power after 250 ms', async () => {
    const device = await launchDevice();
    device.playback.play();
    await device.flush();
    expect(device.getVolumes()).toEqual({ [RAIN]: 0 });

    await device.advance(250);
    expect(device.getVolumes()[RAIN]).toBeCloseTo(getExpectedVolume(RAIN) * Math.SQRT1_2);
  });

  test('a change of sound keeps the power constant', async () => {
    const device = await startNight();
    device.playback.playSound('box-fan');
    await device.advance(125);

    const powers = Object.entries(device.getVolumes()).map(
      ([id, volume]) => (volume / getExpectedVolume(id)) ** 2,
    );
    expect(powers).toEqual([expect.closeTo(0.854), expect.closeTo(0.146)]);
  });

  test('a slow load delays the ramp, so that the sound does not start at full volume', async () => {
    const device = await launchDevice();
    device.nativeAudio.loadDelayMs = 2 * SECOND_MS;
    device.playback.play();
    await device.advance(2 * SECOND_MS, 25);
    expect(device.getVolumes()).toEqual({ [RAIN]: 0 });
  });

  test('locking the phone during a ramp applies the final volume', async () => {
    const device = await launchDevice();
    device.playback.play();
    await device.advance(100);
    await device.lock();
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
  });

  test('locking the phone right after Stop releases every player', async () => {
    const device = await startNight();
    device.playback.requestStop();
    await device.lock();
    expect(device.nativeAudio.players).toEqual([]);
  });

  test('rapid taps leave exactly the expected players', async () => {
    const device = await startNight();
    const { pause, play, playMix, playSound, requestStop } = device.playback;
    for (const runAction of [
      pause,
      play,
      requestStop,
      () => playSound('pink-noise'),
      pause,
      () => playMix(STORM_FAN),
    ]) {
      runAction();
      device.step(30);
    }
    await device.advance(SECOND_MS);
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
    expect(device.nativeAudio.players).toHaveLength(4);
  });

  test.each([100, 475, 500, 1000])(
    'Play %d ms after Stop brings every layer back',
    async (delayMs) => {
      const device = await startNight({ mix: STORM_FAN });
      device.playback.requestStop();
      await device.advance(delayMs, 25);
      device.playback.play();
      await device.advance(SECOND_MS, 25);
      expect(device.getVolumes()).toEqual(matchStormFanVolumes());
    },
  );

  test('Play during the ramp of Stop keeps the same players', async () => {
    const device = await startNight({ mix: STORM_FAN });
    device.playback.requestStop();
    await device.advance(475, 25);
    device.playback.play();
    await device.advance(SECOND_MS, 25);
    expect(device.nativeAudio.createdPlayers).toHaveLength(4);
  });

  test('status events from before a pause and a play do not pause the session', async () => {
    const device = await startNight();
    device.playback.pause();
    device.playback.play();
    await device.advance(SECOND_MS);
    expect(device.playback.phase).toBe('playing');
  });
});

describe('levels', () => {
  test('the master level applies at once', async () => {
    const device = await startNight();
    device.preferences.updateUnsaved({ masterLevel: 30 });
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { masterLevel: 30 }) });
  });

  test('a fader writes the volume of its own player only', async () => {
    const device = await startNight({ mix: STORM_FAN });
    device.nativeAudio.volumeWriteCount = 0;
    device.playback.setLayerVolume('box-fan', 90);
    expect(device.getVolumes()['box-fan']).toEqual(matchVolume('box-fan', { fader: 90 }));
    expect(device.nativeAudio.volumeWriteCount).toBe(1);
  });

  test('a muted layer keeps its player at volume 0', async () => {
    const device = await startNight({ mix: STORM_FAN });
    device.playback.toggleLayerMuted('box-fan');
    await device.advance(SECOND_MS);
    expect(device.getVolumes()).toEqual({ ...matchStormFanVolumes(), 'box-fan': 0 });
  });

  test('steady playback publishes no state', async () => {
    const device = await startLockedNight({ mix: STORM_FAN });
    await device.advance(15 * MINUTE_MS);
    const listener = jest.fn();
    Object.values(device.stores).forEach((store) => store.subscribe(listener));

    await device.advance(60 * MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
