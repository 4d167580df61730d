import { memoize } from './memoize';

export interface ClockTimeSettings {
  timeZone: string;
  uses24HourClock: boolean;
}

// Constructing a format is far slower than using one.
const get12HourFormat = memoize(
  (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit' }),
);
const get24HourFormat = memoize(
  (timeZone) => new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }),
);

/** Formats `instant` as "6:45 AM" or "06:45". */
export function formatClockTime(instant: number, settings: ClockTimeSettings): string {
  const getFormat = settings.uses24HourClock ? get24HourFormat : get12HourFormat;
  return getFormat(settings.timeZone).format(instant);
}
