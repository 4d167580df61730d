import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import type { Sound } from '@/domain/sound';
import { usePlayback } from '@/hooks/useStores';
import { getDraftLayers, isSounding, type PlaybackData } from '@/stores/playback/playbackState';
import { applyOpacity, colors, familyColors, spacing } from '@/theme';

import { PreviewButton, ROW_BUTTON_SIZE } from './PreviewButton';
import type { PreviewControls } from './usePreview';

/** Must keep its identity between renders, or every row renders again. */
export interface SoundActions {
  preview: PreviewControls;
  onAdd(sound: Sound): void;
  /** Without it, pressing the row calls `onAdd`. */
  onPlay?(sound: Sound): void;
  onOpenMenu?(sound: Sound): void;
  onToggleFavorite?(sound: Sound): void;
}

interface SoundRowProps {
  sound: Sound;
  isFavorite: boolean;
  /** Puts the buttons below the name, for large text. */
  isStacked: boolean;
  actions: SoundActions;
}

function getSoundStatus(state: PlaybackData, soundId: string): 'previewing' | 'playing' | null {
  if (state.previewSoundId === soundId) return 'previewing';
  if (!isSounding(state) || state.failedSoundIds.includes(soundId)) return null;
  const layer = state.selection.layers.find((candidate) => candidate.soundId === soundId);
  return layer && !layer.muted ? 'playing' : null;
}

export const SoundRow = memo(function SoundRow({
  sound,
  isFavorite,
  isStacked,
  actions,
}: SoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, family } = sound;
  const { preview, onAdd, onPlay, onOpenMenu, onToggleFavorite } = actions;
  const status = usePlayback((state) => getSoundStatus(state, id));
  const isInMix = usePlayback((state) =>
    getDraftLayers(state).some((layer) => layer.soundId === id),
  );
  const isPlaying = status === 'playing';
  const familyName = t(`common.families.${family}`);
  const caption = status ? t(`library.row.${status}`, { family: familyName }) : familyName;

  return (
    <GlassCard
      padding={0}
      highlightColor={isPlaying ? applyOpacity(familyColors[family], 0.7) : undefined}
      style={styles.card}
    >
      <View style={!isStacked && styles.row}>
        <AppPressable
          aria-label={onPlay ? t('library.row.play', { name }) : name}
          accessibilityHint={caption}
          onPress={() => (onPlay ?? onAdd)(sound)}
          onLongPress={onOpenMenu && (() => onOpenMenu(sound))}
          style={[styles.row, styles.main, !isStacked && styles.fill]}
        >
          <IconTile family={family} icon={isPlaying ? 'equalizer' : sound.icon} size={42} />
          <View style={styles.fill}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
        </AppPressable>
        <View style={[styles.row, styles.buttons, isStacked && styles.stackedButtons]}>
          {onToggleFavorite && (
            <IconButton
              icon={isFavorite ? 'heart' : 'heart-outline'}
              label={t(isFavorite ? 'library.row.unfavorite' : 'library.row.favorite', { name })}
              iconSize={19}
              color={isFavorite ? colors.wake : colors.textMuted}
              onPress={() => onToggleFavorite(sound)}
            />
          )}
          <PreviewButton sound={sound} isPreviewing={status === 'previewing'} preview={preview} />
          <IconButton
            icon={isInMix ? 'check' : 'plus'}
            label={t(isInMix ? 'library.row.added' : 'library.row.add', { name })}
            variant="glass"
            size={ROW_BUTTON_SIZE}
            color={isInMix ? colors.accentLight : colors.text}
            onPress={() => onAdd(sound)}
          />
        </View>
      </View>
      {sound.attribution ? (
        <AppText variant="footnote" color="textSecondary" style={styles.attribution}>
          {sound.attribution}
        </AppText>
      ) : null}
    </GlassCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { gap: 10, paddingVertical: 11, paddingLeft: 11 },
  buttons: { justifyContent: 'flex-end', paddingRight: spacing.sm },
  stackedButtons: { gap: spacing.sm, paddingBottom: spacing.sm },
  attribution: {
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
