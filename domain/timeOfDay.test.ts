import { splitTimeOfDay, stepHour, stepMinute } from './timeOfDay';

test('the hour wraps around midnight in both directions', () => {
  expect(stepHour('23:30', 1)).toBe('00:30');
  expect(stepHour('00:30', -1)).toBe('23:30');
});

test('the minute wraps around without changing the hour', () => {
  expect(stepMinute('06:59', 1)).toBe('06:00');
  expect(stepMinute('00:00', -1)).toBe('00:59');
});

test.each([
  ['00:05', '12', 'am'],
  ['06:05', '6', 'am'],
  ['12:05', '12', 'pm'],
  ['23:05', '11', 'pm'],
])('a 12-hour clock shows %s as %s:05 %s', (time, hour, period) => {
  expect(splitTimeOfDay(time, false)).toEqual({ hour, minute: '05', period });
});

test('a 24-hour clock keeps the leading zero and has no period', () => {
  expect(splitTimeOfDay('06:45', true)).toEqual({ hour: '06', minute: '45', period: null });
});
