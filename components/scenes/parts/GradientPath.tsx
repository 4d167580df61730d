import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** `position` is a scene coordinate on the gradient's axis. */
export type GradientStop = readonly [position: number, color: string, opacity?: number];

interface GradientPathProps {
  d: string;
  /** In ascending order of position. */
  stops: readonly GradientStop[];
  axis?: 'x' | 'y';
}

export function GradientPath({ d, stops, axis = 'y' }: GradientPathProps): ReactElement {
  const gradientId = useId();
  const positions = stops.map(([position]) => position);
  const start = Math.min(...positions);
  const end = Math.max(...positions);
  const vector =
    axis === 'x' ? { x1: start, x2: end, y1: 0, y2: 0 } : { x1: 0, x2: 0, y1: start, y2: end };

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" {...vector}>
          {stops.map(([position, color, opacity = 1]) => (
            <Stop
              key={position}
              offset={(position - start) / (end - start)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
