import { render, screen } from '@testing-library/react-native';

import { SOUND_FAMILIES } from '@/domain/sound';

import { SceneThumbnail } from './SceneThumbnail';

function getPropValues(propName: string): string[] {
  return screen.container
    .queryAll((element) => typeof element.props[propName] === 'string')
    .map((element) => element.props[propName]);
}

test.each([...SOUND_FAMILIES, 'dawn'] as const)(
  'every path of the %s scene has finite coordinates',
  async (sceneId) => {
    await render(<SceneThumbnail sceneId={sceneId} />);

    const paths = getPropValues('d');
    expect(paths.length).toBeGreaterThan(0);
    expect(paths.filter((path) => /NaN|Infinity/.test(path))).toEqual([]);
  },
);

test('two thumbnails of one scene share no gradient id', async () => {
  await render(
    <>
      <SceneThumbnail sceneId="ocean" />
      <SceneThumbnail sceneId="ocean" />
    </>,
  );

  const gradientIds = getPropValues('name');
  expect(gradientIds.length).toBeGreaterThan(0);
  expect(new Set(gradientIds).size).toBe(gradientIds.length);
});
