import type { ReactElement } from 'react';

import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { useIsSounding } from '@/components/player/useIsSounding';
import { usePlayback } from '@/hooks/useStores';

/** Absent for an empty draft, where Play would bring the removed layer back. */
export function MixerPlayButton(): ReactElement | null {
  const isSounding = useIsSounding();
  const isDraftCleared = usePlayback((state) => state.isDraftCleared);
  return isDraftCleared && !isSounding ? null : <PlayPauseButton size={46} />;
}
