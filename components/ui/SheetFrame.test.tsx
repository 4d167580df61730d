import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, Text } from 'react-native';

import { SheetFrame } from './SheetFrame';
import { useAnnouncement } from './useAnnouncement';

const onClose = jest.fn();

function Counter() {
  const [pressCount, setPressCount] = useState(0);
  useAnnouncement('Warning');
  return <Text onPress={() => setPressCount(pressCount + 1)}>Count {pressCount}</Text>;
}

function Example({ visible }: { visible: boolean }) {
  return (
    <SheetFrame visible={visible} label="Example" onClose={onClose}>
      <Counter />
    </SheetFrame>
  );
}

function finishAnimation() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderOpened() {
  await render(<Example visible={false} />);
  await screen.rerender(<Example visible />);
  await finishAnimation();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a closed frame renders its content hidden', async () => {
  await render(<Example visible={false} />);

  expect(screen.getByText('Count 0', { includeHiddenElements: true })).not.toBeVisible();
});

test('a closed frame does not confine a screen reader', async () => {
  await render(
    <>
      <Text>Screen</Text>
      <Example visible={false} />
    </>,
  );

  expect(screen.getByText('Screen')).toBeVisible();
});

test('a closed frame announces nothing', async () => {
  await render(<Example visible={false} />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('an opened frame announces its label, then its content', async () => {
  await renderOpened();

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Example'],
    ['Warning'],
  ]);
});

test('opening and closing each dismiss the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderOpened();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  await screen.rerender(<Example visible={false} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(2);
});

test('the content stays during the exit animation, and is hidden after it', async () => {
  await renderOpened();

  await screen.rerender(<Example visible={false} />);
  expect(screen.getByText('Count 0')).toBeOnTheScreen();

  await finishAnimation();
  expect(screen.queryByText('Count 0')).not.toBeOnTheScreen();
});

test('a close resets the state of the content', async () => {
  await renderOpened();
  await fireEvent.press(screen.getByText('Count 0'));
  await screen.rerender(<Example visible={false} />);
  await finishAnimation();

  await screen.rerender(<Example visible />);

  expect(screen.getByText('Count 0')).toBeOnTheScreen();
});

test('a frame that opens again during its exit animation stays open', async () => {
  await renderOpened();
  await screen.rerender(<Example visible={false} />);

  await screen.rerender(<Example visible />);
  await finishAnimation();

  expect(screen.getByText('Count 0')).toBeVisible();
});

describe("Android's back button", () => {
  function spyOnBackHandler() {
    jest.replaceProperty(Platform, 'OS', 'android');
    return jest.spyOn(BackHandler, 'addEventListener');
  }

  test('requests closing an open frame', async () => {
    const addEventListener = spyOnBackHandler();
    await renderOpened();
    const [[, handleBackPress]] = addEventListener.mock.calls;

    const isHandled = handleBackPress();

    expect([isHandled, onClose.mock.calls.length]).toEqual([true, 1]);
  });

  test('is left alone by a closed frame', async () => {
    const addEventListener = spyOnBackHandler();

    await render(<Example visible={false} />);

    expect(addEventListener).not.toHaveBeenCalled();
  });
});
