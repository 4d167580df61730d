import type { ReactElement } from 'react';

import { createRectanglePath } from '../geometry/paths';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { GradientPath, type GradientStop } from './GradientPath';

interface GradientBandProps {
  stops: readonly [GradientStop, ...GradientStop[]];
}

/** Fills the scene from the first stop downward: a sky, a water surface or a wall. */
export function GradientBand({ stops }: GradientBandProps): ReactElement {
  const [[top]] = stops;
  return <GradientPath d={createRectanglePath({ ...SCENE_BOUNDS, y: top })} stops={stops} />;
}
