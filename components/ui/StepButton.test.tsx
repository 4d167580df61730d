import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { StepButton } from './StepButton';

function Counter({ maximum = Infinity }: { maximum?: number }) {
  const [count, setCount] = useState(0);
  return (
    <>
      <Text>Count {count}</Text>
      <StepButton
        icon="plus"
        label="More"
        disabled={count >= maximum}
        onStep={() => setCount(count + 1)}
      />
    </>
  );
}

const getButton = () => screen.getByRole('button', { name: 'More' });

/** Advances in small steps, so that React renders between repeats. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    await act(() => jest.advanceTimersByTime(20));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap steps once', async () => {
  await render(<Counter />);

  await userEvent.press(getButton());
  await advanceTime(1000);

  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('a long press steps at once and then every 120 ms', async () => {
  await render(<Counter />);

  await fireEvent(getButton(), 'longPress');
  await advanceTime(360);

  expect(screen.getByText('Count 4')).toBeOnTheScreen();
});

test('releasing the button stops the repetition', async () => {
  await render(<Counter />);
  await fireEvent(getButton(), 'longPress');

  await fireEvent(getButton(), 'pressOut');
  await advanceTime(1000);

  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

test('disabling a held button stops the repetition', async () => {
  await render(<Counter maximum={3} />);

  await fireEvent(getButton(), 'longPress');
  await advanceTime(1000);

  expect(screen.getByText('Count 3')).toBeOnTheScreen();
});
