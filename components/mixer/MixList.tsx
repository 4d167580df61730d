import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { STARTER_MIXES } from '@/data/starterMixes';
import type { NamedMix } from '@/domain/mix';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLayout } from '@/hooks/useLayout';
import { useMixes } from '@/hooks/useStores';
import { sizes, spacing } from '@/theme';

import { MixCard } from './MixCard';
import { NoSavedMixesCard } from './NoSavedMixesCard';

const CARD_GAP = 10;

type SectionId = 'saved' | 'starter';

type ListItem = { key: string } & (
  | { kind: 'header'; sectionId: SectionId }
  | { kind: 'cards'; sectionId: SectionId; mixes: NamedMix[] }
  | { kind: 'empty' }
);

interface MixListProps {
  /** Scrolls with the list, above it. */
  header?: ReactElement;
  onOpenMenu: (mix: NamedMix) => void;
}

function createListItems(sectionId: SectionId, mixes: NamedMix[], columnCount: number): ListItem[] {
  const items: ListItem[] = [{ kind: 'header', key: sectionId, sectionId }];
  if (mixes.length === 0) items.push({ kind: 'empty', key: `${sectionId}/empty` });
  for (let index = 0; index < mixes.length; index += columnCount) {
    const rowMixes = mixes.slice(index, index + columnCount);
    items.push({ kind: 'cards', key: `${sectionId}/${index}`, sectionId, mixes: rowMixes });
  }
  return items;
}

function useColumnCount(): number {
  const { isTablet, isLandscape } = useLayout();
  const hasLargeText = useHasLargeText();
  const columnCount = isTablet && isLandscape ? 3 : 2;
  return hasLargeText ? columnCount - 1 : columnCount;
}

/** The saved mixes and then the starter mixes, as rows of cards. */
export const MixList = memo(function MixList({ header, onOpenMenu }: MixListProps): ReactElement {
  const { t } = useTranslation();
  const savedMixes = useMixes((state) => state.mixes);
  const columnCount = useColumnCount();

  const items = useMemo(
    () => [
      ...createListItems('saved', savedMixes, columnCount),
      ...createListItems('starter', STARTER_MIXES, columnCount),
    ],
    [columnCount, savedMixes],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'empty') return <NoSavedMixesCard />;
    const isSaved = item.sectionId === 'saved';
    if (item.kind === 'header') {
      return <SectionHeader title={t(isSaved ? 'mixer.saved.title' : 'mixer.starterTitle')} />;
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const mix = item.mixes[columnIndex];
          if (!mix) return <View key={columnIndex} style={styles.emptyCell} />;
          return <MixCard key={mix.id} mix={mix} onOpenMenu={isSaved ? onOpenMenu : undefined} />;
        })}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
  header: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: CARD_GAP, marginBottom: CARD_GAP },
  emptyCell: { flex: 1 },
});
