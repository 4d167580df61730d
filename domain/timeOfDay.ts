import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

// Every `time` in this file has the form "HH:mm".

interface TimeOfDayDigits {
  hour: string;
  minute: string;
  /** Null on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

/** Converts "HH:mm" to milliseconds after midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

/** Converts a wall time, or milliseconds after midnight, to "HH:mm". Days wrap around. */
export function formatTimeOfDay(wallTime: number): string {
  return new Date(wallTime + DAY_MS).toISOString().slice(11, 16);
}

export function stepHour(time: string, hourCount: number): string {
  return formatTimeOfDay(parseTimeOfDay(time) + hourCount * HOUR_MS);
}

/** The minute wraps around without changing the hour, as on a picker wheel. */
export function stepMinute(time: string, direction: 1 | -1): string {
  const steppedTime = formatTimeOfDay(parseTimeOfDay(time) + direction * MINUTE_MS);
  return time.slice(0, 3) + steppedTime.slice(3);
}

export function splitTimeOfDay(time: string, uses24HourClock: boolean): TimeOfDayDigits {
  const minute = time.slice(3);
  if (uses24HourClock) return { hour: time.slice(0, 2), minute, period: null };
  const hour = Number(time.slice(0, 2));
  return { hour: String(hour % 12 || 12), minute, period: hour < 12 ? 'am' : 'pm' };
}
