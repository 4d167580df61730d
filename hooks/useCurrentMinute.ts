import { MINUTE_MS } from '@/utils/time';

import { useClockValue } from './useClockValue';

/**
 * Returns the time, rounded down to a whole number of minutes from `anchorAt`. By default that is
 * the clock's minute; a countdown passes its deadline, so that it changes at the exact second.
 */
export function useCurrentMinute(anchorAt = 0): number {
  return useClockValue((now) => anchorAt + Math.floor((now - anchorAt) / MINUTE_MS) * MINUTE_MS);
}
