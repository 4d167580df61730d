import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type IconName } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the trailing edge. */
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
  const content = (
    <>
      {icon && <IconTile icon={icon} size={36} tint={destructive ? colors.destructive : tint} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={destructive ? 'destructive' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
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
  value: { maxWidth: '40%' },
});
