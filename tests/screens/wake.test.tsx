import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import {
  applySystemEvent,
  getButton,
  pressAndSettle,
  pressButton,
  renderWithWake,
  selectOption,
  stayLockedUntil,
} from '../support/bedtimeSteps';
import { advanceApp, renderApp } from '../support/renderApp';
import { launchDevice, TestDevice } from '../support/testDevice';

const BIRDSONG = 'wake-birdsong';

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

async function openWakeSheet(device = new TestDevice()) {
  await renderApp({ device });
  await pressButton(/^Gentle wake/);
  return device;
}

async function switchBackstopOn(device: TestDevice) {
  await fireEvent.press(getSwitch('Backstop alarm'));
  await act(() => device.flush());
}

async function playWithWake(wake?: Parameters<typeof renderWithWake>[0]) {
  const app = await renderWithWake(wake);
  await pressAndSettle(app.device, 'Play');
  return app;
}

describe('the Wake sheet', () => {
  test('acceptance check 7: birdsong starts 20 minutes before the wake and rises, with no alarm', async () => {
    const now = new Date('2027-01-10T07:30:00-05:00').getTime();
    const device = await openWakeSheet(new TestDevice({ now }));
    await pressButton('One hour later');
    await selectOption('Birdsong');
    await pressAndSettle(device, 'Save');
    await pressAndSettle(device, 'Play');
    await act(() => device.lock());

    await act(() => device.advanceTo('07:39:59'));
    expect(device.getVolumes()[BIRDSONG]).toBeUndefined();

    await act(() => device.advanceTo('07:40:30'));
    const earlyVolume = device.getVolumes()[BIRDSONG];
    expect(earlyVolume).toBeGreaterThan(0);

    await act(() => device.advanceTo('08:00'));
    expect(device.getVolumes()[BIRDSONG]).toBeGreaterThan(10 * earlyVolume);
    const sources = new Set(device.nativeAudio.createdPlayers.map(({ source }) => source));
    expect(sources).toEqual(new Set(['silence', 'steady-rain', BIRDSONG]));
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('acceptance check 8: the backstop toggle is absent without system alarm support', async () => {
    const device = new TestDevice();
    device.alarmScheduler.setMode('unsupported');

    await openWakeSheet(device);

    expect(getSwitch('Gentle wake')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Backstop alarm' })).not.toBeOnTheScreen();
  });

  test('acceptance check 9: a denied permission turns the backstop off and shows the message', async () => {
    const device = await openWakeSheet();
    device.alarmScheduler.setMode('deny');

    await switchBackstopOn(device);

    expect(getSwitch('Backstop alarm')).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Alarm permission needed — enable in system settings',
    );
  });

  test('a denied permission offers the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const device = await openWakeSheet();
    device.alarmScheduler.setMode('deny');
    await switchBackstopOn(device);

    await pressButton('Open system settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['accept', 'Starts when you press Play, Backstop set'],
    ['error', 'Starts when you press Play'],
  ] as const)('with alarm mode %s, the saved chip reads "%s"', async (mode, expectedStatus) => {
    const device = await openWakeSheet();
    device.alarmScheduler.setMode(mode);
    await switchBackstopOn(device);

    await pressAndSettle(device, 'Save');

    expect(getButton(`Gentle wake, 7:00 AM · Birdsong, ${expectedStatus}`)).toBeOnTheScreen();
  });

  test('changing the time switches the wake on', async () => {
    await openWakeSheet();

    await pressButton('One minute later');

    expect(getSwitch('Gentle wake')).toBeChecked();
    expect(screen.getByText('Tomorrow · brightens from 6:41 AM')).toBeOnTheScreen();
  });

  test('the digits open the native picker, which sets the time', async () => {
    await openWakeSheet();
    await pressButton('Wake time, 7:00 AM');

    await fireEvent(screen.getByTestId('native-time-picker'), 'change', {
      nativeEvent: { timestamp: Date.UTC(2000, 0, 1, 18, 45), utcOffset: 0 },
    });

    expect(getButton('Wake time, 6:45 PM')).toBeOnTheScreen();
  });

  test('a 24-hour device shows no AM or PM', async () => {
    const device = new TestDevice();
    device.clock.uses24HourClock = () => true;

    await openWakeSheet(device);

    expect(getButton('Wake time, 07:00')).toBeOnTheScreen();
    expect(screen.queryByText('AM')).not.toBeOnTheScreen();
  });

  test('a wake that is off starts with the default style', async () => {
    const device = await launchDevice();
    device.preferences.update({ defaultWakeStyle: 'louder' });

    await openWakeSheet(device);

    expect(screen.getByRole('radio', { name: 'Louder' })).toBeChecked();
  });

  test('None after a timer shows a warning', async () => {
    const device = await launchDevice();
    device.playback.saveTimer({ mode: 'duration', minutes: 60, fadeMin: 5 });
    await openWakeSheet(device);

    await selectOption('None');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing will wake you/);
  });
});

describe('a pending wake', () => {
  test('"Stop sound, keep wake" is silent until the wake window', async () => {
    const { device } = await playWithWake();
    await pressButton('Stop');

    await pressAndSettle(device, 'Stop sound, keep wake');

    expect(screen.getByText('Silent until 6:40 AM')).toBeOnTheScreen();
    expect(device.getVolumes()).toEqual({});
  });

  test('"Stop and skip wake" shows the wake as skipped', async () => {
    const { device } = await playWithWake({ backstopEnabled: true });
    await pressButton('Stop');

    await pressAndSettle(device, 'Stop and skip wake');

    expect(getButton('Gentle wake, Skipped')).toBeOnTheScreen();
    expect(device.alarmScheduler.getScheduledTimes()).toEqual([]);
  });

  test('an interruption says that the wake is on hold', async () => {
    const { device } = await playWithWake();

    await applySystemEvent(device, () => device.nativeAudio.playOtherApp());

    expect(screen.getByText(/Your wake is on hold until sound resumes/)).toBeOnTheScreen();
  });

  test.each([
    ['sounding', () => undefined, 'Birdsong is rising'],
    ['paused', (device: TestDevice) => device.nativeAudio.pressLockScreenPause(), /^Paused until/],
    ['interrupted', (device: TestDevice) => device.nativeAudio.playOtherApp(), /is on hold/],
  ])('one tap stops a wake that is %s', async (_state, applyEvent, expectedHeadline) => {
    const { device } = await playWithWake({ time: '23:30' });
    await stayLockedUntil(device, '23:20');
    await applySystemEvent(device, () => applyEvent(device));
    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();

    await pressAndSettle(device, 'I’m awake');

    expect(device.getVolumes()).toEqual({});
    expect(device.log.entries).toMatchObject([{ endReason: 'wake' }]);
  });
});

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
