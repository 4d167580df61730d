import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createEllipsePath, formatPath, joinPaths } from '../geometry/paths';
import { scatterPoints } from '../geometry/sampling';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const PLANET_RADIUS = 52;
const RINGS = [
  { radius: 74, width: 10, opacity: 0.4 },
  { radius: 92, width: 20, opacity: 0.8 },
  { radius: 111, width: 9, opacity: 0.5 },
  { radius: 121, width: 2, opacity: 0.4 },
];
const CLOUD_BANDS = [
  { top: -40, bottom: -34 },
  { top: -26, bottom: -15 },
  { top: -8, bottom: -5 },
  { top: 18, bottom: 28 },
];

interface RingHalfProps {
  side: 'near' | 'far';
}

function RingHalf({ side }: RingHalfProps): ReactElement {
  return (
    <G transform={`scale(1 ${side === 'near' ? 0.22 : -0.22})`} fill="none" stroke="#e3c6d8">
      {RINGS.map(({ radius, width, opacity }) => (
        <Path
          key={radius}
          d={formatPath`M${-radius} 0a${radius} ${radius} 0 0 0 ${2 * radius} 0`}
          strokeWidth={width}
          strokeOpacity={opacity}
        />
      ))}
    </G>
  );
}

function createCloudBandPath({ top, bottom }: { top: number; bottom: number }): string {
  const topX = Math.sqrt(PLANET_RADIUS ** 2 - top ** 2);
  const bottomX = Math.sqrt(PLANET_RADIUS ** 2 - bottom ** 2);
  const topEdge = formatPath`M${-topX} ${top}Q0 ${top + 14} ${topX} ${top}`;
  return topEdge + formatPath`L${bottomX} ${bottom}Q0 ${bottom + 14} ${-bottomX} ${bottom}Z`;
}

function Planet(): ReactElement {
  const discPath = createEllipsePath({ x: 0, y: 0 }, PLANET_RADIUS);
  return (
    <G transform="translate(66 408) rotate(-17)">
      <RingHalf side="far" />
      <GradientPath
        d={discPath}
        stops={[
          [-52, '#f7cdb0'],
          [0, '#cf8aa6'],
          [52, '#5d459c'],
        ]}
      />
      <Path d={joinPaths(CLOUD_BANDS, createCloudBandPath)} fill="#7d4488" opacity={0.28} />
      <GradientPath
        d={discPath}
        axis="x"
        stops={[
          [-30, '#17123f', 0],
          [20, '#17123f', 0.35],
          [52, '#17123f', 0.85],
        ]}
      />
      <RingHalf side="near" />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#07071a'],
          [260, '#120f36'],
          [500, '#231a55'],
        ]}
      />
      <G transform="rotate(-38 0 300)">
        <Glow x={-120} y={290} radius={320} radiusY={130} color="#b04fb5" opacity={0.42} />
        <Glow x={230} y={300} radius={360} radiusY={120} color="#4a70f0" opacity={0.45} />
      </G>
      <Glow x={440} y={300} radius={260} color="#8a4fc5" opacity={0.28} />
      <Glow x={54} y={400} radius={150} color="#d98fc0" opacity={0.35} />
      <Stars seed={107} count={620} bottom={560} />
      <GradientPath
        d="M128 160l74-46-72 49Z"
        axis="x"
        stops={[
          [128, '#e8eeff'],
          [202, '#e8eeff', 0],
        ]}
      />
      <Glow x={129} y={161} radius={9} color="#e8eeff" opacity={1} />
      <Moon x={-140} y={366} radius={13} tint="#6f74d6" />
    </>
  );
}

function Surface(): ReactElement {
  const craters = scatterPoints(
    { seed: 13, count: 30, top: 0, bottom: 70 },
    { ...useViewport(), y: 0 },
  ).map((crater) => ({
    x: crater.x,
    y: 472 + crater.y + (crater.x + 140) ** 2 / 2400,
    radius: 6 + crater.variation * (10 + crater.y * 0.4),
  }));
  const createCraterPath = (offsetY: number): string =>
    joinPaths(craters, ({ x, y, radius }) =>
      createEllipsePath({ x, y: y + offsetY }, radius, radius * 0.22),
    );
  return (
    <>
      <Glow x={-140} y={468} radius={300} radiusY={50} color="#8f9bff" opacity={0.45} />
      <GradientPath
        d="M-740 610Q-140 310 460 610V844H-740Z"
        stops={[
          [460, '#5a57a8'],
          [484, '#302d70'],
          [570, '#151339'],
        ]}
      />
      <Path d={createCraterPath(1.2)} fill="#7c7bcb" opacity={0.5} />
      <Path d={createCraterPath(0)} fill="#221f57" />
    </>
  );
}

export const SPACE_SCENE: Scene = {
  Background,
  MovingLayer: Planet,
  Foreground: Surface,
  motion: {
    repeat: 'alternate',
    periodMs: 14_000,
    bounds: { x: -60, y: 348, width: 252, height: 120 },
    translateY: -6,
    rotationDeg: 3,
  },
  thumbnailBounds: { x: -66, y: 305, width: 264, height: 240 },
};
