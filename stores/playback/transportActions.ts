import { getSound } from '@/data/soundCatalog';
import { STARTER_MIXES } from '@/data/starterMixes';
import { createMixSelection, createSoundSelection, type Selection } from '@/domain/selection';
import { hasWakeWindowBegun } from '@/domain/session/session';
import { i18n } from '@/i18n';

import { removeMissingSounds } from './playableSelection';
import { authorizePlayback, type PlaybackContext } from './playbackContext';
import type { TransportActions } from './playbackState';
import type { SessionRunner } from './sessionRunner';

export function createTransportActions(
  context: PlaybackContext,
  runner: SessionRunner,
): TransportActions {
  const { getState, messageStore, mixesStore, preferencesStore, setState } = context;

  function hasResumableSession(): boolean {
    runner.endStaleSession();
    return getState().session !== null;
  }

  function startOrResumeSession(): void {
    setState({ isDraftCleared: false, failedSoundIds: [], previewSoundId: null });
    if (getState().session) runner.dispatch({ type: 'played' }, 'ramp');
    else runner.startSession();
  }

  /** Returns whether `requested` now plays. */
  function playSelection(requested: Selection): boolean {
    if (!authorizePlayback(context)) return false;
    const selection = removeMissingSounds(requested, messageStore);
    if (!selection) return false;

    if (hasResumableSession()) runner.recordSelection(selection, true);
    setState({ selection });
    startOrResumeSession();
    return true;
  }

  function playLastSelection(): void {
    const selection = preferencesStore.getState().lastSelection?.selection;
    if (!selection) return;

    const { mixes, isLoaded } = mixesStore.getState();
    const mix = [...mixes, ...STARTER_MIXES].find(({ id }) => id === selection.refId);
    const isPlaying = playSelection(mix ? { ...selection, name: mix.name } : selection);
    const wasDeleted = selection.kind === 'mix' && selection.refId !== null && isLoaded && !mix;
    if (isPlaying && wasDeleted) messageStore.getState().showInfo(i18n.t('messages.mixDeleted'));
  }

  return {
    play() {
      // An open session resumes even if the entitlement has expired since it began.
      if (hasResumableSession() || authorizePlayback(context)) startOrResumeSession();
    },

    playSound: (soundId) => void playSelection(createSoundSelection(getSound(soundId))),

    playMix: (mix) => void playSelection(createMixSelection(mix)),

    playLastSelection,

    pause: () => runner.dispatch({ type: 'paused', cause: 'user' }, 'ramp'),

    requestStop(request = { clearsDraft: false }) {
      const session = runner.getCurrentSession();
      if (session?.wake && !hasWakeWindowBegun(session, session.updatedAt)) {
        setState({ stopRequest: request });
        return;
      }
      runner.dispatch({ type: 'stopped' }, 'ramp');
      if (request.clearsDraft) setState({ isDraftCleared: true });
    },

    resolveStopRequest(choice) {
      const { stopRequest, pause } = getState();
      setState({ stopRequest: null });
      if (!stopRequest || choice === 'cancel') return;

      if (choice === 'keepWake') pause();
      else runner.dispatch({ type: 'stopped' }, 'ramp');
      if (stopRequest.clearsDraft) setState({ isDraftCleared: true });
    },

    saveTimer(timer) {
      if (runner.getCurrentSession()) runner.dispatch({ type: 'timerChanged', timer }, 'ramp');
      else setState({ nextTimer: timer });
    },
  };
}
