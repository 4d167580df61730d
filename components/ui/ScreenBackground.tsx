import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const GLOWS = [
  { name: 'indigo', color: colors.glowIndigo, centerX: 92, centerY: 0, opacity: 0.55 },
  { name: 'teal', color: colors.glowTeal, centerX: 0, centerY: 150, opacity: 0.36 },
];

/** Fills its parent with navy and two soft glows. */
export function ScreenBackground(): ReactElement {
  // Several screens stay mounted at once, and each needs its own gradient ids.
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ name, color, centerX, centerY, opacity }) => (
            <RadialGradient
              key={name}
              id={idPrefix + name}
              cx={centerX}
              cy={centerY}
              r={105}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ name }) => (
          <Rect key={name} width={100} height={200} fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
});
