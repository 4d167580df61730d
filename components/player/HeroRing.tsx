import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useLayout } from '@/hooks/useLayout';
import { applyOpacity, colors, spacing } from '@/theme';

const FILL_COLOR = applyOpacity(colors.background, 0.32);
const DIGIT_SCALE = 0.27;

interface HeroRingProps {
  progress: number;
  color?: string;
  caption: string;
  children: ReactNode;
}

export function useRingSize(): number {
  const { isTablet, isCompactHeight } = useLayout();
  if (isTablet) return 284;
  return isCompactHeight ? 176 : 212;
}

/** The large ring over the artwork: a value and its caption. */
export function HeroRing({ progress, color, caption, children }: HeroRingProps): ReactElement {
  const { isTablet } = useLayout();

  return (
    <ProgressRing
      progress={progress}
      size={useRingSize()}
      strokeWidth={isTablet ? 8 : 6}
      color={color}
      fillColor={FILL_COLOR}
    >
      <View accessible style={styles.content}>
        {children}
        <AppText
          variant="overline"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={isTablet ? styles.tabletCaption : styles.caption}
        >
          {caption}
        </AppText>
      </View>
    </ProgressRing>
  );
}

export function RingDigits({ text }: { text: string }): ReactElement {
  const fontSize = Math.round(useRingSize() * DIGIT_SCALE);
  return (
    <AppText variant="display" style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '86%', alignItems: 'center', gap: spacing.xxs },
  caption: { letterSpacing: 1.1 },
  tabletCaption: { fontSize: 14, lineHeight: 20 },
});
