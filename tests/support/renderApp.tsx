import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { AppContext } from '@/hooks/appContext';

import { TestDevice } from './testDevice';

// expo-router's testing library replaces Reanimated with an incomplete mock.
jest.dontMock('react-native-reanimated');

const WINDOWS = {
  phone: { width: 390, height: 844, scale: 3, fontScale: 1 },
  tablet: { width: 1180, height: 820, scale: 2, fontScale: 1 },
};

interface RenderAppOptions {
  /** Prepare a device first to start from stored data or another mode. It need not be launched. */
  device?: TestDevice;
  initialUrl?: string;
  window?: keyof typeof WINDOWS;
  onCommit?: () => void;
}

/** Launches the app, and renders its real routes on its real stores. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { device = new TestDevice(), initialUrl = '/', window = 'phone' } = options;
  Dimensions.set({ window: WINDOWS[window], screen: WINDOWS[window] });
  if (!device.stores) await device.launch();

  const context = { dependencies: { ...device }, stores: device.stores };
  const { getPathname } = await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => options.onCommit?.()}>
        <AppContext value={context}>{children}</AppContext>
      </Profiler>
    ),
  });
  await act(() => device.flush());
  return { device, getPathname };
}

/** Force-quits the app and renders it again on the same device. */
export async function relaunchApp(device: TestDevice, options: RenderAppOptions = {}) {
  await cleanup();
  await device.relaunch();
  return renderApp({ ...options, device });
}

/** `device.advance` for a rendered app. Lock the device first to pass hours quickly. */
export function advanceApp(device: TestDevice, durationMs: number, stepMs?: number) {
  return act(() => device.advance(durationMs, stepMs));
}
