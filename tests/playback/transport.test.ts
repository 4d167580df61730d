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

  test('every player loops, without external playback', async () => {
    const { nativeAudio } = await startNight({ mix: STORM_FAN });
    const settings = nativeAudio.players.map(({ loop, options }) => [
      loop,
      options.allowsExternalPlayback,
    ]);
    expect(settings).toEqual(Array(4).fill([true, false]));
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

  test('a slow load delays the ramp, so that the sound does not jump in', async () => {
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
    for (const tap of [
      pause,
      play,
      requestStop,
      () => playSound('pink-noise'),
      pause,
      () => playMix(STORM_FAN),
    ]) {
      tap();
      device.step(30);
    }
    await device.advance(SECOND_MS);
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
    expect(device.nativeAudio.players).toHaveLength(4);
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

describe('previews', () => {
  test('a preview plays at fader 50 without a session', async () => {
    const device = await launchDevice();
    device.playback.playPreview('box-fan');
    await device.advance(SECOND_MS);
    expect(device.getVolumes()).toEqual({ 'box-fan': matchVolume('box-fan', { fader: 50 }) });
    expect([device.playback.session, device.preferences.lastSelection, device.log.entries]).toEqual(
      [null, null, []],
    );
  });

  test('a preview ducks the session for 10 seconds', async () => {
    const device = await startNight();
    device.playback.playPreview('box-fan');
    await device.advance(9 * SECOND_MS);
    expect(device.getVolumes()[RAIN]).toBeLessThan(getExpectedVolume(RAIN) / 4);

    await device.advance(2 * SECOND_MS);
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
  });

  test('a second preview replaces the first', async () => {
    const device = await launchDevice();
    device.playback.playPreview('box-fan');
    await device.advance(8 * SECOND_MS);
    device.playback.playPreview('heartbeat');
    await device.advance(8 * SECOND_MS);
    expect(Object.keys(device.getVolumes())).toEqual(['heartbeat']);
  });

  test('locking the phone ends a preview', async () => {
    const device = await startNight();
    device.playback.playPreview('box-fan');
    await device.advance(SECOND_MS);
    await device.lock();
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
  });
});

describe('failures', () => {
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

  test('when every layer fails the session pauses, and Play tries again', async () => {
    const device = await launchDevice();
    device.nativeAudio.remainingLoadFailures.set(RAIN, 2);
    device.playback.play();
    await device.advance(2 * SECOND_MS);
    expect(device.playback.phase).toBe('paused');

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
    expect([device.playback.phase, device.getVolumes()]).toEqual(['paused', {}]);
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
});
