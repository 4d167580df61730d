import { DAY_MS, HOUR_MS } from '@/utils/time';
import { convertToInstants, convertToWallTime } from '@/utils/zonedTime';

import type { LogEntry } from './sessionLog';

const NIGHT_START_MS = 12 * HOUR_MS;
const CHART_NIGHT_COUNT = 7;

/** The sessions that started between one local noon and the next. */
export interface Night {
  /** The evening's date, as the wall time of its midnight; see utils/zonedTime.ts. */
  date: number;
  entries: LogEntry[];
}

export interface NightTotal {
  date: number;
  playedMin: number;
}

/** The shift applies to the local clock, so a night starts at noon whatever its length. */
export function getNightDate(instant: number, timeZone: string): number {
  return Math.floor((convertToWallTime(instant, timeZone) - NIGHT_START_MS) / DAY_MS) * DAY_MS;
}

/** Returns the instant of the local noon at which the night of `date` starts. */
function getNightStart(date: number, timeZone: string): number {
  return convertToInstants(date + NIGHT_START_MS, timeZone)[0];
}

/** `entries` must be sorted newest first, and the result keeps that order. */
export function groupEntriesByNight(entries: LogEntry[], timeZone: string): Night[] {
  const nights: Night[] = [];
  // Time zone conversion is slow, so it runs once per night and not once per entry.
  let nightStart = Infinity;
  for (const entry of entries) {
    if (entry.startedAt < nightStart) {
      const date = getNightDate(entry.startedAt, timeZone);
      nightStart = getNightStart(date, timeZone);
      nights.push({ date, entries: [] });
    }
    nights.at(-1)?.entries.push(entry);
  }
  return nights;
}

export function sumPlayedMinutes(entries: LogEntry[]): number {
  return Math.round(entries.reduce((totalSec, { playedSec }) => totalSec + playedSec, 0) / 60);
}

/** Returns seven totals, oldest first, ending with `lastDate`. A night without sessions has 0. */
export function computeWeekTotals(nights: Night[], lastDate: number): NightTotal[] {
  return Array.from({ length: CHART_NIGHT_COUNT }, (_, index) => {
    const date = lastDate - (CHART_NIGHT_COUNT - 1 - index) * DAY_MS;
    const entries = nights.find((night) => night.date === date)?.entries ?? [];
    return { date, playedMin: sumPlayedMinutes(entries) };
  });
}
