import type { ReactElement } from 'react';

import { createLeafPath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import type { Point } from '../geometry/viewport';
import { GradientPath } from './GradientPath';

const ROW_SPACING = 2.6;

interface ReflectionProps extends Point {
  width: number;
  height: number;
  color: string;
}

/** A light mirrored in rippled water: streaks below (`x`, `y`) that widen toward the viewer. */
export function Reflection({ x, y, width, height, color }: ReflectionProps): ReactElement {
  const path = joinPaths(createRange(Math.floor(height / ROW_SPACING)), (index) => {
    const depth = index * ROW_SPACING;
    const spread = width * (0.45 + (0.55 * depth) / height);
    const length = spread * (0.2 + 0.7 * getRandom(x, index));
    const centerX = x + spread * 0.6 * (getRandom(y, index) - 0.5);
    return createLeafPath({ x: centerX - length / 2, y: y + depth }, length, 0, 1.5 / length);
  });
  return (
    <GradientPath
      d={path}
      stops={[
        [y, color, 0.85],
        [y + height, color, 0.05],
      ]}
    />
  );
}
