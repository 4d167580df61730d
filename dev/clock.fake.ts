import type { ZonedClock } from '@/services/clock/clock';

export interface MovableClock extends ZonedClock {
  /** A negative `offsetMs` sets the clock back. */
  move(offsetMs: number): void;
  setTimeZone(timeZone: string): void;
}

export function createMovableClock(baseClock: ZonedClock): MovableClock {
  let totalOffsetMs = 0;
  let timeZoneOverride: string | null = null;

  return {
    now: () => baseClock.now() + totalOffsetMs,
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),
    uses24HourClock: baseClock.uses24HourClock,
    move(offsetMs) {
      totalOffsetMs += offsetMs;
    },
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
    },
  };
}
