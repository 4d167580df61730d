import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import { findSound } from '@/data/soundCatalog';
import { sumPlayedMinutes } from '@/domain/nights';
import type { LogEntry } from '@/domain/sessionLog';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors, spacing } from '@/theme';

import { describeLoggedItem, formatPlayedMinutes } from './logText';

interface LogEntryRowProps {
  entry: LogEntry;
  formatClockTime: (instant: number) => string;
}

export const LogEntryRow = memo(function LogEntryRow({
  entry,
  formatClockTime,
}: LogEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const { selections, startedAt, endedAt } = entry;
  const isRunning = endedAt === null;
  const iconSound = selections
    .flatMap(({ layers }) => layers.map(({ soundId }) => findSound(soundId)))
    .find((sound) => sound !== undefined);

  const items = selections.map(describeLoggedItem).join(', ');
  const start = formatClockTime(startedAt);
  const times = isRunning
    ? t('log.session.runningSince', { start })
    : t('log.session.times', { start, end: formatClockTime(endedAt) });
  const duration = formatPlayedMinutes(sumPlayedMinutes([entry]));
  const endReason = entry.endReason
    ? t(`log.endReasons.${entry.endReason}`)
    : t('log.session.running');

  return (
    <GlassCard
      accessible
      role="group"
      aria-label={t('log.session.label', { items, times, duration, endReason })}
      highlightColor={isRunning ? colors.accentLight : undefined}
      padding={spacing.md}
      style={styles.card}
    >
      <IconTile family={iconSound?.family} icon={iconSound?.icon} />
      <View style={styles.lines}>
        <View style={!isStacked && styles.line}>
          <AppText variant="bodyStrong" style={styles.items}>
            {items}
          </AppText>
          <AppText variant="label" style={styles.duration}>
            {duration}
          </AppText>
        </View>
        <View style={!isStacked && [styles.line, styles.wrappingLine]}>
          <AppText variant="caption" color="textSecondary">
            {times}
          </AppText>
          <AppText variant="caption" color={isRunning ? 'accentLight' : 'textSecondary'}>
            {endReason}
          </AppText>
        </View>
      </View>
    </GlassCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs, paddingRight: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingLine: { flexWrap: 'wrap' },
  items: { flexShrink: 1 },
  duration: { flexShrink: 0 },
});
