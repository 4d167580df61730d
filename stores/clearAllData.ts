import { DEFAULT_WAKE } from '@/domain/wake';

import type { AppStores } from './appStores';

/** Keeps the trial dates and the entitlement. Resolves to whether everything else was erased. */
export async function clearAllData(stores: AppStores): Promise<boolean> {
  const { mixesStore, playbackStore, preferencesStore, sessionLogStore, wakeStore } = stores;
  // Ending the session writes its log entry, so it comes before the log is cleared.
  playbackStore.getState().reset();
  await wakeStore.getState().saveWake(DEFAULT_WAKE);

  const results = await Promise.all([
    mixesStore.getState().clear(),
    sessionLogStore.getState().clear(),
    preferencesStore.getState().clear(),
  ]);
  playbackStore.getState().reset();
  return results.every(Boolean);
}
