import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createCrescentPath, createEllipsePath, joinPaths } from '../geometry/paths';
import type { Point } from '../geometry/viewport';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';

/** In units of the moon's radius. */
const CRATERS = [
  { x: -0.36, y: -0.3, radius: 0.24 },
  { x: 0.34, y: 0.14, radius: 0.17 },
  { x: -0.12, y: 0.5, radius: 0.12 },
  { x: 0.26, y: -0.52, radius: 0.09 },
  { x: -0.62, y: 0.22, radius: 0.07 },
];

interface MoonProps extends Point {
  radius: number;
  /** The color of the halo and the shaded edge. */
  tint: string;
  phase?: 'full' | 'crescent';
}

export function Moon({ x, y, radius, tint, phase = 'full' }: MoonProps): ReactElement {
  const isFull = phase === 'full';
  const createOutline = isFull ? createEllipsePath : createCrescentPath;
  const craterPath = joinPaths(CRATERS, (crater) =>
    createEllipsePath(
      { x: x + crater.x * radius, y: y + crater.y * radius },
      crater.radius * radius,
    ),
  );
  return (
    <>
      <Glow x={x} y={y} radius={radius * 3 + 50} color={tint} opacity={isFull ? 0.5 : 0.26} />
      <GradientPath
        d={createOutline({ x, y }, radius)}
        stops={[
          [y - radius, '#e2e6ee'],
          [y + radius * 1.5, tint],
        ]}
      />
      {isFull && <Path d={craterPath} fill="#33477a" opacity={0.11} />}
    </>
  );
}
