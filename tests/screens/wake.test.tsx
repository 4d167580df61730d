import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  applySystemEvent,
  getButton,
  playWithWake,
  pressAndSettle,
  pressButton,
  selectOption,
  stayLockedUntil,
} from '../support/bedtimeSteps';
import { renderApp } from '../support/renderApp';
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
