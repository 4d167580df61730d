import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SavedMix } from '@/domain/mix';
import { useAppContext } from '@/hooks/appContext';
import type { SaveMixResult } from '@/stores/mixesStore';

import { MixNameDialog } from './MixNameDialog';
import { useLoadedMix } from './useLoadedMix';

type SaveMode = 'update' | 'saveAsNew';

const SAVE_MODES: SaveMode[] = ['update', 'saveAsNew'];

interface SaveMixDialogProps {
  visible: boolean;
  onClose: () => void;
}

/** Saves the draft as a new mix, or over the saved mix that it came from. */
export function SaveMixDialog({ visible, onClose }: SaveMixDialogProps): ReactElement {
  const { t } = useTranslation();
  const { messageStore, mixesStore, playbackStore } = useAppContext().stores;
  const loadedMix = useLoadedMix();
  const [mode, setMode] = useState<SaveMode>('update');
  const canUpdate = loadedMix !== null && !loadedMix.isReadOnly;
  const mixToUpdate = canUpdate && mode === 'update' ? loadedMix.mix : null;

  function getMessage(): string {
    if (mixToUpdate) return t('mixer.save.updateMessage', { name: mixToUpdate.name });
    if (loadedMix) return t('mixer.save.copyMessage', { name: loadedMix.mix.name });
    return t('mixer.save.newMessage');
  }

  function saveDraft(name: string): Promise<SaveMixResult> {
    const { layers } = playbackStore.getState().selection;
    return mixesStore.getState().saveMix({ id: mixToUpdate?.id, name, layers });
  }

  function handleSaved(mix: SavedMix): void {
    playbackStore.getState().linkDraftToMix(mix);
    messageStore.getState().showInfo(t('mixer.save.saved', { name: mix.name }));
  }

  return (
    <MixNameDialog
      visible={visible}
      title={t('mixer.save.title')}
      message={getMessage()}
      confirmLabel={t(mixToUpdate ? 'mixer.save.update' : 'common.save')}
      defaultName={mixToUpdate?.name ?? ''}
      onSubmit={saveDraft}
      onSaved={handleSaved}
      onClose={onClose}
      onHidden={() => setMode('update')}
    >
      {canUpdate && (
        <SegmentedControl
          label={t('mixer.save.modeLabel')}
          options={SAVE_MODES.map((value) => ({ value, label: t(`mixer.save.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
    </MixNameDialog>
  );
}
