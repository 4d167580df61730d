export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  now(): number;
}

export interface ZonedClock extends Clock {
  /** The device's current IANA time zone. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
