import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FAKE_REFUSAL_MESSAGE, type FakeBillingMode } from '@/dev/billing.fake';
import { SOUND_FAMILIES } from '@/domain/sound';
import { DEFAULT_WAKE } from '@/domain/wake';
import { i18n } from '@/i18n';
import { BillingError } from '@/services/billing/billing';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { pressAndSettle } from '../support/bedtimeSteps';
import { advanceApp, relaunchApp, renderApp } from '../support/renderApp';
import { launchDevice, TestDevice } from '../support/testDevice';

const TRIAL_MS = 7 * DAY_MS;

function renderPaywall(billingMode: FakeBillingMode = 'trial') {
  const device = new TestDevice();
  device.billing.setMode(billingMode);
  return renderApp({ device, initialUrl: '/paywall' });
}

async function launchAfterTrial(billingMode: FakeBillingMode = 'trial') {
  const device = await launchDevice();
  device.clock.move(TRIAL_MS);
  device.billing.setMode(billingMode);
  return relaunchApp(device);
}

/** The list is virtualized, so this adds up the count in the heading of each family. */
async function countListedSounds() {
  let soundCount = 0;
  for (const family of SOUND_FAMILIES) {
    const name = i18n.t(`common.families.${family}`);
    await fireEvent.press(screen.getByRole('radio', { name }));
    const heading = screen.getByRole('heading', { name: new RegExp(`^${name} · \\d+$`) });
    soundCount += Number(heading.props.children.split(' · ')[1]);
  }
  return soundCount;
}

test('acceptance check 1: a fresh offline install shows 7 trial days, lists 100 sounds and plays rain', async () => {
  const device = new TestDevice();
  device.billing.setMode('offline');
  await renderApp({ device });
  expect(screen.getByText('7 days left in trial')).toBeOnTheScreen();

  await pressAndSettle(device, 'Play');
  expect(device.getVolumes()['steady-rain']).toBeGreaterThan(0);

  await fireEvent.press(screen.getByRole('tab', { name: 'Library' }));
  expect(await countListedSounds()).toBe(100);
});

test('acceptance check 12: after the trial the paywall blocks playback, and Restore unlocks it', async () => {
  const { device, getPathname } = await launchAfterTrial('restorable');
  await pressAndSettle(device, 'Close');

  await pressAndSettle(device, 'Play');
  expect(getPathname()).toBe('/paywall');
  expect(device.getVolumes()).toEqual({});

  await pressAndSettle(device, 'Restore purchases');
  await pressAndSettle(device, 'Done');
  await pressAndSettle(device, 'Play');
  expect(device.getVolumes()['steady-rain']).toBeGreaterThan(0);
});

describe('states', () => {
  test('the trial shows its days left, and that it does not turn into a charge', async () => {
    await renderPaywall();

    expect(screen.getByText('7 days left in your free trial')).toBeOnTheScreen();
    expect(screen.getByText(/trial does not turn into a charge/)).toBeOnTheScreen();
  });

  test('the plan has the title, price and period of the store, and its renewal terms', async () => {
    await renderPaywall();

    expect(screen.getByText('Duskwell, yearly')).toBeOnTheScreen();
    expect(screen.getByText('$19.99 / year')).toBeOnTheScreen();
    expect(screen.getByText(/every year until you cancel/)).toBeOnTheScreen();
  });

  test('a launch after the trial opens the paywall', async () => {
    await launchAfterTrial();

    expect(screen.getByText('Your free week has ended')).toBeOnTheScreen();
  });

  test('a lapsed subscription is not described as an ended trial', async () => {
    await launchAfterTrial('expired');

    expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  });

  test('a slow store shows a spinner and the last status until it replies', async () => {
    const { device } = await renderPaywall('slow');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByText('7 days left in your free trial')).toBeOnTheScreen();

    await advanceApp(device, 5 * SECOND_MS);

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('a retry loads the plan once the store is reachable', async () => {
    const { device } = await renderPaywall('offline');
    expect(screen.getByRole('alert', { name: /store can’t be reached/ })).toBeOnTheScreen();

    await act(() => device.billing.setMode('trial'));
    await pressAndSettle(device, 'Try again');

    expect(screen.getByText('$19.99 / year')).toBeOnTheScreen();
  });

  test('a purchase shows the subscribed state', async () => {
    const { device } = await renderPaywall();

    await pressAndSettle(device, 'Subscribe');

    expect(screen.getByText('Subscription active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test.each([
    ['refuse', 'Subscribe', FAKE_REFUSAL_MESSAGE],
    ['pending', 'Subscribe', /purchase is pending/],
    ['trial', 'Restore purchases', /no active subscription to restore/],
  ] as const)('in store mode %s, %s shows %s and keeps the status', async (mode, name, message) => {
    const { device } = await launchAfterTrial(mode);

    await pressAndSettle(device, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Your free week has ended')).toBeOnTheScreen();
  });

  test('a cancelled purchase shows no error', async () => {
    const { device } = await renderPaywall('cancel');

    await pressAndSettle(device, 'Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('a purchase that could not be stored is reported', async () => {
    const { device } = await renderPaywall();
    device.secureStorage.setWritesFailing(true);

    await pressAndSettle(device, 'Subscribe');

    expect(screen.getByText(/couldn’t be saved on this device/)).toBeOnTheScreen();
  });

  test('a refusal is gone when the paywall opens again', async () => {
    const { device } = await launchAfterTrial('refuse');
    await pressAndSettle(device, 'Subscribe');

    await pressAndSettle(device, 'Close');
    await pressAndSettle(device, 'Play');

    expect(screen.getByText('Your free week has ended')).toBeOnTheScreen();
    expect(screen.queryByText(FAKE_REFUSAL_MESSAGE)).toBeNull();
  });
});

describe('navigation', () => {
  test('Close leads to Now Playing when a link opened the paywall', async () => {
    const { device, getPathname } = await renderPaywall();

    await pressAndSettle(device, 'Close');

    expect(getPathname()).toBe('/');
  });

  test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('%s opens %s', async (name, expectedPathname) => {
    const { getPathname } = await renderPaywall();

    await fireEvent.press(screen.getByRole('link', { name }));

    expect(getPathname()).toBe(expectedPathname);
  });

  test('Manage subscription opens the page of the store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    const { device } = await renderPaywall('active');

    await fireEvent.press(screen.getByRole('link', { name: 'Manage subscription' }));

    expect(openUrl).toHaveBeenCalledWith(device.billing.getManageSubscriptionUrl());
  });

  test.each([
    ['/', 'Same as last night'],
    ['/library', 'Play Heavy Rain'],
    ['/library', 'Preview Heavy Rain'],
    ['/mixer', 'Play'],
    ['/mixer', 'Play Storm fan'],
  ])('on %s, %s opens the paywall and plays nothing after the trial', async (initialUrl, name) => {
    const device = await launchDevice();
    await device.mixes.saveMix({ name: 'Storm fan', layers: device.playback.selection.layers });
    device.playback.play();
    device.playback.requestStop();
    await device.advance(SECOND_MS);
    const { getPathname } = await renderApp({ device, initialUrl });
    device.clock.move(TRIAL_MS);

    await pressAndSettle(device, name);

    expect(getPathname()).toBe('/paywall');
    expect(device.getVolumes()).toEqual({});
  });
});

describe('a trial that ends during the night', () => {
  /** Plays from 10 PM with a 7 AM wake. The trial ends at 11 PM, and it is then 1 AM. */
  async function playPastTrialEnd() {
    const device = await launchDevice();
    device.clock.move(TRIAL_MS - HOUR_MS);
    await device.wake.saveWake({ ...DEFAULT_WAKE, enabled: true });
    const app = await renderApp({ device });
    await pressAndSettle(device, 'Play');
    await advanceLocked(device, '01:00');
    expect(device.stores.entitlementStore.getState().status).toBe('expired');
    return app;
  }

  async function advanceLocked(device: TestDevice, time: string) {
    await act(() => device.lock());
    await act(() => device.advanceTo(time, MINUTE_MS));
    await act(() => device.unlock());
  }

  test('leaves the sound playing and uncovered', async () => {
    const { device, getPathname } = await playPastTrialEnd();

    expect(device.getVolumes()['steady-rain']).toBeGreaterThan(0);
    expect(getPathname()).toBe('/');
  });

  test('lets a paused session resume', async () => {
    const { device } = await playPastTrialEnd();

    await pressAndSettle(device, 'Pause');
    await pressAndSettle(device, 'Play');

    expect(device.getVolumes()['steady-rain']).toBeGreaterThan(0);
  });

  test('lets the wake sound until it is stopped', async () => {
    const { device } = await playPastTrialEnd();

    await advanceLocked(device, '06:55');
    expect(device.getVolumes()['wake-birdsong']).toBeGreaterThan(0);
    await pressAndSettle(device, 'I’m awake');

    expect(device.getVolumes()).toEqual({});
  });

  test('lets Stop end the session', async () => {
    const { device } = await playPastTrialEnd();

    await pressAndSettle(device, 'Stop');
    await pressAndSettle(device, 'Stop and skip wake');
    await advanceApp(device, SECOND_MS);

    expect(device.playback.session).toBeNull();
    expect(device.getVolumes()).toEqual({});
  });
});

test('an unknown status says that playback is still allowed', async () => {
  const device = await launchDevice();
  device.clock.move(TRIAL_MS);
  device.billing.setMode('offline');
  device.secureStorage.setReadsFailing(true);
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await relaunchApp(device, { initialUrl: '/paywall' });
  consoleWarn.mockRestore();

  expect(screen.getByText(/couldn’t be checked yet. You can keep playing/)).toBeOnTheScreen();
});

describe('a store that refuses to list products', () => {
  function renderRefusedCatalog(storeMessage?: string) {
    const device = new TestDevice();
    jest
      .spyOn(device.billing, 'getProducts')
      .mockRejectedValueOnce(new BillingError('refused', storeMessage));
    return renderApp({ device, initialUrl: '/paywall' });
  }

  test.each([
    ['Not sold in your region.', 'Not sold in your region.'],
    [undefined, 'The subscription isn’t available from the store right now.'],
  ])('with the message %p shows %p', async (storeMessage, expectedText) => {
    await renderRefusedCatalog(storeMessage);

    expect(screen.getByRole('alert', { name: expectedText })).toBeOnTheScreen();
  });

  test('is asked again by "Try again"', async () => {
    const { device } = await renderRefusedCatalog();

    await pressAndSettle(device, 'Try again');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});
