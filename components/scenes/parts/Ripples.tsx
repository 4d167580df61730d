import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createLeafPath, joinPaths } from '../geometry/paths';
import { type Scatter, scatterPoints } from '../geometry/sampling';
import { useViewport } from '../SceneCanvas';

interface RipplesProps extends Scatter {
  color: string;
  opacity: number;
}

/** Highlights on water, longer toward `bottom`. */
export function Ripples({ color, opacity, ...scatter }: RipplesProps): ReactElement {
  const path = joinPaths(scatterPoints(scatter, useViewport()), (ripple) => {
    const length = 8 + (14 + (ripple.y - scatter.top) * 0.6) * ripple.variation;
    return createLeafPath({ x: ripple.x - length / 2, y: ripple.y }, length, 0, 1.1 / length);
  });
  return <Path d={path} fill={color} opacity={opacity} />;
}
