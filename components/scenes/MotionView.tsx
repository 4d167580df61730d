import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { SceneMotion } from './scene';

interface MotionViewProps {
  motion: SceneMotion;
  /** Position and size in the parent, in points. */
  frame: { left: number; top: number; width: number; height: number };
  pointsPerUnit: number;
  isAnimated: boolean;
  children: ReactNode;
}

/** Applies `motion` to a view on the UI thread, so that the SVG inside is not drawn again. */
export function MotionView({
  motion,
  frame,
  pointsPerUnit,
  isAnimated,
  children,
}: MotionViewProps): ReactElement {
  const { repeat, periodMs } = motion;
  const { translateX = 0, translateY = 0, rotationDeg = 0, scale = 1, opacity = 1 } = motion;
  const cycleCount = useSharedValue(0);

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    // One cycle from the current value, so that the motion resumes where it paused.
    const timing = { duration: periodMs, easing: Easing.linear };
    cycleCount.set(withRepeat(withTiming(cycleCount.get() + 1, timing), -1));
    return () => cancelAnimation(cycleCount);
  }, [cycleCount, isAnimated, periodMs]);

  const animatedStyle = useAnimatedStyle(() => {
    const phase = cycleCount.get() % 1;
    const progress = repeat === 'loop' ? phase : (1 - Math.cos(2 * Math.PI * phase)) / 2;
    return {
      opacity: 1 + (opacity - 1) * progress,
      transform: [
        { translateX: translateX * pointsPerUnit * progress },
        { translateY: translateY * pointsPerUnit * progress },
        { rotate: `${(rotationDeg * progress).toFixed(3)}deg` },
        { scale: 1 + (scale - 1) * progress },
      ],
    };
  });

  return (
    <Animated.View testID="scene-motion" style={[{ position: 'absolute' }, frame, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
