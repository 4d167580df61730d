import { MINUTE_MS } from '@/utils/time';

import { getFadeInterval, getPhase, type Session } from './session/session';
import type { TimerSetting } from './timer';

export type TimerStatus =
  | { kind: 'allNight' }
  /** No session is open; the timer starts with Play. */
  | { kind: 'ready'; minutes: number }
  | { kind: 'running'; minutesLeft: number; fractionLeft: number; fadeStartAt: number }
  | { kind: 'fading'; minutesLeft: number; fractionLeft: number }
  | { kind: 'ended' }
  /** The deadline is inside or after the wake window, so no fade happens. */
  | { kind: 'untilWake' };

export function getIdleTimerStatus(timer: TimerSetting): TimerStatus {
  return timer.mode === 'allNight'
    ? { kind: 'allNight' }
    : { kind: 'ready', minutes: timer.minutes };
}

/** Minutes round up, so a running timer never reads 0. */
export function getSessionTimerStatus(session: Session, now: number): TimerStatus {
  const { timer } = session;
  if (timer.mode === 'allNight') return { kind: 'allNight' };
  const fade = getFadeInterval(session);
  if (!fade) return { kind: 'untilWake' };

  if (now < fade.startAt) {
    const minutesLeft = Math.ceil((fade.startAt - now) / MINUTE_MS);
    const fractionLeft = minutesLeft / timer.minutes;
    return { kind: 'running', minutesLeft, fractionLeft, fadeStartAt: fade.startAt };
  }
  if (getPhase(session, now) !== 'fading') return { kind: 'ended' };
  const minutesLeft = Math.ceil((fade.endAt - now) / MINUTE_MS);
  return { kind: 'fading', minutesLeft, fractionLeft: minutesLeft / timer.fadeMin };
}
