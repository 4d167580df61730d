import type { ViewStyle } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

/** Shares a wrapping row by `weight`. With large text, each item takes a line of its own. */
export function useRowItemStyle(weight: number): ViewStyle {
  return useHasLargeText() ? { width: '100%' } : { flex: weight };
}
