import { useMemo } from 'react';

import { computeWindowStart, findPendingOccurrence, type WakeStyle } from '@/domain/wake';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { usePlayback, usePreferences } from '@/hooks/useStores';

interface UpcomingWake {
  wakeAt: number;
  windowStartAt: number;
  style: WakeStyle;
}

/** The wake of the open session, or else the one that Play would arm. Null if off or skipped. */
export function useUpcomingWake(): UpcomingWake | null {
  const hasSession = usePlayback((state) => state.session !== null);
  const sessionWake = usePlayback((state) => state.session?.wake);
  const wake = usePreferences((state) => state.wake);
  const dismissedWakeWallTime = usePreferences((state) => state.dismissedWakeWallTime);
  const { timeZone } = useClockTimeFormat();
  const now = useCurrentMinute();

  return useMemo(() => {
    if (sessionWake) {
      const { occurrence, style, windowStartAt } = sessionWake;
      return { wakeAt: occurrence.wakeAt, windowStartAt, style };
    }
    if (hasSession) return null;

    const wakeAt = findPendingOccurrence({ wake, dismissedWakeWallTime }, timeZone, now)?.wakeAt;
    if (wakeAt === undefined) return null;
    return { wakeAt, windowStartAt: computeWindowStart(wakeAt, now), style: wake.style };
  }, [dismissedWakeWallTime, hasSession, now, sessionWake, timeZone, wake]);
}
