import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, maxFontScales, typography, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const alignStyles = StyleSheet.create({ center: { textAlign: 'center' } });
