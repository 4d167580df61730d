import { useMemo, useSyncExternalStore } from 'react';

import { formatClockTime, type ClockTimeSettings } from '@/utils/clockTimeFormat';

import { useAppContext } from './appContext';

export interface ClockTimeFormat extends ClockTimeSettings {
  /** Formats an instant as "6:45 AM" or "06:45", as the device is set. */
  formatClockTime(instant: number): string;
}

/** Reads the device's settings again on each return to the foreground. */
export function useClockTimeFormat(): ClockTimeFormat {
  const { appState, clock } = useAppContext().dependencies;
  const timeZone = useSyncExternalStore(appState.subscribe, clock.getTimeZone);
  const uses24HourClock = useSyncExternalStore(appState.subscribe, clock.uses24HourClock);

  return useMemo(() => {
    const settings = { timeZone, uses24HourClock };
    return { ...settings, formatClockTime: (instant) => formatClockTime(instant, settings) };
  }, [timeZone, uses24HourClock]);
}
