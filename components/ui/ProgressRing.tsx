import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme';
import { clamp } from '@/utils/math';

interface ProgressRingProps {
  /** The drawn fraction in [0, 1], clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: string;
  trackColor?: string;
  fillColor?: string;
  /** Centered in the ring. The ring is decorative, so `children` state the value. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 6,
  color = colors.accentLight,
  trackColor = colors.border,
  fillColor = 'none',
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} fill={fillColor} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              fill="none"
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - clamp(progress, 0, 1))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at three o'clock.
  drawing: { transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
