import { DAY_MS, SECOND_MS } from '@/utils/time';

import { isSameItem, type Selection } from './selection';
import type { EndReason } from './session/session';

const RETENTION_MS = 7 * DAY_MS;

export interface LogEntry {
  /** The session's id. */
  id: string;
  /** Every item played, in order of first play. */
  selections: Selection[];
  startedAt: number;
  /** Null while the session is open. */
  endedAt: number | null;
  playedSec: number;
  endReason: EndReason | null;
}

/** The last stored progress of an open session. */
export interface Heartbeat {
  sessionId: string;
  at: number;
  playedSec: number;
}

/** Adds `selection`, or refreshes its snapshot if the item has played before. */
export function mergeSelection(selections: Selection[], selection: Selection): Selection[] {
  return selections.some((other) => isSameItem(other, selection))
    ? selections.map((other) => (isSameItem(other, selection) ? selection : other))
    : [...selections, selection];
}

export function closeKilledEntry(entry: LogEntry, heartbeat: Heartbeat | undefined): LogEntry {
  const playedSec = Math.max(entry.playedSec, heartbeat?.playedSec ?? 0);
  const endedAt = Math.max(entry.startedAt + playedSec * SECOND_MS, heartbeat?.at ?? 0);
  return { ...entry, endedAt, playedSec, endReason: 'appKilled' };
}

export function isEntryExpired(entry: LogEntry, now: number): boolean {
  return entry.endedAt !== null && entry.startedAt < now - RETENTION_MS;
}
