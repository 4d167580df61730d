import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Night } from '@/domain/nights';
import { spacing } from '@/theme';

import { EmptyLog } from './EmptyLog';
import { LogEntryRow } from './LogEntryRow';
import { formatNightTitle } from './logText';

/** Counts each section's header and footer too. */
const INITIAL_CELL_COUNT = 12;

interface LogEntryListProps {
  nights: Night[];
  formatClockTime: (instant: number) => string;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function LogEntryList({
  nights,
  formatClockTime,
  header,
  footer,
  contentStyle,
}: LogEntryListProps): ReactElement {
  const sections = useMemo(
    () => nights.map(({ date, entries }) => ({ key: String(date), date, data: entries })),
    [nights],
  );

  return (
    <SectionList
      // A new session shifts every row. With outdated row offsets, the list would mount all rows.
      key={nights[0]?.entries[0]?.id}
      // Focusable, so that a keyboard can scroll rows that are not controls.
      tabIndex={0}
      sections={sections}
      renderItem={({ item }) => <LogEntryRow entry={item} formatClockTime={formatClockTime} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={formatNightTitle(section.date)} />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyLog}
      ListFooterComponent={footer}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  separator: { height: spacing.sm },
});
