import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkCard } from '@/components/scenes/ArtworkCard';
import { AppText } from '@/components/ui/AppText';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { findSound } from '@/data/soundCatalog';
import type { NamedMix } from '@/domain/mix';
import { useLayout } from '@/hooks/useLayout';
import { usePlayback } from '@/hooks/useStores';
import { isSounding } from '@/stores/playback/playbackState';
import { applyOpacity, colors, radii, spacing } from '@/theme';

const PLAY_CIRCLE_SIZE = 40;
/** The scrim grows with the name, which may reach the bright part of a scene. */
const SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.66),
] as const;
const SCRIM_LOCATIONS = [0, 0.36] as const;

interface MixCardProps {
  mix: NamedMix;
  /** Absent for a read-only mix. */
  onOpenMenu?: (mix: NamedMix) => void;
}

export const MixCard = memo(function MixCard({ mix, onOpenMenu }: MixCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isPlaying = usePlayback((state) => isSounding(state) && state.selection.refId === mix.id);
  const playMix = usePlayback((state) => state.playMix);
  const pause = usePlayback((state) => state.pause);
  const { name } = mix;
  const sounds = mix.layers.flatMap(({ soundId }) => findSound(soundId) ?? []);
  const layers = t('mixer.card.layerCount', { count: mix.layers.length });
  const caption = isPlaying ? t('mixer.card.playing', { layers }) : layers;

  return (
    <FadeIn style={styles.container}>
      <ArtworkCard
        aria-label={t(isPlaying ? 'mixer.card.pause' : 'mixer.card.play', { name })}
        accessibilityHint={caption}
        family={sounds[0]?.family}
        isHighlighted={isPlaying}
        onPress={() => (isPlaying ? pause() : playMix(mix))}
        onLongPress={onOpenMenu && (() => onOpenMenu(mix))}
        style={[styles.card, isTablet && styles.tabletCard]}
      >
        <View style={styles.content}>
          <View style={[styles.playCircle, isPlaying && styles.activePlayCircle]}>
            <Icon name={isPlaying ? 'pause' : 'play'} size={22} />
          </View>
          <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </LinearGradient>
        </View>
      </ArtworkCard>
      {onOpenMenu && (
        <IconButton
          icon="dots-horizontal"
          label={t('mixer.card.options', { name })}
          variant="dark"
          size={32}
          iconSize={20}
          onPress={() => onOpenMenu(mix)}
          style={styles.options}
        />
      )}
    </FadeIn>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1, minHeight: 150 },
  tabletCard: { minHeight: 184 },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  playCircle: {
    width: PLAY_CIRCLE_SIZE,
    height: PLAY_CIRCLE_SIZE,
    margin: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  activePlayCircle: { backgroundColor: colors.accent },
  text: { paddingTop: spacing.xxl, paddingHorizontal: 14, paddingBottom: spacing.md },
  options: { position: 'absolute', top: 10, right: 6 },
});
