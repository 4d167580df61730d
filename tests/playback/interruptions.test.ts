import type { FakeNativeAudio } from '@/dev/audio.fake';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  matchStormFanVolumes,
  matchVolume,
  RAIN,
  SHORT_TIMER,
  startLockedNight,
  startNight,
  STORM_FAN,
} from '../support/scenarios';
import { BEDTIME } from '../support/testDevice';

const SYSTEM_PAUSES: Record<string, (audio: FakeNativeAudio) => void> = {
  'a lock-screen pause': (audio) => audio.pressLockScreenPause(),
  'a headset button that reaches one layer': (audio) => audio.pressHeadsetPause(),
  'headphone removal': (audio) => audio.removeHeadphones(),
  'a call': (audio) => audio.beginCall(),
  'another app': (audio) => audio.playOtherApp(),
};

describe.each(['android', 'ios', 'unpatched'] as const)('on %s', (platform) => {
  test.each(Object.keys(SYSTEM_PAUSES))(
    '%s silences every layer and shows as paused',
    async (cause) => {
      const device = await startLockedNight({ platform, mix: STORM_FAN });
      SYSTEM_PAUSES[cause](device.nativeAudio);
      await device.advance(MINUTE_MS);
      expect(device.playback.phase).toBe('paused');
      expect(device.getVolumes()).toEqual({});
    },
  );

  test('lock-screen Play brings every layer back', async () => {
    const device = await startLockedNight({ platform, mix: STORM_FAN });
    device.nativeAudio.pressLockScreenPause();
    await device.advance(MINUTE_MS);
    device.nativeAudio.pressLockScreenPlay();
    await device.flush();
    expect(device.playback.phase).toBe('playing');
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
  });

  test('every layer returns when the system resumes after a call', async () => {
    const device = await startLockedNight({ platform, mix: STORM_FAN });
    device.nativeAudio.beginCall();
    await device.advance(45 * MINUTE_MS);
    device.nativeAudio.endCall({ shouldResume: true });
    await device.flush();
    expect(device.playback.phase).toBe('playing');
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
  });

  test('a call that ends during the fade resumes at the faded volume', async () => {
    const device = await startLockedNight({ platform, timer: SHORT_TIMER });
    device.nativeAudio.beginCall();
    await device.advanceTo('23:16');
    device.nativeAudio.endCall({ shouldResume: true });
    await device.flush();
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { fadeDb: -30 }) });
  });

  test('a call that outlasts the timer ends the session without sound', async () => {
    const device = await startLockedNight({ platform, timer: SHORT_TIMER });
    device.nativeAudio.beginCall();
    await device.advanceTo('23:30');
    device.nativeAudio.endCall({ shouldResume: true });
    await device.flush();
    expect(device.nativeAudio.players).toEqual([]);
    expect(device.log.entries).toMatchObject([{ endReason: 'timer', playedSec: 2 }]);
  });

  test('a call without resume closes as interrupted when the app opens 30 minutes later', async () => {
    const device = await startLockedNight({ platform });
    await device.advanceTo('23:05');
    device.nativeAudio.beginCall();
    await device.advance(MINUTE_MS);
    device.nativeAudio.endCall({ shouldResume: false });
    await device.advanceTo('23:35');
    await device.unlock();
    expect(device.log.entries).toMatchObject([
      { endReason: 'interrupted', endedAt: BEDTIME + 5 * MINUTE_MS },
    ]);
  });

  test('Play during a call takes effect when the call ends', async () => {
    const device = await startNight({ platform });
    device.nativeAudio.beginCall();
    await device.flush();
    device.playback.play();
    await device.flush();
    device.nativeAudio.endCall({ shouldResume: true });
    await device.advance(SECOND_MS);
    expect(device.playback.phase).toBe('playing');
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
  });

  test('Play during a call does not stay shown as playing', async () => {
    const device = await startNight({ platform });
    device.nativeAudio.beginCall();
    await device.flush();
    device.playback.play();
    await device.advance(4 * SECOND_MS);
    expect(device.playback.phase).toBe('paused');
    expect(device.getVolumes()).toEqual({});
  });
});

test.each([
  { minutes: 29, endReason: null },
  { minutes: 30, endReason: 'user' },
])(
  'opening the app $minutes minutes after an in-app pause gives endReason $endReason',
  async ({ minutes, endReason }) => {
    const device = await startNight();
    device.playback.pause();
    await device.lock();
    await device.advance(minutes * MINUTE_MS);
    await device.unlock();
    expect(device.log.entries).toMatchObject([{ endReason }]);
  },
);

test('a pause in the app just as a call begins stays paused after the call', async () => {
  const device = await startNight({ platform: 'ios' });
  device.nativeAudio.beginCall();
  device.playback.pause();
  await device.advance(MINUTE_MS);
  device.nativeAudio.endCall({ shouldResume: true });
  await device.advance(MINUTE_MS);
  expect(device.playback.phase).toBe('paused');
  expect(device.getVolumes()).toEqual({});
});

describe('an iOS media services reset', () => {
  test('leaves every layer playing at its own volume', async () => {
    const device = await startLockedNight({ platform: 'ios', mix: STORM_FAN, wake: {} });
    device.nativeAudio.resetMediaServices();
    await device.flush();
    expect(device.playback.phase).toBe('playing');
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
  });

  test('leaves no player at volume 1, even if its first event is unmarked', async () => {
    const device = await startLockedNight({ platform: 'unpatched', mix: STORM_FAN });
    device.nativeAudio.resetMediaServices();
    await device.flush();
    expect(Object.values(device.getVolumes())).not.toContain(1);
  });

  test('does not disturb a fade', async () => {
    const device = await startLockedNight({ platform: 'ios', timer: SHORT_TIMER });
    await device.advanceTo('23:15:30');
    device.nativeAudio.resetMediaServices();
    await device.advanceTo('23:16');
    expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { fadeDb: -30 }) });
  });

  test('leaves a paused session paused', async () => {
    const device = await startLockedNight({ platform: 'ios' });
    device.nativeAudio.removeHeadphones();
    await device.flush();
    device.nativeAudio.resetMediaServices();
    await device.advance(MINUTE_MS);
    expect(device.playback.phase).toBe('paused');
    expect(device.getVolumes()).toEqual({});
  });
});
