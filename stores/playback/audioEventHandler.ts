import { getSound } from '@/data/soundCatalog';
import type { WakeStyle } from '@/domain/wake';
import { i18n } from '@/i18n';
import type { AudioEvent } from '@/services/audio/audioOutput';

import { BIRDSONG_TRACK_ID, getPreviewTrackId } from './audioTarget';
import { hasEveryLayerFailed } from './failedLayers';
import type { PlaybackContext } from './playbackContext';
import type { SessionRunner } from './sessionRunner';

export function createAudioEventHandler(
  context: PlaybackContext,
  runner: SessionRunner,
): (event: AudioEvent) => void {
  const { getState, messageStore, setState } = context;

  function showSoundFailure(soundName: string, failedSoundId?: string): void {
    const text = i18n.t('messages.soundFailed', { name: soundName });
    messageStore.getState().showError(text, failedSoundId);
  }

  /** A wake whose sound cannot play uses the other audible style for this session. */
  function replaceWakeStyle(failedStyle: WakeStyle, style: WakeStyle): void {
    const wake = getState().session?.wake;
    if (wake?.style !== failedStyle) return;
    runner.dispatch(
      { type: 'wakeChanged', wakePlan: { occurrence: wake.occurrence, style } },
      'ramp',
    );
  }

  function handleLayerFailure(soundId: string): void {
    setState({ failedSoundIds: [...getState().failedSoundIds, soundId] });
    showSoundFailure(getSound(soundId).name, soundId);
    if (!hasEveryLayerFailed(getState())) return;

    if (getState().phase !== 'waking') runner.dispatch({ type: 'paused', cause: 'system' }, 'cut');
    replaceWakeStyle('louder', 'birdsong');
  }

  function handleTrackFailure(trackId: string): void {
    const { previewSoundId, selection, endPreview } = getState();
    if (trackId === BIRDSONG_TRACK_ID) {
      showSoundFailure(i18n.t('messages.birdsongName'));
      replaceWakeStyle('birdsong', 'louder');
    } else if (previewSoundId !== null && trackId === getPreviewTrackId(previewSoundId)) {
      showSoundFailure(getSound(previewSoundId).name);
      endPreview();
    } else if (selection.layers.some(({ soundId }) => soundId === trackId)) {
      handleLayerFailure(trackId);
    }
  }

  function handleSystemPause(type: 'paused' | 'interrupted'): void {
    if (getState().previewSoundId !== null) setState({ previewSoundId: null });
    runner.dispatch(type === 'paused' ? { type, cause: 'system' } : { type }, 'cut');
    // Without a session, `dispatch` leaves a preview's player alone.
    runner.syncAudio('cut');
  }

  return (event) => {
    switch (event.type) {
      case 'ticked':
        return runner.dispatch(event, 'follow');
      case 'resumed':
        return runner.dispatch({ type: 'resumedBySystem' }, 'ramp');
      case 'paused':
      case 'interrupted':
        return handleSystemPause(event.type);
      case 'trackFailed':
        return handleTrackFailure(event.trackId);
      case 'controlFailed':
        messageStore.getState().showError(i18n.t('messages.audioFailed'));
        return handleSystemPause('interrupted');
    }
  };
}
