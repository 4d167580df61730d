import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import type { NightTotal } from '@/domain/nights';
import { useRowItemStyle } from '@/hooks/useRowItemStyle';
import { colors, spacing } from '@/theme';

import { formatPlayedMinutes, formatWeekday } from './logText';
import { NightBar } from './NightBar';

/** Keeps a few minutes of sound from filling the chart. */
const MIN_SCALE_MIN = 60;

interface NightsChartProps {
  totals: NightTotal[];
  maxBarHeight: number;
}

export const NightsChart = memo(function NightsChart({
  totals,
  maxBarHeight,
}: NightsChartProps): ReactElement {
  const { t } = useTranslation();
  const playedNights = totals.filter(({ playedMin }) => playedMin > 0);
  const scaleMin = Math.max(MIN_SCALE_MIN, ...totals.map(({ playedMin }) => playedMin));
  const totalMin = totals.reduce((sum, { playedMin }) => sum + playedMin, 0);
  const nightDescriptions = totals.map(({ date, playedMin }) =>
    t('log.chart.night', { weekday: formatWeekday(date), count: playedMin }),
  );

  return (
    <GlassCard style={styles.card}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('log.chart.title')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('log.chart.description', { nights: nightDescriptions.join(' ') })}
        style={styles.bars}
      >
        {totals.map((total) => (
          <NightBar
            key={total.date}
            total={total}
            height={(total.playedMin / scaleMin) * maxBarHeight}
            isHighlighted={total === playedNights.at(-1)}
          />
        ))}
      </View>
      {playedNights.length > 0 && (
        <View style={styles.statistics}>
          <Statistic label={t('log.chart.total')} playedMin={totalMin} />
          <Statistic
            label={t('log.chart.average')}
            playedMin={Math.round(totalMin / playedNights.length)}
          />
        </View>
      )}
    </GlassCard>
  );
});

function Statistic({ label, playedMin }: { label: string; playedMin: number }): ReactElement {
  const itemStyle = useRowItemStyle(1);
  return (
    <View accessible style={[styles.statistic, itemStyle]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="subheading">{formatPlayedMinutes(playedMin)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  bars: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -spacing.xs,
  },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  statistic: { gap: spacing.xxs },
});
