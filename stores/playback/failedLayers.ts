import type { PlaybackContext } from './playbackContext';
import type { PlaybackData } from './playbackState';

export function hasEveryLayerFailed({ failedSoundIds, selection }: PlaybackData): boolean {
  return selection.layers.every(({ soundId }) => failedSoundIds.includes(soundId));
}

/**
 * A failed layer gets no player, so a selection of only failed layers would be silent without an
 * error. Clearing the failures makes the next audio target load them again.
 */
export function retryLayersIfAllFailed({ getState, setState }: PlaybackContext): void {
  if (hasEveryLayerFailed(getState())) setState({ failedSoundIds: [] });
}
