import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors, type IconName } from '@/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 24, color = colors.text }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
