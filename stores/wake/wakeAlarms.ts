import type { WakeOccurrence } from '@/domain/wake';
import { BACKSTOP_ALARM_ID, type AlarmScheduler } from '@/services/alarm/alarmScheduler';
import type { WakeNotice } from '@/services/alarm/wakeNotice';
import { createTaskQueue } from '@/utils/taskQueue';

import type { PreferencesStore } from '../preferencesStore';

export type BackstopError = 'permissionDenied' | 'schedulingFailed' | 'cancellingFailed';

/** The operating system's side of the wake. Calls run in order, and never reject. */
export interface WakeAlarms {
  /** Replaces any earlier backstop. On an error, none is left. */
  armBackstop(occurrence: WakeOccurrence): Promise<BackstopError | null>;
  cancelBackstop(): Promise<BackstopError | null>;
  /** Schedules the notice at `wakeAt` unless the backstop rings then. Null cancels it. */
  syncNotice(wakeAt: number | null): Promise<void>;
}

export function createWakeAlarms(
  alarmScheduler: AlarmScheduler,
  wakeNotice: WakeNotice,
  preferencesStore: PreferencesStore,
): WakeAlarms {
  const enqueue = createTaskQueue();

  /** Cancels by the fixed id, since a kill can leave an alarm whose record was never written. */
  async function cancelBackstop(): Promise<BackstopError | null> {
    try {
      if (alarmScheduler.isSupported()) await alarmScheduler.cancel(BACKSTOP_ALARM_ID);
    } catch {
      return 'cancellingFailed';
    }
    const { backstop, isLoaded, update } = preferencesStore.getState();
    if (backstop || !isLoaded) update({ backstop: null });
    return null;
  }

  async function scheduleBackstop(occurrence: WakeOccurrence): Promise<BackstopError | null> {
    try {
      if (!(await alarmScheduler.hasPermission())) return 'permissionDenied';
      const alarmId = await alarmScheduler.schedule(occurrence.wakeAt);
      preferencesStore.getState().update({ backstop: { alarmId, occurrence } });
      return null;
    } catch {
      return 'schedulingFailed';
    }
  }

  async function syncNotice(wakeAt: number | null): Promise<void> {
    const backstopAt = preferencesStore.getState().backstop?.occurrence.wakeAt;
    try {
      if (wakeAt === null || wakeAt === backstopAt) await wakeNotice.cancel();
      else await wakeNotice.schedule(wakeAt);
    } catch (error) {
      // The notice is silent, so the wake works without it.
      console.warn(`The wake notice for wakeAt=${wakeAt} was not updated.`, error);
    }
  }

  return {
    armBackstop: (occurrence) =>
      enqueue(async () => {
        const error = await scheduleBackstop(occurrence);
        if (error) {
          await cancelBackstop();
          preferencesStore.getState().update({ backstop: null });
        }
        return error;
      }),
    cancelBackstop: () => enqueue(cancelBackstop),
    syncNotice: (wakeAt) => enqueue(() => syncNotice(wakeAt)),
  };
}
