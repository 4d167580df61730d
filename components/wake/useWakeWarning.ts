import { useActiveTimer } from '@/components/timer/useActiveTimer';
import { computeFadeStart } from '@/domain/timer';
import { computeWindowStart, type WakeSetting } from '@/domain/wake';
import { findWakeWarning, type WakeWarning } from '@/domain/wakeWarning';
import { useClockValue } from '@/hooks/useClockValue';
import { usePlayback, usePreferences } from '@/hooks/useStores';

/** Checks `wake`, due at `wakeAt`, against the current timer, volume and layers. */
export function useWakeWarning(wake: WakeSetting, wakeAt: number): WakeWarning | null {
  const timer = useActiveTimer();
  const session = usePlayback((state) => state.session);
  const layers = usePlayback((state) => state.selection.layers);
  const masterLevel = usePreferences((state) => state.masterLevel);

  return useClockValue((now) => {
    const fadeStartAt = session ? session.fadeStartAt : computeFadeStart(timer, now, now);
    const fadesBeforeWake = fadeStartAt !== null && fadeStartAt < computeWindowStart(wakeAt, now);
    const isQuietBeforeWake = fadesBeforeWake || Boolean(session?.pauseCause);
    return findWakeWarning({ wake, isQuietBeforeWake, masterLevel, layers });
  });
}
