import { PRESETS } from '../presets/registry';
import { parseJobCount, selectBuildTargets } from './options';

function selectPresetIds(options: { id?: string[]; family?: string[] }): string[] {
  return selectBuildTargets(options).presets.map(({ id }) => id);
}

describe('selectBuildTargets', () => {
  test('selects everything without options', () => {
    expect(selectBuildTargets({})).toEqual({ presets: PRESETS, hasSupportAssets: true });
  });

  test('--support alone selects only the support assets', () => {
    expect(selectBuildTargets({ support: true })).toEqual({ presets: [], hasSupportAssets: true });
  });

  test('--id alone omits the support assets', () => {
    expect(selectBuildTargets({ id: ['pink-noise'] }).hasSupportAssets).toBe(false);
  });

  test('--id with --family selects both', () => {
    expect(selectPresetIds({ id: ['pink-noise'], family: ['wake'] })).toEqual([
      'pink-noise',
      'wake-birdsong',
    ]);
  });

  test('a repeated id is selected once', () => {
    expect(selectPresetIds({ id: ['pink-noise', 'pink-noise'] })).toEqual(['pink-noise']);
  });

  test('an unknown id is named in the error', () => {
    expect(() => selectBuildTargets({ id: ['red-noise'] })).toThrow('the id "red-noise"');
  });

  test('an unknown family is named in the error', () => {
    expect(() => selectBuildTargets({ family: ['snow'] })).toThrow('--family is "snow"');
  });
});

test.each(['0', '1.5', 'all'])('parseJobCount rejects "%s"', (value) => {
  expect(() => parseJobCount(value)).toThrow(`--jobs is "${value}"`);
});
