import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createSystemDisplay } from './systemDisplay';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.6,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('on iOS, a restore that follows a dim at once sets the original brightness last', async () => {
  const display = createSystemDisplay();
  await Promise.all([display.dim(), display.restoreBrightness()]);
  expect(jest.mocked(setBrightnessAsync).mock.calls).toEqual([[0.02], [0.6]]);
});

test('on iOS, the brightness returns as soon as the app turns inactive', async () => {
  const display = createSystemDisplay();
  await display.dim();
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  handleChange('inactive');
  await new Promise(setImmediate);

  expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.6);
});

test('on Android, a restore returns the window to the system brightness', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const display = createSystemDisplay();
  await display.dim();
  await display.restoreBrightness();
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('a restore without a dim changes nothing', async () => {
  await createSystemDisplay().restoreBrightness();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
});
