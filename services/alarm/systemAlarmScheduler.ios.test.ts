import {
  requireSystemAlarmModule,
  type SystemAlarmModule,
} from '@/modules/system-alarm/src/systemAlarmModule';
import { HOUR_MS } from '@/utils/time';

import { BACKSTOP_ALARM_ID } from './alarmScheduler';
import { createSystemAlarmScheduler } from './systemAlarmScheduler';

jest.mock('@/modules/system-alarm/src/systemAlarmModule');
jest.mock('expo-notifications', () =>
  jest.requireActual('@/tests/support/notificationsMock').createNotificationsMock(),
);

const WAKE_AT = Date.now() + HOUR_MS;

function createAdapter({ isAvailable = true, isAuthorized = true } = {}) {
  const timesById = new Map<string, number>();
  function assertAvailable() {
    if (!isAvailable) throw new Error('AlarmKit requires iOS 26.0 or later.');
  }
  async function getAuthorization() {
    assertAvailable();
    return isAuthorized;
  }
  const alarmKit: SystemAlarmModule = {
    isAvailable: () => isAvailable,
    isAuthorized: getAuthorization,
    requestAuthorization: getAuthorization,
    async schedule({ id, timeMs }) {
      if (timesById.has(id)) throw new Error(`Duplicate id=${id}.`);
      timesById.set(id, timeMs);
    },
    async cancel(id) {
      assertAvailable();
      timesById.delete(id);
    },
  };
  jest.mocked(requireSystemAlarmModule).mockReturnValue(alarmKit);
  return { scheduler: createSystemAlarmScheduler(), timesById };
}

describe('from iOS 26', () => {
  test('the backstop is supported', () => {
    expect(createAdapter().scheduler.isSupported()).toBe(true);
  });

  test.each([true, false])(
    'requestPermission returns the authorization %s',
    async (isAuthorized) => {
      expect(await createAdapter({ isAuthorized }).scheduler.requestPermission()).toBe(
        isAuthorized,
      );
    },
  );

  test('schedule replaces the earlier alarm', async () => {
    const { scheduler, timesById } = createAdapter();
    await scheduler.schedule(WAKE_AT);

    await scheduler.schedule(WAKE_AT + HOUR_MS);

    expect([...timesById]).toEqual([[BACKSTOP_ALARM_ID, WAKE_AT + HOUR_MS]]);
  });

  test('schedule rejects without authorization', async () => {
    const { scheduler } = createAdapter({ isAuthorized: false });

    await expect(scheduler.schedule(WAKE_AT)).rejects.toThrow('unauthorized');
  });

  test('cancel removes the alarm with the returned id', async () => {
    const { scheduler, timesById } = createAdapter();

    await scheduler.cancel(await scheduler.schedule(WAKE_AT));

    expect(timesById.size).toBe(0);
  });
});

describe('before iOS 26', () => {
  test('the backstop is unsupported', () => {
    expect(createAdapter({ isAvailable: false }).scheduler.isSupported()).toBe(false);
  });

  test('hasPermission is false', async () => {
    expect(await createAdapter({ isAvailable: false }).scheduler.hasPermission()).toBe(false);
  });

  test('cancel is not an error', async () => {
    const { scheduler } = createAdapter({ isAvailable: false });

    await expect(scheduler.cancel(BACKSTOP_ALARM_ID)).resolves.toBeUndefined();
  });
});
