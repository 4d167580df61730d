import type { ReactElement } from 'react';

import { createPolylinePath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import type { Point } from '../geometry/viewport';
import { GradientPath } from './GradientPath';

const SEGMENT_COUNT = 8;

interface MountainsProps {
  /** Summits as [x, y], far enough apart that no summit is inside another mountain. */
  peaks: readonly (readonly [number, number])[];
  baseY: number;
  /** The colors of the rock, of the lit face and of the mist at the base. */
  colors: readonly [string, string, string];
}

/** Returns a rough line down from `peak`; `slope` is the change of x per unit of y. */
function createEdge(peak: Point, baseY: number, slope: number): Point[] {
  const height = baseY - peak.y;
  return createRange(SEGMENT_COUNT + 1).map((index) => {
    const drop = (height * index) / SEGMENT_COUNT;
    const offset = getRandom(peak.x + Math.round(slope * 10), index) - 0.5;
    const jitter = index === 0 ? 0 : offset * height * 0.12;
    return { x: peak.x + drop * slope * (0.95 + index * 0.03) + jitter, y: peak.y + drop };
  });
}

export function Mountains({ peaks, baseY, colors }: MountainsProps): ReactElement {
  const [rockColor, litColor, mistColor] = colors;
  const top = Math.min(...peaks.map(([, y]) => y));
  const createFacePath = (leftSlope: number, rightSlope: number): string =>
    joinPaths(peaks, ([x, y]) => {
      const leftEdge = createEdge({ x, y }, baseY, leftSlope).reverse();
      return `${createPolylinePath([...leftEdge, ...createEdge({ x, y }, baseY, rightSlope)])}Z`;
    });

  return (
    <>
      <GradientPath
        d={createFacePath(-1.35, 1.35)}
        stops={[
          [top, rockColor],
          [baseY, mistColor],
        ]}
      />
      <GradientPath
        d={createFacePath(0.2, 1.35)}
        stops={[
          [top, litColor],
          [baseY - 12, litColor, 0],
        ]}
      />
    </>
  );
}
