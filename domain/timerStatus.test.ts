import { MINUTE_MS } from '@/utils/time';

import { createSession, type WakePlan } from './session/sessionReducer';
import { getSessionTimerStatus } from './timerStatus';

function createHourSession(wakePlan: WakePlan | null = null) {
  const timer = { mode: 'duration', minutes: 60, fadeMin: 5 } as const;
  return createSession({ id: 'session', timer, wakePlan, now: 0 });
}

test('the last second before the fade counts as one minute', () => {
  const status = getSessionTimerStatus(createHourSession(), 60 * MINUTE_MS - 1000);
  expect(status).toMatchObject({ kind: 'running', minutesLeft: 1 });
});

test('the fade counts down its own length', () => {
  const status = getSessionTimerStatus(createHourSession(), 62 * MINUTE_MS);
  expect(status).toEqual({ kind: 'fading', minutesLeft: 3, fractionLeft: 0.6 });
});

test('a paused session past its deadline has ended instead of fading', () => {
  const session = { ...createHourSession(), pauseCause: 'user' as const };
  expect(getSessionTimerStatus(session, 62 * MINUTE_MS)).toEqual({ kind: 'ended' });
});

test('a deadline inside the wake window has no countdown', () => {
  const occurrence = { wakeAt: 70 * MINUTE_MS, wallTime: 70 * MINUTE_MS, timeZone: 'UTC' };
  const session = createHourSession({ occurrence, style: 'birdsong' });
  expect(getSessionTimerStatus(session, 0)).toEqual({ kind: 'untilWake' });
});
