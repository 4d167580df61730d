import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Fader } from './Fader';

async function renderFader(value: number) {
  const onChange = jest.fn();
  const onChangeEnd = jest.fn();
  await render(
    <Fader label="Volume" value={value} onChange={onChange} onChangeEnd={onChangeEnd} />,
    { wrapper: GestureHandlerRootView },
  );
  return { fader: screen.getByRole('adjustable', { name: 'Volume' }), onChange, onChangeEnd };
}

test('the fader exposes its value and range', async () => {
  const { fader } = await renderFader(40);

  expect(fader).toHaveAccessibilityValue({ min: 0, max: 100, now: 40 });
});

test.each([
  ['increment', 40, 45],
  ['decrement', 40, 35],
  ['increment', 98, 100],
  ['decrement', 2, 0],
])('the %s action changes %i to %i', async (actionName, value, expectedValue) => {
  const { fader, onChange, onChangeEnd } = await renderFader(value);

  await fireEvent(fader, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
  expect(onChangeEnd).toHaveBeenCalledWith(expectedValue);
});

test.each([
  ['ArrowRight', 45],
  ['ArrowLeft', 35],
  ['Home', 0],
  ['End', 100],
])('the %s key changes 40 to %i', async (key, expectedValue) => {
  const { fader, onChange } = await renderFader(40);

  await fireEvent(fader, 'keyDown', { nativeEvent: { key }, preventDefault: jest.fn() });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
