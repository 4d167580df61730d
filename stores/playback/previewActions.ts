import { SECOND_MS } from '@/utils/time';

import { authorizePlayback, type PlaybackContext } from './playbackContext';
import type { PreviewActions } from './playbackState';
import type { SessionRunner } from './sessionRunner';

export const PREVIEW_DURATION_MS = 10 * SECOND_MS;

export function createPreviewActions(
  context: PlaybackContext,
  runner: SessionRunner,
): PreviewActions {
  // A JS timer is enough here: leaving the foreground ends the preview.
  let endTimeout: ReturnType<typeof setTimeout> | undefined;

  function endPreview(): void {
    clearTimeout(endTimeout);
    if (context.getState().previewSoundId === null) return;
    context.setState({ previewSoundId: null });
    runner.syncAudio('ramp');
  }

  return {
    playPreview(soundId) {
      if (!authorizePlayback(context)) return;
      clearTimeout(endTimeout);
      endTimeout = setTimeout(endPreview, PREVIEW_DURATION_MS);
      context.setState({ previewSoundId: soundId });
      runner.syncAudio('ramp');

      // The preview takes audio focus back, which leaves a pause, and a wake can be pending again.
      if (context.getState().session?.isInterrupted) {
        runner.dispatch({ type: 'paused', cause: 'system' }, 'follow');
      }
    },
    endPreview,
  };
}
