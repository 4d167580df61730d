import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playLightHaptic } from './haptics';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while disabled. */
  disabledStyle?: StyleProp<ViewStyle>;
}

/** The base of every control. It uses no hooks, since long lists render hundreds of them. */
export function AppPressable({
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  onPress,
  onLongPress,
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && addHaptic(onPress)}
      onLongPress={onLongPress && addHaptic(onLongPress)}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

type PressHandler = (event: GestureResponderEvent) => unknown;

function addHaptic(handler: PressHandler): PressHandler {
  return (event) => {
    playLightHaptic();
    handler(event);
  };
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
