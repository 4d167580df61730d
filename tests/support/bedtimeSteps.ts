import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_WAKE, type WakeSetting } from '@/domain/wake';
import { SECOND_MS } from '@/utils/time';

import { advanceApp, renderApp } from './renderApp';
import { launchDevice, type TestDevice } from './testDevice';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  return fireEvent.press(getButton(name));
}

export function selectOption(name: string) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

/** Presses a button, then lets volume ramps and modal transitions finish. */
export async function pressAndSettle(device: TestDevice, name: string | RegExp) {
  await pressButton(name);
  await advanceApp(device, SECOND_MS);
}

/** Applies a system event to the device, then lets the app react for one second. */
export async function applySystemEvent(device: TestDevice, applyEvent: () => void) {
  await act(async () => applyEvent());
  await advanceApp(device, SECOND_MS);
}

/** Moves the clock to `time` ("HH:mm:ss") in the foreground, without running every animation frame. */
export function skipTo(device: TestDevice, time: string) {
  const offsetMs = device.getNextInstant(time) - device.clock.now() - SECOND_MS;
  return applySystemEvent(device, () => device.clock.move(offsetMs));
}

/** Passes the time until `time` ("HH:mm") with the device locked, then unlocks it. */
export async function stayLockedUntil(device: TestDevice, time: string) {
  await act(() => device.lock());
  await act(() => device.advanceTo(time, 30 * SECOND_MS));
  await act(() => device.unlock());
}

/** Renders Now Playing at 11 PM with a saved wake, by default 7:00 AM with Birdsong. */
export async function renderWithWake(wake: Partial<WakeSetting> = {}) {
  const device = await launchDevice();
  await device.wake.saveWake({ ...DEFAULT_WAKE, enabled: true, ...wake });
  return renderApp({ device });
}

export const RAIN = 'steady-rain';

/** Plays the default sound, and returns its volume as `fullVolume`. */
export async function renderPlaying(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressAndSettle(app.device, 'Play');
  return { ...app, fullVolume: app.device.getVolumes()[RAIN] };
}

export async function playWithWake(wake?: Parameters<typeof renderWithWake>[0]) {
  const app = await renderWithWake(wake);
  await pressAndSettle(app.device, 'Play');
  return app;
}
