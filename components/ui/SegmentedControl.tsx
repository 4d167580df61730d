import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing, type IconName } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Pills wrap onto more lines, but a tile has a fixed share of its row. */
const MAX_FONT_SCALES = { pills: 1.6, tiles: 1.3 };

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown by the `tiles` variant only. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** No option is selected when `value` matches none. */
  value: Value | null;
  onChange: (value: Value) => void;
  variant?: 'pills' | 'tiles';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'pills',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const variantStyles = variant === 'tiles' ? tileStyles : pillStyles;
  return (
    <View role="radiogroup" aria-label={label} style={[variantStyles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[variantStyles.option, isSelected && variantStyles.selected]}
          >
            {variant === 'tiles' && option.icon && (
              <Icon name={option.icon} color={isSelected ? colors.wake : colors.textSecondary} />
            )}
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const pillStyles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
  },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accent },
});

const tileStyles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  selected: { borderColor: colors.wake, backgroundColor: applyOpacity(colors.wake, 0.12) },
});
