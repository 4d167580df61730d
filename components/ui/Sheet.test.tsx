import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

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

test('a closed sheet does not show its content', async () => {
  await render(<Example visible={false} />, { wrapper: SheetHost });

  expect(screen.queryByText('Body')).toBeNull();
});

test('an open sheet is removed when its owner unmounts', async () => {
  await render(<Example />, { wrapper: SheetHost });

  await screen.rerender(<Text>Screen</Text>);

  expect(screen.queryByText('Body', { includeHiddenElements: true })).toBeNull();
});

test('an update keeps the order of the sheets', async () => {
  const secondSheet = <Example visible={false} text="Body 2" />;
  await render(
    <>
      <Example visible={false} text="Body 1" />
      {secondSheet}
    </>,
    { wrapper: SheetHost },
  );

  await screen.rerender(
    <>
      <Example text="Body 1" />
      {secondSheet}
    </>,
  );

  const bodies = screen.getAllByText(/^Body/, { includeHiddenElements: true });
  expect(bodies.map(({ children }) => children)).toEqual([['Body 1'], ['Body 2']]);
});

test('the Close button requests closing', async () => {
  const onClose = jest.fn();
  await render(<Example onClose={onClose} />, { wrapper: SheetHost });

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('onHidden is called after the exit animation', async () => {
  const onHidden = jest.fn();
  await render(<Example onHidden={onHidden} />, { wrapper: SheetHost });

  await screen.rerender(<Example visible={false} onHidden={onHidden} />);

  expect(onHidden).not.toHaveBeenCalled();
  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('a closing sheet keeps its last open content', async () => {
  await render(<Example text="Storm fan" />, { wrapper: SheetHost });

  await screen.rerender(<Example visible={false} text="" />);

  expect(screen.getByText('Storm fan')).toBeOnTheScreen();
});

test('an error message is an alert inside the sheet', async () => {
  await render(<Example message={{ tone: 'error', text: 'Not saved' }} />, { wrapper: SheetHost });

  expect(screen.getByRole('alert', { name: 'Not saved' })).toBeOnTheScreen();
});
