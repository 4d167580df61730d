import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { findSound } from '@/data/soundCatalog';
import type { NamedMix } from '@/domain/mix';
import { useAppContext } from '@/hooks/appContext';

import { MixNameDialog } from './MixNameDialog';

export type SavedMixModal = 'menu' | 'rename' | 'delete';

interface SavedMixModalsProps {
  mix: NamedMix;
  openModal: SavedMixModal | null;
  onOpen: (modal: SavedMixModal) => void;
  onClose: () => void;
}

/** The options menu of a saved mix, and the dialogs that it leads to. */
export function SavedMixModals({
  mix,
  openModal,
  onOpen,
  onClose,
}: SavedMixModalsProps): ReactElement {
  const { t } = useTranslation();
  const { mixesStore, playbackStore } = useAppContext().stores;
  const soundNames = mix.layers.flatMap(({ soundId }) => findSound(soundId)?.name ?? []);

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
      <ActionMenu
        visible={openModal === 'menu'}
        title={mix.name}
        subtitle={soundNames.join(t('mixer.menu.soundSeparator'))}
        actions={[
          {
            label: t('mixer.menu.play'),
            icon: 'play',
            onPress: () => playbackStore.getState().playMix(mix),
          },
          {
            label: t('mixer.menu.rename'),
            icon: 'pencil-outline',
            onPress: () => onOpen('rename'),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => onOpen('delete'),
          },
        ]}
        onClose={onClose}
      />
      <MixNameDialog
        visible={openModal === 'rename'}
        title={t('mixer.renameTitle')}
        confirmLabel={t('common.save')}
        defaultName={mix.name}
        onSubmit={(name) => mixesStore.getState().saveMix({ id: mix.id, name, layers: mix.layers })}
        onSaved={handleRenamed}
        onClose={onClose}
      />
      <ConfirmDialog
        visible={openModal === 'delete'}
        title={t('mixer.delete.title', { name: mix.name })}
        message={t('mixer.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteMix}
        onClose={onClose}
      />
    </>
  );
}
