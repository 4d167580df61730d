import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import type { AppDependencies } from '@/services/dependencies';

import { AppProvider } from './AppProvider';
import { loadStores } from './loadStores';

/**
 * Starts the app with `dependencies`, and renders `overlay` above its screens. The stores live
 * outside React, so playback survives when Android destroys and recreates the activity.
 */
export function registerApp(dependencies: AppDependencies, overlay?: ReactNode): void {
  // The root layout hides the splash screen.
  void preventAutoHideAsync();
  const contextPromise = loadStores(dependencies).then((stores) => ({ dependencies, stores }));
  const routes = require.context('../app');

  function App(): ReactElement {
    return (
      <AppProvider contextPromise={contextPromise}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProvider>
    );
  }

  registerRootComponent(App);
}
