import { MINUTE_MS } from '@/utils/time';

import { RAIN, saveWake, SHORT_TIMER, startLockedNight, startNight } from '../support/scenarios';
import type { TestDevice } from '../support/testDevice';
import { FULL_BIRDSONG, getVolumesAt, LOUD_RAIN, STEADY_RAIN, STEP_MS } from './wakeVolumes';

describe.each(['android', 'ios'] as const)('pauses on %s', (platform) => {
  const PAUSES: Record<string, (device: TestDevice) => void> = {
    'an in-app pause': (device) => device.playback.pause(),
    'a lock-screen pause': (device) => device.nativeAudio.pressLockScreenPause(),
    'headphone loss': (device) => device.nativeAudio.removeHeadphones(),
  };

  describe.each(Object.keys(PAUSES))('%s', (cause) => {
    test.each([
      ['03:00', '06:24'],
      ['06:30', '06:37'],
    ])('at %s is silent until %s, and the wake is on time', async (pausedAt, silentUntil) => {
      const device = await startLockedNight({ platform, wake: {} });
      await device.advanceTo(pausedAt, STEP_MS);
      PAUSES[cause](device);
      expect(await getVolumesAt(device, silentUntil)).toEqual({});
      expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
    });

    test('after the wake time is a five-minute snooze', async () => {
      const device = await startLockedNight({ platform, wake: { style: 'louder' } });
      await device.advanceTo('06:46', STEP_MS);
      PAUSES[cause](device);
      expect(await getVolumesAt(device, '06:50:59')).toEqual({});
      expect(await getVolumesAt(device, '06:52')).toEqual(LOUD_RAIN);
    });
  });

  test.each(['03:00', '06:30'])(
    'a call at %s brings no sleep sound back from standby, and the wake is on time',
    async (time) => {
      const device = await startLockedNight({ platform, timer: SHORT_TIMER, wake: {} });
      await device.advanceTo(time, STEP_MS);
      device.nativeAudio.beginCall();
      await device.advance(5 * MINUTE_MS);
      expect(device.getVolumes()).toEqual({});

      device.nativeAudio.endCall({ shouldResume: true });
      await device.advance(MINUTE_MS);
      expect(device.getVolumes()).not.toHaveProperty(RAIN);
      expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
    },
  );

  test('the wake does not take audio focus from another app', async () => {
    const device = await startLockedNight({ platform, wake: {} });
    device.nativeAudio.playOtherApp();
    await device.advanceTo('06:45', STEP_MS);
    expect(device.nativeAudio.focusOwner).toBe('otherApp');
  });
});

test('the wake is pending again once a preview takes audio focus back', async () => {
  const device = await startNight({ wake: {} });
  device.nativeAudio.playOtherApp();
  await device.flush();
  device.playback.playPreview('box-fan');
  await device.lock();
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});

test('a wake saved after a preview took audio focus back sounds', async () => {
  const device = await startNight();
  device.nativeAudio.playOtherApp();
  await device.flush();
  device.playback.playPreview('box-fan');
  await saveWake(device);
  await device.lock();
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});

test('Play restarts a control player whose last start was refused moments before', async () => {
  const device = await startNight({ wake: {} });
  device.nativeAudio.beginCall();
  await device.flush();
  device.playback.pause();
  device.nativeAudio.endCall({ shouldResume: false });
  device.playback.play();
  await device.lock();
  expect(await getVolumesAt(device, '06:45')).toEqual({ ...STEADY_RAIN, ...FULL_BIRDSONG });
});

test('on iOS the wake survives a call that ends without resume', async () => {
  const device = await startLockedNight({ platform: 'ios', wake: {} });
  device.nativeAudio.beginCall();
  await device.advance(MINUTE_MS);
  device.nativeAudio.endCall({ shouldResume: false });
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});

test.each(['android', 'ios'] as const)(
  'on %s, headphones removed during a call leave silence, then the wake',
  async (platform) => {
    const device = await startLockedNight({ platform, wake: {} });
    device.nativeAudio.beginCall();
    await device.flush();
    device.nativeAudio.removeHeadphones();
    device.nativeAudio.endCall({ shouldResume: true });
    expect(await getVolumesAt(device, '23:05')).toEqual({});
    expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
  },
);
