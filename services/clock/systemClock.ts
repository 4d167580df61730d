import { getCalendars } from 'expo-localization';

import { SECOND_MS } from '@/utils/time';

import type { ZonedClock } from './clock';

/** Asks the operating system for the time zone, because Hermes caches the zone of `Date`. */
export function createSystemClock(): ZonedClock {
  let [calendar] = getCalendars();
  let readAt = Date.now();

  /** Rendering a screen asks many times, and each read is a native call. */
  function getCalendar(): typeof calendar {
    if (Math.abs(Date.now() - readAt) >= SECOND_MS) {
      [calendar] = getCalendars();
      readAt = Date.now();
    }
    return calendar;
  }

  return {
    now: () => Date.now(),
    getTimeZone: () => getCalendar().timeZone ?? 'UTC',
    uses24HourClock: () => getCalendar().uses24hourClock ?? false,
  };
}
