import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createPolylinePath } from '../geometry/paths';
import { createRange, getNoise, sampleColumns } from '../geometry/sampling';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { Mountains } from '../parts/Mountains';
import { Pines } from '../parts/Pines';
import { Ridge } from '../parts/Ridge';
import { Ripples } from '../parts/Ripples';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const BAND_COUNT = 14;

interface AuroraProps {
  seed: number;
  getBaseY: (x: number) => number;
  height: number;
  colors: readonly [base: string, top: string];
  opacity: number;
}

/** Translucent bands of growing height add up to a fade that follows the curved base. */
function Aurora({ seed, getBaseY, height, colors, opacity }: AuroraProps): ReactElement {
  const viewport = useViewport();
  const columns = sampleColumns(viewport, 7).map((x) => ({
    x,
    y: getBaseY(x),
    rayHeight: height * (0.7 + 0.18 * getNoise(seed, x / 40) + 0.14 * getNoise(seed + 1, x / 10)),
  }));
  const createBandPath = (index: number): string => {
    const reach = ((index + 1) / BAND_COUNT) ** 1.5;
    const top = columns.map(({ x, y, rayHeight }) => ({
      x: x + reach * 8,
      y: y - rayHeight * reach,
    }));
    const base = columns.map(({ x, y }) => ({ x, y: y + reach * 7 }));
    return `${createPolylinePath([...top, ...base.reverse()])}Z`;
  };
  return (
    <G fillOpacity={opacity}>
      {createRange(BAND_COUNT)
        .reverse()
        .map((index) => (
          <Path
            key={index}
            d={createBandPath(index)}
            fill={colors[index < BAND_COUNT * 0.6 ? 0 : 1]}
          />
        ))}
    </G>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#080a1f'],
          [250, '#141a45'],
          [440, '#27487a'],
        ]}
      />
      <Stars seed={85} />
      <Glow x={-150} y={200} radius={220} color="#7a55d6" opacity={0.3} />
      <Glow x={60} y={410} radius={280} radiusY={100} color="#58e0c8" opacity={0.35} />
    </>
  );
}

function Auroras(): ReactElement {
  return (
    <>
      <Aurora
        seed={5}
        getBaseY={(x) => 168 - 46 * Math.sin(x / 105 + 0.9)}
        height={120}
        colors={['#b08cf5', '#6f63e6']}
        opacity={0.04}
      />
      <Aurora
        seed={9}
        getBaseY={(x) => 356 + 42 * Math.cos(x / 66 + 0.2) - 14 * Math.sin(x / 150)}
        height={118}
        colors={['#62f0cf', '#6f7df0']}
        opacity={0.07}
      />
    </>
  );
}

function Foreground(): ReactElement {
  return (
    <>
      <Mountains
        peaks={[
          [-290, 370],
          [-140, 378],
          [-40, 412],
          [108, 384],
          [230, 366],
          [400, 390],
          [560, 360],
        ]}
        baseY={452}
        colors={['#111a42', '#6fa9bd', '#1d3462']}
      />
      <Ridge seed={19} y={451} amplitude={2} pineHeight={18} colors={['#0c1434', '#0c1434']} />
      <GradientBand
        stops={[
          [455, '#27607e'],
          [490, '#1b3364'],
          [580, '#0e1438'],
        ]}
      />
      <Glow x={-10} y={470} radius={190} radiusY={18} color="#62f0cf" opacity={0.45} />
      <Ripples seed={12} count={130} top={458} bottom={550} color="#9df0e0" opacity={0.32} />
      <Ridge seed={29} y={526} amplitude={8} pineHeight={34} colors={['#080d24', '#080d24']} />
      <Pines
        trees={[
          [-188, 530, 140],
          [-158, 530, 90],
          [-260, 540, 170],
          [190, 530, 110],
          [470, 540, 180],
        ]}
        color="#080d24"
      />
    </>
  );
}

export const NOISE_SCENE: Scene = {
  Background,
  MovingLayer: Auroras,
  Foreground,
  motion: { repeat: 'alternate', periodMs: 14_000, translateX: 24, opacity: 0.6 },
  thumbnailBounds: { x: -130, y: 260, width: 286, height: 260 },
};
