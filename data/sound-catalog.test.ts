import { existsSync } from 'node:fs';
import { join } from 'node:path';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { SOUND_FAMILIES } from '@/domain/sound';

import catalog from './sound-catalog.json';
import { SOUND_FILES } from './soundFiles';

test('each family has its number of sounds', () => {
  const countSounds = (family: string): number =>
    catalog.filter((sound) => sound.family === family).length;
  expect(Object.fromEntries(SOUND_FAMILIES.map((family) => [family, countSounds(family)]))).toEqual(
    {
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
    },
  );
});

test('the asset map has exactly the ids of the catalog', () => {
  expect(Object.keys(SOUND_FILES)).toEqual(catalog.map(({ id }) => id));
});

test('every sound has a file', () => {
  const directory = join(__dirname, '..', 'assets', 'sounds');
  expect(catalog.filter(({ fileAsset }) => !existsSync(join(directory, fileAsset)))).toEqual([]);
});

test('every icon is a Material Community Icons glyph', () => {
  expect(catalog.filter(({ icon }) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

test.each(['id', 'name', 'icon'] as const)('no two sounds have the same %s', (field) => {
  const values = catalog.map((sound) => sound[field]);
  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test('a synthesized space sound says what it is modelled on', () => {
  const unlabelled = catalog.filter(
    ({ family, origin, attribution }) =>
      family === 'space' && origin === 'synthesized' && !attribution?.startsWith('Modelled on'),
  );
  expect(unlabelled).toEqual([]);
});
