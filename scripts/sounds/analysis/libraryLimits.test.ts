import { readCatalog } from '../pipeline/catalog';
import { findLibraryViolations } from './libraryLimits';

const catalog = readCatalog();

test('accepts the shipped catalog', () => {
  expect(findLibraryViolations(catalog, ['pink-noise.m4a'], 90)).toEqual([]);
});

test('rejects a family that lacks a sound', () => {
  const incomplete = catalog.filter(({ id }) => id !== 'pink-noise');
  expect(findLibraryViolations(incomplete, [], 90)).toEqual(['noise soundCount is 6, expected 7']);
});

test('rejects two sounds of equal length', () => {
  const edited = catalog.map((sound) =>
    ['white-noise', 'pink-noise'].includes(sound.id) ? { ...sound, durationSec: 500 } : sound,
  );
  expect(findLibraryViolations(edited, [], 90)).toEqual([
    'pink-noise has the same durationSec as white-noise',
  ]);
});

test('rejects a file without a catalog entry', () => {
  expect(findLibraryViolations(catalog, ['old.m4a'], 90)).toEqual(['old.m4a has no catalog entry']);
});

test('rejects a total size above 100 MB', () => {
  expect(findLibraryViolations(catalog, [], 101)).toEqual([
    'totalSizeMb is 101.00, expected at most 100',
  ]);
});
