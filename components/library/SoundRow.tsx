import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import type { Sound } from '@/domain/sound';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePlayback } from '@/hooks/useStores';
import { isSounding, type PlaybackData } from '@/stores/playback/playbackState';
import { applyOpacity, colors, familyColors, spacing } from '@/theme';

import type { SoundActions } from './soundActions';
import { SoundRowButtons } from './SoundRowButtons';

interface SoundRowProps {
  sound: Sound;
  actions: SoundActions;
}

function getSoundStatus(state: PlaybackData, soundId: string): 'previewing' | 'playing' | null {
  if (state.previewSoundId === soundId) return 'previewing';
  if (!isSounding(state) || state.failedSoundIds.includes(soundId)) return null;
  const layer = state.selection.layers.find((candidate) => candidate.soundId === soundId);
  return layer && !layer.muted ? 'playing' : null;
}

export const SoundRow = memo(function SoundRow({ sound, actions }: SoundRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, family } = sound;
  const { onAdd, onPlay, onOpenMenu } = actions;
  const isStacked = useHasLargeText();
  const status = usePlayback((state) => getSoundStatus(state, id));
  // A search changes `sound`. The buttons look alike in every row, so they follow the name.
  const buttonSound = useDeferredValue(sound);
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
        <SoundRowButtons sound={buttonSound} actions={actions} />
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
  attribution: {
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
