import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionMenu } from './ActionMenu';
import { SheetHost } from './SheetHost';

function Example({ onRename }: { onRename: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionMenu
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      title="Storm fan"
      actions={[{ label: 'Rename', icon: 'pencil', onPress: onRename }]}
    />
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the selected action runs only after the menu has closed', async () => {
  const onRename = jest.fn();
  await render(<Example onRename={onRename} />, { wrapper: SheetHost });

  await fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(onRename).not.toHaveBeenCalled();
  await waitFor(() => expect(onRename).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Storm fan')).toBeNull();
});
