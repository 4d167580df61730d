import type { ReactElement } from 'react';

import { GradientBand } from './GradientBand';

const BACKGROUND = '#0a0e1a';

interface BottomFadeProps {
  top: number;
  bottom: number;
}

/** Blends the scene into the screen background, which keeps the text above it legible. */
export function BottomFade({ top, bottom }: BottomFadeProps): ReactElement {
  const height = bottom - top;
  return (
    <GradientBand
      stops={[
        [top, BACKGROUND, 0],
        [top + height * 0.1, BACKGROUND, 0.14],
        [top + height * 0.3, BACKGROUND, 0.58],
        [top + height * 0.6, BACKGROUND, 0.86],
        [bottom, BACKGROUND],
      ]}
    />
  );
}
