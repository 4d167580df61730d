import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const REGULAR_MIN_HEIGHT = 720;

interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  /** The tabs are a rail at the leading edge instead of a bottom bar. */
  hasRail: boolean;
  isCompactHeight: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isLandscape = width > height;
  return {
    isTablet,
    isLandscape,
    hasRail: isTablet || isLandscape,
    isCompactHeight: height < REGULAR_MIN_HEIGHT,
  };
}
