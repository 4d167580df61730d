import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

interface TwoPaneProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** The primary pane's share of the width, in (0, 1). */
  primaryFraction?: number;
  style?: StyleProp<ViewStyle>;
}

/** Lays the panes out side by side on tablets and stacks them on phones. */
export function TwoPane({
  primary,
  secondary,
  primaryFraction = 0.5,
  style,
}: TwoPaneProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={[isTablet && styles.row, style]}>
      <View style={isTablet && { flex: primaryFraction }}>{primary}</View>
      <View style={isTablet && { flex: 1 - primaryFraction }}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
});
