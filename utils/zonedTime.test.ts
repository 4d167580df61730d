afterEach(() => jest.restoreAllMocks());

/** Loads the module afresh, since it keeps each format that it has constructed. */
function loadWithHourCycle(hourCycle: 'h12' | 'h23' | 'h24'): typeof import('./zonedTime') {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle }));
  jest.resetModules();
  return jest.requireActual('./zonedTime');
}

describe.each(['h12', 'h23', 'h24'] as const)('with the hour cycle forced to %s', (hourCycle) => {
  test.each(['00:10', '06:45', '12:00', '23:59'])('%s in New York is read correctly', (time) => {
    const { convertToWallTime } = loadWithHourCycle(hourCycle);

    const wallTime = convertToWallTime(Date.parse(`2027-01-09T${time}-05:00`), 'America/New_York');

    expect(wallTime).toBe(Date.parse(`2027-01-09T${time}Z`));
  });
});
