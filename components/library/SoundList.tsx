import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SOUNDS } from '@/data/soundCatalog';
import type { Sound } from '@/domain/sound';
import { searchSounds, type SoundFilter, type SoundGroup } from '@/domain/soundSearch';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePreferences } from '@/hooks/useStores';
import { sizes, spacing } from '@/theme';

import { NoSoundsState } from './NoSoundsState';
import { getFilterName } from './soundFilters';
import { SoundRow, type SoundActions } from './SoundRow';

/** Keeps the rows under the finger still when a favorite is inserted above them. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

type ListItem =
  { kind: 'header'; key: string; group: SoundGroup } | { kind: 'sound'; key: string; sound: Sound };

interface SoundListProps {
  query: string;
  filter: SoundFilter;
  actions: SoundActions;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: SoundFilter) => void;
}

function createListItems(group: SoundGroup): ListItem[] {
  return [
    { kind: 'header', key: group.id, group },
    ...group.sounds.map((sound): ListItem => ({
      kind: 'sound',
      key: `${group.id}/${sound.id}`,
      sound,
    })),
  ];
}

export const SoundList = memo(function SoundList({
  query,
  filter,
  actions,
  onQueryChange,
  onFilterChange,
}: SoundListProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const favoriteSoundIds = usePreferences((state) => state.favoriteSoundIds);
  const listRef = useRef<FlatList<ListItem>>(null);
  const isSearching = query !== '';

  const items = useMemo(
    () =>
      searchSounds(SOUNDS, {
        query,
        filter,
        favoriteSoundIds,
        getFamilyName: (family) => getFilterName(family, t),
      }).flatMap(createListItems),
    [favoriteSoundIds, filter, query, t],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'header') {
      const title = getFilterName(item.group.id, t);
      const soundCount = item.group.sounds.length;
      return <SectionHeader title={t('library.sectionTitle', { title, soundCount })} />;
    }
    return (
      <SoundRow
        sound={item.sound}
        isFavorite={favoriteSoundIds.includes(item.sound.id)}
        isStacked={hasLargeText}
        actions={actions}
      />
    );
  }

  return (
    <FlatList
      // A new list starts at the top, where the scroll anchor would keep an old row in view.
      key={String(isSearching)}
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
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      maintainVisibleContentPosition={isSearching ? undefined : SCROLL_ANCHOR}
      automaticallyAdjustKeyboardInsets
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
});
