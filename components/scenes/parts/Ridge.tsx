import type { ReactElement } from 'react';

import { createPinePath, createPolylinePath, joinPaths } from '../geometry/paths';
import { getNoise, getRandom, sampleColumns } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';
import { GradientPath } from './GradientPath';

interface RidgeProps {
  seed: number;
  y: number;
  amplitude: number;
  /** The color at the crest and the color of the mist below it. */
  colors: readonly [string, string];
  /** The height of the tallest pine; without it the ridge is bare. */
  pineHeight?: number;
}

export function Ridge({
  seed,
  y,
  amplitude,
  colors,
  pineHeight = 0,
}: RidgeProps): ReactElement | null {
  const viewport = useViewport();
  if (y - amplitude - pineHeight > viewport.y + viewport.height) {
    return null;
  }

  const getCrestY = (x: number): number =>
    y + amplitude * (getNoise(seed, x / 130) + 0.25 * getNoise(seed + 1, x / 47 + 0.5));

  const crest = sampleColumns(viewport, 6).map((x) => ({ x, y: getCrestY(x) }));
  const right = viewport.x + viewport.width;
  const groundPath = `${createPolylinePath(crest)}L${right} ${SCENE_BOUNDS.height}H${viewport.x}Z`;

  const pineColumns = pineHeight > 0 ? sampleColumns(viewport, Math.ceil(pineHeight * 0.26)) : [];
  const pinePath = joinPaths(pineColumns, (column) => {
    const x = column + pineHeight * 0.2 * getRandom(seed + 2, column);
    const density = 0.72 + 0.28 * getNoise(seed + 3, x / 45);
    const height = pineHeight * density * (0.55 + 0.45 * getRandom(seed + 4, column));
    return createPinePath({ x, y: getCrestY(x) + height * 0.2 }, height);
  });

  return (
    <GradientPath
      d={groundPath + pinePath}
      stops={[
        [y - amplitude - pineHeight * 0.3, colors[0]],
        [y + amplitude + 30, colors[1]],
      ]}
    />
  );
}
