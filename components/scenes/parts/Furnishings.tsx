import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createLeafPath, createRectanglePath, joinPaths } from '../geometry/paths';
import { createRange, getRandom } from '../geometry/sampling';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';

const CURTAIN_PATH = 'M-236 0h104c0 150-14 270-52 350 10 30 16 70 16 112h-68Z';
const CURTAIN_FOLD_PATH =
  'M-150 0c0 140-10 260-40 350 18-100 28-220 28-350ZM-180 0c2 140-2 260-16 350 6-100 8-220 4-350ZM-190 356c8 30 12 66 12 106h-8ZM-214 0l6 350-6 112h-8l8-112-10-350Z';

export function Curtain(): ReactElement {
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

export function SleepingCat(): ReactElement {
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

export function Lamp(): ReactElement {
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

export function SideWall(): ReactElement {
  const bookPath = joinPaths(createRange(8), (index) => {
    const height = 26 + 14 * getRandom(3, index);
    return createRectanglePath({ x: 310 + index * 10, y: 130 - height, width: 8, height });
  });
  const plantPath = joinPaths([-150, -125, -105, -85, -62, -35], (angleDeg, index) =>
    createLeafPath({ x: 282, y: 436 }, 44 + 30 * getRandom(8, index), angleDeg, 0.2),
  );
  return (
    <>
      <Path d={plantPath} fill="#2f4a4c" />
      <Path
        d={`${bookPath}M296 130h178v6H296ZM266 434h32l-5 28h-22ZM420 130v-20l8-8v-8h6v8l8 8v20Z`}
        fill="#4a3345"
      />
    </>
  );
}
