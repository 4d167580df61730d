import type { ReactElement } from 'react';

import { createEllipsePath, createLeafPath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import { overlapsHorizontally } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';
import { GradientPath } from './GradientPath';

interface FoliageProps {
  clusters: readonly (readonly [x: number, y: number, radiusX: number, radiusY: number])[];
  colors: readonly [top: string, bottom: string];
  /** The range of leaf directions around the positive x axis; 360 is calm air. */
  spreadDeg?: number;
}

/** Tree crowns or shrubs: each cluster is a solid core with a fringe of leaves. */
export function Foliage({ clusters, colors, spreadDeg = 360 }: FoliageProps): ReactElement {
  const viewport = useViewport();
  const visibleClusters = clusters.filter(([x, , radiusX]) =>
    overlapsHorizontally(viewport, x, radiusX * 1.5),
  );
  const path = joinPaths(visibleClusters, ([x, y, radiusX, radiusY]) => {
    const leafPath = joinPaths(createRange(Math.round((radiusX + radiusY) * 1.6)), (index) => {
      const distance = 0.66 + 0.42 * getRandom(x, index) ** 2;
      const start = {
        x: x + Math.cos(index) * radiusX * distance,
        y: y + Math.sin(index) * radiusY * distance,
      };
      return createLeafPath(start, 8, (getRandom(y, index) - 0.5) * spreadDeg, 0.48);
    });
    return createEllipsePath({ x, y }, radiusX * 0.78, radiusY * 0.78) + leafPath;
  });
  const top = Math.min(...clusters.map(([, y, , radiusY]) => y - radiusY));
  const bottom = Math.max(...clusters.map(([, y, , radiusY]) => y + radiusY));
  return (
    <GradientPath
      d={path}
      stops={[
        [top, colors[0]],
        [bottom, colors[1]],
      ]}
    />
  );
}
