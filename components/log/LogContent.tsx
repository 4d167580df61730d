import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TwoPane } from '@/components/ui/TwoPane';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';

import { ClearLogButton } from './ClearLogButton';
import { LogEntryList } from './LogEntryList';
import { NightsChart } from './NightsChart';
import { useNights } from './useNights';

const MAX_BAR_HEIGHTS = { compact: 80, regular: 124, tablet: 280 };

/** The chart scrolls with the sessions on a phone, and has a pane beside them on a tablet. */
export function LogContent(): ReactElement {
  const { isTablet, isCompactHeight } = useLayout();
  const { timeZone, formatClockTime } = useClockTimeFormat();
  const { nights, weekTotals } = useNights(timeZone);

  if (isTablet && nights.length > 0) {
    return (
      <TwoPane
        style={[styles.panes, styles.padded]}
        primary={
          <ScrollView contentContainerStyle={styles.chartPane}>
            <NightsChart totals={weekTotals} maxBarHeight={MAX_BAR_HEIGHTS.tablet} />
            <ClearLogButton />
          </ScrollView>
        }
        secondary={<LogEntryList nights={nights} formatClockTime={formatClockTime} />}
      />
    );
  }

  const maxBarHeight = isCompactHeight ? MAX_BAR_HEIGHTS.compact : MAX_BAR_HEIGHTS.regular;
  return (
    <LogEntryList
      nights={nights}
      formatClockTime={formatClockTime}
      header={<NightsChart totals={weekTotals} maxBarHeight={maxBarHeight} />}
      footer={<ClearLogButton />}
      contentStyle={styles.padded}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  padded: { paddingHorizontal: sizes.screenPadding },
  chartPane: { paddingVertical: spacing.lg },
});
