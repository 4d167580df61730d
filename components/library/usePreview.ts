import { useMemo, useRef } from 'react';

import { useAppContext } from '@/hooks/appContext';
import { PREVIEW_DURATION_MS } from '@/stores/playback/previewActions';

export interface PreviewControls {
  togglePreview(soundId: string): void;
  /** The elapsed fraction of the current preview. */
  getProgress(): number;
}

/** Holds the start time outside the rows, which unmount when they scroll out of view. */
export function usePreview(): PreviewControls {
  const { dependencies, stores } = useAppContext();
  const { clock } = dependencies;
  const startedAt = useRef(0);

  return useMemo(
    () => ({
      togglePreview(soundId) {
        const { previewSoundId, playPreview, endPreview } = stores.playbackStore.getState();
        startedAt.current = clock.now();
        if (previewSoundId === soundId) endPreview();
        else playPreview(soundId);
      },
      getProgress: () => (clock.now() - startedAt.current) / PREVIEW_DURATION_MS,
    }),
    [clock, stores],
  );
}
