import { formatMinutes } from '@/components/timer/timerText';
import { findSound } from '@/data/soundCatalog';
import type { Selection } from '@/domain/selection';
import { i18n } from '@/i18n';

// A night's date is a wall time, so it is formatted as UTC.
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', weekday: 'long' });
const SHORT_WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  weekday: 'short',
});
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  month: 'short',
  day: 'numeric',
});

export function formatWeekday(nightDate: number): string {
  return WEEKDAY_FORMAT.format(nightDate);
}

export function formatShortWeekday(nightDate: number): string {
  return SHORT_WEEKDAY_FORMAT.format(nightDate);
}

export function formatNightTitle(nightDate: number): string {
  return i18n.t('log.nightTitle', {
    weekday: formatWeekday(nightDate),
    date: DATE_FORMAT.format(nightDate),
  });
}

export function formatPlayedMinutes(playedMin: number): string {
  return playedMin === 0 ? i18n.t('log.session.underOneMinute') : formatMinutes(playedMin);
}

/** An unsaved mix has no name, so its sounds identify it. */
export function describeLoggedItem({ name, layers }: Selection): string {
  if (name !== null) return name;
  const soundNames = layers.map(
    ({ soundId }) => findSound(soundId)?.name ?? i18n.t('log.session.missingSound'),
  );
  return i18n.t('log.session.unsavedMix', { sounds: soundNames.join(', ') });
}
