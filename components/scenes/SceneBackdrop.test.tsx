import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SceneBackdrop } from './SceneBackdrop';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

jest.useFakeTimers();

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getMountedSceneIds(): string[] {
  return screen
    .getAllByTestId(/^scene-(?!motion)/, INCLUDE_HIDDEN)
    .map((view) => view.props.testID.replace('scene-', ''));
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test('the backdrop is hidden from screen readers', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated={false} />);

  expect(getMountedSceneIds()).toEqual(['space']);
  expect(screen.queryByTestId('scene-space')).toBeNull();
});

test('the previous scene stays below the next one during a cross-fade', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated={false} />);

  await screen.rerender(<SceneBackdrop sceneId="womb" isAnimated={false} />);
  await advanceTime(400);

  expect(getMountedSceneIds()).toEqual(['space', 'womb']);
});

test('a completed cross-fade leaves one scene', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated={false} />);

  await screen.rerender(<SceneBackdrop sceneId="womb" isAnimated={false} />);
  await advanceTime(1500);

  expect(getMountedSceneIds()).toEqual(['womb']);
});

test('returning to a scene during a cross-fade leaves only that scene', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated={false} />);
  await screen.rerender(<SceneBackdrop sceneId="womb" isAnimated={false} />);
  await advanceTime(400);

  await screen.rerender(<SceneBackdrop sceneId="space" isAnimated={false} />);
  await advanceTime(1500);

  expect(getMountedSceneIds()).toEqual(['space']);
});

test.each([
  { isAnimated: true, isMotionReduced: false, playState: 'running' },
  { isAnimated: false, isMotionReduced: false, playState: 'paused' },
  { isAnimated: true, isMotionReduced: true, playState: 'paused' },
])(
  'with isAnimated $isAnimated and Reduce Motion $isMotionReduced the motion is $playState',
  async ({ isAnimated, isMotionReduced, playState }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await render(<SceneBackdrop sceneId="space" isAnimated={isAnimated} />);

    const { jestInlineStyle } = screen.getByTestId('scene-motion', INCLUDE_HIDDEN).props;
    expect(jestInlineStyle).toMatchObject({ animationPlayState: playState });
  },
);
