import { useMemo } from 'react';

import { findNextOccurrence, type WakeOccurrence } from '@/domain/wake';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';

/** The next occurrence of `time` ("HH:mm"). */
export function useNextOccurrence(time: string): WakeOccurrence {
  const { timeZone } = useClockTimeFormat();
  const now = useCurrentMinute();
  return useMemo(() => findNextOccurrence(time, timeZone, now), [now, time, timeZone]);
}
