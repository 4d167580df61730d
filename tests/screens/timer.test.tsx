import { act, screen } from '@testing-library/react-native';

import {
  getButton,
  pressAndSettle,
  pressButton,
  RAIN,
  renderPlaying,
  renderWithWake,
  selectOption,
  skipTo,
  stayLockedUntil,
} from '../support/bedtimeSteps';
import { renderApp } from '../support/renderApp';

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

  test('a sheet that opens hours after launch counts from the current time', async () => {
    const { device } = await renderApp();
    await pressButton(/^Sleep timer/);
    await selectOption('1 h');
    await pressAndSettle(device, 'Save');
    await stayLockedUntil(device, '02:00');

    await pressButton(/^Sleep timer/);

    expect(screen.getByText('Starts to fade at 3:00 AM')).toBeOnTheScreen();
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
