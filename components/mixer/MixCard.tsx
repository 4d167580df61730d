import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkCard } from '@/components/library/ArtworkCard';
import { isAudible } from '@/components/library/isAudible';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { findSound } from '@/data/soundCatalog';
import type { NamedMix } from '@/domain/mix';
import { usePlayback } from '@/hooks/useStores';
import { colors, radii, spacing } from '@/theme';

const PLAY_CIRCLE_SIZE = 40;

interface MixCardProps {
  mix: NamedMix;
  /** Absent for a read-only mix. */
  onOpenMenu?: (mix: NamedMix) => void;
}

export const MixCard = memo(function MixCard({ mix, onOpenMenu }: MixCardProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlayback((state) => isAudible(state) && state.selection.refId === mix.id);
  const playMix = usePlayback((state) => state.playMix);
  const pause = usePlayback((state) => state.pause);
  const { name } = mix;
  const sounds = mix.layers.flatMap(({ soundId }) => findSound(soundId) ?? []);
  const layers = t('mixer.card.layerCount', { count: mix.layers.length });
  const caption = isPlaying ? t('mixer.card.playing', { layers }) : layers;

  return (
    <View style={styles.container}>
      <ArtworkCard
        aria-label={t(isPlaying ? 'mixer.card.pause' : 'mixer.card.play', { name })}
        accessibilityHint={caption}
        sceneId={sounds[0]?.family}
        isHighlighted={isPlaying}
        onPress={() => (isPlaying ? pause() : playMix(mix))}
        onLongPress={onOpenMenu && (() => onOpenMenu(mix))}
        style={styles.card}
      >
        <View style={styles.content}>
          <View style={[styles.playCircle, isPlaying && styles.activePlayCircle]}>
            <Icon name={isPlaying ? 'pause' : 'play'} size={22} />
          </View>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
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
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1, minHeight: 150 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xl, padding: spacing.md },
  playCircle: {
    width: PLAY_CIRCLE_SIZE,
    height: PLAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  activePlayCircle: { backgroundColor: colors.accent },
  text: { paddingHorizontal: spacing.xxs },
  options: { position: 'absolute', top: 10, right: 6 },
});
