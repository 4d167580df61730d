import { SECOND_MS } from '@/utils/time';

import {
  BIRDSONG,
  matchVolume,
  RAIN,
  saveWake,
  SHORT_TIMER,
  startLockedNight,
  startNight,
} from '../support/scenarios';
import {
  FULL_BIRDSONG,
  getVolumesAt,
  HALF_BIRDSONG,
  LOUD_RAIN,
  STEADY_RAIN,
  STEP_MS,
} from './wakeVolumes';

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

test('Louder stops at level 100', async () => {
  const device = await startLockedNight({ wake: { style: 'louder' } });
  device.preferences.update({ masterLevel: 90 });
  expect(await getVolumesAt(device, '06:45')).toEqual({
    [RAIN]: matchVolume(RAIN, { masterLevel: 100 }),
  });
});

test('Louder does not change the saved master level', async () => {
  const device = await startLockedNight({ wake: { style: 'louder' } });
  device.preferences.update({ masterLevel: 90 });
  await device.advanceTo('06:45', STEP_MS);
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

describe('a Louder wake that is saved after every layer has failed', () => {
  async function startNightWithFailedLayer(loadFailureCount: number) {
    const device = await startNight();
    device.nativeAudio.remainingLoadFailures.set('box-fan', loadFailureCount);
    device.playback.playSound('box-fan');
    await device.advance(2 * SECOND_MS);
    await saveWake(device, { style: 'louder' });
    await device.lock();
    return device;
  }

  test('tries the layers again', async () => {
    const device = await startNightWithFailedLayer(2);
    expect(await getVolumesAt(device, '06:45')).toEqual({
      'box-fan': matchVolume('box-fan', { masterLevel: 97.5 }),
    });
  });

  test('is replaced by birdsong if they fail again', async () => {
    const device = await startNightWithFailedLayer(Infinity);
    expect(await getVolumesAt(device, '06:45')).toEqual(FULL_BIRDSONG);
  });
});
