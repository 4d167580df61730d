import { memoize } from '@/utils/memoize';

import { SOUND_FAMILIES, type Sound, type SoundFamily } from './sound';

export const SOUND_FILTERS = ['all', 'favorites', ...SOUND_FAMILIES] as const;

export type SoundFilter = (typeof SOUND_FILTERS)[number];

export interface SoundGroup {
  id: SoundFamily | 'favorites';
  sounds: Sound[];
}

interface SoundSearch {
  query: string;
  filter: SoundFilter;
  favoriteSoundIds: string[];
  getFamilyName(family: SoundFamily): string;
}

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʼ`´]/g;
const WORD_SEPARATORS = /[\s,.-]+/;

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(APOSTROPHES, '');
}

const foldSoundText = memoize(foldText);

/**
 * Groups by family the sounds whose name or family name contains every word of `query`.
 * The unfiltered library repeats the favorites in a first group. Empty groups are omitted.
 */
export function searchSounds(sounds: Sound[], search: SoundSearch): SoundGroup[] {
  const { query, filter, favoriteSoundIds, getFamilyName } = search;
  const queryWords = foldText(query).split(WORD_SEPARATORS).filter(Boolean);

  const familyGroups = SOUND_FAMILIES.map((family): SoundGroup => {
    const familyName = getFamilyName(family);
    const matches = sounds.filter((sound) => {
      if (sound.family !== family) return false;
      const searchableText = foldSoundText(`${sound.name} ${familyName}`);
      return queryWords.every((word) => searchableText.includes(word));
    });
    return { id: family, sounds: matches };
  });
  const favoritesGroup: SoundGroup = {
    id: 'favorites',
    sounds: familyGroups
      .flatMap((group) => group.sounds)
      .filter((sound) => favoriteSoundIds.includes(sound.id)),
  };

  const isSearchingAll = filter === 'all' && queryWords.length > 0;
  const groups = isSearchingAll ? familyGroups : [favoritesGroup, ...familyGroups];
  return groups.filter(
    (group) => group.sounds.length > 0 && (filter === 'all' || group.id === filter),
  );
}
