import type { TimerStatus } from '@/domain/timerStatus';
import { i18n } from '@/i18n';

export interface DurationPart {
  value: number;
  unit: string;
}

/** Omits a part that is 0, so 60 becomes "1 h" and 90 becomes "1 h 30 min". */
export function splitMinutes(totalMinutes: number): DurationPart[] {
  return [
    { value: Math.floor(totalMinutes / 60), unit: i18n.t('timer.units.hours') },
    { value: totalMinutes % 60, unit: i18n.t('timer.units.minutes') },
  ].filter(({ value }) => value > 0);
}

export function formatMinutes(totalMinutes: number): string {
  return splitMinutes(totalMinutes)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

export function describeTimerStatus(status: TimerStatus): string {
  switch (status.kind) {
    case 'allNight':
      return i18n.t('timer.allNight');
    case 'ready':
      return formatMinutes(status.minutes);
    case 'running':
      return i18n.t('timer.status.running', { duration: formatMinutes(status.minutesLeft) });
    default:
      return i18n.t(`timer.status.${status.kind}`);
  }
}
