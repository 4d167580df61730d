import { memo, useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SOUNDS } from '@/data/soundCatalog';
import { searchSounds, type SoundFilter } from '@/domain/soundSearch';
import { usePreferences } from '@/hooks/useStores';
import { sizes, spacing } from '@/theme';

import { NoSoundsState } from './NoSoundsState';
import type { SoundActions } from './soundActions';
import { getFilterName } from './soundFilters';
import { createSoundListItems, type SoundListItem } from './soundListItems';
import { SoundRow } from './SoundRow';

/** Keeps the rows under the finger still when a favorite is inserted above them. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/** About the rows that fit on a phone. */
const FIRST_SCREEN_ROW_COUNT = 6;

interface SoundListProps {
  query: string;
  filter: SoundFilter;
  /** Whether the search field has the focus, which a drag of the list takes away. */
  isTyping: boolean;
  actions: SoundActions;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: SoundFilter) => void;
}

export const SoundList = memo(function SoundList({
  query,
  filter,
  isTyping,
  actions,
  onQueryChange,
  onFilterChange,
}: SoundListProps): ReactElement {
  const { t } = useTranslation();
  const favoriteSoundIds = usePreferences((state) => state.favoriteSoundIds);
  const listRef = useRef<FlatList<SoundListItem>>(null);
  // The scroll anchor returns one render after a search ends, or it would keep an old row in view.
  const wasSearching = useDeferredValue(query !== '');
  const isAnchored = query === '' && !wasSearching;

  const items = useMemo(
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

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item, index }: ListRenderItemInfo<SoundListItem>): ReactElement {
    return (
      <SoundListCell item={item} isUrgent={index < FIRST_SCREEN_ROW_COUNT} actions={actions} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ListEmptyComponent={
        <NoSoundsState
          query={query}
          filter={filter}
          onClearQuery={() => onQueryChange('')}
          onClearFilter={() => onFilterChange('all')}
        />
      }
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      maxToRenderPerBatch={6}
      // Each keystroke updates every mounted row.
      windowSize={isTyping ? 1 : 3}
      maintainVisibleContentPosition={isAnchored ? SCROLL_ANCHOR : undefined}
      automaticallyAdjustKeyboardInsets
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

interface SoundListCellProps {
  item: SoundListItem;
  /** A cell that is not urgent shows a new `item` only after the first screen has been drawn. */
  isUrgent: boolean;
  actions: SoundActions;
}

function SoundListCell({ item, isUrgent, actions }: SoundListCellProps): ReactElement {
  const { t } = useTranslation();
  const deferredItem = useDeferredValue(item);
  const { sound, firstOfGroup: group } = isUrgent ? item : deferredItem;
  return (
    <>
      {group && (
        <SectionHeader
          title={t('library.sectionTitle', {
            title: getFilterName(group.id, t),
            soundCount: group.sounds.length,
          })}
        />
      )}
      <SoundRow sound={sound} actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
});
