import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneBackdrop } from '@/components/scenes/SceneBackdrop';
import { SceneThumbnail } from '@/components/scenes/SceneThumbnail';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { applyOpacity, colors, radii, sizes, spacing } from '@/theme';

const SCENE_ID = 'ocean';
const OVERLAY_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;
/** On a phone in landscape, the text scrolls over the whole scene. */
const DIM_OVERLAY_COLORS = [applyOpacity(colors.background, 0.65), colors.background] as const;
const STATUS_BAR_SCRIM_COLORS = [colors.background, applyOpacity(colors.background, 0)] as const;
/** The opaque part of the scrim. The scene starts below it, so that the lighthouse clears a notch. */
const OPAQUE_SCRIM_FRACTION = 0.55;
/** How far the artwork fades out behind the first lines of text. */
const ARTWORK_OVERLAP = 40;
/** A shorter artwork area clips the bottom of the scene, and keeps its subject. */
const MIN_SCENE_HEIGHT = 305;
const CLOSE_BUTTON_CLEARANCE = sizes.touchTarget + spacing.xl;

interface ContentProps {
  pitch: ReactNode;
  panel: ReactNode;
}

export function PaywallLayout({
  onClose,
  ...content
}: ContentProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useLayout();

  function renderContent(): ReactElement {
    if (isTablet && isLandscape) return <SideCardContent {...content} />;
    if (isTablet || isLandscape) return <TwoPaneContent {...content} />;
    return <ColumnContent {...content} />;
  }

  return (
    <View style={styles.screen}>
      {renderContent()}
      <LinearGradient
        colors={STATUS_BAR_SCRIM_COLORS}
        locations={[OPAQUE_SCRIM_FRACTION, 1]}
        style={[styles.statusBarScrim, { height: insets.top }]}
      />
      <IconButton
        variant="dark"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={[
          styles.closeButton,
          { top: insets.top + spacing.md, right: insets.right + spacing.lg },
        ]}
      />
    </View>
  );
}

/** The artwork takes the height that the text leaves, so that the two never compete. */
function ColumnContent({ pitch, panel }: ContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sceneStyle = {
    top: insets.top * OPAQUE_SCRIM_FRACTION,
    minHeight: insets.top + MIN_SCENE_HEIGHT,
  };

  return (
    <ScrollView
      indicatorStyle="white"
      bounces={false}
      contentContainerStyle={[styles.grow, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <View
        style={[
          styles.artwork,
          { minHeight: insets.top + CLOSE_BUTTON_CLEARANCE + ARTWORK_OVERLAP },
        ]}
      >
        <View style={[StyleSheet.absoluteFill, sceneStyle]}>
          <SceneThumbnail sceneId={SCENE_ID} />
        </View>
        <LinearGradient colors={OVERLAY_COLORS} locations={[0, 0.6]} style={styles.artworkFade} />
      </View>
      <View style={styles.column}>
        {pitch}
        {panel}
      </View>
    </ScrollView>
  );
}

function TwoPaneContent({ pitch, panel }: ContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const paddingStyle = {
    paddingTop: insets.top + CLOSE_BUTTON_CLEARANCE,
    paddingBottom: insets.bottom + (isTablet ? 2 * spacing.xxl : spacing.lg),
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.xxl,
  };

  return (
    <>
      <SceneBackdrop sceneId={SCENE_ID} isAnimated={false} />
      <LinearGradient
        colors={isTablet ? OVERLAY_COLORS : DIM_OVERLAY_COLORS}
        locations={isTablet ? [0.4, 0.95] : [0, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        indicatorStyle="white"
        bounces={false}
        contentContainerStyle={[styles.grow, styles.bottomAligned, paddingStyle]}
      >
        <View style={styles.panes}>
          <View style={styles.pane}>{pitch}</View>
          <GlassCard tone="dark" padding={spacing.xl} style={styles.panelCard}>
            {panel}
          </GlassCard>
        </View>
      </ScrollView>
    </>
  );
}

function SideCardContent({ pitch, panel }: ContentProps): ReactElement {
  return (
    <>
      <SceneBackdrop sceneId={SCENE_ID} isAnimated={false} />
      <ScrollView
        indicatorStyle="white"
        bounces={false}
        contentContainerStyle={[styles.grow, styles.sideContent]}
      >
        <GlassCard tone="dark" padding={spacing.xl} style={styles.sideCard}>
          {pitch}
          {panel}
        </GlassCard>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  closeButton: { position: 'absolute' },
  grow: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginBottom: -ARTWORK_OVERLAP,
    overflow: 'hidden',
  },
  artworkFade: { height: ARTWORK_OVERLAP + spacing.xxxl },
  column: { gap: spacing.lg, paddingHorizontal: sizes.screenPadding },
  bottomAligned: { justifyContent: 'flex-end' },
  panes: {
    width: '100%',
    maxWidth: 1040,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
  },
  pane: { flex: 1 },
  sideContent: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: CLOSE_BUTTON_CLEARANCE,
  },
  sideCard: { width: 400, gap: spacing.xl, borderRadius: radii.sheet },
  panelCard: { width: '52%', maxWidth: 400, borderRadius: radii.sheet },
});
