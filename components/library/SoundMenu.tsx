import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import type { Sound } from '@/domain/sound';
import { usePreferences } from '@/hooks/useStores';

import type { SoundActions } from './soundActions';

interface SoundMenuProps {
  /** Null closes the menu. */
  sound: Sound | null;
  actions: Required<SoundActions>;
  onClose: () => void;
}

export function SoundMenu({ sound, actions, onClose }: SoundMenuProps): ReactElement {
  const { t } = useTranslation();
  const favoriteSoundIds = usePreferences((state) => state.favoriteSoundIds);

  function createMenuActions(target: Sound): MenuAction[] {
    const isFavorite = favoriteSoundIds.includes(target.id);
    return [
      { label: t('library.menu.add'), icon: 'plus', onPress: () => actions.onAdd(target) },
      { label: t('library.menu.play'), icon: 'play', onPress: () => actions.onPlay(target) },
      {
        label: t(isFavorite ? 'library.menu.unfavorite' : 'library.menu.favorite'),
        icon: isFavorite ? 'heart-off-outline' : 'heart-outline',
        onPress: () => actions.onToggleFavorite(target),
      },
    ];
  }

  return (
    <ActionMenu
      visible={sound !== null}
      title={sound?.name ?? ''}
      subtitle={sound ? t(`common.families.${sound.family}`) : undefined}
      actions={sound ? createMenuActions(sound) : []}
      onClose={onClose}
    />
  );
}
