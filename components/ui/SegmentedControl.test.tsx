import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [2, 5, 10].map((value) => ({ value, label: `${value} min` }));

test('only the option that matches the value is checked', async () => {
  await render(<SegmentedControl label="Fade" options={OPTIONS} value={5} onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('5 min');
});

test("a press reports the option's value", async () => {
  const onChange = jest.fn();
  await render(<SegmentedControl label="Fade" options={OPTIONS} value={5} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('radio', { name: '10 min' }));

  expect(onChange).toHaveBeenCalledWith(10);
});
