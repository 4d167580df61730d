import { i18n } from '@/i18n';
import { createExpoAudioOutput } from '@/services/audio/expoAudioOutput';
import type { AppDependencies } from '@/services/dependencies';
import { createDatabase } from '@/services/storage/database';
import type { AppStores } from '@/stores/appStores';
import { createEntitlementStore } from '@/stores/entitlementStore';
import { createMessageStore } from '@/stores/messageStore';
import { createMixesStore } from '@/stores/mixesStore';
import { createPlaybackStore } from '@/stores/playback/playbackStore';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferencesStore';
import { createSessionLogStore } from '@/stores/sessionLogStore';
import { createWakeStore } from '@/stores/wake/wakeStore';

function recordFirstOpen(preferencesStore: PreferencesStore, now: number): number {
  const { installFirstOpenAt, isLoaded, update } = preferencesStore.getState();
  if (isLoaded && installFirstOpenAt === null) update({ installFirstOpenAt: now });
  return installFirstOpenAt ?? now;
}

/** Creates the stores and resolves once they hold the stored data. A failure becomes a message. */
export async function loadStores(dependencies: AppDependencies): Promise<AppStores> {
  const { appState, clock, storage } = dependencies;
  const messageStore = createMessageStore();
  const { showError } = messageStore.getState();
  const database = createDatabase({
    storage,
    onInvalidRecords: (count) => showError(i18n.t('messages.recordsDamaged', { count })),
  });
  const audioOutput = createExpoAudioOutput(dependencies);
  const preferencesStore = createPreferencesStore(database, messageStore);
  const stores = {
    messageStore,
    preferencesStore,
    entitlementStore: createEntitlementStore(dependencies),
    mixesStore: createMixesStore(database, messageStore, clock),
    sessionLogStore: createSessionLogStore(database, messageStore, clock),
    wakeStore: createWakeStore({ ...dependencies, messageStore, preferencesStore }),
  };

  /** On foreground this also retries reads and writes that failed. */
  async function syncStoredData(): Promise<void> {
    await Promise.all([
      preferencesStore.getState().sync(),
      stores.mixesStore.getState().load(),
      stores.sessionLogStore.getState().refresh(),
    ]);
    void stores.wakeStore.getState().refresh();
  }

  await Promise.all([
    syncStoredData(),
    audioOutput.initialize().catch(() => showError(i18n.t('messages.audioSetupFailed'))),
  ]);
  await stores.entitlementStore.getState().load(recordFirstOpen(preferencesStore, clock.now()));
  const playbackStore = createPlaybackStore({ ...stores, appState, audioOutput, clock });

  appState.subscribe((isForeground) => {
    if (!isForeground) return void preferencesStore.getState().sync();
    void stores.entitlementStore.getState().refresh();
    void syncStoredData();
  });

  return { ...stores, playbackStore };
}
