import { MINUTE_MS } from '@/utils/time';

import type { TimerSetting } from './timer';
import { predictTimerOutcome } from './timerOutcome';

const ONE_HOUR: TimerSetting = { mode: 'duration', minutes: 60, fadeMin: 5 };
const options = { timer: ONE_HOUR, playStartedAt: 0, windowStartAt: null, now: 0 };

test('"All night" has no fade', () => {
  const timer: TimerSetting = { mode: 'allNight', fadeMin: 5 };
  expect(predictTimerOutcome({ ...options, timer })).toEqual({ kind: 'allNight' });
});

test('without a wake, the fade starts at the deadline', () => {
  expect(predictTimerOutcome(options)).toEqual({ kind: 'fade', fadeStartAt: 60 * MINUTE_MS });
});

test.each([
  [66, 'fadeThenStandby'],
  [65, 'fade'],
  [61, 'fade'],
  [60, 'untilWake'],
])('a wake window at minute %i makes a fade from minute 60 to 65 "%s"', (minute, expectedKind) => {
  const outcome = predictTimerOutcome({ ...options, windowStartAt: minute * MINUTE_MS });
  expect(outcome.kind).toBe(expectedKind);
});
