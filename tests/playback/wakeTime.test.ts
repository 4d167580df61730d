import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { SHORT_TIMER, startLockedNight } from '../support/scenarios';
import { FULL_BIRDSONG, getVolumesAt, HALF_BIRDSONG, STEADY_RAIN, STEP_MS } from './wakeVolumes';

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

test('a snooze does not cover the wake time after the clock is set back', async () => {
  const device = await startLockedNight({ wake: {} });
  await device.advanceTo('06:46', STEP_MS);
  device.playback.pause();
  device.clock.move(-HOUR_MS);
  expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
});
