import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fontFamilies, maxFontScales, radii, spacing } from '@/theme';

interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The bordered input that TextField and SearchField share. Its border shows the focus. */
export function InputBox({
  leading,
  trailing,
  invalid = false,
  onFocusChange,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[styles.box, style, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentBright}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  focused: { borderColor: colors.accentLight },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
