import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  BIRDSONG,
  matchVolume,
  RAIN,
  saveWake,
  SHORT_TIMER,
  startLockedNight,
  startNight,
} from '../support/scenarios';
import type { TestDevice } from '../support/testDevice';

const STEP_MS = 20 * SECOND_MS;
const FULL_BIRDSONG = { [BIRDSONG]: matchVolume(BIRDSONG, { fader: 60 }) };
const HALF_BIRDSONG = { [BIRDSONG]: matchVolume(BIRDSONG, { fader: 30 }) };
const STEADY_RAIN = { [RAIN]: matchVolume(RAIN) };
const LOUD_RAIN = { [RAIN]: matchVolume(RAIN, { masterLevel: 97.5 }) };

async function getVolumesAt(device: TestDevice, time: string) {
  await device.advanceTo(time, STEP_MS);
  device.nativeAudio.lockScreenPlayer?.emitStatus();
  await device.flush();
  return device.getVolumes();
}

describe('styles', () => {
  test.each([
    {
      style: 'birdsong',
      timer: undefined,
      before: STEADY_RAIN,
      midway: { ...STEADY_RAIN, ...HALF_BIRDSONG },
      after: { ...STEADY_RAIN, ...FULL_BIRDSONG },
    },
    {
      style: 'birdsong',
      timer: SHORT_TIMER,
      before: {},
      midway: HALF_BIRDSONG,
      after: FULL_BIRDSONG,
    },
    {
      style: 'louder',
      timer: undefined,
      before: STEADY_RAIN,
      midway: { [RAIN]: matchVolume(RAIN, { masterLevel: 86.25 }) },
      after: LOUD_RAIN,
    },
    {
      style: 'louder',
      timer: SHORT_TIMER,
      before: {},
      midway: { [RAIN]: matchVolume(RAIN, { masterLevel: 48.75 }) },
      after: LOUD_RAIN,
    },
    {
      style: 'none',
      timer: undefined,
      before: STEADY_RAIN,
      midway: STEADY_RAIN,
      after: STEADY_RAIN,
    },
    { style: 'none', timer: SHORT_TIMER, before: {}, midway: {}, after: {} },
  ] as const)(
    '$style with timer $timer.minutes rises from 6:25 to 6:45 and holds',
    async ({ style, timer, before, midway, after }) => {
      const device = await startLockedNight({ timer, wake: { style } });
      expect(await getVolumesAt(device, '06:24:59')).toEqual(before);
      expect(await getVolumesAt(device, '06:35')).toEqual(midway);
      expect(await getVolumesAt(device, '06:45')).toEqual(after);
      expect(await getVolumesAt(device, '08:00')).toEqual(after);
    },
  );

  test('Louder stops at level 100 and leaves the saved level alone', async () => {
    const device = await startLockedNight({ wake: { style: 'louder' } });
    device.preferences.update({ masterLevel: 90 });
    expect(await getVolumesAt(device, '06:45')).toEqual({
      [RAIN]: matchVolume(RAIN, { masterLevel: 100 }),
    });
    expect(device.preferences.masterLevel).toBe(90);
  });

  test('birdsong that fails to load is replaced by Louder', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    device.nativeAudio.remainingLoadFailures.set(BIRDSONG, 2);
    expect(await getVolumesAt(device, '06:45')).toEqual(LOUD_RAIN);
  });

  test('Louder is replaced by birdsong when every layer fails', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: { style: 'louder' } });
    device.nativeAudio.remainingLoadFailures.set(RAIN, 2);
    expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
  });
});

describe('with the timer', () => {
  test('after the fade only the control player runs', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    await device.advanceTo('03:00', STEP_MS);
    expect(device.playback.phase).toBe('standby');
    expect(device.nativeAudio.players).toMatchObject([{ source: 'silence', isPlaying: true }]);
  });

  test('standby does not count as played time', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    await device.advanceTo('06:50', STEP_MS);
    device.playback.requestStop();
    expect(device.log.entries).toMatchObject([{ endReason: 'wake', playedSec: (17 + 25) * 60 }]);
  });

  test('a fade that overlaps the window continues under the birdsong', async () => {
    const device = await startLockedNight({
      timer: { ...SHORT_TIMER, fadeMin: 10 },
      wake: { time: '23:40' },
    });
    expect(await getVolumesAt(device, '23:24')).toEqual({
      [RAIN]: matchVolume(RAIN, { fadeDb: -54 }),
      [BIRDSONG]: matchVolume(BIRDSONG, { fader: 12 }),
    });
  });

  test('Louder rises from the gain that an overlapping fade has reached', async () => {
    const device = await startLockedNight({
      timer: { ...SHORT_TIMER, fadeMin: 10 },
      wake: { time: '23:40', style: 'louder' },
    });
    expect(await getVolumesAt(device, '23:20')).toEqual({
      [RAIN]: matchVolume(RAIN, { fadeDb: -30 }),
    });
    expect(await getVolumesAt(device, '23:40')).toEqual(LOUD_RAIN);
  });

  test('a deadline inside the window starts no fade', async () => {
    const device = await startLockedNight({
      timer: SHORT_TIMER,
      wake: { time: '23:30', style: 'none' },
    });
    expect(await getVolumesAt(device, '23:29')).toEqual(STEADY_RAIN);
  });

  test('turning the wake off starts a suppressed fade from its beginning', async () => {
    const device = await startNight({ timer: SHORT_TIMER, wake: { time: '23:30', style: 'none' } });
    await device.advanceTo('23:25');
    await saveWake(device, { enabled: false });
    expect(await getVolumesAt(device, '23:26')).toEqual({
      [RAIN]: matchVolume(RAIN, { fadeDb: -30 }),
    });
  });

  test('turning the wake off in standby ends the session', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    await device.advanceTo('01:00', STEP_MS);
    await saveWake(device, { enabled: false });
    expect(device.log.entries).toMatchObject([{ endReason: 'timer', playedSec: 17 * 60 }]);
  });

  test('saving a timer in standby brings no sound back', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    await device.advanceTo('01:00', STEP_MS);
    device.playback.saveTimer(SHORT_TIMER);
    expect(await getVolumesAt(device, '01:01')).toEqual({});
  });
});

describe('the wake time', () => {
  test('under 20 minutes away, the ramp uses the remaining time', async () => {
    const device = await startLockedNight({ wake: { time: '23:10' } });
    expect(await getVolumesAt(device, '23:05')).toEqual({ ...STEADY_RAIN, ...HALF_BIRDSONG });
  });

  test.each([
    {
      name: 'earlier than now is the next day',
      now: '2027-01-09T23:00-05:00',
      time: '22:30',
      dueAt: '2027-01-10T22:30-05:00',
    },
    {
      name: 'skipped by daylight saving is the shifted time',
      now: '2027-03-13T23:00-05:00',
      time: '02:30',
      dueAt: '2027-03-14T03:30-04:00',
    },
    {
      name: 'after the skipped hour is on the new clock',
      now: '2027-03-13T23:00-05:00',
      time: '06:45',
      dueAt: '2027-03-14T06:45-04:00',
    },
    {
      name: 'repeated by daylight saving is the first one',
      now: '2027-11-06T23:00-04:00',
      time: '01:30',
      dueAt: '2027-11-07T01:30-04:00',
    },
    {
      name: 'after the repeated hour is on the new clock',
      now: '2027-11-06T23:00-04:00',
      time: '06:45',
      dueAt: '2027-11-07T06:45-05:00',
    },
  ])('a time $name', async ({ now, time, dueAt }) => {
    const device = await startLockedNight({
      now: Date.parse(now),
      timer: SHORT_TIMER,
      wake: { time },
    });
    await device.advance(Date.parse(dueAt) - 10 * MINUTE_MS - device.clock.now(), MINUTE_MS);
    expect(device.getVolumes()).toEqual(HALF_BIRDSONG);
  });

  test('a repeated time that was stopped does not sound again', async () => {
    const device = await startLockedNight({
      now: Date.parse('2027-11-07T01:00-04:00'),
      wake: { time: '01:30' },
    });
    await device.advance(35 * MINUTE_MS, STEP_MS);
    device.playback.requestStop();
    device.playback.play();
    await device.advance(HOUR_MS, STEP_MS);
    expect(device.getVolumes()).toEqual(STEADY_RAIN);
  });

  test('a time-zone change moves the wake to the new local time', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    device.clock.setTimeZone('America/Chicago');
    expect(await getVolumesAt(device, '07:24')).toEqual({});
    expect(await getVolumesAt(device, '07:45')).toEqual(FULL_BIRDSONG);
  });

  test('a time-zone change that skips the wake time wakes within minutes', async () => {
    const device = await startLockedNight({ timer: SHORT_TIMER, wake: {} });
    await device.advanceTo('06:00', STEP_MS);
    device.clock.setTimeZone('America/Halifax');
    expect(await getVolumesAt(device, '06:03')).toEqual(FULL_BIRDSONG);
  });
});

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

test('a snooze does not cover the wake time after the clock is set back', async () => {
  const device = await startLockedNight({ wake: {} });
  await device.advanceTo('06:46', STEP_MS);
  device.playback.pause();
  device.clock.move(-HOUR_MS);
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});

test('on iOS the wake survives a call that ends without resume', async () => {
  const device = await startLockedNight({ platform: 'ios', wake: {} });
  device.nativeAudio.beginCall();
  await device.advance(MINUTE_MS);
  device.nativeAudio.endCall({ shouldResume: false });
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});

describe('a session left open all day', () => {
  test.each(['none', 'birdsong'] as const)(
    'with an unstopped %s wake gives way to a session with the next wake',
    async (style) => {
      const device = await startLockedNight({
        timer: SHORT_TIMER,
        wake: { style, backstopEnabled: true },
      });
      await device.advanceTo('22:30', HOUR_MS);
      device.playback.playSound('box-fan');
      await device.flush();

      const nextWakeAt = device.getNextInstant('06:45');
      expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(nextWakeAt);
      expect(device.alarmScheduler.getScheduledTimes()).toEqual([nextWakeAt]);
    },
  );

  test("in standby after a morning nap does not take over the night's log entry", async () => {
    const device = await startLockedNight({
      now: Date.parse('2027-01-09T10:00-05:00'),
      timer: SHORT_TIMER,
      wake: {},
    });
    await device.advanceTo('22:30', HOUR_MS);
    device.playback.play();
    expect(device.log.entries).toMatchObject([
      { endReason: null },
      { endReason: 'timer', playedSec: 17 * 60 },
    ]);
  });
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

describe('Stop with a wake pending', () => {
  test('keeping the wake leaves silence, then the wake', async () => {
    const device = await startNight({ wake: {} });
    device.playback.requestStop();
    device.playback.resolveStopRequest('keepWake');
    await device.lock();
    expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
  });

  test('removing the last layer and keeping a Louder wake still has a sound to raise', async () => {
    const device = await startNight({ wake: { style: 'louder' } });
    device.playback.removeLayer(RAIN);
    device.playback.resolveStopRequest('keepWake');
    await device.lock();
    expect(await getVolumesAt(device, '06:45')).toEqual(LOUD_RAIN);
  });

  test('a skipped wake does not re-arm that night, and Play says so', async () => {
    const device = await startNight({ wake: {} });
    device.playback.requestStop();
    device.playback.resolveStopRequest('skipWake');
    device.playback.play();
    expect(device.playback.session?.wake).toBeNull();
    expect(device.messageTexts).toEqual([expect.stringContaining('skipped')]);
  });

  test('a skipped wake arms again the next night', async () => {
    const device = await startNight({ wake: {} });
    device.playback.requestStop();
    device.playback.resolveStopRequest('skipWake');
    device.clock.move(24 * HOUR_MS);
    device.playback.play();
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(device.getNextInstant('06:45'));
  });

  test("stopping an afternoon nap does not skip the next morning's wake", async () => {
    const device = await startNight({ now: Date.parse('2027-01-09T14:00-05:00'), wake: {} });
    device.playback.requestStop();
    device.playback.resolveStopRequest('skipWake');
    device.clock.move(9 * HOUR_MS);
    device.playback.play();
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(device.getNextInstant('06:45'));
  });
});
