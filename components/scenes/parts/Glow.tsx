import { type ReactElement, useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import type { Point } from '../geometry/viewport';

const FALLOFF_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface GlowProps extends Point {
  radius: number;
  /** Defaults to `radius`; a smaller value draws mist or a reflection. */
  radiusY?: number;
  color: string;
  opacity: number;
}

export function Glow({ x, y, radius, radiusY = radius, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={opacity * (1 - offset) ** 1.8}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radius} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
