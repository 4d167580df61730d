import { memoize } from './memoize';
import { DAY_MS, SECOND_MS } from './time';

// A wall time is a local date and time, encoded as if it were UTC, so that days are 24 hours long.

const getWallTimeFormat = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

/** Returns the wall time that clocks in `timeZone` show at `instant`, to the second. */
export function convertToWallTime(instant: number, timeZone: string): number {
  // Hermes on iOS has an unreliable `formatToParts`, and may apply the user's own hour cycle.
  const text = getWallTimeFormat(timeZone).format(instant);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] =
    text.match(/\d+/g)?.map(Number) ?? [];
  const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute, second);
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  return convertToWallTime(instant, timeZone) - Math.floor(instant / SECOND_MS) * SECOND_MS;
}

/**
 * Returns the instants, in order, at which clocks in `timeZone` show `wallTime`: two if daylight
 * saving repeats it, and the shifted instant if daylight saving skips it.
 */
export function convertToInstants(wallTime: number, timeZone: string): [number, ...number[]] {
  const withEarlierOffset = wallTime - getUtcOffsetMs(wallTime - DAY_MS, timeZone);
  const withLaterOffset = wallTime - getUtcOffsetMs(wallTime + DAY_MS, timeZone);
  if (withEarlierOffset === withLaterOffset) return [withEarlierOffset];

  const [firstMatch = withEarlierOffset, ...laterMatches] = [
    withEarlierOffset,
    withLaterOffset,
  ].filter((instant) => convertToWallTime(instant, timeZone) === wallTime);
  return [firstMatch, ...laterMatches];
}
