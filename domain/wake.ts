import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { convertToInstants, convertToWallTime } from '@/utils/zonedTime';

import { formatTimeOfDay, parseTimeOfDay } from './timeOfDay';

export const WAKE_STYLES = ['birdsong', 'louder', 'none'] as const;
const WAKE_WINDOW_MS = 20 * MINUTE_MS;
const MAX_SKIPPED_WAKE_AGE_MS = 3 * HOUR_MS;
const MAX_DISMISSAL_LEAD_MS = 12 * HOUR_MS;

export type WakeStyle = (typeof WAKE_STYLES)[number];

export interface WakeSetting {
  enabled: boolean;
  /** Local time as "HH:mm". */
  time: string;
  style: WakeStyle;
  backstopEnabled: boolean;
}

/** A wake time on one date. */
export interface WakeOccurrence {
  wakeAt: number;
  /** Identifies the occurrence across time zones and repeated hours; see utils/zonedTime.ts. */
  wallTime: number;
  timeZone: string;
}

export const DEFAULT_WAKE: WakeSetting = {
  enabled: false,
  time: '07:00',
  style: 'birdsong',
  backstopEnabled: false,
};

/** Returns the first occurrence of `time` ("HH:mm") after `now`. */
export function findNextOccurrence(time: string, timeZone: string, now: number): WakeOccurrence {
  const localMidnight = Math.floor(convertToWallTime(now, timeZone) / DAY_MS) * DAY_MS;
  for (let wallTime = localMidnight + parseTimeOfDay(time); ; wallTime += DAY_MS) {
    const wakeAt = convertToInstants(wallTime, timeZone).find((instant) => instant > now);
    if (wakeAt !== undefined) return { wakeAt, wallTime, timeZone };
  }
}

/** Returns the next occurrence, or null if the wake is off or the user dismissed that occurrence. */
export function findPendingOccurrence(
  { wake, dismissedWakeWallTime }: { wake: WakeSetting; dismissedWakeWallTime: number | null },
  timeZone: string,
  now: number,
): WakeOccurrence | null {
  if (!wake.enabled) return null;
  const occurrence = findNextOccurrence(wake.time, timeZone, now);
  return occurrence.wallTime === dismissedWakeWallTime ? null : occurrence;
}

/**
 * Resolves `occurrence` again if `timeZone` is new. If the change itself skipped the wake time by a
 * few hours at most, the wake is due in a minute instead of the next day.
 */
export function moveOccurrence(
  occurrence: WakeOccurrence,
  timeZone: string,
  now: number,
): WakeOccurrence {
  if (timeZone === occurrence.timeZone) return occurrence;

  const { wallTime } = occurrence;
  const [movedAt] = convertToInstants(wallTime, timeZone);
  if (movedAt <= now && now - movedAt <= MAX_SKIPPED_WAKE_AGE_MS) {
    return { wakeAt: now + MINUTE_MS, wallTime, timeZone };
  }
  return findNextOccurrence(formatTimeOfDay(wallTime), timeZone, now);
}

/** The window begins 20 minutes before `wakeAt`, or at once if less time remains. */
export function computeWindowStart(wakeAt: number, now: number): number {
  return Math.max(now, wakeAt - WAKE_WINDOW_MS);
}

/** Stopping a daytime session must not dismiss the next morning's wake. */
export function isDismissedByStop(occurrence: WakeOccurrence, now: number): boolean {
  return occurrence.wakeAt - now <= MAX_DISMISSAL_LEAD_MS;
}
