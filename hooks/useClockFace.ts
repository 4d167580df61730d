import { formatTimeOfDay, splitTimeOfDay } from '@/domain/timeOfDay';
import { convertToWallTime } from '@/utils/zonedTime';

import { useClockTimeFormat } from './useClockTimeFormat';
import { useCurrentMinute } from './useCurrentMinute';

interface ClockFace {
  /** The start of the current minute. */
  now: number;
  /** The local time without AM or PM, such as "2:17". */
  digits: string;
  isBeforeNoon: boolean;
}

export function useClockFace(): ClockFace {
  const { timeZone, uses24HourClock } = useClockTimeFormat();
  const now = useCurrentMinute();
  const time = formatTimeOfDay(convertToWallTime(now, timeZone));
  const { hour, minute } = splitTimeOfDay(time, uses24HourClock);
  return { now, digits: `${hour}:${minute}`, isBeforeNoon: time < '12:00' };
}
