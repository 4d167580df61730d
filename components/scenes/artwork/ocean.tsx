import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createPolylinePath } from '../geometry/paths';
import { getNoise, sampleColumns } from '../geometry/sampling';
import { SCENE_BOUNDS } from '../geometry/viewport';
import { Clouds } from '../parts/Clouds';
import { Glow } from '../parts/Glow';
import { GradientBand } from '../parts/GradientBand';
import { GradientPath } from '../parts/GradientPath';
import { Moon } from '../parts/Moon';
import { Reflection } from '../parts/Reflection';
import { Ripples } from '../parts/Ripples';
import { Stars } from '../parts/Stars';
import type { Scene } from '../scene';
import { useViewport } from '../SceneCanvas';

const HORIZON_Y = 402;

interface SwellProps {
  y: number;
  wavelength: number;
  colors: readonly [crest: string, trough: string];
}

function Swell({ y, wavelength, colors }: SwellProps): ReactElement {
  const viewport = useViewport();
  const amplitude = wavelength * 0.05;
  const crest = sampleColumns(viewport, 4).map((x) => {
    const angle = (2 * Math.PI * x) / wavelength + y + getNoise(y, x / 110);
    return { x, y: y + amplitude * Math.sin(angle + 0.5 * Math.cos(angle)) };
  });
  const crestPath = createPolylinePath(crest);
  const foamEdge = crest.map((point) => ({
    x: point.x + 3,
    y: point.y * 0.7 + (y + amplitude) * 0.3,
  }));
  return (
    <>
      <GradientPath
        d={`${crestPath}V${SCENE_BOUNDS.height}H${viewport.x}Z`}
        stops={[
          [y - amplitude, colors[0]],
          [y + amplitude * 3, colors[1]],
        ]}
      />
      <GradientPath
        d={`${createPolylinePath([...crest, ...foamEdge.reverse()])}Z`}
        stops={[
          [y - amplitude, '#b8c6ff', 0.48],
          [y + amplitude * 0.6, '#b8c6ff', 0],
        ]}
      />
    </>
  );
}

function Lighthouse(): ReactElement {
  return (
    <G transform="translate(142 402)">
      <GradientPath
        d="M0-84-250-62v62L0-80Z"
        axis="x"
        stops={[
          [-250, '#ffe3b0', 0],
          [-110, '#ffe3b0', 0.1],
          [0, '#ffe3b0', 0.5],
        ]}
      />
      <GradientPath
        d="M0-84l190-26v46L0-80Z"
        axis="x"
        stops={[
          [0, '#ffe3b0', 0.4],
          [190, '#ffe3b0', 0],
        ]}
      />
      <GradientPath
        d="M-7-72H7L13 2h-26Z"
        axis="x"
        stops={[
          [-12, '#b4bdee'],
          [12, '#3d4889'],
        ]}
      />
      <Path d="M-8.2-58H8.2l1 13H-9.2ZM-10.3-31h20.6l1.1 13h-22.8Z" fill="#252a63" />
      <Glow x={0} y={-82} radius={52} color="#ffd797" opacity={0.8} />
      <Path d="M-5.5-88h11v13h-11Z" fill="#fff0cc" />
      <Path
        d="M-9-88q2-7 8-9v-6h2v6q6 2 8 9ZM-12-76h24l-4 6H-8ZM11 2v-14l6-9h17l7 9V2Z"
        fill="#141a45"
      />
      <Path d="M-1.5-42h3v6h-3ZM19-10h4v5h-4ZM29-10h4v5h-4Z" fill="#ffd797" />
      <GradientPath
        d="M-96 58l14-12 12 2 10-18 14-4 8-17 14-9h70l24 6 14 16 22 6 20 30ZM-124 58l8-11 8 2 6 9Z"
        stops={[
          [0, '#131a47'],
          [58, '#0b1030'],
        ]}
      />
      <GradientPath
        d="M-24 0h14l-16 13-5 20-14 8-9 17h-14l8-28 14-4 8-17Z"
        stops={[
          [0, '#4b59ab', 0.7],
          [56, '#4b59ab', 0],
        ]}
      />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <>
      <GradientBand
        stops={[
          [0, '#080b22'],
          [230, '#171f58'],
          [HORIZON_Y, '#4c56a8'],
        ]}
      />
      <Stars seed={33} />
      <Moon x={-132} y={150} radius={23} tint="#9fb0ff" />
      <Clouds
        y={404}
        centers={[-190, 40, 420]}
        width={240}
        height={44}
        color="#7d83cf"
        opacity={0.5}
      />
      <GradientBand
        stops={[
          [HORIZON_Y, '#303d8e'],
          [460, '#18215c'],
        ]}
      />
      <Glow x={-122} y={424} radius={110} radiusY={28} color="#a9b8ff" opacity={0.4} />
      <Ripples seed={6} count={150} top={405} bottom={456} color="#8c9df0" opacity={0.35} />
      <Reflection x={-126} y={404} width={90} height={62} color="#e4e9ff" />
      <Path
        d="M-40 416v-28q-6 16-16 28ZM-38 416v-23q9 10 11 23ZM-58 418h34l-5 5h-24Z"
        fill="#131a47"
      />
      <Lighthouse />
    </>
  );
}

function Swells(): ReactElement {
  return (
    <>
      <Swell y={452} wavelength={84} colors={['#2f3f98', '#172060']} />
      <Swell y={473} wavelength={140} colors={['#283889', '#111a4e']} />
    </>
  );
}

function Foreground(): ReactElement {
  return <Swell y={510} wavelength={220} colors={['#202e78', '#0d143c']} />;
}

export const OCEAN_SCENE: Scene = {
  Background,
  MovingLayer: Swells,
  Foreground,
  motion: { repeat: 'alternate', periodMs: 10_000, translateX: 22, translateY: -5 },
  thumbnailBounds: { x: -2, y: 275, width: 253, height: 230 },
};
