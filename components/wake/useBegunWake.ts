import { hasWakeWindowBegun, type SessionWake } from '@/domain/session/session';
import { useClockValue } from '@/hooks/useClockValue';
import { usePlayback } from '@/hooks/useStores';

/** The session's wake once its window has begun, even if the session is paused or interrupted. */
export function useBegunWake(): SessionWake | null {
  const session = usePlayback((state) => state.session);
  const hasBegun = useClockValue((now) => session !== null && hasWakeWindowBegun(session, now));
  return session && hasBegun ? session.wake : null;
}
