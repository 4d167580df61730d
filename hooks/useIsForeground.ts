import { useSyncExternalStore } from 'react';

import { useAppContext } from './appContext';

export function useIsForeground(): boolean {
  const { appState } = useAppContext().dependencies;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
