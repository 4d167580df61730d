import * as fc from 'fast-check';

import { HOUR_MS } from '@/utils/time';

import { launchDevice } from '../support/testDevice';
import { nightEventArbitrary, timerArbitrary, wakeSettingArbitrary } from './nightEvents';
import { NightSimulation } from './nightSimulation';

const NIGHT_COUNT = Number(process.env.NIGHT_COUNT ?? 200);
const SEED = Number(process.env.NIGHT_SEED ?? 1);
const TIMEOUT_PER_NIGHT_MS = 1000;

const nightArbitrary = fc.record({
  platform: fc.constantFrom('android', 'ios'),
  // An ordinary night, and the nights on which daylight saving begins and ends.
  startTime: fc.constantFrom(
    '2027-01-09T23:00-05:00',
    '2027-03-13T23:00-05:00',
    '2027-11-06T23:00-04:00',
  ),
  timer: timerArbitrary,
  wake: wakeSettingArbitrary,
  events: fc.array(nightEventArbitrary, { maxLength: 40, size: 'max' }),
});

test(
  `the invariants hold in ${NIGHT_COUNT} random nights`,
  async () => {
    let checkedWakeCount = 0;

    const property = fc.asyncProperty(
      nightArbitrary,
      async ({ platform, startTime, timer, wake, events }) => {
        const device = await launchDevice({ platform, now: Date.parse(startTime) });
        const simulation = new NightSimulation(device);
        device.playback.saveTimer(timer);
        await device.wake.saveWake(wake);
        simulation.allowVolumeRise();
        device.playback.play();

        for (const event of events) await simulation.applyEvent(event);
        await device.lock();
        await simulation.waitForDuration(9 * HOUR_MS);
        await device.unlock();
        simulation.stopSession('skipWake');
        await simulation.waitForDuration(HOUR_MS);
        expect(device.nativeAudio.players).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
        await simulation.relaunchApp();
        checkedWakeCount += simulation.checkedWakeCount;
      },
    );
    await fc.assert(
      property.afterEach(() => void jest.clearAllTimers()),
      { numRuns: NIGHT_COUNT, seed: SEED, includeErrorInReport: true },
    );

    // Guards against events that end or silence nearly every night before its wake.
    expect(checkedWakeCount).toBeGreaterThan(NIGHT_COUNT / 10);
  },
  NIGHT_COUNT * TIMEOUT_PER_NIGHT_MS,
);
