import type { WakeNotice } from '@/services/alarm/wakeNotice';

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
