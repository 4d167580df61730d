import { useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { motion } from '@/theme';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

interface SwipeToClose {
  gesture: PanGesture;
  translateY: Animated.Value;
}

/** Replaces react-native-modal's own swipe, which takes the touches of a scrolling body. */
export function useSwipeToClose(onClose: () => void, enabled: boolean): SwipeToClose {
  const [translateY] = useState(() => new Animated.Value(0));
  const gesture = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetY: 6,
    onUpdate: (event) => translateY.setValue(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      // After a close request the sheet returns only once the exit animation would have ended,
      // which is visible only if the owner keeps it open.
      Animated.timing(translateY, {
        toValue: 0,
        delay: shouldClose ? motion.exitMs * 2 : 0,
        duration: motion.fastMs,
        useNativeDriver: false,
      }).start();
      if (shouldClose) {
        onClose();
      }
    },
  });
  return { gesture, translateY };
}
