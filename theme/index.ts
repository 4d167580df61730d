export { applyOpacity, colors, shadows, type ColorName } from './colors';
export { familyColors, familyIcons } from './families';
export { getIconGlyph, ICON_FONT_FAMILY, isIconName, type IconName } from './icons';
export { motion } from './motion';
export { radii, sizes, spacing } from './spacing';
export { fontFamilies, maxFontScales, typography, type TextVariant } from './typography';
