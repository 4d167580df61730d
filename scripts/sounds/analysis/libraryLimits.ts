import { type Sound, SOUND_FAMILIES, type SoundFamily } from '@/domain/sound';

import { checkEqual, checkMax } from './violations';

const FAMILY_COUNTS: Record<SoundFamily, number> = {
  rain: 14,
  wind: 10,
  ocean: 11,
  streams: 10,
  crickets: 8,
  household: 13,
  travel: 10,
  noise: 7,
  womb: 6,
  lullabies: 8,
  space: 3,
};
const MAX_TOTAL_SIZE_MB = 100;

function findDuplicates(catalog: Sound[], field: keyof Sound): string[] {
  return catalog.flatMap((sound) => {
    const first = catalog.find((other) => other[field] === sound[field])!;
    return first === sound ? [] : [`${sound.id} has the same ${field} as ${first.id}`];
  });
}

/** Checks the limits that concern the sounds together. `fileNames` lists assets/sounds/. */
export function findLibraryViolations(
  catalog: Sound[],
  fileNames: string[],
  totalSizeMb: number,
): string[] {
  return [
    ...SOUND_FAMILIES.flatMap((family) => {
      const soundCount = catalog.filter((sound) => sound.family === family).length;
      return checkEqual(`${family} soundCount`, soundCount, FAMILY_COUNTS[family]);
    }),
    // Layers of equal length would repeat together in a mix.
    ...findDuplicates(catalog, 'durationSec'),
    ...fileNames
      .filter((fileName) => !catalog.some(({ fileAsset }) => fileAsset === fileName))
      .map((fileName) => `${fileName} has no catalog entry`),
    ...checkMax('totalSizeMb', totalSizeMb, MAX_TOTAL_SIZE_MB),
  ];
}
