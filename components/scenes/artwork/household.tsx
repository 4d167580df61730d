import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  createEllipsePath,
  createLeafPath,
  createRectanglePath,
  formatPath,
  joinPaths,
} from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';

// Counterclockwise, so that it cuts a hole in the wall.
const WINDOW_PATH = 'M-146 446H146V253a146 146 0 0 0-292 0Z';
const CURTAIN_PATH = 'M-236 0h104c0 150-14 270-52 350 10 30 16 70 16 112h-68Z';
const CURTAIN_FOLD_PATH =
  'M-150 0c0 140-10 260-40 350 18-100 28-220 28-350ZM-180 0c2 140-2 260-16 350 6-100 8-220 4-350ZM-190 356c8 30 12 66 12 106h-8ZM-214 0l6 350-6 112h-8l8-112-10-350Z';
const FAN_CENTER = { x: 112, y: 384 };
const FAN_RADIUS = 40;

function Rooftops(): ReactElement {
  const houses = createRange(9).map((index) => ({
    x: -152 + index * 34,
    y: 408 + 18 * getRandom(6, index),
  }));
  const housePath = joinPaths(
    houses,
    ({ x, y }) => formatPath`M${x} 450V${y}l17-13 7 5v-7h4v10l7 5V450Z`,
  );
  const lightPath = joinPaths(houses, ({ x, y }, index) =>
    createRectanglePath({ x: x + 8 + (index % 3) * 7, y: y + 5, width: 4, height: 5 }),
  );
  return (
    <>
      <Path d={housePath} fill="#1c2350" />
      <Path d={lightPath} fill="#ffce8f" opacity={0.8} />
    </>
  );
}

function Curtain(): ReactElement {
  return (
    <>
      <GradientPath
        d={CURTAIN_PATH}
        stops={[
          [0, '#191427'],
          [260, '#3a2740'],
          [460, '#5f3d47'],
        ]}
      />
      <Path d={CURTAIN_FOLD_PATH} fill="#120e20" opacity={0.4} />
      <Path d="M-236 344q26 8 53 2v7q-28 6-53-2Z" fill="#a97c5d" />
    </>
  );
}

function SleepingCat(): ReactElement {
  return (
    <G transform="translate(-18 446)">
      <GradientPath
        d="M-34 0c-6-5-6-14-2-19l-1-13 10 7 9-1 8-8 2 11C4-36 40-34 42-10c6 10 0 19-12 20H6c-6-1-6-7 0-7h22V0Z"
        axis="x"
        stops={[
          [-38, '#d69a68'],
          [44, '#694654'],
        ]}
      />
      <Path
        d="M-32-13q3 3 6 0M-20-14q3 3 6-1M-8-20q4 10-3 18M8-28q4 5 3 10M18-28q4 5 2 10M28-25q3 4 1 9"
        fill="none"
        stroke="#472c38"
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </G>
  );
}

function Lamp(): ReactElement {
  return (
    <G transform="translate(-122 462)">
      <Glow x={0} y={-56} radius={150} color="#ffab5e" opacity={0.46} />
      <GradientPath
        d="M-2-48h4v12C20-28 18-6 9 0H-9C-18-6-20-28-2-36Z"
        stops={[
          [-44, '#d49a66'],
          [0, '#583642'],
        ]}
      />
      <GradientPath
        d="M-17-86q17-4 34 0l12 39q-29 6-58 0Z"
        stops={[
          [-88, '#e79d5f'],
          [-44, '#ffdfa8'],
        ]}
      />
    </G>
  );
}

function SideWall(): ReactElement {
  const bookPath = joinPaths(createRange(8), (index) => {
    const height = 26 + 14 * getRandom(3, index);
    return createRectanglePath({ x: 300 + index * 10, y: 130 - height, width: 8, height });
  });
  const plantPath = joinPaths([-150, -125, -105, -85, -62, -35], (angleDeg, index) =>
    createLeafPath({ x: 282, y: 436 }, 44 + 30 * getRandom(8, index), angleDeg, 0.2),
  );
  return (
    <>
      <Path d={plantPath} fill="#2f4a4c" />
      <Path
        d={`${bookPath}M284 130h190v6H284ZM266 434h32l-5 28h-22ZM420 130v-20l8-8v-8h6v8l8 8v20Z`}
        fill="#4a3345"
      />
    </>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#090d24'],
          [250, '#162253'],
          [420, '#4a5596'],
        ]}
      />
      <Stars seed={63} count={380} />
      <Moon x={-46} y={378} radius={10} tint="#ffdcae" phase="crescent" />
      <Ridge seed={17} y={404} amplitude={9} colors={['#2e3875', '#3c4687']} />
      <Rooftops />
      <GradientPath
        d={createRectanglePath(SCENE_BOUNDS) + WINDOW_PATH}
        stops={[
          [0, '#0e0c1c'],
          [460, '#2b1f34'],
        ]}
      />
      <Path d={WINDOW_PATH} fill="none" stroke="#44324a" strokeWidth={8} />
      <Path d="M-160 446h320v8h-320Z" fill="#684851" />
      <Curtain />
      <G transform="scale(-1 1)">
        <Curtain />
      </G>
      <GradientBand
        stops={[
          [460, '#6b4745'],
          [472, '#452e38'],
          [473, '#211727'],
          [560, '#161120'],
        ]}
      />
      <SideWall />
      <SleepingCat />
      <Lamp />
      <GradientPath
        d="M108 384h8l2 66c14 2 20 6 22 14H84c2-8 8-12 22-14Z"
        axis="x"
        stops={[
          [92, '#b08d6e'],
          [130, '#4b3846'],
        ]}
      />
      <Circle cx={FAN_CENTER.x} cy={FAN_CENTER.y} r={FAN_RADIUS} fill="#141432" opacity={0.7} />
    </>
  );
}

function FanBlades(): ReactElement {
  return (
    <>
      {[20, 110, 200, 290].map((angleDeg) => (
        <Path
          key={angleDeg}
          d="M0 0C-16-12-16-34 0-35c18 0 20 18 0 35Z"
          transform={`translate(${FAN_CENTER.x} ${FAN_CENTER.y}) rotate(${angleDeg})`}
          fill="#b8926f"
        />
      ))}
    </>
  );
}

function FanGuard(): ReactElement {
  const { x, y } = FAN_CENTER;
  const wirePath = joinPaths(createRange(20), (index) => {
    const angle = (index * Math.PI) / 10;
    return formatPath`M${x} ${y}l${FAN_RADIUS * Math.cos(angle)} ${FAN_RADIUS * Math.sin(angle)}`;
  });
  return (
    <>
      <Path
        d={wirePath + createEllipsePath(FAN_CENTER, 25)}
        fill="none"
        stroke="#e6c69c"
        strokeWidth={0.6}
        opacity={0.5}
      />
      <Circle cx={x} cy={y} r={FAN_RADIUS} fill="none" stroke="#c9a47c" strokeWidth={2.2} />
      <Circle cx={x} cy={y} r={7} fill="#5a4049" stroke="#e6c69c" strokeWidth={1.5} />
    </>
  );
}

export const HOUSEHOLD_SCENE: Scene = {
  Background,
  MovingLayer: FanBlades,
  Foreground: FanGuard,
  motion: {
    repeat: 'loop',
    periodMs: 9000,
    bounds: {
      x: FAN_CENTER.x - FAN_RADIUS,
      y: FAN_CENTER.y - FAN_RADIUS,
      width: 2 * FAN_RADIUS,
      height: 2 * FAN_RADIUS,
    },
    rotationDeg: 360,
  },
  thumbnailBounds: { x: -66, y: 300, width: 253, height: 230 },
};
