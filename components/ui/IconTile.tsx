import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoundFamily } from '@/domain/sound';
import { applyOpacity, colors, familyColors, familyIcons, isIconName } from '@/theme';

import { Icon } from './Icon';

interface IconTileProps {
  /** Selects the default `icon` and `tint`. */
  family?: SoundFamily;
  /** A glyph name, such as `Sound.icon`. An unknown name falls back to the family's icon. */
  icon?: string;
  /** A color of the form #rrggbb. */
  tint?: string;
  size?: number;
}

export function IconTile({ family, icon, tint, size = 44 }: IconTileProps): ReactElement {
  const color = tint ?? (family ? familyColors[family] : colors.accentLight);
  const defaultIcon = family ? familyIcons[family] : 'waveform';
  const backgroundColor = applyOpacity(color, 0.16);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}
    >
      <Icon
        name={icon && isIconName(icon) ? icon : defaultIcon}
        size={Math.round(size * 0.52)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
