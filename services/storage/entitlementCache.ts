import * as v from 'valibot';

import { entitlementSchema, type Entitlement } from '@/domain/entitlement';

import type { SecureStorage } from './secureStorage';

export const ENTITLEMENT_KEY = 'duskwell.entitlement';
export const ENTITLEMENT_BACKUP_KEY = 'duskwell.entitlement.backup';
const FORMAT_VERSION = 1;

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: entitlementSchema }),
);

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
  let lastWrite = Promise.resolve();

  return {
    async read() {
      const text = await storage.getItem(ENTITLEMENT_KEY);
      if (text === null) return null;
      const record = v.safeParse(recordSchema, text);
      if (record.success) return record.output.data;
      await storage.setItem(ENTITLEMENT_BACKUP_KEY, text);
      return null;
    },

    write(entitlement) {
      const text = JSON.stringify({ version: FORMAT_VERSION, data: entitlement });
      const writeRecord = (): Promise<void> => storage.setItem(ENTITLEMENT_KEY, text);
      lastWrite = lastWrite.then(writeRecord, writeRecord);
      return lastWrite;
    },
  };
}
