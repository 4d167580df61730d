import { act, fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/utils/time';

import { pressAndSettle } from '../support/bedtimeSteps';
import { advanceApp, renderApp } from '../support/renderApp';
import { TestDevice } from '../support/testDevice';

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
