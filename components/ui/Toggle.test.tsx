import { fireEvent, render, screen } from '@testing-library/react-native';

import { Toggle } from './Toggle';

test.each([true, false])(
  'a toggle with value %s exposes it as the checked state',
  async (value) => {
    await render(<Toggle label="Gentle wake" value={value} onChange={jest.fn()} />);

    expect(screen.getByRole('switch', { name: 'Gentle wake', checked: value })).toBeOnTheScreen();
  },
);

test('a press reports the opposite value', async () => {
  const onChange = jest.fn();
  await render(<Toggle label="Gentle wake" value={false} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('switch'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a disabled toggle ignores a press', async () => {
  const onChange = jest.fn();
  await render(<Toggle label="Gentle wake" value={false} onChange={onChange} disabled />);

  await fireEvent.press(screen.getByRole('switch'));

  expect(onChange).not.toHaveBeenCalled();
});
