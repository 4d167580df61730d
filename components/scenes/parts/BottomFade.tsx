import type { ReactElement } from 'react';

import { colors } from '@/theme';

import { GradientBand } from './GradientBand';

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
        [top, colors.background, 0],
        [top + height * 0.1, colors.background, 0.14],
        [top + height * 0.3, colors.background, 0.58],
        [top + height * 0.6, colors.background, 0.86],
        [bottom, colors.background],
      ]}
    />
  );
}
