import { memo, startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { SoundFilter } from '@/domain/soundSearch';
import { sizes, spacing } from '@/theme';

import { NoSoundsState } from './NoSoundsState';
import type { SoundActions } from './soundActions';
import { FIRST_SCREEN_ROW_COUNT, SoundListCell } from './SoundListCell';
import type { SoundListItem } from './soundListItems';
import { useSoundListItems } from './useSoundListItems';

/** Keeps the rows under the finger still when a favorite is inserted above them. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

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
  const items = useSoundListItems(query, filter);
  const listRef = useRef<FlatList<SoundListItem>>(null);
  // The scroll anchor returns one render after a search ends, or it would keep an old row in view.
  const [wasSearching, setWasSearching] = useState(false);
  const isAnchored = query === '' && !wasSearching;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    startTransition(() => setWasSearching(query !== ''));
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <SoundListCell item={item} index={index} actions={actions} />
      )}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
});
