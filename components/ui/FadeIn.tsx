import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { motion } from '@/theme';

/** A view that fades in when it mounts. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  return <Animated.View style={[style, animations.fadeIn]} {...viewProps} />;
}

const animations = css.create({
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: motion.fastMs,
  },
});
