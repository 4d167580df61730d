import type { ReactElement } from 'react';

import { createEllipsePath, createSparklePath, joinPaths } from '../geometry/paths';
import { scatterPoints } from '../geometry/sampling';
import { containsPoint } from '../geometry/viewport';
import { useViewport } from '../SceneCanvas';
import { GradientPath } from './GradientPath';

/** A star behind the timer text would read as punctuation. */
const TIMER_TEXT_BOUNDS = { x: -85, y: 195, width: 170, height: 115 };

interface StarsProps {
  seed: number;
  count?: number;
  /** The y at which the stars have faded out. */
  bottom?: number;
}

export function Stars({ seed, count = 300, bottom = 400 }: StarsProps): ReactElement {
  const stars = scatterPoints({ seed, count, top: 0, bottom }, useViewport());
  const path = joinPaths(
    stars.filter((star) => !containsPoint(TIMER_TEXT_BOUNDS, star)),
    (star) =>
      star.variation > 0.965
        ? createSparklePath(star, 3.6)
        : createEllipsePath(star, 0.4 + 0.7 * star.variation ** 3),
  );
  return (
    <GradientPath
      d={path}
      stops={[
        [0, '#dfe6ff', 0.4],
        [bottom * 0.5, '#dfe6ff', 0.8],
        [bottom, '#dfe6ff', 0.15],
      ]}
    />
  );
}
