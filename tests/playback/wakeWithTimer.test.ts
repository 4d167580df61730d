import {
  BIRDSONG,
  matchVolume,
  RAIN,
  saveWake,
  SHORT_TIMER,
  startLockedNight,
  startNight,
} from '../support/scenarios';
import { getVolumesAt, LOUD_RAIN, STEADY_RAIN, STEP_MS } from './wakeVolumes';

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
