import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SOUNDS } from '@/data/soundCatalog';
import { FAKE_REFUSAL_MESSAGE, type FakeBillingMode } from '@/dev/billing.fake';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { DEFAULT_WAKE } from '@/domain/wake';
import { DAY_MS, SECOND_MS } from '@/utils/time';

import { pressAndSettle } from '../support/bedtimeSteps';
import { relaunchApp, renderApp } from '../support/renderApp';
import { BEDTIME, launchDevice, TestDevice } from '../support/testDevice';

const SETTINGS_URL = { initialUrl: '/settings' };

function renderSettings(billingMode: FakeBillingMode = 'trial') {
  const device = new TestDevice();
  device.billing.setMode(billingMode);
  return renderApp({ ...SETTINGS_URL, device });
}

async function confirmClearAllData(device: TestDevice) {
  await pressAndSettle(device, 'Clear all data');
  await pressAndSettle(device, 'Clear all');
}

describe('defaults', () => {
  test('the timer row shows the timer that its sheet saved', async () => {
    const { device } = await renderSettings();

    await pressAndSettle(device, 'Default timer, All night');
    await fireEvent.press(screen.getByRole('radio', { name: '2 h' }));
    await pressAndSettle(device, 'Save');

    expect(await screen.findByRole('button', { name: 'Default timer, 2 h' })).toBeOnTheScreen();
  });

  test('the fade, wake style and keep-awake survive a relaunch', async () => {
    const { device } = await renderSettings();

    await fireEvent.press(screen.getByRole('radio', { name: '10 min' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'Louder' }));
    await fireEvent.press(screen.getByRole('switch', { name: 'Keep screen on' }));
    await act(() => device.flush());
    await relaunchApp(device, SETTINGS_URL);

    expect(screen.getByRole('radio', { name: '10 min' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Louder' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Keep screen on' })).toBeChecked();
  });
});

describe('subscription', () => {
  test('Subscribe opens the paywall during the trial', async () => {
    const { device, getPathname } = await renderSettings();

    await pressAndSettle(device, 'Subscribe');

    expect(getPathname()).toBe('/paywall');
  });

  test('a restored purchase changes the status and removes Subscribe', async () => {
    const { device } = await renderSettings('restorable');

    await pressAndSettle(device, 'Restore purchases');

    expect(screen.getByText('Subscribed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('a refused restore shows the message of the store', async () => {
    const { device } = await renderSettings('refuse');

    await pressAndSettle(device, 'Restore purchases');

    expect(screen.getByText(FAKE_REFUSAL_MESSAGE)).toBeOnTheScreen();
  });

  test('a slow store shows a spinner beside the last status', async () => {
    const { device } = await renderSettings('active');

    await act(() => device.billing.setMode('slow'));

    expect(screen.getByLabelText('Checking with the store')).toBeOnTheScreen();
    expect(screen.getByText('Subscribed')).toBeOnTheScreen();
  });

  test('a store page that cannot be opened is reported', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    const { device } = await renderSettings('active');

    await pressAndSettle(device, 'Manage subscription');

    expect(screen.getByText(/The store couldn’t be opened/)).toBeOnTheScreen();
  });

  test('a secure-storage read error neither restarts nor ends the trial', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const device = await launchDevice();
    device.clock.move(3 * DAY_MS);
    device.secureStorage.setReadsFailing(true);

    await relaunchApp(device, SETTINGS_URL);

    expect(screen.getByText(/^4 days left/)).toBeOnTheScreen();
    consoleWarn.mockRestore();
  });
});

describe('Clear all data', () => {
  async function launchUsedDevice() {
    const device = await launchDevice();
    await device.mixes.saveMix({ name: 'Storm fan', layers: device.playback.selection.layers });
    device.preferences.update({ masterLevel: 20, favoriteSoundIds: ['box-fan'] });
    await device.wake.saveWake({ ...DEFAULT_WAKE, enabled: true, backstopEnabled: true });
    device.playback.play();
    await device.advance(5 * SECOND_MS);
    return device;
  }

  test('erases the mixes, the log and the preferences', async () => {
    const { device } = await renderApp({ ...SETTINGS_URL, device: await launchUsedDevice() });

    await confirmClearAllData(device);
    await relaunchApp(device, SETTINGS_URL);

    expect(device.mixes.mixes).toEqual([]);
    expect(device.log.entries).toEqual([]);
    expect(device.preferences).toMatchObject({
      ...DEFAULT_PREFERENCES,
      installFirstOpenAt: BEDTIME,
    });
  });

  test('stops the sound and cancels the backstop', async () => {
    const { device } = await renderApp({ ...SETTINGS_URL, device: await launchUsedDevice() });
    expect(device.alarmScheduler.getScheduledTimes()).toHaveLength(1);

    await confirmClearAllData(device);

    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
    expect(device.getVolumes()).toEqual({});
  });

  test('neither restarts nor ends the trial', async () => {
    const { device } = await renderSettings();
    device.clock.move(3 * DAY_MS);

    await confirmClearAllData(device);
    await relaunchApp(device, SETTINGS_URL);

    expect(screen.getByText(/^4 days left/)).toBeOnTheScreen();
  });

  test('shows a failed write inside the dialog', async () => {
    const { device } = await renderApp({ ...SETTINGS_URL, device: await launchUsedDevice() });
    device.storage.areWritesFailing = true;

    await confirmClearAllData(device);

    expect(screen.getByRole('alert', { name: /couldn’t be erased/ })).toBeOnTheScreen();
  });
});

describe('documents', () => {
  test.each([
    ['Privacy policy', 'What stays on your device'],
    ['Terms of use', 'Cancelling and refunds'],
  ])('%s is readable offline', async (title, sectionTitle) => {
    const { device } = await renderSettings('offline');

    await pressAndSettle(device, title);

    expect(screen.getByRole('heading', { name: sectionTitle })).toBeOnTheScreen();
  });

  test('the credits attribute each space sound', async () => {
    const { device } = await renderSettings();

    await pressAndSettle(device, 'Credits');

    const spaceSounds = SOUNDS.filter(({ family }) => family === 'space');
    expect(
      spaceSounds.filter(({ attribution }) => attribution && screen.queryByText(attribution)),
    ).toHaveLength(3);
  });
});
