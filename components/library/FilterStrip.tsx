import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SOUND_FILTERS, type SoundFilter } from '@/domain/soundSearch';
import { colors, radii, sizes, spacing } from '@/theme';

import { FILTER_COLORS, FILTER_ICONS, getFilterName } from './soundFilters';

const TILE_SIZE = 54;

export interface FilterPickerProps {
  value: SoundFilter;
  onChange: (filter: SoundFilter) => void;
}

/** The filters as one scrolling row of icon tiles. */
export const FilterStrip = memo(function FilterStrip({
  value,
  onChange,
}: FilterPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('library.filters.label')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {SOUND_FILTERS.map((filter) => {
          const isSelected = filter === value;
          const name = getFilterName(filter, t);
          return (
            <AppPressable
              key={filter}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(filter)}
              style={styles.option}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon
                  name={FILTER_ICONS[filter]}
                  color={isSelected ? colors.onAccent : FILTER_COLORS[filter]}
                />
              </View>
              <AppText variant="footnote" color={isSelected ? 'text' : 'textSecondary'}>
                {name}
              </AppText>
            </AppPressable>
          );
        })}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
  },
  option: { alignItems: 'center', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
});
