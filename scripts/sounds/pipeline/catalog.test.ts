import type { Sound } from '@/domain/sound';

import type { Measurements } from '../analysis/measurements';
import { PRESETS } from '../presets/registry';
import type { BuildResult } from './buildSound';
import { mergeCatalog, readCatalog } from './catalog';

const catalog = readCatalog();

function mergeSaturnResult(origin: Sound['origin']): Sound[] {
  const measurements = { durationSec: 80, integratedLufs: -21 } as Measurements;
  const result: BuildResult = { origin, measurements, violations: [] };
  return mergeCatalog(catalog, PRESETS, new Map([['saturn-radio', result]]));
}

const isSaturn = ({ id }: Sound): boolean => id === 'saturn-radio';

test('the committed catalog has the names, icons and order of the presets', () => {
  expect(mergeCatalog(catalog, PRESETS, new Map())).toEqual(catalog);
});

test('a built sound gets its measured duration and gain', () => {
  expect(mergeSaturnResult('synthesized').find(isSaturn)).toMatchObject({
    durationSec: 80,
    gainDb: -2,
  });
});

test('a partial build keeps every other entry', () => {
  expect(mergeSaturnResult('synthesized').filter((sound) => !isSaturn(sound))).toEqual(
    catalog.filter((sound) => !isSaturn(sound)),
  );
});

test('a recording is labelled with its credit', () => {
  expect(mergeSaturnResult('recording').find(isSaturn)).toMatchObject({
    origin: 'recording',
    attribution: expect.stringContaining('Recorded by Cassini'),
  });
});
