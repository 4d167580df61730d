import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pass false when `children` hold their own list; they then fill the remaining height. */
  scrollable?: boolean;
  /** Pass false to let `children` reach the edges and apply `sizes.screenPadding` themselves. */
  padded?: boolean;
  /** Raises the maximum content width to fit two panes. */
  wide?: boolean;
  /** Has no tab bar or rail beside it. `children` pad themselves by the bottom inset. */
  standalone?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  leading,
  trailing,
  scrollable = true,
  padded = true,
  wide = false,
  standalone = false,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasRail, isTablet, isCompactHeight } = useLayout();
  const columnStyle = [
    styles.column,
    { maxWidth: wide ? sizes.wideContentWidth : sizes.contentWidth },
  ];
  const contentStyle = [columnStyle, padded && styles.padded];
  const safeAreaStyle = {
    paddingTop: insets.top + (isCompactHeight ? spacing.sm : spacing.lg),
    paddingLeft: standalone ? insets.left : 0,
    paddingRight: insets.right,
    // Without a rail, the bottom bar covers the bottom inset.
    paddingBottom: hasRail && !standalone ? insets.bottom : 0,
  };

  return (
    <View style={styles.fill}>
      <ScreenBackground />
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={[columnStyle, styles.padded, styles.header, isTablet && styles.tabletHeader]}>
          <View style={styles.titleRow}>
            {leading}
            <AppText role="heading" variant="title" style={styles.fill}>
              {title}
            </AppText>
            {trailing}
          </View>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {scrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={columnStyle}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  padded: { paddingHorizontal: sizes.screenPadding },
  header: { paddingBottom: spacing.sm },
  tabletHeader: { paddingTop: spacing.lg },
  titleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { marginBottom: spacing.sm },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
});
