import { useDeferredValue, useMemo } from 'react';

import {
  computeWeekTotals,
  getNightDate,
  groupEntriesByNight,
  type Night,
  type NightTotal,
} from '@/domain/nights';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useSessionLog } from '@/hooks/useStores';

/** `nights` holds every retained session, including any that is too old for `weekTotals`. */
export function useNights(timeZone: string): { nights: Night[]; weekTotals: NightTotal[] } {
  // Play adds an entry, and must not wait for the log to render.
  const entries = useDeferredValue(useSessionLog((state) => state.entries));
  const currentMinute = useCurrentMinute();
  const currentDate = useMemo(
    () => getNightDate(currentMinute, timeZone),
    [currentMinute, timeZone],
  );
  const nights = useMemo(() => groupEntriesByNight(entries, timeZone), [entries, timeZone]);
  const weekTotals = useMemo(() => computeWeekTotals(nights, currentDate), [nights, currentDate]);
  return { nights, weekTotals };
}
