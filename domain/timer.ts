import { MINUTE_MS } from '@/utils/time';

export const TIMER_STEP_MIN = 15;
export const MAX_TIMER_MIN = 720;
export const FADE_LENGTHS_MIN = [2, 5, 10] as const;

export type FadeLengthMin = (typeof FADE_LENGTHS_MIN)[number];

export type TimerSetting =
  | { mode: 'duration'; minutes: number; fadeMin: FadeLengthMin }
  | { mode: 'allNight'; fadeMin: FadeLengthMin };

export const DEFAULT_TIMER: TimerSetting = { mode: 'allNight', fadeMin: 5 };

/** Steps by 15 minutes. "All night" is the step above 12 hours; both ends hold. */
export function stepTimer(timer: TimerSetting, direction: 1 | -1): TimerSetting {
  const { fadeMin } = timer;
  const currentMinutes = timer.mode === 'duration' ? timer.minutes : MAX_TIMER_MIN + TIMER_STEP_MIN;
  const minutes = Math.max(TIMER_STEP_MIN, currentMinutes + direction * TIMER_STEP_MIN);
  return minutes > MAX_TIMER_MIN
    ? { mode: 'allNight', fadeMin }
    : { mode: 'duration', minutes, fadeMin };
}

/** Counts from `playStartedAt`, or from `now` if that deadline has passed. Null for "All night". */
export function computeFadeStart(
  timer: TimerSetting,
  playStartedAt: number,
  now: number,
): number | null {
  if (timer.mode === 'allNight') return null;
  const durationMs = timer.minutes * MINUTE_MS;
  return playStartedAt + durationMs > now ? playStartedAt + durationMs : now + durationMs;
}
