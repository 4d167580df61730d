import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createEllipsePath, formatPath, joinPaths } from '../geometry/paths';
import { Clouds } from '../parts/Clouds';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Mountains } from '../parts/Mountains';
import { Pines } from '../parts/Pines';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';

const SUN = { x: 92, y: 404 };
const BIRDS = [
  { x: 132, y: 352, span: 11 },
  { x: 158, y: 334, span: 8 },
  { x: 164, y: 362, span: 7 },
  { x: 138, y: 320, span: 5 },
  { x: 40, y: 380, span: 6 },
];

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#141338'],
          [190, '#382a66'],
          [300, '#623c7b'],
          [365, '#b9697f'],
          [415, '#f5a583'],
        ]}
      />
      <Stars seed={118} count={130} bottom={250} />
      <Clouds
        y={330}
        centers={[-190, 240, 520]}
        width={190}
        height={26}
        color="#e58f96"
        opacity={0.5}
      />
      <Glow x={SUN.x} y={SUN.y} radius={190} radiusY={120} color="#ffcf9b" opacity={0.85} />
      <GradientPath
        d={createEllipsePath(SUN, 33)}
        stops={[
          [372, '#fff3d6'],
          [430, '#ffc596'],
        ]}
      />
      <Clouds
        y={392}
        centers={[-30, 190, 380]}
        width={130}
        height={16}
        color="#ffd0b0"
        opacity={0.6}
      />
      <Mountains
        peaks={[
          [-280, 350],
          [-128, 358],
          [-20, 392],
          [200, 384],
          [360, 352],
          [540, 372],
        ]}
        baseY={436}
        colors={['#7f5088', '#e59a95', '#cf8489']}
      />
      <Ridge seed={23} y={426} amplitude={9} colors={['#98598a', '#cf8489']} />
      <Ridge seed={57} y={452} amplitude={13} pineHeight={20} colors={['#67417a', '#a56683']} />
      <Glow x={70} y={452} radius={200} radiusY={26} color="#ffc2a0" opacity={0.4} />
      <Ridge seed={66} y={488} amplitude={14} pineHeight={34} colors={['#3d2b5e', '#6d4771']} />
    </>
  );
}

function Birds(): ReactElement {
  const path = joinPaths(BIRDS, ({ x, y, span }) =>
    joinPaths(
      [-span, span],
      (reach) =>
        formatPath`M${x} ${y}q${reach * 0.35} ${-span * 0.7} ${reach} ${-span * 0.4}q${-reach * 0.6} 0 ${-reach} ${span * 0.62}Z`,
    ),
  );
  return <Path d={path} fill="#33224f" />;
}

function Foreground(): ReactElement {
  return (
    <>
      <Ridge seed={88} y={540} amplitude={12} pineHeight={54} colors={['#211a3e', '#1a1633']} />
      <Pines
        trees={[
          [-186, 560, 170],
          [-150, 560, 112],
          [-270, 560, 200],
          [188, 560, 120],
          [480, 570, 210],
        ]}
        color="#16132e"
      />
    </>
  );
}

export const DAWN_SCENE: Scene = {
  Background,
  MovingLayer: Birds,
  Foreground,
  motion: {
    repeat: 'alternate',
    periodMs: 12_000,
    bounds: { x: 28, y: 310, width: 150, height: 80 },
    translateX: 14,
    translateY: -8,
  },
  thumbnailBounds: { x: -50, y: 305, width: 242, height: 220 },
};
