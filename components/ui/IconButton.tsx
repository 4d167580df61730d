import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, type IconName } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon } from './Icon';

type IconButtonVariant = 'plain' | 'glass' | 'dark' | 'primary';

const ICON_COLORS: Record<IconButtonVariant, string> = {
  plain: colors.textSecondary,
  glass: colors.text,
  dark: colors.text,
  primary: colors.onAccent,
};

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  /** Diameter of the visible circle. The touch target is never smaller than 44 points. */
  size?: number;
  iconSize?: number;
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize,
  color,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const glyph = (
    <Icon name={icon} size={iconSize ?? size / 2} color={color ?? ICON_COLORS[variant]} />
  );
  return (
    <AppPressable
      aria-label={label}
      style={[styles.target, style]}
      pressedStyle={styles.pressed}
      {...pressableProps}
    >
      {variant === 'plain' ? (
        glyph
      ) : (
        <View style={[styles.circle, styles[variant], { width: size, height: size }]}>{glyph}</View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.94 }] },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  glass: { backgroundColor: colors.glassStrong },
  dark: { backgroundColor: colors.scrim },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
});
