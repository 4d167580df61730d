import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { Database } from '@/services/storage/database';

import type { MessageStore } from './messageStore';
import { attemptRead, attemptWrite } from './storageErrors';

export interface PreferencesState extends Preferences {
  /** False until a read succeeds. Until then the values are defaults, and nothing is written. */
  isLoaded: boolean;
  /** Reads the stored values unless they are loaded, then writes unsaved changes. */
  sync(): Promise<void>;
  update(changes: Partial<Preferences>): void;
  /** Changes values without writing them, for a slider in motion. `sync` writes them. */
  updateUnsaved(changes: Partial<Preferences>): void;
  toggleFavorite(soundId: string): void;
  /** Restores the defaults, except `installFirstOpenAt`. Resolves to whether it succeeded. */
  clear(): Promise<boolean>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(
  database: Database,
  messageStore: MessageStore,
): PreferencesStore {
  const unsavedValues = new Map<string, unknown>();

  return createStore<PreferencesState>((set, get) => {
    async function loadValues(): Promise<void> {
      const storedValues = await attemptRead(messageStore, database.preferences.readAll());
      if (!storedValues || get().isLoaded) return;
      set({ ...Object.fromEntries([...storedValues, ...unsavedValues]), isLoaded: true });
    }

    async function writeValue(name: string, value: unknown): Promise<void> {
      const isSaved = await attemptWrite(messageStore, database.preferences.write(name, value));
      if (isSaved && unsavedValues.get(name) === value) unsavedValues.delete(name);
    }

    return {
      ...DEFAULT_PREFERENCES,
      isLoaded: false,

      async sync() {
        if (!get().isLoaded) await loadValues();
        if (!get().isLoaded) return;
        await Promise.all([...unsavedValues].map(([name, value]) => writeValue(name, value)));
      },

      update(changes) {
        get().updateUnsaved(changes);
        void get().sync();
      },

      updateUnsaved(changes) {
        Object.entries(changes).forEach(([name, value]) => unsavedValues.set(name, value));
        set(changes);
      },

      toggleFavorite(soundId) {
        const { favoriteSoundIds, isLoaded, sync, update } = get();
        // The new list would replace the stored list that could not be read.
        if (!isLoaded) return void sync();
        update({
          favoriteSoundIds: favoriteSoundIds.includes(soundId)
            ? favoriteSoundIds.filter((id) => id !== soundId)
            : [...favoriteSoundIds, soundId],
        });
      },

      async clear() {
        const keptName = 'installFirstOpenAt';
        if (!(await attemptWrite(messageStore, database.preferences.clear([keptName]))))
          return false;
        for (const name of unsavedValues.keys()) if (name !== keptName) unsavedValues.delete(name);
        set({ ...DEFAULT_PREFERENCES, [keptName]: get()[keptName] });
        return true;
      },
    };
  });
}
