import { render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import Modal from 'react-native-modal';

function Example({ isVisible }: { isVisible: boolean }) {
  return (
    <Modal isVisible={isVisible}>
      <Text>Content</Text>
    </Modal>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('react-native-modal opens and closes without InteractionManager', async () => {
  await render(<Example isVisible />);
  expect(screen.getByText('Content')).toBeOnTheScreen();

  await screen.rerender(<Example isVisible={false} />);

  await waitFor(() => expect(screen.queryByText('Content')).toBeNull());
});

test('react-native-modal leaves the back button to the native modal', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  await render(<Example isVisible={false} />);

  expect(addEventListener).not.toHaveBeenCalled();
});
