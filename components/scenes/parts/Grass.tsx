import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createRectanglePath, formatPath, joinPaths } from '../geometry/paths';
import { getNoise, getRandom, sampleColumns } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';

interface GrassProps {
  seed: number;
  y: number;
  height: number;
  /** The mean horizontal offset of a blade's tip, as a fraction of its height. */
  lean?: number;
  color: string;
}

export function Grass({ seed, y, height, lean = 0, color }: GrassProps): ReactElement {
  const width = 1.5 + height * 0.035;
  const bladePath = joinPaths(sampleColumns(useViewport(), Math.round(width)), (x) => {
    const tuft = 0.7 + 0.3 * getNoise(seed, x / 28);
    const rise = height * tuft * (0.35 + 0.65 * getRandom(seed + 1, x));
    const reach = rise * (lean + 0.8 * (getRandom(seed + 2, x) - 0.5));
    const leftEdge = formatPath`M${x} ${y + 1}q${reach * 0.1} ${-rise * 0.7} ${reach} ${-rise}`;
    return leftEdge + formatPath`q${width - reach * 0.85} ${rise * 0.35} ${width - reach} ${rise}Z`;
  });
  return <Path d={createRectanglePath({ ...SCENE_BOUNDS, y }) + bladePath} fill={color} />;
}
