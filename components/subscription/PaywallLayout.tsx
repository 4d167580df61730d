import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneBackdrop } from '@/components/scenes/SceneBackdrop';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { applyOpacity, colors, radii, sizes, spacing } from '@/theme';

const OVERLAY_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.5),
  applyOpacity(colors.background, 0.75),
] as const;

interface PaywallLayoutProps {
  pitch: ReactNode;
  panel: ReactNode;
  onClose: () => void;
}

/** One column over the scene on a portrait phone, and two panes otherwise. */
export function PaywallLayout({ pitch, panel, onClose }: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useLayout();
  const safeAreaStyle = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <View style={styles.screen}>
      <SceneBackdrop sceneId="ocean" isAnimated={false} />
      <LinearGradient
        colors={OVERLAY_COLORS}
        locations={[0.12, 0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.fill, safeAreaStyle]}>
        <ScrollView
          indicatorStyle="white"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          {isTablet || isLandscape ? (
            <View style={styles.panes}>
              <View style={styles.fill}>{pitch}</View>
              <GlassCard tone="dark" padding={spacing.xl} style={styles.panelCard}>
                {panel}
              </GlassCard>
            </View>
          ) : (
            <View style={styles.column}>
              {pitch}
              {panel}
            </View>
          )}
        </ScrollView>
        <IconButton
          variant="dark"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingTop: sizes.touchTarget + spacing.xl,
    paddingHorizontal: sizes.screenPadding,
  },
  column: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl },
  panes: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 920,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  panelCard: { width: '52%', maxWidth: 420, borderRadius: radii.sheet },
  closeButton: { position: 'absolute', top: spacing.md, left: spacing.lg },
});
