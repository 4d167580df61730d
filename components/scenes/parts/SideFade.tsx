import type { ReactElement } from 'react';

import { colors } from '@/theme';

import { createRectanglePath } from '../geometry/paths';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { GradientPath } from './GradientPath';

/** Darkens the right side, where the controls are in landscape, to keep their text legible. */
export function SideFade(): ReactElement {
  return (
    <GradientPath
      d={createRectanglePath(SCENE_BOUNDS)}
      axis="x"
      stops={[
        [110, colors.background, 0],
        [170, colors.background, 0.1],
        [290, colors.background, 0.56],
        [400, colors.background, 0.68],
      ]}
    />
  );
}
