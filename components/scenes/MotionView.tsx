import { type ReactElement, type ReactNode, useMemo } from 'react';
import Animated, { css, type CSSKeyframesRule } from 'react-native-reanimated';

import type { SceneMotion } from './scene';

interface MotionViewProps {
  motion: SceneMotion;
  /** Position and size in the parent, in points. */
  frame: { left: number; top: number; width: number; height: number };
  pointsPerUnit: number;
  isAnimated: boolean;
  children: ReactNode;
}

function createKeyframes(motion: SceneMotion, pointsPerUnit: number): CSSKeyframesRule {
  const { translateX = 0, translateY = 0, rotationDeg = 0, scale = 1, opacity = 1 } = motion;
  return css.keyframes({
    from: {
      opacity: 1,
      transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }, { scale: 1 }],
    },
    to: {
      opacity,
      transform: [
        { translateX: translateX * pointsPerUnit },
        { translateY: translateY * pointsPerUnit },
        { rotate: `${rotationDeg}deg` },
        { scale },
      ],
    },
  });
}

/** Applies `motion` to a view on the UI thread, so that the SVG inside is not drawn again. */
export function MotionView({
  motion,
  frame,
  pointsPerUnit,
  isAnimated,
  children,
}: MotionViewProps): ReactElement {
  const animationName = useMemo(
    () => createKeyframes(motion, pointsPerUnit),
    [motion, pointsPerUnit],
  );
  const isLoop = motion.repeat === 'loop';

  return (
    <Animated.View
      testID="scene-motion"
      style={{
        position: 'absolute',
        ...frame,
        animationName,
        animationDuration: isLoop ? motion.periodMs : motion.periodMs / 2,
        animationDirection: isLoop ? 'normal' : 'alternate',
        animationTimingFunction: isLoop ? 'linear' : 'ease-in-out',
        animationIterationCount: 'infinite',
        animationPlayState: isAnimated ? 'running' : 'paused',
      }}
    >
      {children}
    </Animated.View>
  );
}
