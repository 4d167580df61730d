import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SoundGroup } from '@/domain/soundSearch';

import type { SoundActions } from './soundActions';
import { getFilterName } from './soundFilters';
import type { SoundListItem } from './soundListItems';
import { SoundRow } from './SoundRow';

/** About the rows that fit on a phone. */
export const FIRST_SCREEN_ROW_COUNT = 6;

/** The results of the query as typed. The list itself receives them one render later. */
export const LatestItemsContext = createContext<SoundListItem[]>([]);

interface SoundListCellProps {
  item: SoundListItem;
  index: number;
  actions: SoundActions;
}

/** A cell of the first screen shows a new search result without waiting for the list. */
export function SoundListCell({ item, index, actions }: SoundListCellProps): ReactElement | null {
  const latestItem = use(LatestItemsContext)[index];
  if (!latestItem) return null;

  const { sound, firstOfGroup } = index < FIRST_SCREEN_ROW_COUNT ? latestItem : item;
  return (
    <>
      {firstOfGroup && <GroupHeader group={firstOfGroup} />}
      <SoundRow sound={sound} actions={actions} />
    </>
  );
}

function GroupHeader({ group }: { group: SoundGroup }): ReactElement {
  const { t } = useTranslation();
  const title = getFilterName(group.id, t);
  return (
    <SectionHeader title={t('library.sectionTitle', { title, soundCount: group.sounds.length })} />
  );
}
