import { saveWake, startNight } from '../support/scenarios';
import { launchDevice } from '../support/testDevice';

const WAKE_AT = Date.parse('2027-01-10T06:45-05:00');

describe('the wake notice', () => {
  test('is scheduled while a wake is pending', async () => {
    const device = await startNight({ wake: {} });
    expect(device.wakeNotice.getScheduledTime()).toBe(WAKE_AT);
  });

  test('does not exist without a session', async () => {
    const device = await launchDevice();
    await saveWake(device);
    expect(device.wakeNotice.getScheduledTime()).toBeNull();
  });

  test('does not exist beside an armed backstop', async () => {
    const device = await startNight({ wake: { backstopEnabled: true } });
    expect(device.wakeNotice.getScheduledTime()).toBeNull();
  });

  test('is cancelled by skipping the wake', async () => {
    const device = await startNight({ wake: {} });
    device.playback.requestStop();
    device.playback.resolveStopRequest('skipWake');
    await device.flush();
    expect(device.wakeNotice.getScheduledTime()).toBeNull();
  });

  test('is cancelled on the launch after a force-quit', async () => {
    const device = await startNight({ wake: {} });
    await device.relaunch();
    expect(device.wakeNotice.getScheduledTime()).toBeNull();
  });
});
