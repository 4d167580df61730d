import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, getIconGlyph, ICON_FONT_FAMILY, type IconName } from '@/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decorative: the control or text beside the icon carries the accessible name. The font is loaded
 * at launch, so the icon set's own component, which checks it on every mount, is not needed.
 */
export function Icon({ name, size = 24, color = colors.text }: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { color, fontSize: size }]}>
      {getIconGlyph(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT_FAMILY, userSelect: 'none' },
});
