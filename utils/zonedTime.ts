import { DAY_MS, SECOND_MS } from './time';

// A wall time is a local date and time, encoded as if it were UTC, so that days are 24 hours long.

/** Returns the wall time that clocks in `timeZone` show at `instant`, to the second. */
export function convertToWallTime(instant: number, timeZone: string): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);

  return Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // `hour12: false` formats midnight as 24.
    getPart('hour') % 24,
    getPart('minute'),
    getPart('second'),
  );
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
