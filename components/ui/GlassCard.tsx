import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface GlassCardProps extends ViewProps {
  /** Use `dark` over artwork. */
  tone?: 'light' | 'dark';
  /** Border color of a selected or playing card. */
  highlightColor?: string;
  padding?: number;
}

export function GlassCard({
  tone = 'light',
  highlightColor = colors.border,
  padding = spacing.lg,
  style,
  ...viewProps
}: GlassCardProps): ReactElement {
  return (
    <View
      style={[styles.card, styles[tone], { borderColor: highlightColor, padding }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1 },
  light: { backgroundColor: colors.glass },
  dark: { backgroundColor: colors.glassDark },
});
