import type { GenericSchema } from 'valibot';

import type { SavedMix } from '@/domain/mix';
import type { Heartbeat, LogEntry } from '@/domain/sessionLog';
import { createTaskQueue } from '@/utils/taskQueue';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';
import {
  heartbeatSchema,
  logEntrySchema,
  preferenceSchemas,
  savedMixSchema,
} from './recordSchemas';

const KEY_PREFIX = 'duskwell/';
const BACKUP_KEY_PREFIX = 'duskwell-backup/';

/** Records of one kind, each under its own key, so that no write can damage another record. */
export interface Collection<Value> {
  /** Returns the valid records by id, and moves invalid ones to backup keys. */
  readAll(): Promise<Map<string, Value>>;
  write(id: string, value: Value): Promise<void>;
  remove(ids: string[]): Promise<void>;
  /** Removes every record and backup, except the records in `keptIds`. */
  clear(keptIds?: string[]): Promise<void>;
}

export interface Database {
  mixes: Collection<SavedMix>;
  sessions: Collection<LogEntry>;
  heartbeats: Collection<Heartbeat>;
  /** The id is the preference's name. */
  preferences: Collection<unknown>;
}

interface DatabaseOptions {
  storage: KeyValueStorage;
  /** Called once per read that found invalid records. */
  onInvalidRecords: (recordCount: number) => void;
}

/** Operations run in call order. Each rejects if the underlying storage does. */
export function createDatabase({ storage, onInvalidRecords }: DatabaseOptions): Database {
  const enqueue = createTaskQueue();

  async function findKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function removeKeys(keys: string[]): Promise<void> {
    // AsyncStorage rejects an empty list of keys.
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Numbers the backup, so that it never replaces an earlier backup of the same record. */
  async function moveToBackup(key: string, text: string): Promise<void> {
    const prefix = `${key.replace(KEY_PREFIX, BACKUP_KEY_PREFIX)}/`;
    try {
      await storage.setItem(`${prefix}${(await findKeys(prefix)).length}`, text);
      await storage.multiRemove([key]);
    } catch (error) {
      console.warn(`The invalid record at key "${key}" stays until the next read.`, error);
    }
  }

  function createCollection<Value>(
    name: string,
    findSchema: (id: string) => GenericSchema<unknown, Value> | undefined,
  ): Collection<Value> {
    const prefix = `${KEY_PREFIX}${name}/`;

    async function readAll(): Promise<Map<string, Value>> {
      const keys = await findKeys(prefix);
      const records = new Map<string, Value>();
      let invalidCount = 0;
      for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const id = key.slice(prefix.length);
        const schema = findSchema(id);
        if (text === null || !schema) continue;
        const value = decodeRecord(schema, text);
        if (value === undefined) {
          invalidCount += 1;
          await moveToBackup(key, text);
        } else {
          records.set(id, value);
        }
      }
      if (invalidCount > 0) onInvalidRecords(invalidCount);
      return records;
    }

    async function clearRecords(keptIds: string[]): Promise<void> {
      const keys = [
        ...(await findKeys(prefix)),
        ...(await findKeys(`${BACKUP_KEY_PREFIX}${name}/`)),
      ];
      await removeKeys(keys.filter((key) => !keptIds.some((id) => key === prefix + id)));
    }

    return {
      readAll: () => enqueue(readAll),
      write: (id, value) => enqueue(() => storage.setItem(prefix + id, encodeRecord(value))),
      remove: (ids) => enqueue(() => removeKeys(ids.map((id) => prefix + id))),
      clear: (keptIds = []) => enqueue(() => clearRecords(keptIds)),
    };
  }

  const schemasByPreference = new Map<string, GenericSchema>(Object.entries(preferenceSchemas));

  return {
    mixes: createCollection('mixes', () => savedMixSchema),
    sessions: createCollection('sessions', () => logEntrySchema),
    heartbeats: createCollection('heartbeats', () => heartbeatSchema),
    preferences: createCollection('preferences', (name) => schemasByPreference.get(name)),
  };
}
