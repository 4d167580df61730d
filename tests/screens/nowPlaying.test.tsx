import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/utils/time';

import {
  applySystemEvent,
  getButton,
  pressAndSettle,
  pressButton,
  renderWithWake,
  selectOption,
  skipTo,
  stayLockedUntil,
} from '../support/bedtimeSteps';
import { setLargeTextWindow } from '../support/largeText';
import { advanceApp, relaunchApp, renderApp } from '../support/renderApp';
import { launchDevice, TestDevice } from '../support/testDevice';

const RAIN = 'steady-rain';

async function renderPlaying(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressAndSettle(app.device, 'Play');
  return { ...app, fullVolume: app.device.getVolumes()[RAIN] };
}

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

describe('the timer', () => {
  /** Sets 15 minutes with a 2-minute fade, and presses Play at 11:01:00 PM. */
  async function playWithShortTimer() {
    const { device } = await renderApp();
    await pressButton('Sleep timer, All night');
    await selectOption('30 min');
    await pressButton('15 minutes shorter');
    await selectOption('2 min');
    await pressAndSettle(device, 'Save');
    await skipTo(device, '23:01:00');
    await pressAndSettle(device, 'Play');
    return { device, fullVolume: device.getVolumes()[RAIN] };
  }

  test('acceptance check 5: the fade starts at 15:00, is silent by 17:00 and logs "timer"', async () => {
    const { device, fullVolume } = await playWithShortTimer();

    await skipTo(device, '23:15:59');
    expect(device.getVolumes()[RAIN]).toBe(fullVolume);
    expect(getButton('Sleep timer, 1 min left')).toBeOnTheScreen();

    await skipTo(device, '23:16:05');
    expect(device.getVolumes()[RAIN]).toBeLessThan(fullVolume);
    expect(getButton('Sleep timer, Fading out')).toBeOnTheScreen();

    await skipTo(device, '23:18:00');
    expect(device.getVolumes()).toEqual({});
    expect(getButton('Play')).toBeOnTheScreen();
    expect(device.log.entries).toMatchObject([{ endReason: 'timer', playedSec: 17 * 60 }]);
  });

  test('acceptance check 5: the fade runs while the device is locked', async () => {
    const { device, fullVolume } = await playWithShortTimer();
    await act(() => device.lock());

    await act(() => device.advanceTo('23:17:00'));
    expect(device.getVolumes()[RAIN] / fullVolume).toBeCloseTo(0.0316, 3);

    await act(() => device.advanceTo('23:18:00'));
    expect(device.getVolumes()).toEqual({});
    expect(device.log.entries).toMatchObject([{ endReason: 'timer' }]);
  });

  test('acceptance check 5: the fade runs with 90% of ticks dropped', async () => {
    const { device, fullVolume } = await playWithShortTimer();
    let tickCount = 0;
    device.nativeAudio.shouldDropTick = () => ++tickCount % 10 !== 0;
    await act(() => device.lock());

    await act(() => device.advanceTo('23:16:10'));
    expect(device.getVolumes()[RAIN]).toBeLessThan(fullVolume);

    await act(() => device.advanceTo('23:18:10'));
    expect(device.getVolumes()).toEqual({});
    expect(device.log.entries).toMatchObject([{ endReason: 'timer', playedSec: 17 * 60 }]);
  });

  test('acceptance check 6: minus at 15 min stays at 15 min', async () => {
    await renderApp();
    await pressButton(/^Sleep timer/);
    await selectOption('30 min');
    await pressButton('15 minutes shorter');

    await pressButton('15 minutes shorter');

    expect(screen.getByRole('timer')).toHaveTextContent(/^15\smin$/);
  });

  test('acceptance check 6: plus at 12 h gives "All night"', async () => {
    await renderApp();
    await pressButton(/^Sleep timer/);
    await pressButton('15 minutes shorter');
    expect(screen.getByRole('timer')).toHaveTextContent(/^12\sh$/);

    await pressButton('15 minutes longer');

    expect(screen.getByRole('timer')).toHaveTextContent('All night');
  });

  test('the fade time counts from play start, or from now if that has passed', async () => {
    const { device } = await renderPlaying();
    await stayLockedUntil(device, '23:40');
    await pressButton(/^Sleep timer/);

    await selectOption('1 h');
    expect(screen.getByText('Starts to fade at 12:00 AM')).toBeOnTheScreen();

    await selectOption('30 min');
    expect(screen.getByText('Starts to fade at 12:10 AM')).toBeOnTheScreen();
  });

  test('closing the sheet discards the edit', async () => {
    const { device } = await renderApp();
    await pressButton(/^Sleep timer/);
    await selectOption('1 h');

    await pressAndSettle(device, 'Close');
    await pressButton('Sleep timer, All night');

    expect(screen.getByRole('radio', { name: 'All night' })).toBeChecked();
  });

  test.each([
    ['1 h', /After the fade, Duskwell stays on in silence/],
    ['8 h', /wake begins before this timer ends, so the sound won’t fade out/],
  ])('the sheet says what %s means for a 7:00 AM wake', async (quickChoice, expectedNote) => {
    await renderWithWake();
    await pressButton(/^Sleep timer/);

    await selectOption(quickChoice);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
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

describe('an info toast', () => {
  const TEXT = 'Mix saved';
  const PAST_TIMEOUT_MS = 5 * SECOND_MS;

  async function showInfoAndWait(device: TestDevice) {
    await act(async () => device.stores.messageStore.getState().showInfo(TEXT));
    await advanceApp(device, PAST_TIMEOUT_MS);
  }

  test('times out while it is in view', async () => {
    const { device } = await renderApp();

    await showInfoAndWait(device);

    expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
  });

  test('does not time out in the background', async () => {
    const { device } = await renderApp();
    await act(() => device.lock());

    await act(async () => device.stores.messageStore.getState().showInfo(TEXT));
    // The locked TestDevice freezes timers, but iOS runs them during background audio.
    await act(async () => jest.advanceTimersByTime(PAST_TIMEOUT_MS));
    await act(() => device.unlock());

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  test('waits until the Night Screen is closed', async () => {
    const { device } = await renderApp();
    await pressAndSettle(device, 'Night screen');

    await showInfoAndWait(device);
    expect(device.messageTexts).toEqual([TEXT]);
    expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();

    await fireEvent.press(screen.getByText('Tap anywhere to return'));
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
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
