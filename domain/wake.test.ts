import { findNextOccurrence, moveOccurrence } from './wake';

test.each([
  ['America/New_York', '2027-01-10T06:44:59-05:00', '06:45', '2027-01-10T06:45-05:00'],
  ['America/New_York', '2027-01-10T06:45:00-05:00', '06:45', '2027-01-11T06:45-05:00'],
  ['America/New_York', '2027-01-10T00:10-05:00', '00:00', '2027-01-11T00:00-05:00'],
  ['America/New_York', '2027-11-07T01:10-05:00', '01:30', '2027-11-07T01:30-05:00'],
  ['Asia/Kathmandu', '2027-12-31T23:00+05:45', '06:45', '2028-01-01T06:45+05:45'],
  ['Australia/Lord_Howe', '2027-10-02T23:00+10:30', '02:15', '2027-10-03T02:45+11:00'],
  ['Pacific/Kiritimati', '2027-01-10T23:00+14:00', '06:45', '2027-01-11T06:45+14:00'],
])('in %s at %s, the next %s is %s', (timeZone, now, time, expected) => {
  expect(findNextOccurrence(time, timeZone, Date.parse(now)).wakeAt).toBe(Date.parse(expected));
});

test('a move across many time zones gives the next local morning', () => {
  const now = Date.parse('2027-01-09T23:00-05:00');
  const occurrence = findNextOccurrence('06:45', 'America/New_York', now);
  expect(moveOccurrence(occurrence, 'Asia/Tokyo', now).wakeAt).toBe(
    Date.parse('2027-01-11T06:45+09:00'),
  );
});
