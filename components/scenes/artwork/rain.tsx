import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createEllipsePath, formatPath, joinPaths } from '../geometry/paths';
import { createRange, scatterPoints } from '../geometry/sampling';
import { expandBounds } from '../geometry/viewport';
import { Clouds } from '../parts/Clouds';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { Moon } from '../parts/Moon';
import { Mountains } from '../parts/Mountains';
import { Pines } from '../parts/Pines';
import { Reflection } from '../parts/Reflection';
import { Ridge } from '../parts/Ridge';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

/** The drops repeat at this offset, so that translating by it loops without a jump. */
const TILE_OFFSET = { x: -30, y: 190 };
const TILE_COUNT = 5;
const SHORE_PATH =
  'M70 449q40-9 90-7t130 4q40 6 70 18-150 8-250-6ZM-420 490q250 0 320 28t50 50H-420Z';

function Cabin(): ReactElement {
  return (
    <G transform="translate(52 446)">
      <Glow x={0} y={-16} radius={78} color="#ffb56b" opacity={0.42} />
      <Path d="M0-54l32-3 31 55H30ZM33-50v-15h7v28Z" fill="#0c1b33" />
      <Path d="M0-54 30-2h-60Z" fill="#2a2436" />
      <Path d="M-1-39v12h-7ZM1-39l7 12H1ZM-10-24h9v19h-20ZM1-24h9L21-5H1Z" fill="#ffcb8a" />
      <Path d="M-31-2 0-55 31-2" fill="none" stroke="#091428" strokeWidth={3.5} />
      <Path
        d="M-70-3H84l14 6H-34v-3h-9v7h-2V0h-20v7h-2V0h-3ZM-12-5v-19h1.5v19ZM10.5-5v-19H12v19Z"
        fill="#091428"
      />
    </G>
  );
}

function Background(): ReactElement {
  const ripples = scatterPoints({ seed: 8, count: 44, top: 453, bottom: 540 }, useViewport());
  const ripplePath = joinPaths(ripples, (ripple) => {
    const radius = 4 + (ripple.y - 448) * 0.16 + ripple.variation * 6;
    const innerRing = createEllipsePath(ripple, radius * 0.5, radius * 0.09);
    return innerRing + createEllipsePath(ripple, radius, radius * 0.2);
  });
  return (
    <>
      <GradientBand
        stops={[
          [0, '#070c1c'],
          [230, '#112648'],
          [410, '#35628f'],
        ]}
      />
      <Clouds
        y={120}
        centers={[-150, 260, 600]}
        width={340}
        height={70}
        color="#27446f"
        opacity={0.45}
      />
      <Moon x={132} y={146} radius={19} tint="#8fb8e8" />
      <Clouds
        y={186}
        centers={[-290, 158, 470]}
        width={170}
        height={38}
        color="#2f4f7c"
        opacity={0.95}
      />
      <Mountains
        peaks={[
          [-300, 330],
          [-105, 346],
          [20, 372],
          [150, 338],
          [350, 318],
          [540, 345],
        ]}
        baseY={440}
        colors={['#1c3a63', '#3b6493', '#35628f']}
      />
      <Ridge seed={3} y={414} amplitude={10} pineHeight={24} colors={['#1f4069', '#37648f']} />
      <Ridge seed={12} y={439} amplitude={5} pineHeight={44} colors={['#122a4c', '#1f426b']} />
      <GradientBand
        stops={[
          [447, '#35618c'],
          [480, '#1d3d64'],
          [580, '#0c1a33'],
        ]}
      />
      <Path d={ripplePath} fill="none" stroke="#a9cdf5" strokeWidth={0.7} opacity={0.34} />
      <Reflection x={52} y={452} width={46} height={48} color="#ffc583" />
      <Path d={SHORE_PATH} fill="#0c1c37" />
      <Cabin />
      <Pines
        trees={[
          [-150, 520, 190],
          [-112, 520, 125],
          [142, 452, 104],
          [290, 460, 150],
        ]}
        color="#0c1c37"
      />
    </>
  );
}

function Raindrops(): ReactElement {
  const tileBounds = { ...expandBounds(useViewport(), 90, 0), y: 0, height: TILE_OFFSET.y };
  const drops = scatterPoints({ seed: 5, count: 150, top: 0, bottom: TILE_OFFSET.y }, tileBounds);
  const path = joinPaths(createRange(TILE_COUNT), (tileIndex) =>
    joinPaths(drops, ({ x, y, variation }) => {
      const length = 8 + 20 * variation ** 2;
      const startX = x + TILE_OFFSET.x * (tileIndex - 2);
      const startY = y + TILE_OFFSET.y * (tileIndex - 1);
      const slant = (length * TILE_OFFSET.x) / TILE_OFFSET.y;
      return formatPath`M${startX} ${startY}l${slant} ${length}h${-0.5 - variation}Z`;
    }),
  );
  return <Path d={path} fill="#b4d2f7" opacity={0.32} />;
}

function Foreground(): ReactElement {
  return (
    <>
      <Ridge seed={9} y={560} amplitude={10} pineHeight={50} colors={['#07101f', '#07101f']} />
      <Pines
        trees={[
          [-345, 570, 280],
          [-262, 580, 240],
          [-192, 570, 330],
          [198, 570, 270],
          [262, 580, 190],
          [470, 590, 250],
          [560, 590, 340],
        ]}
        color="#07101f"
      />
    </>
  );
}

export const RAIN_SCENE: Scene = {
  Background,
  MovingLayer: Raindrops,
  Foreground,
  motion: { repeat: 'loop', periodMs: 2600, translateX: TILE_OFFSET.x, translateY: TILE_OFFSET.y },
  thumbnailBounds: { x: -70, y: 325, width: 220, height: 200 },
};
