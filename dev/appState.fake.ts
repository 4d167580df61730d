import type { AppStateSource } from '@/services/appState/appState';

export interface FakeAppState extends AppStateSource {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;

  return {
    isForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      if (isForeground === isInForeground) return;
      isInForeground = isForeground;
      [...listeners].forEach((listener) => listener(isForeground));
    },
  };
}
