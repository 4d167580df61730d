import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { colors, radii, shadows, sizes } from '@/theme';
import { clamp } from '@/utils/math';

const MAX_VALUE = 100;
const STEP = 5;
const THUMB_SIZE = 20;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Change in value per accessibility action name or keyboard key. */
const VALUE_DELTAS: Partial<Record<string, number>> = {
  increment: STEP,
  decrement: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  Home: -MAX_VALUE,
  End: MAX_VALUE,
};

interface FaderProps {
  /** The accessible name. */
  label: string;
  /** An integer in [0, 100]. */
  value: number;
  /** Called for every new value, also during a drag. */
  onChange: (value: number) => void;
  /** Called with the final value of a drag, tap, key press or accessibility action. */
  onChangeEnd?: (value: number) => void;
  tint?: string;
  /** Greys the fill, as for a muted layer. The fader stays adjustable. */
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Fader({
  label,
  value,
  onChange,
  onChangeEnd,
  tint = colors.accentBright,
  dimmed = false,
  style,
}: FaderProps): ReactElement {
  const [width, setWidth] = useState(0);

  function getValueAt(offsetX: number): number {
    const fraction = (offsetX - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    return Math.round(clamp(fraction, 0, 1) * MAX_VALUE);
  }

  function changeValue(nextValue: number): void {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function commitValue(nextValue: number): void {
    changeValue(nextValue);
    onChangeEnd?.(nextValue);
  }

  function stepValue(inputName: string): void {
    const delta = VALUE_DELTAS[inputName];
    if (delta !== undefined) {
      commitValue(clamp(value + delta, 0, MAX_VALUE));
    }
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    // A mostly vertical drag belongs to the enclosing list.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: (event) => changeValue(getValueAt(event.x)),
    onDeactivate: (event) => commitValue(event.canceled ? value : getValueAt(event.x)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    onActivate: (event) => commitValue(getValueAt(event.x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this role only, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_VALUE}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => stepValue(event.nativeEvent.actionName)}
      tabIndex={0}
      onKeyDown={(event) => {
        if (event.nativeEvent.key in VALUE_DELTAS) {
          event.preventDefault();
          stepValue(event.nativeEvent.key);
        }
      }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.fader, style]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.target}>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${value}%`, backgroundColor: dimmed ? colors.track : tint },
              ]}
            />
            <View style={[styles.thumb, dimmed && styles.dimmedThumb, { left: `${value}%` }]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fader: { borderRadius: radii.pill },
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.thumb,
  },
  dimmedThumb: { backgroundColor: colors.thumbDimmed },
});
