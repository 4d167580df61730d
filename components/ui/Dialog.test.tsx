import { fireEvent, render, screen } from '@testing-library/react-native';

import { setLargeTextWindow } from '@/tests/support/largeText';

import { Dialog, type DialogProps } from './Dialog';
import { TextField } from './TextField';

function renderDialog(props: Partial<DialogProps> = {}) {
  return render(
    <Dialog
      visible
      title="Save mix"
      confirmLabel="Save"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("Android's back button requests closing, even if the backdrop does not", async () => {
  const onClose = jest.fn();
  await renderDialog({ onClose, onBackdropPress: jest.fn() });

  await fireEvent(screen.root!, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('at 200% text', () => {
  beforeEach(setLargeTextWindow);

  function getActionGroup() {
    return screen.getByRole('button', { name: 'Save' }).parent;
  }

  test('the actions are stacked', async () => {
    await renderDialog();

    expect(getActionGroup()).not.toHaveStyle({ flexDirection: 'row' });
  });

  test('the actions below a field share one row, which leaves room for the keyboard', async () => {
    await renderDialog({ children: <TextField label="Mix name" /> });

    expect(getActionGroup()).toHaveStyle({ flexDirection: 'row' });
  });
});
