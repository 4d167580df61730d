import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createEllipsePath, createLeafPath, joinPaths } from '../geometry/paths';
import { createRange, scatterPoints } from '../geometry/sampling';
import { Foliage } from '../parts/Foliage';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Mountains } from '../parts/Mountains';
import { Pines } from '../parts/Pines';
import { Ridge } from '../parts/Ridge';
import { Ripples } from '../parts/Ripples';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const CLIFF_PATH =
  'M-420 340l150 14 80-6 56 14 30 14 44 2 22 4 6 12-5 20-12 10-4 26-14 16-120 8-233 20Z' +
  'M700 350V494L190 474 78 466l-10-18-2-24-18-8-8-22 4-12 30-6 40-4 26-16 60-8 130 14 150-20Z';
const LEDGE_PATH =
  'M-60 378l22 4 6 12-5 20-12 10 2-26ZM-104 376l20 2 6 30-10 40-6-44ZM-160 356l26 6 8 34-12 44-4-50Z' +
  'M44 382l18-4-6 20 10 26-18-8-8-22ZM90 375l24-3-10 28 2 46-14-40ZM140 356l24-3-14 36 2 44-14-42Z';
const SHORE_PATH = 'M-420 460l250 8q50 10 20 34t20 60H-420ZM700 460V562H130q50-30 24-56t20-38Z';
const BOULDER_PATH =
  'M-128 476l8-16 18-7 20 6 12 17q-30 5-58 0ZM-70 474l6-9 13-1 8 10q-14 3-27 0Z' +
  'M62 478l9-15 20-6 18 8 7 13q-26 5-54 0ZM-6 428l3-10 9-3 7 5 2 9Z';

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#06101c'],
          [220, '#0c2c3e'],
          [390, '#236b73'],
        ]}
      />
      <Stars seed={41} bottom={340} />
      <Moon x={128} y={142} radius={20} tint="#8fe0d6" phase="crescent" />
      <Mountains
        peaks={[
          [-250, 262],
          [-128, 292],
          [135, 284],
          [330, 256],
          [560, 280],
        ]}
        baseY={385}
        colors={['#124252', '#2a7078', '#22666f']}
      />
      <Ridge seed={7} y={380} amplitude={5} pineHeight={26} colors={['#134654', '#1a5661']} />
      <GradientBand
        stops={[
          [384, '#0d303e'],
          [460, '#14505b'],
        ]}
      />
      <GradientPath
        d="M-44 383q44-5 92 0l6 44H-48Z"
        stops={[
          [381, '#b5efe8'],
          [392, '#55b5b6'],
          [412, '#2f8a93'],
          [426, '#8fdad6'],
        ]}
      />
      <GradientPath
        d="M-54 426q60-7 120 0l8 40H-62Z"
        stops={[
          [422, '#c2f3ed'],
          [432, '#55b5b6'],
          [448, '#39969d'],
          [464, '#b5efe8'],
        ]}
      />
      <GradientBand
        stops={[
          [463, '#3d9c9f'],
          [484, '#17555f'],
          [570, '#0a2330'],
        ]}
      />
      <Ripples seed={2} count={150} top={468} bottom={560} color="#a5ece4" opacity={0.4} />
      <Pines
        trees={[
          [-84, 382, 44],
          [-112, 378, 66],
          [-142, 364, 92],
          [-232, 356, 120],
          [-300, 354, 90],
          [96, 378, 50],
          [124, 372, 76],
          [160, 358, 104],
          [240, 358, 130],
          [290, 362, 86],
          [450, 350, 120],
          [500, 346, 80],
        ]}
        color="#0b2b38"
      />
      <GradientPath
        d={CLIFF_PATH}
        stops={[
          [350, '#0d313f'],
          [470, '#081d2a'],
        ]}
      />
      <GradientPath
        d={LEDGE_PATH}
        stops={[
          [356, '#246670'],
          [446, '#246670', 0],
        ]}
      />
    </>
  );
}

function Spray(): ReactElement {
  const viewport = useViewport();
  const streaks = [
    ...scatterPoints({ seed: 3, count: 22, left: -30, right: 39, top: 383, bottom: 398 }, viewport),
    ...scatterPoints({ seed: 4, count: 34, left: -46, right: 62, top: 424, bottom: 438 }, viewport),
  ];
  const foam = scatterPoints(
    { seed: 5, count: 34, left: -56, right: 72, top: 459, bottom: 465 },
    viewport,
  );
  const streakPath = joinPaths(streaks, (streak) =>
    createLeafPath(streak, 12 + 16 * streak.variation, 90 - streak.x * 0.05, 0.05),
  );
  const foamPath = joinPaths(foam, (bubble) =>
    createEllipsePath(bubble, 3 + 5 * bubble.variation, 1 + 3 * bubble.variation),
  );
  return (
    <>
      <Glow x={6} y={452} radius={130} radiusY={44} color="#b5f5ec" opacity={0.5} />
      <Path d={streakPath + foamPath} fill="#dcfbf6" opacity={0.6} />
    </>
  );
}

/** A frond of paired leaflets from (`x`, 500) that arches toward `direction`, -1 or 1. */
function createFernPath(x: number, length: number, direction: number): string {
  return joinPaths(createRange(16), (index) => {
    const progress = index / 16;
    const node = {
      x: x + direction * length * 0.7 * progress ** 1.7,
      y: 500 - length * Math.sin(progress * 1.6),
    };
    const stemAngleDeg = -90 + direction * 85 * progress;
    const leafLength = length * 0.24 * (1.1 - progress);
    return joinPaths([-60, 0, 60], (offsetDeg) =>
      createLeafPath(node, leafLength, stemAngleDeg + offsetDeg, 0.22),
    );
  });
}

function Foreground(): ReactElement {
  const fernPath =
    createFernPath(-192, 96, 1) +
    createFernPath(-160, 58, 1) +
    createFernPath(196, 90, -1) +
    createFernPath(162, 54, -1);
  return (
    <>
      <GradientPath
        d={BOULDER_PATH}
        stops={[
          [415, '#124050'],
          [455, '#134452'],
          [478, '#071a26'],
        ]}
      />
      <GradientPath
        d={SHORE_PATH}
        stops={[
          [466, '#0c2d38'],
          [520, '#071a26'],
        ]}
      />
      <Foliage
        clusters={[
          [-250, 478, 60, 28],
          [250, 474, 60, 30],
          [420, 482, 70, 26],
        ]}
        colors={['#12434d', '#071a26']}
      />
      <GradientPath
        d={fernPath}
        stops={[
          [404, '#2b8279'],
          [500, '#0a2730'],
        ]}
      />
    </>
  );
}

export const STREAMS_SCENE: Scene = {
  Background,
  MovingLayer: Spray,
  Foreground,
  motion: {
    repeat: 'alternate',
    periodMs: 4200,
    bounds: { x: -130, y: 376, width: 270, height: 124 },
    translateY: 3,
    opacity: 0.5,
  },
  thumbnailBounds: { x: -120, y: 325, width: 220, height: 200 },
};
