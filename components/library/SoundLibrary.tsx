import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LAYER_COUNT } from '@/domain/mix';
import type { Sound } from '@/domain/sound';
import { useAppContext } from '@/hooks/appContext';
import { useLayout } from '@/hooks/useLayout';

import { SoundBrowser } from './SoundBrowser';
import { SoundMenu } from './SoundMenu';
import type { SoundActions } from './soundActions';
import { usePreview } from './usePreview';

export function SoundLibrary(): ReactElement {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const { messageStore, playbackStore, preferencesStore } = useAppContext().stores;
  const preview = usePreview();
  const [menuSound, setMenuSound] = useState<Sound | null>(null);

  useFocusEffect(useCallback(() => () => playbackStore.getState().endPreview(), [playbackStore]));

  const actions = useMemo(
    (): Required<SoundActions> => ({
      preview,
      onPlay: ({ id }) => playbackStore.getState().playSound(id),
      onOpenMenu: setMenuSound,
      onToggleFavorite: ({ id }) => preferencesStore.getState().toggleFavorite(id),
      onAdd({ id, name }) {
        const result = playbackStore.getState().addLayer(id);
        // The paywall opens and explains a blocked layer.
        if (result === 'blocked') return;
        const text = t(`library.addResult.${result}`, { name, maxLayerCount: MAX_LAYER_COUNT });
        messageStore.getState().showInfo(text);
      },
    }),
    [messageStore, playbackStore, preferencesStore, preview, t],
  );

  return (
    <>
      <SoundBrowser actions={actions} hasTwoPanes={hasRail} />
      <SoundMenu sound={menuSound} actions={actions} onClose={() => setMenuSound(null)} />
    </>
  );
}
