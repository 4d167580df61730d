import type { Sound, SoundFamily } from './sound';
import { searchSounds, type SoundFilter } from './soundSearch';

function createSound(name: string, family: SoundFamily): Sound {
  const file = { fileAsset: `${name}.m4a`, durationSec: 60, gainDb: 0 };
  return { id: name, name, family, icon: 'waveform', origin: 'synthesized', ...file };
}

const SOUNDS = [
  createSound('Box Fan', 'household'),
  createSound('Steady Rain', 'rain'),
  createSound('Café Window', 'rain'),
  createSound('Brahms’ Lullaby', 'lullabies'),
];

function findSoundNames(
  query: string,
  filter: SoundFilter = 'all',
  favoriteSoundIds: string[] = [],
) {
  const getFamilyName = (family: SoundFamily) => (family === 'household' ? 'Home' : family);
  const groups = searchSounds(SOUNDS, { query, filter, favoriteSoundIds, getFamilyName });
  return groups.map(({ id, sounds }) => [id, sounds.map(({ name }) => name)]);
}

test('an empty query lists every sound in family order', () => {
  expect(findSoundNames('')).toEqual([
    ['rain', ['Steady Rain', 'Café Window']],
    ['household', ['Box Fan']],
    ['lullabies', ['Brahms’ Lullaby']],
  ]);
});

test.each([
  ['case', 'BOX fan'],
  ['surrounding spaces', '  box   fan '],
  ['word order', 'fan box'],
  ['accents in the query', 'bóx fän'],
])('the search ignores %s', (_difference, query) => {
  expect(findSoundNames(query)).toEqual([['household', ['Box Fan']]]);
});

test('the search ignores accents in a name', () => {
  expect(findSoundNames('cafe')).toEqual([['rain', ['Café Window']]]);
});

test.each(["brahms' lullaby", 'brahms’ lullaby', 'brahms‘ lullaby', 'brahms lullaby'])(
  'the query %s matches a name with a typographic apostrophe',
  (query) => {
    expect(findSoundNames(query)).toEqual([['lullabies', ['Brahms’ Lullaby']]]);
  },
);

test('the search matches the displayed family name', () => {
  expect(findSoundNames('home')).toEqual([['household', ['Box Fan']]]);
});

test('a sound must match every word', () => {
  expect(findSoundNames('steady fan')).toEqual([]);
});

test('regular expression syntax in the query is plain text', () => {
  expect(findSoundNames('(b*')).toEqual([]);
});

test('a family filter limits the results to that family', () => {
  expect(findSoundNames('a', 'household')).toEqual([['household', ['Box Fan']]]);
});

test('favorites come first and also stay in their family', () => {
  const groups = findSoundNames('', 'all', ['Box Fan']);

  expect(groups[0]).toEqual(['favorites', ['Box Fan']]);
  expect(groups).toContainEqual(['household', ['Box Fan']]);
});

test('search results list a favorite once', () => {
  expect(findSoundNames('fan', 'all', ['Box Fan'])).toEqual([['household', ['Box Fan']]]);
});

test('the favorites filter skips an id that is not in the catalog', () => {
  expect(findSoundNames('', 'favorites', ['Removed', 'Box Fan'])).toEqual([
    ['favorites', ['Box Fan']],
  ]);
});
