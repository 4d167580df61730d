import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { saveWake, startLockedNight, startNight } from '../support/scenarios';
import { launchDevice } from '../support/testDevice';

const WAKE_AT = Date.parse('2027-01-10T06:45-05:00');
const WITH_BACKSTOP = { wake: { backstopEnabled: true } };

describe('the backstop', () => {
  test('is scheduled on Save, without a session', async () => {
    const device = await launchDevice();
    await saveWake(device, { backstopEnabled: true });
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT]);
  });

  test('is replaced when the time is edited', async () => {
    const device = await startNight(WITH_BACKSTOP);
    await saveWake(device, { backstopEnabled: true, time: '07:45' });
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT + HOUR_MS]);
  });

  test.each([{ backstopEnabled: false }, { backstopEnabled: true, enabled: false }])(
    'is cancelled by saving %j',
    async (changes) => {
      const device = await startNight(WITH_BACKSTOP);
      await saveWake(device, changes);
      expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
      expect(device.preferences.backstop).toBeNull();
    },
  );

  test('is cancelled by stopping the wake', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advanceTo('06:30', MINUTE_MS);
    device.playback.requestStop();
    await device.advanceTo('23:00', HOUR_MS);
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('is scheduled again by the session after a stopped wake', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advanceTo('06:30', MINUTE_MS);
    device.playback.requestStop();
    await device.advanceTo('23:00', HOUR_MS);
    device.playback.play();
    await device.flush();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT + 24 * HOUR_MS]);
  });

  test('stays cancelled after a skipped wake and a relaunch', async () => {
    const device = await startNight(WITH_BACKSTOP);
    device.playback.requestStop();
    device.playback.resolveStopRequest('skipWake');
    await device.flush();
    await device.relaunch();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('survives a force-quit and the next launch', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advance(HOUR_MS, MINUTE_MS);
    await device.relaunch();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT]);
  });

  test('is cancelled on launch if a kill came between turning it off and cancelling it', async () => {
    const device = await startNight(WITH_BACKSTOP);
    device.preferences.update({ wake: { ...device.preferences.wake, backstopEnabled: false } });
    await device.flush();
    await device.relaunch();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('is cancelled when its permission is found revoked after the wake time', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advanceTo('06:46', MINUTE_MS);
    device.alarmScheduler.setMode('deny');
    await device.unlock();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('is not rescheduled while it rings', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advanceTo('06:46', MINUTE_MS);
    await device.relaunch();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT]);
  });

  test('is no longer recorded as armed once its time has passed', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    await device.advanceTo('06:46', MINUTE_MS);
    await device.relaunch();
    expect(device.preferences.backstop).toBeNull();
  });

  test('follows a time-zone change during a session', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    device.clock.setTimeZone('America/Chicago');
    await device.advance(MINUTE_MS);
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT + HOUR_MS]);
  });

  test('follows a time-zone change when the app opens without a session', async () => {
    const device = await launchDevice();
    await saveWake(device, { backstopEnabled: true });
    device.clock.setTimeZone('America/Chicago');
    await device.relaunch();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([WAKE_AT + HOUR_MS]);
  });

  test('turns off with a message when its permission is revoked', async () => {
    const device = await startLockedNight(WITH_BACKSTOP);
    device.alarmScheduler.setMode('deny');
    await device.unlock();
    expect(device.preferences).toMatchObject({
      wake: { enabled: true, backstopEnabled: false },
      backstop: null,
    });
    expect(device.messageTexts).toEqual(['Alarm permission needed — enable in system settings']);
  });

  test('turns off with a message on a scheduling error, and the gentle wake stays set', async () => {
    const device = await startNight();
    device.alarmScheduler.setMode('error');
    await saveWake(device, { backstopEnabled: true });
    expect(device.preferences).toMatchObject({ wake: { backstopEnabled: false }, backstop: null });
    expect(device.messageTexts).toEqual([expect.stringContaining('couldn’t be set')]);
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(WAKE_AT);
  });
});
