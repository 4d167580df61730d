import type { ReactElement } from 'react';

import { createEllipsePath, createRectanglePath, joinPaths } from '../geometry/paths';
import { getNoise, getRandom, sampleColumns } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';
import { GradientPath } from './GradientPath';

interface CloudBankProps {
  seed: number;
  y: number;
  lobeRadius: number;
  colors: readonly [top: string, bottom: string];
}

/** An opaque layer of billowing cloud across the scene, which rises on both sides of x = 0. */
export function CloudBank({ seed, y, lobeRadius, colors }: CloudBankProps): ReactElement {
  const lobePath = joinPaths(sampleColumns(useViewport(), lobeRadius), (x) => {
    const rise = lobeRadius * (0.6 * (1 - Math.cos(x / 70)) + 0.3 * getNoise(seed, x / 50));
    const center = { x, y: y - rise };
    const fill = createRectanglePath({
      ...center,
      width: lobeRadius + 1,
      height: rise + lobeRadius,
    });
    return createEllipsePath(center, lobeRadius * (0.65 + 0.6 * getRandom(seed + 1, x))) + fill;
  });
  return (
    <GradientPath
      d={createRectanglePath({ ...SCENE_BOUNDS, y }) + lobePath}
      stops={[
        [y - lobeRadius * 2, colors[0]],
        [y + lobeRadius, colors[1]],
      ]}
    />
  );
}
