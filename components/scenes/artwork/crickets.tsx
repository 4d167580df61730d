import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createEllipsePath, formatPath, joinPaths } from '../geometry/paths';
import { createRange, scatterPoints } from '../geometry/sampling';
import { Foliage } from '../parts/Foliage';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { Grass } from '../parts/Grass';
import { Moon } from '../parts/Moon';
import { Ridge } from '../parts/Ridge';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const SILHOUETTE_COLOR = '#06171a';
const FIREFLY_COLOR = '#e6f58f';
const NEAR_FIREFLIES = [
  { x: -128, y: 418 },
  { x: -62, y: 440 },
  { x: 6, y: 408 },
  { x: -158, y: 312 },
  { x: 160, y: 448 },
];
const UMBELS = [
  { x: -168, y: 372 },
  { x: -134, y: 398 },
  { x: -92, y: 428 },
  { x: 182, y: 388 },
  { x: -270, y: 400 },
  { x: 290, y: 410 },
  { x: 330, y: 436 },
];

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#060f19'],
          [240, '#0d2d35'],
          [420, '#37775f'],
        ]}
      />
      <Stars seed={52} />
      <Moon x={104} y={396} radius={44} tint="#bfe0a0" />
      <Ridge seed={61} y={430} amplitude={10} pineHeight={16} colors={['#205549', '#316e59']} />
      <Foliage
        clusters={[
          [-52, 416, 26, 20],
          [-26, 428, 22, 14],
          [-78, 430, 20, 13],
          [-230, 414, 34, 26],
          [390, 410, 40, 30],
          [432, 428, 28, 18],
        ]}
        colors={['#17443e', '#215749']}
      />
      <Ridge seed={75} y={446} amplitude={6} colors={['#173f39', '#255c4a']} />
      <Grass seed={24} y={474} height={32} color="#10312e" />
    </>
  );
}

function Fireflies(): ReactElement {
  const distantFireflies = scatterPoints(
    { seed: 16, count: 70, top: 362, bottom: 480 },
    useViewport(),
  );
  const createDotPath = (radius: number): string =>
    joinPaths(distantFireflies, (firefly) =>
      createEllipsePath(firefly, radius * (0.5 + firefly.variation)),
    );
  const nearPath = joinPaths(NEAR_FIREFLIES, (firefly) => createEllipsePath(firefly, 2));
  return (
    <>
      {NEAR_FIREFLIES.map(({ x, y }) => (
        <Glow key={x} x={x} y={y} radius={20} color={FIREFLY_COLOR} opacity={0.75} />
      ))}
      <Path d={createDotPath(4.4)} fill={FIREFLY_COLOR} opacity={0.07} />
      <Path d={createDotPath(2.4)} fill={FIREFLY_COLOR} opacity={0.18} />
      <Path d={createDotPath(1) + nearPath} fill="#f6fcc4" />
    </>
  );
}

function Umbels(): ReactElement {
  const path = joinPaths(UMBELS, ({ x, y }) => {
    const rayPath = joinPaths(createRange(7), (index) => {
      const angle = (index - 3) * 0.36;
      const tip = { x: x + 20 * Math.sin(angle), y: y - 19 * Math.cos(angle) };
      return (
        formatPath`M${x} ${y}Q${tip.x} ${y - 4} ${tip.x} ${tip.y}` +
        createEllipsePath(tip, 2.2, 0.8)
      );
    });
    return formatPath`M${x} ${y}Q${x + 2} ${y + 60} ${x - 8} 520` + rayPath;
  });
  return <Path d={path} fill="none" stroke={SILHOUETTE_COLOR} strokeWidth={1.3} />;
}

function Cricket(): ReactElement {
  return (
    <G transform="translate(104 404)" fill={SILHOUETTE_COLOR}>
      <Path d="M84 110C74 30 20-4-58 22 16 4 64 40 76 110Z" />
      <Path d="M-22-2c-2-7 4-10 9-8 10-2 26 2 40 12-14 4-30 5-41 1-3 2-7 0-8-5ZM-3 1c0-8 9-18 19-23C14-12 7-1 1 3Z" />
      <Path
        d="M16-21l7 38 5 2M-14 2l-6 6-1 7M-7 3l3 5-3 6M-19-8c-4-16-2-24 10-30M-20-7c-8-10-12-16-12-24M25 1l8-3"
        fill="none"
        stroke={SILHOUETTE_COLOR}
        strokeWidth={1.1}
        strokeLinecap="round"
      />
    </G>
  );
}

function Foreground(): ReactElement {
  return (
    <>
      <Umbels />
      <Cricket />
      <Grass seed={35} y={518} height={86} color={SILHOUETTE_COLOR} />
    </>
  );
}

export const CRICKETS_SCENE: Scene = {
  Background,
  MovingLayer: Fireflies,
  Foreground,
  motion: { repeat: 'alternate', periodMs: 7000, translateX: 6, translateY: -9, opacity: 0.35 },
  thumbnailBounds: { x: -20, y: 320, width: 220, height: 200 },
};
