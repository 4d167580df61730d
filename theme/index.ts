export { applyOpacity, colors, shadows, type ColorName } from './colors';
export { familyColors, familyIcons } from './families';
export { isIconName, type IconName } from './icons';
export { motion } from './motion';
export { radii, sizes, spacing } from './spacing';
export { fontFamilies, maxFontScales, typography, type TextVariant } from './typography';
