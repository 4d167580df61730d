import { BACKSTOP_ALARM_ID, type AlarmScheduler } from '@/services/alarm/alarmScheduler';
import type { WakeNotice } from '@/services/alarm/wakeNotice';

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

export interface FakeWakeNotice extends WakeNotice {
  getScheduledTime(): number | null;
  /** Simulates a tap on the notification. */
  emitOpen(): void;
}

export function createFakeWakeNotice(): FakeWakeNotice {
  let scheduledTimeMs: number | null = null;
  const listeners = new Set<() => void>();

  return {
    requestPermission: () => Promise.resolve(),
    async schedule(timeMs) {
      scheduledTimeMs = timeMs;
    },
    async cancel() {
      scheduledTimeMs = null;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getScheduledTime: () => scheduledTimeMs,
    emitOpen: () => listeners.forEach((listener) => listener()),
  };
}
