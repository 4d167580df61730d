import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createEllipsePath, createRectanglePath, formatPath, joinPaths } from '../geometry/paths';
import { createRange, getRandom, sampleColumns } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Mountains } from '../parts/Mountains';
import { Pines } from '../parts/Pines';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const DECK_Y = 422;
const TRAIN_COLOR = '#0e122b';
const LAMP_COLOR = '#ffd394';
const CARRIAGE_OFFSETS = [-18, -80, -142, -204];
const ENGINE_PATH =
  'M46-5v-21h-2v-3h24v3h-2v5h8v-3q4-5 8 0v3h12l-2-11h10l-2 11h3q5 5 1 12l8 8h-10l-2-4Z';

function Viaduct(): ReactElement {
  // The arches are counterclockwise, so that they cut holes in the wall.
  const archPath = joinPaths(
    sampleColumns(useViewport(), 54),
    (x) => formatPath`M${x} 640h42V${DECK_Y + 33}a21 21 0 0 0-42 0Z`,
  );
  const wallPath = createRectanglePath({ ...SCENE_BOUNDS, y: DECK_Y });
  return (
    <>
      <GradientPath
        d={wallPath + archPath}
        stops={[
          [DECK_Y, '#242a55'],
          [490, '#161a3a'],
        ]}
      />
      <Path d={createRectanglePath({ ...SCENE_BOUNDS, y: DECK_Y, height: 2.5 })} fill="#565c92" />
    </>
  );
}

function Train(): ReactElement {
  const carriagePath = joinPaths(
    CARRIAGE_OFFSETS,
    (x) => formatPath`M${x} -4v-17q0-5 6-5h46q6 0 6 5v11h6v3h-6v3Z`,
  );
  const wheelOffsets = CARRIAGE_OFFSETS.flatMap((x) => [x + 8, x + 16, x + 42, x + 50]);
  const wheelPath =
    joinPaths(wheelOffsets, (x) => createEllipsePath({ x, y: -3 }, 3)) +
    joinPaths([56, 69, 82, 95], (x) => createEllipsePath({ x, y: -5.5 }, 5.5));
  const windowPath = joinPaths(CARRIAGE_OFFSETS, (x) =>
    joinPaths(createRange(5), (index) =>
      createRectanglePath({ x: x + 5.5 + index * 10, y: -20, width: 7, height: 7 }),
    ),
  );
  return (
    <G transform={`translate(10 ${DECK_Y})`}>
      <Glow x={-70} y={-14} radius={190} radiusY={36} color="#ffb870" opacity={0.36} />
      <GradientPath
        d="M104-18l130-16V0h-70l-60-14Z"
        axis="x"
        stops={[
          [104, LAMP_COLOR, 0.7],
          [234, LAMP_COLOR, 0],
        ]}
      />
      <Path d={carriagePath + wheelPath + ENGINE_PATH} fill={TRAIN_COLOR} />
      <Path d={`${windowPath}M51-24h10v8H51Z`} fill={LAMP_COLOR} />
      <Glow x={106} y={-16} radius={16} color="#fff0cf" opacity={1} />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#090b1e'],
          [230, '#1d2149'],
          [400, '#5a588c'],
        ]}
      />
      <Stars seed={74} bottom={360} />
      <Moon x={-130} y={148} radius={21} tint="#b9bde8" />
      <Mountains
        peaks={[
          [-310, 300],
          [-152, 306],
          [-10, 352],
          [160, 292],
          [340, 322],
          [520, 286],
        ]}
        baseY={420}
        colors={['#1b1f49', '#7678ae', '#4c4c82']}
      />
      <Ridge seed={28} y={450} amplitude={10} pineHeight={20} colors={['#434579', '#62629a']} />
      <Ridge seed={38} y={486} amplitude={12} pineHeight={30} colors={['#2e3162', '#454879']} />
      <Viaduct />
      <Train />
    </>
  );
}

function Steam(): ReactElement {
  const path = joinPaths(createRange(30), (index) => {
    const center = {
      x: 107 - index ** 1.55,
      y: 387 - 6 * index ** 0.33 + (getRandom(2, index) - 0.5) * index * 0.5,
    };
    return createEllipsePath(center, 2.5 + index ** 0.6 * (0.8 + getRandom(3, index)));
  });
  return (
    <GradientPath
      d={path}
      axis="x"
      stops={[
        [-90, '#d5d6f2', 0],
        [30, '#d5d6f2', 0.3],
        [110, '#d5d6f2', 0.75],
      ]}
    />
  );
}

function Foreground(): ReactElement {
  return (
    <>
      <Ridge seed={48} y={540} amplitude={12} pineHeight={56} colors={['#10142e', '#0c1026']} />
      <Pines
        trees={[
          [-196, 560, 190],
          [-160, 560, 118],
          [-280, 560, 230],
          [190, 560, 128],
          [260, 560, 170],
          [500, 570, 240],
        ]}
        color="#0a0d22"
      />
    </>
  );
}

export const TRAVEL_SCENE: Scene = {
  Background,
  MovingLayer: Steam,
  Foreground,
  motion: {
    repeat: 'alternate',
    periodMs: 6000,
    bounds: { x: -110, y: 330, width: 230, height: 70 },
    translateX: -4,
    translateY: -2,
    opacity: 0.55,
  },
  thumbnailBounds: { x: -62, y: 315, width: 231, height: 210 },
};
