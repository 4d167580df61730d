import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createPinePath, joinPaths } from '../geometry/paths';
import { overlapsHorizontally } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';

interface PinesProps {
  trees: readonly (readonly [x: number, baseY: number, height: number])[];
  color: string;
}

export function Pines({ trees, color }: PinesProps): ReactElement {
  const viewport = useViewport();
  const visibleTrees = trees.filter(([x, , height]) =>
    overlapsHorizontally(viewport, x, height / 3),
  );
  const path = joinPaths(visibleTrees, ([x, y, height]) => createPinePath({ x, y }, height));
  return <Path d={path} fill={color} stroke={color} strokeLinejoin="round" />;
}
