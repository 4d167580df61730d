import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/hooks/useLayout';
import { applyOpacity, colors, sizes, spacing } from '@/theme';

/** Where the ring starts on a tall phone, so that it ends above the subject of every scene. */
const RING_TOP_FRACTION = 0.145;
const HEADER_HEIGHT = spacing.sm + sizes.touchTarget;

interface NowPlayingLayoutProps {
  /** Opposite the app's name. */
  badge?: ReactNode;
  ring: ReactNode;
  controls: ReactNode;
}

/** Puts the ring and the controls where the scenes leave room: stacked, or side by side. */
export function NowPlayingLayout({ badge, ring, controls }: NowPlayingLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasRail, isCompactHeight, isLandscape, isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const ringOffset = Math.max(spacing.sm, height * RING_TOP_FRACTION - insets.top - HEADER_HEIGHT);
  const safeAreaStyle = {
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: hasRail ? insets.bottom : 0,
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={safeAreaStyle}
      contentContainerStyle={[
        styles.content,
        isCompactHeight && styles.compactContent,
        isTablet && styles.tabletContent,
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="overline">
          {t('common.appName')}
        </AppText>
        {badge}
      </View>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View
          style={[
            styles.stage,
            !isCompactHeight && !isTablet && [styles.raisedStage, { paddingTop: ringOffset }],
            isTablet && styles.tabletStage,
            isLandscape && isTablet && styles.landscapeStage,
          ]}
        >
          {ring}
        </View>
        <View
          style={[
            hasRail && styles.panel,
            isTablet && styles.tabletPanel,
            isLandscape && styles.landscapePanel,
          ]}
        >
          <View style={!isLandscape && styles.stackedControls}>{controls}</View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: sizes.screenPadding,
  },
  compactContent: { paddingHorizontal: spacing.lg },
  tabletContent: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.xxxl,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  body: { flexGrow: 1 },
  landscapeBody: { flexDirection: 'row', gap: spacing.lg },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.md },
  raisedStage: { justifyContent: 'flex-start' },
  tabletStage: { paddingBottom: 160 },
  landscapeStage: { paddingLeft: '8%' },
  // The height of the player's controls, so that the ring stays in place when the wake begins.
  stackedControls: { minHeight: 262, justifyContent: 'flex-end' },
  panel: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: 44,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
  tabletPanel: { width: '100%', maxWidth: sizes.sheetWidth, padding: 20 },
  landscapePanel: { width: '56%', maxWidth: sizes.dialogWidth },
});
