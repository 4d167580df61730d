import { HOUR_MS } from '@/utils/time';

import { RAIN, SHORT_TIMER, startLockedNight, startNight } from '../support/scenarios';
import { FULL_BIRDSONG, getVolumesAt, LOUD_RAIN } from './wakeVolumes';

async function startNightAndSkipWake(now?: number) {
  const device = await startNight({ now, wake: {} });
  device.playback.requestStop();
  device.playback.resolveStopRequest('skipWake');
  return device;
}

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

  test('a skipped wake does not re-arm that night', async () => {
    const device = await startNightAndSkipWake();
    device.playback.play();
    expect(device.playback.session?.wake).toBeNull();
  });

  test('Play after a skipped wake shows a message', async () => {
    const device = await startNightAndSkipWake();
    device.playback.play();
    expect(device.messageTexts).toEqual([expect.stringContaining('skipped')]);
  });

  test('a skipped wake arms again the next night', async () => {
    const device = await startNightAndSkipWake();
    device.clock.move(24 * HOUR_MS);
    device.playback.play();
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(device.getNextInstant('06:45'));
  });

  test("stopping an afternoon nap does not skip the next morning's wake", async () => {
    const device = await startNightAndSkipWake(Date.parse('2027-01-09T14:00-05:00'));
    device.clock.move(9 * HOUR_MS);
    device.playback.play();
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(device.getNextInstant('06:45'));
  });
});

describe('a session left open all day', () => {
  test.each(['none', 'birdsong'] as const)(
    'with an unstopped %s wake is replaced by a session with the next wake',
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

  test("in standby after a morning nap does not share the night's log entry", async () => {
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
