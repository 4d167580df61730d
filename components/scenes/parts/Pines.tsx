import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createPinePath, joinPaths } from '../geometry/paths';

interface PinesProps {
  trees: readonly (readonly [x: number, baseY: number, height: number])[];
  color: string;
}

export function Pines({ trees, color }: PinesProps): ReactElement {
  const path = joinPaths(trees, ([x, y, height]) => createPinePath({ x, y }, height));
  return <Path d={path} fill={color} stroke={color} strokeLinejoin="round" />;
}
