import { getCalendars } from 'expo-localization';

import type { ZonedClock } from './clock';

/** Asks the operating system for the time zone, because Hermes caches the zone of `Date`. */
export const systemClock: ZonedClock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
