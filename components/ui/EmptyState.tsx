import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, spacing, type IconName } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** A button for the next step. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ icon, title, message, action, style }: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, styles.outerCircle]}>
        <View style={[styles.circle, styles.innerCircle]}>
          <Icon name={icon} size={30} color={colors.accentLight} />
        </View>
      </View>
      <AppText variant="subheading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outerCircle: {
    width: 92,
    height: 92,
    marginBottom: spacing.sm,
    backgroundColor: applyOpacity(colors.accentBright, 0.08),
  },
  innerCircle: {
    width: 64,
    height: 64,
    backgroundColor: applyOpacity(colors.accentBright, 0.16),
    boxShadow: `0 0 32px ${applyOpacity(colors.accent, 0.3)}`,
  },
  text: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.md },
});
