import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function Example({ items }: { items: string[] }) {
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={items}
        keyExtractor={(item) => item}
        renderItem={({ item }) => <Text>{item}</Text>}
      />
    </GestureHandlerRootView>
  );
}

// Reanimated logs each warning once, so the spy must precede the first render in this file.
const logWarning = jest.spyOn(console, 'warn');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('react-native-draggable-flatlist accepts new data without InteractionManager', async () => {
  // React recovers from the error that the unpatched package throws, and only logs it.
  const logError = jest.spyOn(console, 'error');
  await render(<Example items={['Rain']} />);

  await screen.rerender(<Example items={['Rain', 'Fan']} />);

  expect(screen.getByText('Fan')).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('react-native-draggable-flatlist renders without Reanimated warnings', async () => {
  await render(<Example items={['Rain']} />);

  expect(logWarning).not.toHaveBeenCalled();
});
