import type { SecureStorage } from '@/services/storage/secureStorage';

export interface FakeSecureStorage extends SecureStorage {
  setReadsFailing(isFailing: boolean): void;
  setWritesFailing(isFailing: boolean): void;
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

export function createFakeSecureStorage(
  backingStorage: SecureStorage = createMemoryStorage(),
): FakeSecureStorage {
  let areReadsFailing = false;
  let areWritesFailing = false;

  return {
    async getItem(key) {
      if (areReadsFailing) throw new Error(`Simulated read failure for key=${key}.`);
      return backingStorage.getItem(key);
    },
    async setItem(key, value) {
      if (areWritesFailing) throw new Error(`Simulated write failure for key=${key}.`);
      await backingStorage.setItem(key, value);
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
