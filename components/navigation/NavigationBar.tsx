import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, spacing } from '@/theme';

const TABS = [
  { route: 'index', icon: 'weather-night' },
  { route: 'library', icon: 'waveform' },
  { route: 'mixer', icon: 'tune-vertical-variant' },
  { route: 'log', icon: 'chart-box-outline' },
  { route: 'settings', icon: 'cog-outline' },
] as const;

interface NavigationBarProps {
  /** The name of a route in app/(tabs)/. */
  activeRoute: string;
  onSelect: (route: (typeof TABS)[number]['route']) => void;
}

export function NavigationBar({ activeRoute, onSelect }: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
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
      {TABS.map(({ route, icon }) => {
        const isActive = route === activeRoute;
        const color = isActive ? 'accentLight' : 'textMuted';
        const label = t(`common.tabs.${route}`);
        return (
          <AppPressable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(route)}
            style={[styles.tab, hasRail && styles.railTab]}
          >
            <Icon name={icon} color={colors[color]} />
            <AppText variant="tab" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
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
