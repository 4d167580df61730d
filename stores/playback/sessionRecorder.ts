import { isSameItem, updateLastSelection, type Selection } from '@/domain/selection';
import type { Session } from '@/domain/session/session';
import { mergeSelection, type LogEntry } from '@/domain/sessionLog';
import { SECOND_MS } from '@/utils/time';

import type { PreferencesStore } from '../preferencesStore';
import type { SessionLogStore } from '../sessionLogStore';

/** Stores one session's log entry and heartbeat, and the last selection. */
export interface SessionRecorder {
  /** `isNewItem` is false if `selection` results from editing or saving the previous one. */
  recordSelection(session: Session, selection: Selection, isNewItem: boolean): void;
  /** Takes new fader positions without a write. The next record stores them. */
  updateSelection(selection: Selection): void;
  /** Writes the heartbeat, or the final entry if the session has ended. */
  recordProgress(session: Session, selection: Selection): void;
  /** Brings the running entry on screen up to date. */
  showProgress(session: Session): void;
}

export function createSessionRecorder(
  sessionLogStore: SessionLogStore,
  preferencesStore: PreferencesStore,
): SessionRecorder {
  let selections: Selection[] = [];
  let currentSelection: Selection | null = null;
  let itemStartPlayedMs = 0;

  function createEntry(session: Session): LogEntry {
    return {
      id: session.id,
      selections,
      startedAt: session.startedAt,
      endedAt: session.end?.at ?? null,
      playedSec: Math.floor(session.playedMs / SECOND_MS),
      endReason: session.end?.reason ?? null,
    };
  }

  function updateSelection(selection: Selection): void {
    currentSelection = selection;
    selections = mergeSelection(selections, selection);
  }

  function saveLastSelection(session: Session, selection: Selection): void {
    const { isLoaded, lastSelection, update } = preferencesStore.getState();
    if (!isLoaded) return;
    const next = updateLastSelection(
      lastSelection,
      selection,
      session.playedMs - itemStartPlayedMs,
    );
    if (next !== lastSelection) update({ lastSelection: next });
  }

  return {
    recordSelection(session, selection, isNewItem) {
      const previous = currentSelection;
      if (isNewItem) {
        if (previous) saveLastSelection(session, previous);
        itemStartPlayedMs = session.playedMs;
      } else if (previous?.refId === null) {
        // `selection` replaces the unsaved mix, which it may have just named.
        selections = selections.filter((other) => !isSameItem(other, previous));
      }
      updateSelection(selection);
      sessionLogStore.getState().saveEntry(createEntry(session));
      saveLastSelection(session, selection);
    },

    updateSelection,

    recordProgress(session, selection) {
      updateSelection(selection);
      const entry = createEntry(session);
      const { saveEntry, saveHeartbeat } = sessionLogStore.getState();
      if (session.end) {
        saveEntry(entry);
      } else {
        saveHeartbeat({ sessionId: session.id, at: session.updatedAt, playedSec: entry.playedSec });
      }
      saveLastSelection(session, selection);
    },

    showProgress: (session) => sessionLogStore.getState().showEntry(createEntry(session)),
  };
}
