import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  createEllipsePath,
  createLeafPath,
  createPolylinePath,
  createRectanglePath,
  joinPaths,
} from '../geometry/paths';
import { createRange, scatterPoints } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const CENTER = { x: 0, y: 415 };
const CONTOUR_RADII = [112, 158, 212, 276, 350, 440, 550];
const CONTOUR_POINT_COUNT = 120;
const PETAL_BASE = { x: 0, y: 484 };

/** A counterclockwise, gently lobed outline, which cuts a hole in a clockwise shape. */
function createContourPath(radius: number): string {
  const outline = createRange(CONTOUR_POINT_COUNT).map((index) => {
    const angle = (-2 * Math.PI * index) / CONTOUR_POINT_COUNT;
    const distance =
      radius *
      (1 + 0.04 * Math.sin(3 * angle + radius / 70) + 0.025 * Math.sin(5 * angle - radius / 45));
    return {
      x: CENTER.x + distance * Math.cos(angle),
      y: CENTER.y - radius * 0.15 + distance * Math.sin(angle) * 0.92,
    };
  });
  return `${createPolylinePath(outline)}Z`;
}

function createPetalPath(length: number, anglesDeg: number[]): string {
  return joinPaths(anglesDeg, (angleDeg) => createLeafPath(PETAL_BASE, length, angleDeg, 0.3));
}

function Background(): ReactElement {
  const motes = scatterPoints({ seed: 7, count: 90, top: 40, bottom: 470 }, useViewport()).filter(
    ({ x }) => Math.abs(x) > 100,
  );
  const wallPath = createRectanglePath({
    x: -700,
    y: -300,
    width: 1500,
    height: SCENE_BOUNDS.height + 400,
  });
  return (
    <>
      <GradientBand
        stops={[
          [0, '#4a1f4c'],
          [260, '#6b2a55'],
          [440, '#93405f'],
        ]}
      />
      {CONTOUR_RADII.map((radius) => (
        <Path
          key={radius}
          d={wallPath + createContourPath(radius)}
          fill="#140a22"
          fillOpacity={0.24}
        />
      ))}
      <Path
        d={joinPaths(motes, (mote) => createEllipsePath(mote, 0.6 + 2.4 * mote.variation ** 3))}
        fill="#ffc4c9"
        opacity={0.35}
      />
      <GradientPath
        d={createPetalPath(178, [-152, -28]) + createPetalPath(160, [-132, -48])}
        stops={[
          [365, '#c96d8a', 0.75],
          [480, '#54204a'],
        ]}
      />
    </>
  );
}

function Pulse(): ReactElement {
  return (
    <Glow x={CENTER.x} y={CENTER.y} radius={135} radiusY={110} color="#ffb59b" opacity={0.85} />
  );
}

function Baby(): ReactElement {
  return (
    <G transform="translate(0 424) rotate(12)">
      <GradientPath
        d="M-58-6c0-20 18-32 38-26 12 4 18 12 32 12 22-2 44-2 46 14C58 20 20 30-10 28-38 26-58 14-58-6Z"
        stops={[
          [-34, '#fbd9d2'],
          [28, '#d9839a'],
        ]}
      />
      <Circle cx={-30} cy={-6} r={19} fill="#f5b79c" stroke="#dd8f92" strokeWidth={1.5} />
      <Path
        d="M-6-12C0 6 18 18 40 16M-30 20C-10 20 10 4 20-19"
        fill="none"
        stroke="#cf7d93"
        strokeWidth={1.2}
        opacity={0.7}
      />
      <G transform="translate(-30 -6) rotate(-42)">
        <Path
          d={
            createEllipsePath({ x: -11, y: 7 }, 3.6, 2.4) +
            createEllipsePath({ x: 11, y: 7 }, 3.6, 2.4)
          }
          fill="#ec8f8c"
        />
        <Path
          d="M-11 1q3.5 3.5 7 0M4 1q3.5 3.5 7 0M-2 10q2 1.6 4 0M1-18c-6 4-3 10 2 7"
          fill="none"
          stroke="#7a3850"
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </G>
    </G>
  );
}

function Foreground(): ReactElement {
  const ripplePath = joinPaths([200, 250, 310], (radius) =>
    createEllipsePath({ x: 0, y: 440 + radius * 0.25 }, radius, radius * 0.14),
  );
  return (
    <>
      <Path d={ripplePath} fill="none" stroke="#f0a3bd" strokeOpacity={0.3} />
      <GradientPath
        d={createPetalPath(180, [-177, -3])}
        stops={[
          [456, '#7f3563'],
          [506, '#2a1233'],
        ]}
      />
      <Baby />
      <GradientPath
        d="M-92 394C-70 450 70 462 92 394 96 452 50 482 0 482S-96 452-92 394Z"
        stops={[
          [394, '#f5b0b4'],
          [440, '#c9688a'],
          [484, '#63264f'],
        ]}
      />
      <GradientPath
        d={createPetalPath(150, [-166, -14])}
        stops={[
          [440, '#a8517a'],
          [492, '#41193f'],
        ]}
      />
    </>
  );
}

export const WOMB_SCENE: Scene = {
  Background,
  MovingLayer: Pulse,
  Foreground,
  motion: {
    repeat: 'alternate',
    periodMs: 5000,
    bounds: { x: CENTER.x - 135, y: CENTER.y - 110, width: 270, height: 220 },
    scale: 1.14,
    opacity: 0.6,
  },
  thumbnailBounds: { x: -121, y: 325, width: 242, height: 220 },
};
