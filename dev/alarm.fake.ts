import { BACKSTOP_ALARM_ID, type AlarmScheduler } from '@/services/alarm/alarmScheduler';

/** `error` grants the permission and fails to schedule. */
export const FAKE_ALARM_MODES = ['accept', 'deny', 'unsupported', 'error'] as const;

export type FakeAlarmMode = (typeof FAKE_ALARM_MODES)[number];

export interface FakeAlarmScheduler extends AlarmScheduler {
  setMode(mode: FakeAlarmMode): void;
  getMode(): FakeAlarmMode;
  getScheduledTimes(): number[];
}

export function createFakeAlarmScheduler(): FakeAlarmScheduler {
  let mode: FakeAlarmMode = 'accept';
  const timesById = new Map<string, number>();
  const hasPermission = async (): Promise<boolean> => mode === 'accept' || mode === 'error';

  return {
    isSupported: () => mode !== 'unsupported',
    hasPermission,
    requestPermission: hasPermission,
    async schedule(timeMs) {
      if (mode !== 'accept') throw new Error(`Cannot schedule timeMs=${timeMs} in mode=${mode}.`);
      timesById.set(BACKSTOP_ALARM_ID, timeMs);
      return BACKSTOP_ALARM_ID;
    },
    async cancel(id) {
      timesById.delete(id);
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    getMode: () => mode,
    getScheduledTimes: () => [...timesById.values()],
  };
}
