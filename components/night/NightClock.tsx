import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useClockFace } from '@/hooks/useClockFace';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useLayout } from '@/hooks/useLayout';
import { colors, spacing } from '@/theme';
import { MINUTE_MS } from '@/utils/time';

const SHIFT_RADIUS = 12;

/** Moves along a small circle, one radian a minute, so that it does not burn into an OLED panel. */
export function NightClock({ wakeAt }: { wakeAt: number | null }): ReactElement {
  const { formatClockTime } = useClockTimeFormat();
  const { now, digits } = useClockFace();
  const { isTablet } = useLayout();
  const angle = now / MINUTE_MS;
  const transform = [
    { translateX: Math.round(SHIFT_RADIUS * Math.cos(angle)) },
    { translateY: Math.round(SHIFT_RADIUS * Math.sin(angle)) },
  ];

  return (
    <View testID="night-clock" style={[styles.clock, { transform }]}>
      <AppText
        variant="display"
        color="nightText"
        style={isTablet ? styles.tabletDigits : styles.digits}
      >
        {digits}
      </AppText>
      {wakeAt !== null && (
        <View style={styles.wake}>
          <Icon name="weather-sunset-up" size={18} color={colors.nightText} />
          <AppText color="nightText">{formatClockTime(wakeAt)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: spacing.sm },
  digits: { fontSize: 88, lineHeight: 100, letterSpacing: -3 },
  tabletDigits: { fontSize: 160, lineHeight: 180, letterSpacing: -5 },
  wake: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
