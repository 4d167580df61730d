import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName, type IconName } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'wake' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  wake: 'onWake',
  destructive: 'destructive',
  text: 'accentLight',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: IconName;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  disabled?: boolean;
  loading?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  caption,
  disabled = false,
  loading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];
  const isFilled = !disabled && (variant === 'primary' || variant === 'wake');
  const isLarge = size === 'large';
  return (
    <AppPressable
      aria-label={accessibleName}
      accessibilityHint={caption}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
      pressedStyle={styles.pressed}
      disabledStyle={disabled && variant !== 'text' && styles.disabled}
    >
      <View style={styles.labelRow}>
        {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !loading && <Icon name={icon} size={18} color={colors[labelColor]} />}
        <AppText
          variant={isLarge ? 'subheading' : 'label'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="footnote" color={isFilled ? labelColor : 'textSecondary'} align="center">
          {caption}
        </AppText>
      ) : null}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: 68 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.glass, borderColor: colors.border },
  wake: { backgroundColor: colors.wake },
  destructive: { backgroundColor: colors.glass, borderColor: colors.border },
  text: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { backgroundColor: colors.glass, borderColor: colors.divider },
  labelRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
