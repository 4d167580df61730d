import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { matchVolume, RAIN, SHORT_TIMER, startLockedNight, startNight } from '../support/scenarios';
import { BEDTIME } from '../support/testDevice';

test('"All night" is still at full volume after 13 hours', async () => {
  const device = await startLockedNight();
  await device.advance(13 * HOUR_MS, MINUTE_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
});

test.each([
  ['23:15:00', 0],
  ['23:16:00', -30],
  ['23:16:59', -59.5],
])('at %s a 2-minute fade that starts at 23:15 is at %d dB', async (time, fadeDb) => {
  const device = await startLockedNight({ timer: SHORT_TIMER });
  await device.advanceTo(time);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { fadeDb }) });
});

test('the end of the fade releases every player', async () => {
  const device = await startLockedNight({ timer: SHORT_TIMER });
  await device.advanceTo('23:17');
  expect(device.nativeAudio.players).toEqual([]);
});

test('one late tick logs the same end as punctual ticks', async () => {
  const device = await startLockedNight({ timer: SHORT_TIMER });
  await device.advance(HOUR_MS, HOUR_MS);
  expect(device.log.entries).toMatchObject([
    { endedAt: BEDTIME + 17 * MINUTE_MS, playedSec: 17 * 60, endReason: 'timer' },
  ]);
});

test('changing the sound continues the session and its timer', async () => {
  const device = await startNight({ timer: SHORT_TIMER });
  await device.advanceTo('23:15:30');
  device.playback.playSound('box-fan');
  await device.advanceTo('23:16');
  expect(device.getVolumes()).toEqual({ 'box-fan': matchVolume('box-fan', { fadeDb: -30 }) });
});

test('pausing does not move the deadline', async () => {
  const device = await startNight({ timer: SHORT_TIMER });
  device.playback.pause();
  await device.advanceTo('23:10');
  device.playback.play();
  expect(device.playback.session?.fadeStartAt).toBe(BEDTIME + 15 * MINUTE_MS);
});

test('Play after the timer has run out starts at full volume with a new deadline', async () => {
  const device = await startNight({ timer: SHORT_TIMER });
  device.playback.pause();
  await device.advanceTo('23:20');
  device.playback.play();
  await device.advance(SECOND_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
  expect(device.playback.session?.fadeStartAt).toBe(BEDTIME + 35 * MINUTE_MS);
});

test.each([
  { savedAt: '23:10', fadeStartMin: 30, origin: 'play start' },
  { savedAt: '23:40', fadeStartMin: 70, origin: 'the save' },
])('a 30-minute timer saved at $savedAt counts from $origin', async ({ savedAt, fadeStartMin }) => {
  const device = await startNight();
  await device.advanceTo(savedAt);
  device.playback.saveTimer({ mode: 'duration', minutes: 30, fadeMin: 5 });
  expect(device.playback.session?.fadeStartAt).toBe(BEDTIME + fadeStartMin * MINUTE_MS);
});

test('saving a timer during the fade ramps the volume back', async () => {
  const device = await startNight({ timer: SHORT_TIMER });
  await device.advanceTo('23:16');
  device.playback.saveTimer(SHORT_TIMER);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { fadeDb: -30 }) });

  await device.advance(SECOND_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
});

test('setting the clock back does not raise a fading volume', async () => {
  const device = await startLockedNight({ timer: SHORT_TIMER });
  await device.advanceTo('23:16');
  device.clock.move(-HOUR_MS);
  await device.advance(SECOND_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN, { fadeDb: -30 }) });
});

test('the next session uses the default timer again', async () => {
  const device = await startNight({ timer: SHORT_TIMER });
  device.playback.requestStop();
  device.playback.play();
  expect(device.playback.session?.timer.mode).toBe('allNight');
});
