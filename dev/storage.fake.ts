import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  areReadsFailing: boolean;
  areWritesFailing: boolean;
  /** After this many more writes, no call has an effect or settles, as in a killed process. */
  remainingWriteCount: number;
  /** Every successful `setItem`, in order. */
  readonly writes: { key: string; value: string }[];
}

/** `values` is the disk: pass the same map again to simulate a relaunch. */
export function createFakeStorage(values: Map<string, string>): FakeStorage {
  async function beginOperation(kind: 'read' | 'write'): Promise<void> {
    if (storage.remainingWriteCount <= 0) await new Promise(() => undefined);
    if (kind === 'read' ? storage.areReadsFailing : storage.areWritesFailing) {
      throw new Error(`Simulated ${kind} failure.`);
    }
    if (kind === 'write') storage.remainingWriteCount -= 1;
  }

  const storage: FakeStorage = {
    areReadsFailing: false,
    areWritesFailing: false,
    remainingWriteCount: Infinity,
    writes: [],
    async getAllKeys() {
      await beginOperation('read');
      return [...values.keys()];
    },
    async multiGet(keys) {
      await beginOperation('read');
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },
    async setItem(key, value) {
      await beginOperation('write');
      values.set(key, value);
      storage.writes.push({ key, value });
    },
    async multiRemove(keys) {
      await beginOperation('write');
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
