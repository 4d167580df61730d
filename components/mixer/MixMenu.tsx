import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { findSound } from '@/data/soundCatalog';
import type { NamedMix } from '@/domain/mix';
import { usePlayback } from '@/hooks/useStores';

interface MixMenuProps {
  visible: boolean;
  /** Null until the first opening. */
  mix: NamedMix | null;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function MixMenu({ visible, mix, onRename, onDelete, onClose }: MixMenuProps): ReactElement {
  const { t } = useTranslation();
  const playMix = usePlayback((state) => state.playMix);
  const soundNames = mix?.layers.flatMap(({ soundId }) => findSound(soundId)?.name ?? []);

  return (
    <ActionMenu
      visible={visible}
      title={mix?.name ?? ''}
      subtitle={soundNames?.join(t('mixer.menu.soundSeparator'))}
      actions={[
        { label: t('mixer.menu.play'), icon: 'play', onPress: () => mix && playMix(mix) },
        { label: t('mixer.menu.rename'), icon: 'pencil-outline', onPress: onRename },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
