import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { NamedMix } from '@/domain/mix';
import { useAppContext } from '@/hooks/appContext';

import { MixNameDialog } from './MixNameDialog';

interface SavedMixDialogsProps {
  mix: NamedMix;
  openDialog: 'rename' | 'delete' | null;
  onClose: () => void;
}

/** The dialogs that the options menu of a saved mix leads to. */
export function SavedMixDialogs({ mix, openDialog, onClose }: SavedMixDialogsProps): ReactElement {
  const { t } = useTranslation();
  const { mixesStore, playbackStore } = useAppContext().stores;

  function handleRenamed(renamedMix: NamedMix): void {
    const { selection, linkDraftToMix } = playbackStore.getState();
    if (selection.refId === renamedMix.id) linkDraftToMix(renamedMix);
  }

  function deleteMix(): void {
    onClose();
    void mixesStore.getState().deleteMix(mix.id);
  }

  return (
    <>
      <MixNameDialog
        visible={openDialog === 'rename'}
        title={t('mixer.renameTitle')}
        confirmLabel={t('common.save')}
        defaultName={mix.name}
        onSubmit={(name) => mixesStore.getState().saveMix({ id: mix.id, name, layers: mix.layers })}
        onSaved={handleRenamed}
        onClose={onClose}
      />
      <ConfirmDialog
        visible={openDialog === 'delete'}
        title={t('mixer.delete.title', { name: mix.name })}
        message={t('mixer.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteMix}
        onClose={onClose}
      />
    </>
  );
}
