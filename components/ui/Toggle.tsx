import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { colors, motion, radii, shadows, sizes } from '@/theme';

import { AppPressable } from './AppPressable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            transitions.slide,
            { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </View>
    </AppPressable>
  );
}

const transitions = css.create({
  slide: { transitionProperty: 'transform', transitionDuration: motion.fastMs },
});

const styles = StyleSheet.create({
  target: { width: TRACK_WIDTH, minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radii.pill, backgroundColor: colors.track },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.thumb,
  },
});
