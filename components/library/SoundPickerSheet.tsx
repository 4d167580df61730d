import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { MAX_LAYER_COUNT } from '@/domain/mix';
import { useAppContext } from '@/hooks/appContext';
import { useBlockedPlayback } from '@/hooks/useBlockedPlayback';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { SoundBrowser } from './SoundBrowser';
import type { SoundActions } from './soundActions';
import { usePreview } from './usePreview';

interface SoundPickerSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Adds the chosen sound to the draft, and closes. */
export function SoundPickerSheet({ visible, onClose }: SoundPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playbackStore } = useAppContext().stores;
  const hasLargeText = useHasLargeText();
  const preview = usePreview();
  const [rejectionText, setRejectionText] = useState<string | null>(null);

  const closePicker = useCallback(() => {
    playbackStore.getState().endPreview();
    setRejectionText(null);
    onClose();
  }, [onClose, playbackStore]);

  // A blocked layer or preview opens the paywall, which the sheet would cover.
  useBlockedPlayback(closePicker);

  const actions = useMemo(
    (): SoundActions => ({
      preview,
      onAdd({ id, name }) {
        const result = playbackStore.getState().addLayer(id);
        if (result === 'added' || result === 'blocked') closePicker();
        else
          setRejectionText(
            t(`library.addResult.${result}`, { name, maxLayerCount: MAX_LAYER_COUNT }),
          );
      },
    }),
    [closePicker, playbackStore, preview, t],
  );

  return (
    <Sheet
      visible={visible}
      title={t('library.picker.title')}
      subtitle={hasLargeText ? undefined : t('library.picker.subtitle')}
      message={rejectionText ? { text: rejectionText, tone: 'error' } : null}
      scrollable={false}
      onClose={closePicker}
    >
      <SoundBrowser actions={actions} />
    </Sheet>
  );
}
