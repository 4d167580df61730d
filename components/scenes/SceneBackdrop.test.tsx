import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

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

function getMotionTransform(): unknown {
  return getAnimatedStyle(screen.getByTestId('scene-motion', INCLUDE_HIDDEN)).transform;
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

test('the scene moves while isAnimated is true', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated />);
  const initialTransform = getMotionTransform();

  await advanceTime(1000);

  expect(getMotionTransform()).not.toEqual(initialTransform);
});

test('the scene does not move while isAnimated is false', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated={false} />);
  const initialTransform = getMotionTransform();

  await advanceTime(1000);

  expect(getMotionTransform()).toEqual(initialTransform);
});

test('the motion stops when isAnimated becomes false', async () => {
  await render(<SceneBackdrop sceneId="space" isAnimated />);
  await advanceTime(1000);
  await screen.rerender(<SceneBackdrop sceneId="space" isAnimated={false} />);
  await advanceTime(50);
  const pausedTransform = getMotionTransform();

  await advanceTime(1000);

  expect(getMotionTransform()).toEqual(pausedTransform);
});

test('the scene does not move under Reduce Motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await render(<SceneBackdrop sceneId="space" isAnimated />);
  const initialTransform = getMotionTransform();

  await advanceTime(1000);

  expect(getMotionTransform()).toEqual(initialTransform);
});
