import { MINUTE_MS } from '@/utils/time';

import { computeFadeStart, type TimerSetting } from './timer';

/** What saving a timer would lead to. */
export type TimerOutcome =
  | { kind: 'allNight' }
  | { kind: 'fade'; fadeStartAt: number }
  | { kind: 'fadeThenStandby'; fadeStartAt: number }
  /** The deadline is inside or after the wake window, so no fade happens. */
  | { kind: 'untilWake' };

export function predictTimerOutcome(options: {
  timer: TimerSetting;
  playStartedAt: number;
  /** The start of the wake window, or null without a wake. */
  windowStartAt: number | null;
  now: number;
}): TimerOutcome {
  const { timer, playStartedAt, windowStartAt, now } = options;
  const fadeStartAt = computeFadeStart(timer, playStartedAt, now);
  if (fadeStartAt === null) return { kind: 'allNight' };
  if (windowStartAt === null) return { kind: 'fade', fadeStartAt };

  if (fadeStartAt >= windowStartAt) return { kind: 'untilWake' };
  return fadeStartAt + timer.fadeMin * MINUTE_MS < windowStartAt
    ? { kind: 'fadeThenStandby', fadeStartAt }
    : { kind: 'fade', fadeStartAt };
}
