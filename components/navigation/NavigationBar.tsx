import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, spacing, type IconName } from '@/theme';

import { TABS, type TabName } from './tabs';

interface NavigationBarProps {
  selectedName: string;
  onSelect: (name: TabName) => void;
}

export function NavigationBar({ selectedName, onSelect }: NavigationBarProps): ReactElement {
  const { hasRail } = useLayout();
  const insets = useSafeAreaInsets();
  const containerStyle = hasRail
    ? [
        styles.rail,
        {
          width: sizes.railWidth + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={containerStyle}>
      {TABS.map(({ name, icon }) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          isSelected={name === selectedName}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  icon: IconName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

function TabButton({ name, icon, isSelected, onSelect }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const color = isSelected ? 'accentLight' : 'textMuted';
  const label = t(`common.tabs.${name}`);
  return (
    <AppPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, hasRail && styles.railTab]}
    >
      <Icon name={icon} color={colors[color]} />
      <AppText variant="tab" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.navigation,
  },
  rail: {
    height: '100%',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.navigation,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  railTab: { maxHeight: 80 },
});
