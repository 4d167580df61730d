import { createStore, type StoreApi } from 'zustand/vanilla';

import { findMixNameError, type MixLayer, type MixNameError, type SavedMix } from '@/domain/mix';
import type { Clock } from '@/services/clock/clock';
import type { Database } from '@/services/storage/database';
import { createRecordId } from '@/utils/recordId';
import { createTaskQueue } from '@/utils/taskQueue';

import type { MessageStore } from './messageStore';
import { attemptRead, attemptWrite } from './storageErrors';

export type SaveMixResult =
  { status: 'saved'; mix: SavedMix } | { status: 'rejected'; error: MixNameError | 'storage' };

export interface MixesState {
  /** Newest first. */
  mixes: SavedMix[];
  /** False until a read succeeds. */
  isLoaded: boolean;
  /** Reads the stored mixes unless they are loaded. */
  load(): Promise<void>;
  /**
   * Updates or renames the mix with `id`, or creates one if `id` is absent.
   * A rejection shows no message: the caller's dialog does.
   */
  saveMix(input: { id?: string; name: string; layers: MixLayer[] }): Promise<SaveMixResult>;
  deleteMix(id: string): Promise<void>;
  /** Resolves to whether it succeeded. */
  clear(): Promise<boolean>;
}

export type MixesStore = StoreApi<MixesState>;

function sortNewestFirst(mixes: SavedMix[]): SavedMix[] {
  return [...mixes].sort((first, second) => second.createdAt - first.createdAt);
}

export function createMixesStore(
  database: Database,
  messageStore: MessageStore,
  clock: Clock,
): MixesStore {
  // Each name check must see the result of the save before it.
  const enqueue = createTaskQueue();

  return createStore<MixesState>((set, get) => {
    async function loadMixes(): Promise<void> {
      if (get().isLoaded) return;
      const records = await attemptRead(messageStore, database.mixes.readAll());
      if (records) set({ mixes: sortNewestFirst([...records.values()]), isLoaded: true });
    }

    const saveMix: MixesState['saveMix'] = async ({ id, name, layers }) => {
      if (layers.length === 0) throw new RangeError('layers must have at least 1 element');
      await loadMixes();
      if (!get().isLoaded) return { status: 'rejected', error: 'storage' };

      const otherMixes = get().mixes.filter((mix) => mix.id !== id);
      const nameError = findMixNameError(name, otherMixes);
      if (nameError) return { status: 'rejected', error: nameError };

      const now = clock.now();
      const mix: SavedMix = {
        id: id ?? createRecordId(now),
        name: name.trim(),
        layers,
        createdAt: get().mixes.find((other) => other.id === id)?.createdAt ?? now,
        updatedAt: now,
      };
      try {
        await database.mixes.write(mix.id, mix);
      } catch {
        return { status: 'rejected', error: 'storage' };
      }
      set({ mixes: sortNewestFirst([mix, ...otherMixes]) });
      return { status: 'saved', mix };
    };

    async function deleteMix(id: string): Promise<void> {
      if (!(await attemptWrite(messageStore, database.mixes.remove([id])))) return;
      set({ mixes: get().mixes.filter((mix) => mix.id !== id) });
    }

    async function clearMixes(): Promise<boolean> {
      const isCleared = await attemptWrite(messageStore, database.mixes.clear());
      if (isCleared) set({ mixes: [], isLoaded: true });
      return isCleared;
    }

    return {
      mixes: [],
      isLoaded: false,
      load: () => enqueue(loadMixes),
      saveMix: (input) => enqueue(() => saveMix(input)),
      deleteMix: (id) => enqueue(() => deleteMix(id)),
      clear: () => enqueue(clearMixes),
    };
  });
}
