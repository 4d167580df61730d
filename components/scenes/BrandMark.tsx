import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BRAND_MARK_SHAPES, BRAND_MARK_VIEW_BOX } from './geometry/brandMarkShapes';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX}>
        <Defs>
          {BRAND_MARK_SHAPES.map(({ path, topColor, bottomColor }, index) => (
            <LinearGradient key={path} id={`${idPrefix}${index}`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={topColor} />
              <Stop offset={1} stopColor={bottomColor} />
            </LinearGradient>
          ))}
        </Defs>
        {BRAND_MARK_SHAPES.map(({ path }, index) => (
          <Path key={path} d={path} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
