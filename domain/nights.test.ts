import { computeWeekTotals, getNightDate, groupEntriesByNight } from './nights';
import type { LogEntry } from './sessionLog';

const TIME_ZONE = 'America/New_York';

function createEntry(startTime: string, playedSec = 600): LogEntry {
  const startedAt = Date.parse(startTime);
  const endedAt = startedAt + playedSec * 1000;
  return { id: startTime, selections: [], startedAt, endedAt, playedSec, endReason: 'user' };
}

function formatDate(date: number) {
  return new Date(date).toISOString().slice(0, 10);
}

function countEntriesByNight(startTimes: string[]) {
  const entries = startTimes.map((startTime) => createEntry(startTime));
  return groupEntriesByNight(entries, TIME_ZONE).map((night) => [
    formatDate(night.date),
    night.entries.length,
  ]);
}

describe('getNightDate', () => {
  test.each([
    ['before midnight', '2027-01-09T23:59:59-05:00', '2027-01-09'],
    ['at midnight', '2027-01-10T00:00:00-05:00', '2027-01-09'],
    ['before noon', '2027-01-10T11:59:59.999-05:00', '2027-01-09'],
    ['at noon', '2027-01-10T12:00:00-05:00', '2027-01-10'],
    ['after midnight on January 1', '2027-01-01T01:00:00-05:00', '2026-12-31'],
    ['before noon after the spring change', '2027-03-14T11:59:00-04:00', '2027-03-13'],
    ['at noon after the spring change', '2027-03-14T12:00:00-04:00', '2027-03-14'],
    ['in the first repeated hour', '2027-11-07T01:30:00-04:00', '2027-11-06'],
    ['in the second repeated hour', '2027-11-07T01:30:00-05:00', '2027-11-06'],
    ['before noon after the fall change', '2027-11-07T11:59:00-05:00', '2027-11-06'],
    ['at noon after the fall change', '2027-11-07T12:00:00-05:00', '2027-11-07'],
  ])('a start %s (%s) belongs to %s', (_, startTime, expectedDate) => {
    expect(formatDate(getNightDate(Date.parse(startTime), TIME_ZONE))).toBe(expectedDate);
  });

  test('the date follows timeZone', () => {
    const instant = Date.parse('2027-01-09T23:00:00-05:00');
    expect(formatDate(getNightDate(instant, 'Asia/Tokyo'))).toBe('2027-01-10');
  });
});

describe('groupEntriesByNight', () => {
  test('entries on both sides of midnight share a night', () => {
    expect(countEntriesByNight(['2027-01-10T03:00-05:00', '2027-01-09T22:00-05:00'])).toEqual([
      ['2027-01-09', 2],
    ]);
  });

  test('entries on both sides of noon are in separate nights', () => {
    expect(countEntriesByNight(['2027-01-10T12:00-05:00', '2027-01-10T11:59-05:00'])).toEqual([
      ['2027-01-10', 1],
      ['2027-01-09', 1],
    ]);
  });

  test('the night of the spring change is 23 hours long', () => {
    expect(
      countEntriesByNight([
        '2027-03-14T12:00-04:00',
        '2027-03-14T11:59-04:00',
        '2027-03-13T12:00-05:00',
        '2027-03-13T11:59-05:00',
      ]),
    ).toEqual([
      ['2027-03-14', 1],
      ['2027-03-13', 2],
      ['2027-03-12', 1],
    ]);
  });

  test('the night of the fall change is 25 hours long', () => {
    expect(
      countEntriesByNight([
        '2027-11-07T12:00-05:00',
        '2027-11-07T11:59-05:00',
        '2027-11-06T12:00-04:00',
        '2027-11-06T11:59-04:00',
      ]),
    ).toEqual([
      ['2027-11-07', 1],
      ['2027-11-06', 2],
      ['2027-11-05', 1],
    ]);
  });
});

describe('computeWeekTotals', () => {
  function computeMinutes(entries: LogEntry[]) {
    const nights = groupEntriesByNight(entries, TIME_ZONE);
    return computeWeekTotals(nights, Date.parse('2027-01-09')).map(({ playedMin }) => playedMin);
  }

  test('an empty log has seven nights of 0 minutes', () => {
    expect(computeMinutes([])).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('the seconds of a night are summed before rounding', () => {
    const entries = [
      createEntry('2027-01-09T02:00-05:00', 90),
      createEntry('2027-01-08T22:00-05:00', 90),
    ];
    expect(computeMinutes(entries)).toEqual([0, 0, 0, 0, 0, 3, 0]);
  });

  test('an eighth night is left out', () => {
    const entries = [createEntry('2027-01-03T22:00-05:00'), createEntry('2027-01-02T23:30-05:00')];
    expect(computeMinutes(entries)).toEqual([10, 0, 0, 0, 0, 0, 0]);
  });

  test('the dates are consecutive across a daylight-saving change', () => {
    const totals = computeWeekTotals([], Date.parse('2027-03-16'));
    expect(totals.map(({ date }) => new Date(date).getUTCDate())).toEqual([
      10, 11, 12, 13, 14, 15, 16,
    ]);
  });
});
