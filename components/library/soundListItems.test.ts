import { getSound } from '@/data/soundCatalog';
import type { SoundGroup } from '@/domain/soundSearch';

import { createSoundListItems } from './soundListItems';

const RAIN: SoundGroup = { id: 'rain', sounds: ['steady-rain', 'heavy-rain'].map(getSound) };
const HOUSEHOLD: SoundGroup = { id: 'household', sounds: [getSound('box-fan')] };
const FAVORITES: SoundGroup = { id: 'favorites', sounds: [getSound('heavy-rain')] };

function getKeys(groups: SoundGroup[]) {
  return createSoundListItems(groups).map(({ key }) => key);
}

test('only the first sound of a group carries its header', () => {
  const items = createSoundListItems([RAIN, HOUSEHOLD]);

  expect(items.map(({ firstOfGroup }) => firstOfGroup)).toEqual([RAIN, null, HOUSEHOLD]);
});

test('other results reuse the keys of the first rows', () => {
  expect(getKeys([HOUSEHOLD, RAIN])).toEqual(getKeys([RAIN, HOUSEHOLD]));
});

test('a favorite changes no other key', () => {
  expect(getKeys([FAVORITES, RAIN]).slice(1)).toEqual(getKeys([RAIN]));
});

test('a favorite and its row in the family have different keys', () => {
  expect(new Set(getKeys([FAVORITES, RAIN])).size).toBe(3);
});
