import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/utils/time';

import {
  applySystemEvent,
  getButton,
  pressAndSettle,
  pressButton,
  RAIN,
  renderPlaying,
} from '../support/bedtimeSteps';
import { setLargeTextWindow } from '../support/largeText';
import { advanceApp, relaunchApp, renderApp } from '../support/renderApp';
import { launchDevice, TestDevice } from '../support/testDevice';

describe('the player', () => {
  test('"Same as last night" is disabled until something has played', async () => {
    await renderApp();

    expect(getButton('Same as last night')).toBeDisabled();
    expect(getButton('Same as last night')).toHaveTextContent(/Nothing played yet/);
  });

  test('"Same as last night" names and plays the last sound', async () => {
    const device = await launchDevice();
    device.playback.playSound('box-fan');
    await device.flush();
    await relaunchApp(device);
    expect(getButton('Same as last night')).toHaveTextContent(/Box Fan/);

    await pressAndSettle(device, 'Same as last night');

    expect(Object.keys(device.getVolumes())).toEqual(['box-fan']);
  });

  test('the volume slider changes the sound and survives a relaunch', async () => {
    const { device, fullVolume } = await renderPlaying();
    const getSlider = () => screen.getByRole('adjustable', { name: 'Volume' });

    await fireEvent(getSlider(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceApp(device, SECOND_MS);
    expect(device.getVolumes()[RAIN]).toBeLessThan(fullVolume);

    await relaunchApp(device);
    expect(getSlider()).toHaveAccessibilityValue({ now: 70 });
  });

  test('the trial pill follows the clock and opens the paywall', async () => {
    const { device, getPathname } = await renderApp();
    expect(getButton('7 days left in trial')).toBeOnTheScreen();

    await applySystemEvent(device, () => device.clock.move(6 * DAY_MS));
    await pressAndSettle(device, '1 day left in trial');

    expect(getPathname()).toBe('/paywall');
  });

  test('the mini player on another tab opens Now Playing', async () => {
    const { device, getPathname } = await renderApp({ initialUrl: '/log' });
    await applySystemEvent(device, () => device.playback.playSound(RAIN));

    await pressButton('Now playing: Steady Rain, All night');

    expect(getPathname()).toBe('/');
  });
});

describe('system events', () => {
  test.each(['pressLockScreenPause', 'removeHeadphones'] as const)(
    '%s shows as paused',
    async (eventName) => {
      const { device } = await renderPlaying();

      await applySystemEvent(device, () => device.nativeAudio[eventName]());

      expect(getButton('Steady Rain, Paused')).toBeOnTheScreen();
      expect(getButton('Play')).toBeOnTheScreen();
      expect(device.getVolumes()).toEqual({});
    },
  );

  test('a call that ends with a resume shows as playing again', async () => {
    const { device, fullVolume } = await renderPlaying();
    await applySystemEvent(device, () => device.nativeAudio.beginCall());
    expect(getButton('Steady Rain, Interrupted')).toBeOnTheScreen();

    await applySystemEvent(device, () => device.nativeAudio.endCall({ shouldResume: true }));

    expect(getButton('Pause')).toBeOnTheScreen();
    expect(device.getVolumes()).toEqual({ [RAIN]: fullVolume });
  });

  test('a call that ends without a resume waits for Play', async () => {
    const { device, fullVolume } = await renderPlaying();
    await applySystemEvent(device, () => device.nativeAudio.beginCall());

    await applySystemEvent(device, () => device.nativeAudio.endCall({ shouldResume: false }));
    expect(screen.getByText(/A call or another app paused the sound/)).toBeOnTheScreen();
    expect(device.getVolumes()).toEqual({});

    await pressAndSettle(device, 'Play');
    expect(device.getVolumes()).toEqual({ [RAIN]: fullVolume });
  });

  test('a media services reset keeps playing at the same volume', async () => {
    const { device, fullVolume } = await renderPlaying({
      device: new TestDevice({ platform: 'ios' }),
    });

    await applySystemEvent(device, () => device.nativeAudio.resetMediaServices());

    expect(getButton('Pause')).toBeOnTheScreen();
    expect(device.getVolumes()).toEqual({ [RAIN]: fullVolume });
  });
});

describe('a sound that fails to load', () => {
  async function renderFailedPlayback() {
    const app = await renderApp();
    app.device.nativeAudio.remainingLoadFailures.set(RAIN, 2);
    await pressAndSettle(app.device, 'Play');
    return app;
  }

  test('is named, and plays after "Try again"', async () => {
    const { device } = await renderFailedPlayback();
    expect(screen.getByRole('alert', { name: 'Couldn’t play Steady Rain.' })).toBeOnTheScreen();
    expect(getButton('Play')).toBeOnTheScreen();

    await pressAndSettle(device, 'Try again');
    expect(device.getVolumes()[RAIN]).toBeGreaterThan(0);
    expect(screen.queryByText('Couldn’t play Steady Rain.')).not.toBeOnTheScreen();
  });

  test('is not repeated in a toast on Now Playing', async () => {
    await renderFailedPlayback();

    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  test('is reported in a toast on another tab', async () => {
    await renderFailedPlayback();

    await fireEvent.press(screen.getByRole('tab', { name: 'Log' }));

    expect(screen.getByRole('alert', { name: /^Steady Rain couldn’t be/ })).toBeOnTheScreen();
  });

  test('leaves no toast behind after a successful retry', async () => {
    const { device } = await renderFailedPlayback();

    await pressAndSettle(device, 'Try again');
    await fireEvent.press(screen.getByRole('tab', { name: 'Log' }));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('leaves the other layers of a mix playing', async () => {
    const { device } = await renderApp();
    const layers = [RAIN, 'box-fan'].map((soundId, order) => ({
      soundId,
      order,
      volume: 50,
      muted: false,
    }));
    device.nativeAudio.remainingLoadFailures.set('box-fan', 2);

    await applySystemEvent(device, () =>
      device.playback.playMix({ id: 'storm-fan', name: 'Storm fan', layers }),
    );

    expect(screen.getByRole('alert', { name: 'Couldn’t play Box Fan.' })).toBeOnTheScreen();
    expect(getButton('Pause')).toBeOnTheScreen();
    expect(Object.keys(device.getVolumes())).toEqual([RAIN]);
  });
});

test('the error boundary replaces a screen that throws, and "Try again" restores it', async () => {
  const { device } = await renderApp();
  const { playbackStore } = device.stores;
  const { selection } = playbackStore.getState();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await act(async () => playbackStore.setState({ selection: { ...selection, layers: [] } }));
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await act(async () => playbackStore.setState({ selection }));
  await pressAndSettle(device, 'Try again');
  expect(getButton('Play')).toBeOnTheScreen();
});

test('at 200% text, each setting chip takes a full row', async () => {
  await renderApp();

  await setLargeTextWindow();

  expect(getButton(/^Sleep timer/)).toHaveStyle({ width: '100%' });
  expect(getButton(/^Gentle wake/)).toHaveStyle({ width: '100%' });
});
