import { MINUTE_MS } from '@/utils/time';

import { computeFadeStart, type TimerSetting } from './timer';

/** What saving a timer would lead to. */
export type TimerOutcome =
  | { kind: 'allNight' }
  | { kind: 'fade'; fadeStartAt: number }
  | { kind: 'fadeThenStandby'; fadeStartAt: number; wakeAt: number }
  /** The deadline is inside or after the wake window, so no fade happens. */
  | { kind: 'untilWake'; wakeAt: number };

export interface WakeWindow {
  windowStartAt: number;
  wakeAt: number;
}

export function predictTimerOutcome(options: {
  timer: TimerSetting;
  playStartedAt: number;
  wakeWindow: WakeWindow | null;
  now: number;
}): TimerOutcome {
  const { timer, playStartedAt, wakeWindow, now } = options;
  const fadeStartAt = computeFadeStart(timer, playStartedAt, now);
  if (fadeStartAt === null) return { kind: 'allNight' };
  if (!wakeWindow) return { kind: 'fade', fadeStartAt };

  const { wakeAt, windowStartAt } = wakeWindow;
  if (fadeStartAt >= windowStartAt) return { kind: 'untilWake', wakeAt };
  return fadeStartAt + timer.fadeMin * MINUTE_MS < windowStartAt
    ? { kind: 'fadeThenStandby', fadeStartAt, wakeAt }
    : { kind: 'fade', fadeStartAt };
}
