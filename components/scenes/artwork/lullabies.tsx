import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import {
  createCrescentPath,
  createEllipsePath,
  createPolylinePath,
  formatPath,
  joinPaths,
} from '../geometry/paths';
import { createRange } from '../geometry/sampling';
import type { Point } from '../geometry/viewport';
import { CloudBank } from '../parts/CloudBank';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';

const GOLD = '#f7d79b';
const HANGING_MOON = { x: -146, y: 196 };
const HANGING_STARS = [
  { x: -176, y: 304, radius: 10 },
  { x: 130, y: 150, radius: 10 },
  { x: 168, y: 256, radius: 15 },
  { x: -262, y: 240, radius: 14 },
  { x: 252, y: 180, radius: 12 },
  { x: 370, y: 120, radius: 16 },
  { x: 480, y: 150, radius: 10 },
];
const NOTES = [
  { x: 66, y: 404 },
  { x: 128, y: 356 },
  { x: -78, y: 396 },
];

function createStarPath({ x, y }: Point, radius: number): string {
  const outline = createRange(10).map((index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.5;
    const angle = (index * Math.PI) / 5;
    return { x: x + distance * Math.sin(angle), y: y - distance * Math.cos(angle) };
  });
  return `${createPolylinePath(outline)}Z`;
}

function MusicBox(): ReactElement {
  return (
    <G transform="translate(0 428)">
      <Path d="M-42 0l-4-48q46-22 92 0L42 0Z" fill="#54366e" stroke="#c9a178" strokeWidth={1.5} />
      <GradientPath
        d="M-36-2l-3-42q39-18 78 0L36-2Z"
        stops={[
          [-54, '#271c56'],
          [0, '#a8708a'],
        ]}
      />
      <Glow x={0} y={-10} radius={95} radiusY={70} color="#ffcf8f" opacity={0.6} />
      <Path d="M-42-2h84l8 8H-50Z" fill="#ffe3ae" />
      <Path
        d={`${createCrescentPath({ x: 0, y: -27 }, 15)}M-1-13h2V0h-2Z${createStarPath({ x: 7, y: -34 }, 4)}`}
        fill="#fff0cc"
      />
      <GradientPath
        d="M-50 6H50v32H-50Z"
        stops={[
          [6, '#7d4c82'],
          [38, '#40295f'],
        ]}
      />
      <Path
        d="M-51 6H51M-52 38H52M-43 13h86v18h-86ZM50 22h10V10h8"
        fill="none"
        stroke="#dcb683"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d={createStarPath({ x: 0, y: 22.5 }, 6) + createEllipsePath({ x: 70, y: 10 }, 4, 3)}
        fill={GOLD}
      />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#0d0b24'],
          [240, '#261c55'],
          [430, '#654a96'],
        ]}
      />
      <Stars seed={96} />
      <CloudBank seed={3} y={440} lobeRadius={26} colors={['#8064ad', '#382a6e']} />
      <CloudBank seed={8} y={474} lobeRadius={22} colors={['#8468b8', '#33266a']} />
      <MusicBox />
    </>
  );
}

function Mobile(): ReactElement {
  const threadPath = joinPaths(
    [...HANGING_STARS, { x: HANGING_MOON.x - 8, y: HANGING_MOON.y - 20 }],
    ({ x, y }) => formatPath`M${x} 0h0.8V${y}h-0.8Z`,
  );
  const starPath = joinPaths(HANGING_STARS, (star) => createStarPath(star, star.radius));
  const notePath =
    joinPaths(
      NOTES,
      ({ x, y }) =>
        createEllipsePath({ x, y }, 4, 3) +
        formatPath`M${x + 2.7} ${y}v-17c3 4 10 5 6 12c1-5-3-6-4.7-7v12Z`,
    ) +
    'M93 388v-17l14-4v17h-1.3v-13l-11.4 3.2V388Z' +
    createEllipsePath({ x: 90.5, y: 388 }, 4, 3) +
    createEllipsePath({ x: 103, y: 384 }, 4, 3);
  return (
    <>
      <GradientPath
        d={threadPath}
        stops={[
          [90, GOLD, 0],
          [160, GOLD, 0.5],
        ]}
      />
      <Glow x={HANGING_MOON.x} y={HANGING_MOON.y} radius={80} color={GOLD} opacity={0.3} />
      <Glow x={168} y={256} radius={52} color={GOLD} opacity={0.3} />
      <Path
        d={starPath + createCrescentPath(HANGING_MOON, 24)}
        fill={GOLD}
        stroke={GOLD}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={notePath} fill="#ffe9c0" opacity={0.9} />
    </>
  );
}

function Foreground(): ReactElement {
  return <CloudBank seed={15} y={508} lobeRadius={26} colors={['#7059ab', '#2a2058']} />;
}

export const LULLABIES_SCENE: Scene = {
  Background,
  MovingLayer: Mobile,
  Foreground,
  motion: { repeat: 'alternate', periodMs: 8000, translateY: -9 },
  thumbnailBounds: { x: -100, y: 330, width: 220, height: 200 },
};
