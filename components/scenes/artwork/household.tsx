import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createEllipsePath, createRectanglePath, formatPath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { Curtain, Lamp, SideWall, SleepingCat } from '../parts/Furnishings';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';

// Counterclockwise, so that it cuts a hole in the wall.
const WINDOW_PATH = 'M-146 446H146V253a146 146 0 0 0-292 0Z';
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
