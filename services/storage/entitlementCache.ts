import type { Entitlement } from '@/domain/entitlement';
import { createTaskQueue } from '@/utils/taskQueue';

import { decodeRecord, encodeRecord } from './recordFormat';
import { entitlementSchema } from './recordSchemas';
import type { SecureStorage } from './secureStorage';

export const ENTITLEMENT_KEY = 'duskwell.entitlement';
export const ENTITLEMENT_BACKUP_KEY = 'duskwell.entitlement.backup';

export interface EntitlementCache {
  /**
   * Resolves to null if there is no valid record, after copying an invalid one to the backup key.
   * After a rejection the record's content is unknown, and the caller must not call `write`.
   */
  read(): Promise<Entitlement | null>;
  /** Writes complete in call order. */
  write(entitlement: Entitlement): Promise<void>;
}

export function createEntitlementCache(storage: SecureStorage): EntitlementCache {
  const enqueue = createTaskQueue();

  return {
    async read() {
      const text = await storage.getItem(ENTITLEMENT_KEY);
      if (text === null) return null;
      const entitlement = decodeRecord(entitlementSchema, text);
      if (entitlement) return entitlement;
      await storage.setItem(ENTITLEMENT_BACKUP_KEY, text);
      return null;
    },

    write: (entitlement) =>
      enqueue(() => storage.setItem(ENTITLEMENT_KEY, encodeRecord(entitlement))),
  };
}
