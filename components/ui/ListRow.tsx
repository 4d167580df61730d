import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors, spacing, type IconName } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the trailing edge, or below the title with large text. */
  value?: string;
  icon?: IconName;
  /** Icon color of the form #rrggbb. */
  tint?: string;
  /** A control such as a Toggle. Omit `onPress` with it: controls must not nest. */
  trailing?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tint,
  trailing,
  onPress,
  destructive = false,
  showChevron = !destructive,
  disabled,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <AppText variant="caption" color="textSecondary" style={!hasLargeText && styles.trailingValue}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && !hasLargeText && (
        <IconTile icon={icon} size={36} tint={destructive ? colors.destructive : tint} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={destructive ? 'destructive' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <AppPressable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
      {showChevron && <Icon name="chevron-right" size={20} color={colors.textMuted} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.glass },
  text: { flex: 1, gap: spacing.xxs },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
});
