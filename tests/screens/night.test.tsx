import { act, cleanup, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  getButton,
  playWithWake,
  pressAndSettle,
  pressButton,
  stayLockedUntil,
} from '../support/bedtimeSteps';
import { advanceApp, renderApp } from '../support/renderApp';
import { launchDevice, TestDevice } from '../support/testDevice';

describe('the Night Screen', () => {
  async function openNightScreen({ keepsNightScreenAwake = false } = {}) {
    const device = await launchDevice();
    device.preferences.update({ keepsNightScreenAwake });
    const app = await renderApp({ device });
    await pressAndSettle(device, 'Night screen');
    return app;
  }

  test('dims the display without keeping it awake', async () => {
    const { device } = await openNightScreen();

    expect(device.display).toMatchObject({ isDimmed: true, isKeptAwake: false });
  });

  test.each([
    ['a tap', () => pressButton(/Leave Night screen/)],
    ['the back button', () => act(async () => router.back())],
    ['unmounting', () => cleanup()],
    ['locking', (device: TestDevice) => act(() => device.lock())],
  ])('%s restores the brightness and ends keep-awake', async (_exitName, exitScreen) => {
    const { device } = await openNightScreen({ keepsNightScreenAwake: true });
    expect(device.display).toMatchObject({ isDimmed: true, isKeptAwake: true });

    await exitScreen(device);

    expect(device.display).toMatchObject({ isDimmed: false, isKeptAwake: false });
  });

  test('dims again on return to the foreground', async () => {
    const { device } = await openNightScreen();

    await stayLockedUntil(device, '23:05');

    expect(device.display.isDimmed).toBe(true);
    expect(screen.getByText('11:05')).toBeOnTheScreen();
  });

  test('shifts the clock each minute', async () => {
    const { device } = await openNightScreen();
    const previousStyle = screen.getByTestId('night-clock').props.style;

    await advanceApp(device, MINUTE_MS, MINUTE_MS);

    expect(screen.getByTestId('night-clock').props.style).not.toEqual(previousStyle);
  });

  test('stays dim in the wake window, and returns at the wake time', async () => {
    const { device, getPathname } = await playWithWake({ time: '23:30' });
    await pressAndSettle(device, 'Night screen');

    await stayLockedUntil(device, '23:29:58');
    expect(getPathname()).toBe('/night');

    await advanceApp(device, 3 * SECOND_MS);
    expect(getButton('I’m awake')).toBeOnTheScreen();
    expect(device.display.isDimmed).toBe(false);
  });

  test('says so when the display cannot be dimmed', async () => {
    const device = new TestDevice();
    device.display.dim = () => Promise.reject(new Error('The brightness is unavailable.'));

    await renderApp({ device, initialUrl: '/night' });

    expect(screen.getByText('The brightness couldn’t be lowered.')).toBeOnTheScreen();
  });

  test('says so when the brightness cannot be restored', async () => {
    const { device } = await openNightScreen();
    device.display.restoreBrightness = () => Promise.reject(new Error('No window is attached.'));

    await pressAndSettle(device, /Leave Night screen/);

    expect(screen.getByText(/The brightness couldn’t be restored/)).toBeOnTheScreen();
  });
});
