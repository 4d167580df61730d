import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { Sheet } from './Sheet';

function Example({
  text = 'Body',
  ...sheetProps
}: Partial<ComponentProps<typeof Sheet>> & { text?: string }) {
  return (
    <Sheet visible title="Sleep timer" onClose={jest.fn()} {...sheetProps}>
      <Text>{text}</Text>
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a closed sheet does not mount its content', async () => {
  await render(<Example visible={false} />);

  expect(screen.queryByText('Body')).toBeNull();
});

test("Android's back button requests closing", async () => {
  const onClose = jest.fn();
  await render(<Example onClose={onClose} />);

  await fireEvent(screen.root!, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Close button requests closing', async () => {
  const onClose = jest.fn();
  await render(<Example onClose={onClose} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('onHidden is called after the exit animation', async () => {
  const onHidden = jest.fn();
  await render(<Example onHidden={onHidden} />);

  await screen.rerender(<Example visible={false} onHidden={onHidden} />);

  expect(onHidden).not.toHaveBeenCalled();
  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('a closing sheet keeps its last open content', async () => {
  await render(<Example text="Storm fan" />);

  await screen.rerender(<Example visible={false} text="" />);

  expect(screen.getByText('Storm fan')).toBeOnTheScreen();
});

test('an error message is an alert inside the sheet', async () => {
  await render(<Example message={{ tone: 'error', text: 'Not saved' }} />);

  expect(screen.getByRole('alert', { name: 'Not saved' })).toBeOnTheScreen();
});
