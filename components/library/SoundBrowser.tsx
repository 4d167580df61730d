import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { SearchField } from '@/components/ui/SearchField';
import { SOUNDS } from '@/data/soundCatalog';
import type { SoundFilter } from '@/domain/soundSearch';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLayout } from '@/hooks/useLayout';
import { sizes } from '@/theme';

import { FilterGrid } from './FilterGrid';
import { FilterStrip } from './FilterStrip';
import { SoundList } from './SoundList';
import type { SoundActions } from './soundActions';
import { LatestItemsContext } from './SoundListCell';
import { useSoundListItems } from './useSoundListItems';

interface SoundBrowserProps {
  actions: SoundActions;
  /** Puts the search field and the filters beside the list instead of above it. */
  hasTwoPanes?: boolean;
}

/** The searchable sound list that the Library and the Mixer's picker share. */
export const SoundBrowser = memo(function SoundBrowser({
  actions,
  hasTwoPanes = false,
}: SoundBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  const hasLargeText = useHasLargeText();
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const [filter, setFilter] = useState<SoundFilter>('all');
  const listQuery = query.trim();
  const latestItems = useSoundListItems(listQuery, filter);
  const deferredQuery = useDeferredValue(listQuery);
  const FilterPicker = hasTwoPanes ? FilterGrid : FilterStrip;
  // Above the keyboard, the strip would leave no room for results. An active filter stays visible.
  const isCramped = !hasTwoPanes && (isCompactHeight || hasLargeText);
  const areFiltersHidden = isCramped && listQuery !== '' && filter === 'all';

  return (
    <View style={[styles.fill, hasTwoPanes && styles.row]}>
      <View style={hasTwoPanes && styles.filterPane}>
        <SearchField
          label={t('library.searchLabel')}
          placeholder={
            hasLargeText ? undefined : t('library.searchPlaceholder', { count: SOUNDS.length })
          }
          value={query}
          onChangeText={setQuery}
          onFocusChange={setIsTyping}
          style={[styles.search, !hasTwoPanes && styles.fullWidthSearch]}
        />
        {!areFiltersHidden && <FilterPicker value={filter} onChange={setFilter} />}
      </View>
      <LatestItemsContext value={latestItems}>
        <FadeIn key={filter} style={styles.fill}>
          <SoundList
            query={deferredQuery}
            filter={filter}
            isTyping={isTyping}
            actions={actions}
            onQueryChange={setQuery}
            onFilterChange={setFilter}
          />
        </FadeIn>
      </LatestItemsContext>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  filterPane: { width: '43%' },
  search: { marginLeft: sizes.screenPadding },
  fullWidthSearch: { marginRight: sizes.screenPadding },
});
