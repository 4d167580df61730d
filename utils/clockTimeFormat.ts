export interface ClockTimeSettings {
  timeZone: string;
  uses24HourClock: boolean;
}

/** Formats instants as "6:45 AM" or "06:45". Reuse the result: construction is slow on Hermes. */
export function createClockTimeFormat(settings: ClockTimeSettings): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(settings.uses24HourClock ? 'en-GB' : 'en-US', {
    timeZone: settings.timeZone,
    hour: settings.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
  });
}
