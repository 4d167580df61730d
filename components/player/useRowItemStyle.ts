import { useWindowDimensions, type ViewStyle } from 'react-native';

const STACKED_FONT_SCALE = 1.3;

/** Shares a wrapping row by `weight`. With large text, each item takes a line of its own. */
export function useRowItemStyle(weight: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return fontScale >= STACKED_FONT_SCALE ? { width: '100%' } : { flex: weight };
}
