import type { Selection } from '@/domain/selection';
import { getPhase, type Session } from '@/domain/session/session';
import { createSession, reduceSession, type SessionAction } from '@/domain/session/sessionReducer';
import type { AudioTransition } from '@/services/audio/audioOutput';
import { createRecordId } from '@/utils/recordId';
import { MINUTE_MS } from '@/utils/time';

import { createAudioTarget } from './audioTarget';
import { retryLayersIfAllFailed } from './failedLayers';
import type { PlaybackContext } from './playbackContext';
import { createSessionRecorder, type SessionRecorder } from './sessionRecorder';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;

/**
 * Owns the live session. Every action goes through the reducer, then to the players and storage.
 * The store gets a copy on state changes only, so a night of ticks renders nothing.
 */
export interface SessionRunner {
  startSession(): void;
  /** Does nothing without a session. */
  dispatch(action: SessionAction, transition: AudioTransition): void;
  /** Ends a session that belongs to an earlier night, so that Play starts a new one. */
  endStaleSession(): void;
  /** Brings the session up to now, and returns it unless that ended it. */
  getCurrentSession(): Session | null;
  /** Makes the players match the session and the store. */
  syncAudio(transition: AudioTransition): void;
  /** Records a change of the store's selection. See `SessionRecorder` for `isNewItem`. */
  recordSelection(selection: Selection, isNewItem: boolean): void;
  /** As `recordSelection`, for a fader move, which writes nothing. */
  updateSelection(selection: Selection): void;
}

export function createSessionRunner(context: PlaybackContext): SessionRunner {
  const { appState, audioOutput, clock, getState, preferencesStore, setState, wakeStore } = context;
  let live: { session: Session; recorder: SessionRecorder } | null = null;
  let lastHeartbeatAt = 0;

  function syncAudio(transition: AudioTransition): void {
    const { masterLevel } = preferencesStore.getState();
    audioOutput.apply(
      createAudioTarget(live?.session ?? null, getState(), masterLevel),
      transition,
    );
  }

  function publishSession(session: Session): void {
    const phase = getPhase(session, session.updatedAt);
    if (phase === 'ended') {
      live = null;
      setState({ session: null, phase: 'idle', stopRequest: null });
      return;
    }

    if (phase === 'playing' || phase === 'fading') retryLayersIfAllFailed(context);
    setState({ session, phase });
  }

  function dispatch(action: SessionAction, transition: AudioTransition): void {
    if (!live) return;
    const { recorder, session: previous } = live;
    const now = clock.now();
    const session = reduceSession(previous, { ...action, now });
    live.session = session;

    const wasClockSetBack = now < previous.updatedAt;
    const hasStateChanged =
      action.type !== 'ticked' || wasClockSetBack || getPhase(session, now) !== getState().phase;
    if (hasStateChanged) publishSession(session);
    syncAudio(transition);

    if (!hasStateChanged && now - lastHeartbeatAt < HEARTBEAT_INTERVAL_MS) return;
    lastHeartbeatAt = now;
    recorder.recordProgress(session, getState().selection);
    if (session.end) {
      wakeStore.getState().handleSessionEnd(action.type === 'stopped');
    } else {
      if (appState.isForeground()) recorder.showProgress(session);
      wakeStore.getState().checkTimeZone();
    }
  }

  return {
    startSession() {
      const now = clock.now();
      const session = createSession({
        id: createRecordId(now),
        timer: getState().nextTimer ?? preferencesStore.getState().defaultTimer,
        wakePlan: wakeStore.getState().handleSessionStart(),
        now,
      });
      live = {
        session,
        recorder: createSessionRecorder(context.sessionLogStore, preferencesStore),
      };
      live.recorder.recordSelection(session, getState().selection, true);
      setState({ nextTimer: null });
      dispatch({ type: 'played' }, 'ramp');
    },

    dispatch,

    endStaleSession() {
      if (!live) return;
      live.session = reduceSession(live.session, { type: 'playRequested', now: clock.now() });
      if (live.session.end) dispatch({ type: 'ticked' }, 'follow');
    },

    getCurrentSession() {
      dispatch({ type: 'ticked' }, 'follow');
      return live?.session ?? null;
    },

    syncAudio,

    recordSelection: (selection, isNewItem) =>
      live?.recorder.recordSelection(live.session, selection, isNewItem),

    updateSelection: (selection) => live?.recorder.updateSelection(selection),
  };
}
