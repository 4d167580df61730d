import { clamp } from '@/utils/math';

import { getFadeInterval, type Session, type SessionWake } from './session';

/** A snooze must not cover the wake time when the clock reaches it a second time. */
function cancelSnooze(wake: SessionWake, now: number): SessionWake {
  const { wakeAt } = wake.occurrence;
  const isWakeTimeCovered = now < wakeAt && wakeAt <= wake.rampStartAt;
  return isWakeTimeCovered ? { ...wake, rampStartAt: Math.max(wake.windowStartAt, now) } : wake;
}

/** The timer is a duration, so it moves with the clock. The wake is a time of day, so it stays. */
function shiftSession(session: Session, offsetMs: number): Session {
  return {
    ...session,
    startedAt: session.startedAt + offsetMs,
    playStartedAt: session.playStartedAt + offsetMs,
    fadeStartAt: session.fadeStartAt === null ? null : session.fadeStartAt + offsetMs,
    lastAudibleAt: session.lastAudibleAt + offsetMs,
    updatedAt: session.updatedAt + offsetMs,
    wake: session.wake && cancelSnooze(session.wake, session.updatedAt + offsetMs),
  };
}

/** Brings `session` up to `now`. A `now` before `updatedAt` means that the clock was set back. */
export function advanceSession(session: Session, now: number): Session {
  const { updatedAt, wake } = session;
  if (now < updatedAt) return shiftSession(session, now - updatedAt);
  if (session.isInterrupted) return { ...session, updatedAt: now };

  // Since `updatedAt`: the sleep sound, then silence, then the wake. Each part may be empty.
  const silenceStartAt = session.pauseCause
    ? updatedAt
    : clamp(getFadeInterval(session)?.endAt ?? now, updatedAt, now);
  const silenceEndAt =
    wake && wake.style !== 'none' ? clamp(wake.rampStartAt, silenceStartAt, now) : now;
  const audibleMs = now - updatedAt - (silenceEndAt - silenceStartAt);
  if (audibleMs === 0) return { ...session, updatedAt: now };

  return {
    ...session,
    playedMs: session.playedMs + audibleMs,
    lastAudibleAt: silenceEndAt < now ? now : silenceStartAt,
    updatedAt: now,
  };
}
