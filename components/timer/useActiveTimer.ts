import type { TimerSetting } from '@/domain/timer';
import { getIdleTimerStatus, getSessionTimerStatus, type TimerStatus } from '@/domain/timerStatus';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { usePlayback, usePreferences } from '@/hooks/useStores';

/** The timer of the open session, or else of the next one. */
export function useActiveTimer(): TimerSetting {
  const defaultTimer = usePreferences((state) => state.defaultTimer);
  return usePlayback((state) => state.session?.timer ?? state.nextTimer) ?? defaultTimer;
}

export function useTimerStatus(): TimerStatus {
  const timer = useActiveTimer();
  const session = usePlayback((state) => state.session);
  const now = useCurrentMinute(session?.fadeStartAt ?? 0);
  return session ? getSessionTimerStatus(session, now) : getIdleTimerStatus(timer);
}
