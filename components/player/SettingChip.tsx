import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useRowItemStyle } from '@/hooks/useRowItemStyle';
import { colors, radii, spacing, type IconName } from '@/theme';

interface SettingChipProps {
  icon: IconName;
  tint: string;
  title: string;
  /** A small mark after the title. `label` must state its meaning. */
  titleIcon?: IconName;
  caption: string;
  /** The accessible name. */
  label: string;
  /** Takes the larger share of its row. */
  isWide?: boolean;
  onPress: () => void;
}

export function SettingChip(props: SettingChipProps): ReactElement {
  const { icon, tint, title, titleIcon, caption, label, isWide = false, onPress } = props;
  const itemStyle = useRowItemStyle(isWide ? 1.7 : 1);

  return (
    <AppPressable aria-label={label} onPress={onPress} style={[styles.chip, itemStyle]}>
      <Icon name={icon} size={20} color={tint} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {titleIcon && <Icon name={titleIcon} size={14} color={tint} />}
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          style={isWide ? styles.longCaption : styles.caption}
        >
          {caption}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glassDark,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  caption: { fontSize: 12, lineHeight: 16 },
  longCaption: { fontSize: 11, lineHeight: 16 },
});
