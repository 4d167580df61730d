import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SOUNDS } from '@/data/soundCatalog';
import { searchSounds, type SoundFilter } from '@/domain/soundSearch';
import { usePreferences } from '@/hooks/useStores';

import { getFilterName } from './soundFilters';
import { createSoundListItems, type SoundListItem } from './soundListItems';

export function useSoundListItems(query: string, filter: SoundFilter): SoundListItem[] {
  const { t } = useTranslation();
  const favoriteSoundIds = usePreferences((state) => state.favoriteSoundIds);
  return useMemo(
    () =>
      createSoundListItems(
        searchSounds(SOUNDS, {
          query,
          filter,
          favoriteSoundIds,
          getFamilyName: (family) => getFilterName(family, t),
        }),
      ),
    [favoriteSoundIds, filter, query, t],
  );
}
