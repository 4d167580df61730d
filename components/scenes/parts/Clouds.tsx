import type { ReactElement } from 'react';

import { createEllipsePath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import { GradientPath } from './GradientPath';

const LOBE_COUNT = 9;

interface CloudsProps {
  /** The y of the common base, where the clouds fade out. */
  y: number;
  centers: readonly number[];
  width: number;
  height: number;
  color: string;
  opacity: number;
}

export function Clouds({ y, centers, width, height, color, opacity }: CloudsProps): ReactElement {
  const path = joinPaths(centers, (centerX) =>
    joinPaths(createRange(LOBE_COUNT), (index) => {
      const position = (index + 0.5) / LOBE_COUNT;
      const lobeHeight =
        height * Math.sin(position * Math.PI) * (0.6 + 0.4 * getRandom(centerX, index));
      const center = { x: centerX + (position - 0.5) * width, y: y - lobeHeight * 0.4 };
      return createEllipsePath(center, Math.max(lobeHeight * 0.7, width * 0.1), lobeHeight * 0.6);
    }),
  );
  return (
    <GradientPath
      d={path}
      stops={[
        [y - height * 0.8, color, opacity],
        [y, color, 0],
      ]}
    />
  );
}
