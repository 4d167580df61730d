import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The accessible name, and the default `placeholder`. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocusChange,
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  // Deferred, so that the first character's results do not wait for the button to mount.
  const hasClearButton = useDeferredValue(value !== '');
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      onFocusChange={onFocusChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} color={colors.textSecondary} />}
      trailing={
        hasClearButton && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={[styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.xs, borderRadius: radii.pill },
});
