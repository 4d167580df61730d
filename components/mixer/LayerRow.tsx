import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Fader } from '@/components/ui/Fader';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { getSound } from '@/data/soundCatalog';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePlayback } from '@/hooks/useStores';
import { getDraftLayers } from '@/stores/playback/playbackState';
import { colors, familyColors, shadows, sizes, spacing } from '@/theme';

import { ReorderHandle } from './ReorderHandle';

interface LayerRowProps {
  soundId: string;
  isDragging: boolean;
  onDragStart: () => void;
}

/** Subscribes to its own layer, so that a moving fader renders no other row. */
export const LayerRow = memo(function LayerRow({
  soundId,
  isDragging,
  onDragStart,
}: LayerRowProps): ReactElement | null {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const layer = usePlayback((state) =>
    getDraftLayers(state).find((candidate) => candidate.soundId === soundId),
  );
  const hasFailed = usePlayback((state) => state.failedSoundIds.includes(soundId));
  const setLayerVolume = usePlayback((state) => state.setLayerVolume);
  const toggleLayerMuted = usePlayback((state) => state.toggleLayerMuted);
  const removeLayer = usePlayback((state) => state.removeLayer);
  if (!layer) return null;

  const sound = getSound(soundId);
  const { name, family } = sound;
  const { volume, muted } = layer;

  return (
    <GlassCard
      padding={0}
      highlightColor={isDragging ? colors.accentLight : undefined}
      style={[styles.card, isDragging && styles.dragging]}
    >
      <ReorderHandle sound={sound} index={layer.order} onDragStart={onDragStart} />
      <View style={styles.body}>
        <View style={styles.row}>
          {!hasLargeText && (
            <View style={styles.icon}>
              <IconTile
                family={family}
                icon={sound.icon}
                tint={muted ? colors.thumbDimmed : undefined}
                size={36}
              />
            </View>
          )}
          <View style={styles.title}>
            <AppText variant="bodyStrong" color={muted ? 'textSecondary' : 'text'}>
              {name}
            </AppText>
            {(hasFailed || muted) && (
              <AppText variant="footnote" color={hasFailed ? 'destructive' : 'textSecondary'}>
                {t(hasFailed ? 'mixer.layer.failed' : 'mixer.layer.muted')}
              </AppText>
            )}
          </View>
          <IconButton
            icon={muted ? 'volume-off' : 'volume-high'}
            label={t(muted ? 'mixer.layer.unmute' : 'mixer.layer.mute', { name })}
            color={muted ? colors.wake : undefined}
            onPress={() => toggleLayerMuted(soundId)}
          />
          <IconButton
            icon="close"
            label={t('mixer.layer.remove', { name })}
            onPress={() => removeLayer(soundId)}
          />
        </View>
        <View style={styles.row}>
          <Fader
            label={t('mixer.layer.volume', { name })}
            value={volume}
            tint={familyColors[family]}
            dimmed={muted}
            onChange={(nextVolume) => setLayerVolume(soundId, nextVolume)}
            style={styles.fader}
          />
          <AppText
            aria-hidden
            variant="captionStrong"
            color={muted ? 'textSecondary' : 'text'}
            align="center"
            style={styles.volume}
          >
            {volume}
          </AppText>
        </View>
      </View>
    </GlassCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: spacing.sm },
  dragging: { backgroundColor: colors.raised, boxShadow: shadows.floating },
  body: { flex: 1, paddingTop: 7, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginRight: 10 },
  title: { flex: 1 },
  fader: { flex: 1, marginLeft: -spacing.sm },
  volume: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
});
