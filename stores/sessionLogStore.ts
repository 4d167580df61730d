import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  closeKilledEntry,
  isEntryExpired,
  type Heartbeat,
  type LogEntry,
} from '@/domain/sessionLog';
import type { Clock } from '@/services/clock/clock';
import type { Database } from '@/services/storage/database';

import type { MessageStore } from './messageStore';
import { attemptRead, attemptWrite } from './storageErrors';

export interface SessionLogState {
  /** Newest first. A running session has a null `endedAt`. */
  entries: LogEntry[];
  /** False until a read succeeds. */
  isLoaded: boolean;
  /** Reads the log unless it is loaded, closes killed sessions and prunes old ones. */
  refresh(): Promise<void>;
  saveEntry(entry: LogEntry): void;
  /** Updates an entry on screen only; the heartbeat stores its progress. */
  showEntry(entry: LogEntry): void;
  saveHeartbeat(heartbeat: Heartbeat): void;
  /** Keeps a running session. Resolves to whether it succeeded. */
  clear(): Promise<boolean>;
}

export type SessionLogStore = StoreApi<SessionLogState>;

function sortNewestFirst(entries: LogEntry[]): LogEntry[] {
  return [...entries].sort((first, second) => second.startedAt - first.startedAt);
}

export function createSessionLogStore(
  database: Database,
  messageStore: MessageStore,
  clock: Clock,
): SessionLogStore {
  const { sessions, heartbeats } = database;

  return createStore<SessionLogState>((set, get) => {
    /** An ended entry holds its own duration, so its heartbeat goes once the entry is stored. */
    async function writeEntry(entry: LogEntry): Promise<void> {
      await sessions.write(entry.id, entry);
      if (entry.endedAt !== null) await heartbeats.remove([entry.id]);
    }

    async function loadEntries(): Promise<void> {
      const records = await attemptRead(
        messageStore,
        Promise.all([sessions.readAll(), heartbeats.readAll()]),
      );
      if (!records || get().isLoaded) return;

      const [storedEntries, storedHeartbeats] = records;
      // Entries in memory belong to this process, so an open one among them is still running.
      get().entries.forEach((entry) => storedEntries.delete(entry.id));
      const earlierEntries = [...storedEntries.values()].map((entry) => {
        if (entry.endedAt !== null) return entry;
        const closedEntry = closeKilledEntry(entry, storedHeartbeats.get(entry.id));
        void attemptWrite(messageStore, writeEntry(closedEntry));
        return closedEntry;
      });
      set({ entries: sortNewestFirst([...get().entries, ...earlierEntries]), isLoaded: true });
    }

    /** Also removes heartbeats, since a kill inside `writeEntry` can leave one behind. */
    async function pruneEntries(): Promise<void> {
      const { entries } = get();
      const now = clock.now();
      const expiredIds = entries.filter((entry) => isEntryExpired(entry, now)).map(({ id }) => id);
      if (expiredIds.length === 0) return;
      set({ entries: entries.filter(({ id }) => !expiredIds.includes(id)) });
      await attemptWrite(
        messageStore,
        Promise.all([heartbeats.remove(expiredIds), sessions.remove(expiredIds)]),
      );
    }

    return {
      entries: [],
      isLoaded: false,

      async refresh() {
        if (!get().isLoaded) await loadEntries();
        await pruneEntries();
      },

      saveEntry(entry) {
        get().showEntry(entry);
        void attemptWrite(messageStore, writeEntry(entry));
      },

      showEntry(entry) {
        const otherEntries = get().entries.filter(({ id }) => id !== entry.id);
        set({ entries: sortNewestFirst([entry, ...otherEntries]) });
      },

      saveHeartbeat(heartbeat) {
        void attemptWrite(messageStore, heartbeats.write(heartbeat.sessionId, heartbeat));
      },

      async clear() {
        const { entries } = get();
        const runningIds = entries.filter(({ endedAt }) => endedAt === null).map(({ id }) => id);
        const clearedIds = new Set(
          entries.map(({ id }) => id).filter((id) => !runningIds.includes(id)),
        );
        const isCleared = await attemptWrite(
          messageStore,
          Promise.all([sessions.clear(runningIds), heartbeats.clear(runningIds)]),
        );
        if (isCleared) {
          set({ entries: get().entries.filter(({ id }) => !clearedIds.has(id)), isLoaded: true });
        }
        return isCleared;
      },
    };
  });
}
