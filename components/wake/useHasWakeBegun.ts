import { hasWakeWindowBegun } from '@/domain/session/session';
import { useClockValue } from '@/hooks/useClockValue';
import { usePlayback } from '@/hooks/useStores';

/** Reads the clock rather than the phase, since a paused or interrupted session has its own phase. */
export function useHasWakeBegun(): boolean {
  const session = usePlayback((state) => state.session);
  return useClockValue((now) => session !== null && hasWakeWindowBegun(session, now));
}
