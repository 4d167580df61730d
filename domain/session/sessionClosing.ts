import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { getPhase, type EndReason, type Session } from './session';

// The ways in which a session ends without Stop. Each ends it at its last audible moment.

const MAX_PAUSE_MS = 30 * MINUTE_MS;
const MAX_WAKE_AGE_MS = 3 * HOUR_MS;
const MAX_SILENCE_MS = 8 * HOUR_MS;

function closeSession(session: Session, reason: EndReason): Session {
  return { ...session, end: { at: session.lastAudibleAt, reason } };
}

function getSilenceReason({ isInterrupted, pauseCause }: Session): EndReason {
  if (pauseCause === 'user') return 'user';
  return pauseCause === 'system' || isInterrupted ? 'interrupted' : 'timer';
}

export function closeIfFadedOut(session: Session): Session {
  const isFadedOut = !session.end && getPhase(session, session.updatedAt) === 'ended';
  return isFadedOut ? closeSession(session, 'timer') : session;
}

export function closeIfAbandoned(session: Session, now: number): Session {
  const { lastAudibleAt, wake } = session;
  const isWakePending = wake !== null && now < wake.occurrence.wakeAt;
  const isAbandoned =
    getPhase(session, now) === 'paused' && !isWakePending && now - lastAudibleAt >= MAX_PAUSE_MS;
  // With a wake, only an interruption leaves the phase `paused`.
  return isAbandoned
    ? closeSession(session, wake ? 'interrupted' : getSilenceReason(session))
    : session;
}

/** Continuing a session whose wake was never stopped would leave the next night without a wake. */
export function closeIfStale(session: Session, now: number): Session {
  const { lastAudibleAt, wake } = session;
  if (wake && now - wake.occurrence.wakeAt >= MAX_WAKE_AGE_MS) return closeSession(session, 'wake');
  return now - lastAudibleAt >= MAX_SILENCE_MS
    ? closeSession(session, getSilenceReason(session))
    : session;
}
