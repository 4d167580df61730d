import { MINUTE_MS } from '@/utils/time';

import { computeFadeStart, type TimerSetting } from '../timer';
import { computeWindowStart, type WakeOccurrence, type WakeStyle } from '../wake';
import {
  getFadeInterval,
  getPhase,
  hasFadedOut,
  hasWakeWindowBegun,
  type PauseCause,
  type Session,
  type SessionWake,
} from './session';
import { closeIfAbandoned, closeIfFadedOut, closeIfStale } from './sessionClosing';
import { advanceSession } from './sessionTime';

const SNOOZE_MS = 5 * MINUTE_MS;

export interface WakePlan {
  occurrence: WakeOccurrence;
  style: WakeStyle;
}

export type SessionAction =
  | { type: 'ticked' }
  /** Precedes the user's `played`, and ends a session that belongs to an earlier night. */
  | { type: 'playRequested' }
  | { type: 'played' }
  | { type: 'paused'; cause: PauseCause }
  | { type: 'interrupted' }
  | { type: 'resumedBySystem' }
  | { type: 'stopped' }
  | { type: 'appOpened' }
  | { type: 'timerChanged'; timer: TimerSetting }
  | { type: 'wakeChanged'; wakePlan: WakePlan | null };

export type SessionEvent = SessionAction & { now: number };

function createSessionWake(wakePlan: WakePlan, now: number): SessionWake {
  const windowStartAt = computeWindowStart(wakePlan.occurrence.wakeAt, now);
  return { ...wakePlan, windowStartAt, rampStartAt: windowStartAt };
}

export function createSession(options: {
  id: string;
  timer: TimerSetting;
  wakePlan: WakePlan | null;
  now: number;
}): Session {
  const { id, timer, wakePlan, now } = options;
  return {
    id,
    startedAt: now,
    timer,
    playStartedAt: now,
    fadeStartAt: computeFadeStart(timer, now, now),
    wake: wakePlan && createSessionWake(wakePlan, now),
    pauseCause: null,
    isInterrupted: false,
    playedMs: 0,
    lastAudibleAt: now,
    updatedAt: now,
    end: null,
  };
}

function applyPlay(session: Session, now: number): Session {
  const resumed = { ...session, pauseCause: null, isInterrupted: false };
  const hasTimerRunOut = session.fadeStartAt !== null && now >= session.fadeStartAt;
  if (!hasTimerRunOut || getPhase(session, now) === 'fading') return resumed;
  return { ...resumed, playStartedAt: now, fadeStartAt: computeFadeStart(session.timer, now, now) };
}

/** A pause cannot cancel the wake: it rises again halfway to the wake time, or after a snooze. */
function postponeRamp(wake: SessionWake, now: number): SessionWake {
  if (now < wake.rampStartAt) return wake;
  const { wakeAt } = wake.occurrence;
  return { ...wake, rampStartAt: now < wakeAt ? Math.ceil((now + wakeAt) / 2) : now + SNOOZE_MS };
}

/** A pause, unlike an interruption, means that the app holds audio focus. */
function applyPause(session: Session, cause: PauseCause, now: number): Session {
  return {
    ...session,
    pauseCause: session.pauseCause ?? cause,
    isInterrupted: false,
    wake: session.wake && postponeRamp(session.wake, now),
  };
}

/** After an interruption the earlier state continues. Otherwise Play was pressed on the lock screen. */
function applySystemResume(session: Session, now: number): Session {
  if (session.isInterrupted) return { ...session, isInterrupted: false };
  return session.pauseCause ? applyPlay(session, now) : session;
}

function applyTimerChange(session: Session, timer: TimerSetting, now: number): Session {
  return {
    ...session,
    timer,
    fadeStartAt: computeFadeStart(timer, session.playStartedAt, now),
    // Once the fade has finished, only Play brings the sound back.
    pauseCause: session.pauseCause ?? (hasFadedOut(session, now) ? 'user' : null),
  };
}

function applyWakeChange(session: Session, wakePlan: WakePlan | null, now: number): Session {
  const { fadeStartAt, wake } = session;
  if (wake && wakePlan && wake.occurrence.wakeAt === wakePlan.occurrence.wakeAt) {
    return { ...session, wake: { ...wake, ...wakePlan } };
  }

  // A fade that the old wake window suppressed starts from its beginning, not from its middle.
  const wasFadeSuppressed = fadeStartAt !== null && getFadeInterval(session) === null;
  return {
    ...session,
    wake: wakePlan && createSessionWake(wakePlan, now),
    fadeStartAt: wasFadeSuppressed ? Math.max(fadeStartAt, now) : fadeStartAt,
  };
}

function applyEvent(session: Session, event: SessionEvent): Session {
  const { now } = event;
  switch (event.type) {
    case 'ticked':
      return session;
    case 'playRequested':
      return closeIfStale(session, now);
    case 'played':
      return applyPlay(session, now);
    case 'paused':
      return applyPause(session, event.cause, now);
    case 'interrupted':
      return { ...session, isInterrupted: true };
    case 'resumedBySystem':
      return applySystemResume(session, now);
    case 'stopped':
      return {
        ...session,
        end: { at: now, reason: hasWakeWindowBegun(session, now) ? 'wake' : 'user' },
      };
    case 'appOpened':
      return closeIfAbandoned(session, now);
    case 'timerChanged':
      return applyTimerChange(session, event.timer, now);
    case 'wakeChanged':
      return applyWakeChange(session, event.wakePlan, now);
  }
}

/** The result does not depend on how many `ticked` events came before `event`. */
export function reduceSession(session: Session, event: SessionEvent): Session {
  if (session.end) return session;

  const current = closeIfFadedOut(advanceSession(session, event.now));
  return current.end ? current : closeIfFadedOut(applyEvent(current, event));
}
