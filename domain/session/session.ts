import { MINUTE_MS } from '@/utils/time';

import type { TimerSetting } from '../timer';
import type { WakeOccurrence, WakeStyle } from '../wake';

export const END_REASONS = ['timer', 'wake', 'user', 'interrupted', 'appKilled'] as const;

export type EndReason = (typeof END_REASONS)[number];

/** `standby` is silent, with the wake pending. */
export type SessionPhase = 'playing' | 'fading' | 'paused' | 'standby' | 'waking' | 'ended';

/** `system` is a lock-screen or headset pause, lost headphones, or the failure of every layer. */
export type PauseCause = 'user' | 'system';

export interface SessionWake {
  occurrence: WakeOccurrence;
  style: WakeStyle;
  windowStartAt: number;
  /** Equals `windowStartAt`, unless a pause inside the window postponed it. */
  rampStartAt: number;
}

/** One period of playback. Its phase and volumes are functions of these fields and the time. */
export interface Session {
  id: string;
  startedAt: number;
  timer: TimerSetting;
  /** When Play last started the timer. */
  playStartedAt: number;
  fadeStartAt: number | null;
  wake: SessionWake | null;
  /** Silences the sleep sound and leaves the wake pending. */
  pauseCause: PauseCause | null;
  /** True while a call or another app holds audio focus, which suspends the wake as well. */
  isInterrupted: boolean;
  /** Audible time from `startedAt` to `updatedAt`. */
  playedMs: number;
  lastAudibleAt: number;
  updatedAt: number;
  end: { at: number; reason: EndReason } | null;
}

/** Returns null for "All night", and for a deadline inside or after the wake window. */
export function getFadeInterval(session: Session): { startAt: number; endAt: number } | null {
  const { fadeStartAt, timer, wake } = session;
  if (fadeStartAt === null || (wake && fadeStartAt >= wake.windowStartAt)) return null;
  return { startAt: fadeStartAt, endAt: fadeStartAt + timer.fadeMin * MINUTE_MS };
}

export function hasFadedOut(session: Session, now: number): boolean {
  const fade = getFadeInterval(session);
  return fade !== null && now >= fade.endAt;
}

export function hasWakeWindowBegun(session: Session, now: number): boolean {
  return session.wake !== null && now >= session.wake.windowStartAt;
}

export function getPhase(session: Session, now: number): SessionPhase {
  const { wake } = session;
  if (session.end) return 'ended';
  if (session.isInterrupted) return 'paused';
  if (wake && now >= wake.rampStartAt) return 'waking';
  if (session.pauseCause) return wake ? 'standby' : 'paused';
  if (hasFadedOut(session, now)) return wake ? 'standby' : 'ended';

  const fade = getFadeInterval(session);
  return fade && now >= fade.startAt ? 'fading' : 'playing';
}
