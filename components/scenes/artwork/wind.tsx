import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createLeafPath, formatPath, joinPaths } from '../geometry/paths';
import { scatterPoints } from '../geometry/sampling';
import { Clouds } from '../parts/Clouds';
import { Foliage } from '../parts/Foliage';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Grass } from '../parts/Grass';
import { Moon } from '../parts/Moon';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const TREE_COLOR = '#081725';
const TRUNK_PATH =
  'M-172 456c18-2 14-20 18-34 5-16-2-32 6-52l14-22 2 2c-14 18-14 34-11 52 8-16 22-28 46-36l1 2' +
  'c-22 10-37 26-43 48 22-18 52-28 92-28v2c-26 2-44 7-60 14 22-2 44 2 66 4v2c-28 0-54-3-76 2' +
  '-16 10-18 36 4 44Z';
const GUSTS = [
  { x: 24, y: 402 },
  { x: -275, y: 270 },
  { x: 10, y: 138 },
  { x: 300, y: 330 },
  { x: 380, y: 120 },
];

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#080f1e'],
          [240, '#132f48'],
          [430, '#3c7288'],
        ]}
      />
      <Stars seed={21} count={220} />
      <Clouds
        y={215}
        centers={[-230, 215, 520]}
        width={260}
        height={30}
        color="#4a7a96"
        opacity={0.4}
      />
      <Moon x={-112} y={398} radius={50} tint="#8cc3d6" />
      <Clouds
        y={400}
        centers={[-290, 150, 440]}
        width={230}
        height={36}
        color="#7fb2c2"
        opacity={0.45}
      />
      <Ridge seed={31} y={428} amplitude={14} colors={['#2c5d76', '#417a8e']} />
      <Ridge seed={44} y={450} amplitude={14} colors={['#1c425b', '#2b5c73']} />
      <GradientPath
        d="M-420 500C-300 480-230 450-140 452S20 496 130 484 330 452 440 470s180 20 260 0V844H-420Z"
        stops={[
          [450, TREE_COLOR],
          [530, '#183b52'],
        ]}
      />
      <Path d={TRUNK_PATH} fill={TREE_COLOR} />
      <Foliage
        clusters={[
          [-146, 356, 26, 11],
          [-116, 346, 28, 10],
          [-92, 366, 36, 10],
          [-52, 385, 36, 9],
          [-38, 408, 24, 6],
          [-118, 384, 18, 6],
        ]}
        colors={['#0d2436', TREE_COLOR]}
        spreadDeg={60}
      />
    </>
  );
}

function Gusts(): ReactElement {
  const scatter = { seed: 9, count: 30, left: -30, right: 420, top: 350, bottom: 450 };
  const leafPath = joinPaths(scatterPoints(scatter, useViewport()), (leaf) =>
    createLeafPath(leaf, 6 + 4 * leaf.variation, leaf.variation * 120 - 70),
  );
  const gustPath = joinPaths(
    GUSTS,
    ({ x, y }) =>
      formatPath`M${x} ${y}c40-14 70 12 112 6c30-4 34-32 15-34c-14-1-17 17-4 18M${x + 44} ${y + 8}c30 6 56 14 104 0`,
  );
  return (
    <>
      <Path
        d={gustPath}
        fill="none"
        stroke="#c4e8f3"
        strokeWidth={1.1}
        strokeLinecap="round"
        opacity={0.4}
      />
      <Path d={leafPath} fill="#0d2436" />
    </>
  );
}

function Foreground(): ReactElement {
  return (
    <>
      <Grass seed={4} y={496} height={48} lean={0.9} color="#0c2132" />
      <Grass seed={14} y={545} height={84} lean={0.85} color={TREE_COLOR} />
    </>
  );
}

export const WIND_SCENE: Scene = {
  Background,
  MovingLayer: Gusts,
  Foreground,
  motion: { repeat: 'alternate', periodMs: 9000, translateX: 28, translateY: -5, opacity: 0.45 },
  thumbnailBounds: { x: -205, y: 305, width: 253, height: 230 },
};
