import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArtworkCard } from '@/components/scenes/ArtworkCard';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SOUND_FILTERS } from '@/domain/soundSearch';
import { sizes, spacing } from '@/theme';

import type { FilterPickerProps } from './FilterStrip';
import { FILTER_COLORS, FILTER_ICONS, getFilterName, isFamilyFilter } from './soundFilters';

const MIN_TILE_WIDTH = 124;

/** The filters as a pane of artwork tiles. */
export const FilterGrid = memo(function FilterGrid({
  value,
  onChange,
}: FilterPickerProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <ScrollView indicatorStyle="white" keyboardShouldPersistTaps="handled">
      <View role="radiogroup" aria-label={t('library.filters.label')} style={styles.grid}>
        {SOUND_FILTERS.map((filter) => {
          const name = getFilterName(filter, t);
          const isFamily = isFamilyFilter(filter);
          return (
            <ArtworkCard
              key={filter}
              role="radio"
              aria-label={name}
              aria-checked={filter === value}
              family={isFamily ? filter : undefined}
              isHighlighted={filter === value}
              onPress={() => onChange(filter)}
              style={[
                styles.tile,
                isFamily
                  ? [styles.familyTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]
                  : styles.plainTile,
              ]}
            >
              <View style={styles.label}>
                <Icon name={FILTER_ICONS[filter]} size={18} color={FILTER_COLORS[filter]} />
                <AppText variant="label">{name}</AppText>
              </View>
            </ArtworkCard>
          );
        })}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: sizes.screenPadding,
  },
  tile: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md },
  familyTile: { minHeight: 116 },
  plainTile: { minWidth: '40%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xxs },
});
