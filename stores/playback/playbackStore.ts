import { createStore } from 'zustand/vanilla';

import { DEFAULT_SOUND_ID, getSound } from '@/data/soundCatalog';
import { createSoundSelection } from '@/domain/selection';

import { createAudioEventHandler } from './audioEventHandler';
import { createDraftActions } from './draftActions';
import { retryLayersIfAllFailed } from './failedLayers';
import { removeMissingSounds } from './playableSelection';
import type { PlaybackContext, PlaybackDependencies } from './playbackContext';
import type { PlaybackData, PlaybackState, PlaybackStore } from './playbackState';
import { createPreviewActions } from './previewActions';
import { createSessionRunner, type SessionRunner } from './sessionRunner';
import { createTransportActions } from './transportActions';

function createInitialData({
  preferencesStore,
  messageStore,
}: PlaybackDependencies): Omit<PlaybackData, 'blockedCount'> {
  const lastSelection = preferencesStore.getState().lastSelection?.selection;
  return {
    selection:
      (lastSelection && removeMissingSounds(lastSelection, messageStore)) ??
      createSoundSelection(getSound(DEFAULT_SOUND_ID)),
    isDraftCleared: false,
    session: null,
    phase: 'idle',
    nextTimer: null,
    previewSoundId: null,
    failedSoundIds: [],
    stopRequest: null,
  };
}

function subscribeToSources(context: PlaybackContext, runner: SessionRunner): void {
  context.audioOutput.subscribe(createAudioEventHandler(context, runner));

  context.appState.subscribe((isForeground) => {
    if (isForeground) runner.dispatch({ type: 'appOpened' }, 'follow');
    else context.getState().endPreview();
  });

  context.preferencesStore.subscribe((preferences, previous) => {
    if (preferences.masterLevel !== previous.masterLevel) runner.syncAudio('follow');
    if (preferences.defaultTimer !== previous.defaultTimer) context.setState({ nextTimer: null });
  });

  context.wakeStore.subscribe(({ sessionPlan }, previous) => {
    if (sessionPlan === previous.sessionPlan) return;
    if (sessionPlan?.style === 'louder') retryLayersIfAllFailed(context);
    runner.dispatch({ type: 'wakeChanged', wakePlan: sessionPlan }, 'ramp');
  });
}

export function createPlaybackStore(dependencies: PlaybackDependencies): PlaybackStore {
  return createStore<PlaybackState>((setState, getState) => {
    const context: PlaybackContext = { ...dependencies, getState, setState };
    const runner = createSessionRunner(context);
    subscribeToSources(context, runner);

    return {
      ...createInitialData(dependencies),
      blockedCount: 0,
      ...createTransportActions(context, runner),
      ...createDraftActions(context, runner),
      ...createPreviewActions(context, runner),
      reset() {
        getState().endPreview();
        runner.dispatch({ type: 'stopped' }, 'ramp');
        setState(createInitialData(dependencies));
      },
    };
  });
}
