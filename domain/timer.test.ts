import { stepTimer, type TimerSetting } from './timer';

function createTimer(minutes: number | 'allNight'): TimerSetting {
  return minutes === 'allNight'
    ? { mode: 'allNight', fadeMin: 2 }
    : { mode: 'duration', minutes, fadeMin: 2 };
}

test.each([
  [15, -1, 15],
  [15, 1, 30],
  [705, 1, 720],
  [720, 1, 'allNight'],
  ['allNight', 1, 'allNight'],
  ['allNight', -1, 720],
] as const)(
  'stepping %s by %d gives %s and keeps the fade length',
  (minutes, direction, expected) => {
    expect(stepTimer(createTimer(minutes), direction)).toEqual(createTimer(expected));
  },
);
