import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Sound } from '@/domain/sound';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePlayback, usePreferences } from '@/hooks/useStores';
import { getDraftLayers } from '@/stores/playback/playbackState';
import { colors, spacing } from '@/theme';

import { PreviewButton, ROW_BUTTON_SIZE } from './PreviewButton';
import type { SoundActions } from './soundActions';

interface SoundRowButtonsProps {
  sound: Sound;
  actions: SoundActions;
}

export const SoundRowButtons = memo(function SoundRowButtons({
  sound,
  actions,
}: SoundRowButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = sound;
  const { preview, onAdd, onToggleFavorite } = actions;
  const hasLargeText = useHasLargeText();
  const isFavorite = usePreferences((state) => state.favoriteSoundIds.includes(id));
  const isInMix = usePlayback((state) =>
    getDraftLayers(state).some((layer) => layer.soundId === id),
  );

  return (
    <View style={[styles.buttons, hasLargeText && styles.stackedButtons]}>
      {onToggleFavorite && (
        <IconButton
          icon={isFavorite ? 'heart' : 'heart-outline'}
          label={t(isFavorite ? 'library.row.unfavorite' : 'library.row.favorite', { name })}
          iconSize={19}
          color={isFavorite ? colors.wake : colors.textMuted}
          onPress={() => onToggleFavorite(sound)}
        />
      )}
      <PreviewButton sound={sound} preview={preview} />
      <IconButton
        icon={isInMix ? 'check' : 'plus'}
        label={t(isInMix ? 'library.row.added' : 'library.row.add', { name })}
        variant="glass"
        size={ROW_BUTTON_SIZE}
        color={isInMix ? colors.accentLight : colors.text}
        onPress={() => onAdd(sound)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.sm,
  },
  stackedButtons: { gap: spacing.sm, paddingBottom: spacing.sm },
});
