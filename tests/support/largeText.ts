import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Changes the window to a small phone at 200% text. */
export function setLargeTextWindow() {
  const window = { width: 360, height: 640, scale: 3, fontScale: 2 };
  return act(async () => Dimensions.set({ window, screen: window }));
}
