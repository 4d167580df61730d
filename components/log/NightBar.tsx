import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { NightTotal } from '@/domain/nights';
import { applyOpacity, colors, radii, spacing } from '@/theme';

import { formatShortWeekday } from './logText';

const MIN_BAR_HEIGHT = 6;
/** Seven labels share the width of a phone. */
const MAX_LABEL_FONT_SCALE = 1.25;
const BAR_COLORS = [colors.accentBright, applyOpacity(colors.accent, 0.6)] as const;
const HIGHLIGHTED_BAR_COLORS = [colors.accentLight, colors.accentBright] as const;

interface NightBarProps {
  total: NightTotal;
  height: number;
  isHighlighted: boolean;
}

export function NightBar({ total, height, isHighlighted }: NightBarProps): ReactElement {
  const { t } = useTranslation();
  const hasPlayed = total.playedMin > 0;
  const labelProps = {
    variant: 'footnote',
    color: isHighlighted ? 'text' : 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <View style={styles.column}>
      <AppText {...labelProps}>{hasPlayed ? total.playedMin : t('log.chart.noValue')}</AppText>
      {hasPlayed ? (
        <LinearGradient
          colors={isHighlighted ? HIGHLIGHTED_BAR_COLORS : BAR_COLORS}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, height) }]}
        />
      ) : (
        <View style={[styles.bar, styles.emptyBar]} />
      )}
      <AppText {...labelProps}>{formatShortWeekday(total.date)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  bar: { width: '80%', maxWidth: 48, borderRadius: 10 },
  emptyBar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
});
