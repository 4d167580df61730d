import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_FAMILY = MaterialCommunityIcons.getFontFamily();

export function isIconName(name: string): name is IconName {
  return name in MaterialCommunityIcons.glyphMap;
}

export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
}
