import { AppState } from 'react-native';

import type { AppStateSource } from './appState';

// iOS reports `inactive` under Control Center and system dialogs, where timers keep running.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const systemAppState: AppStateSource = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
