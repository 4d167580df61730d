import type { ReactElement } from 'react';

import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { usePlayback } from '@/hooks/useStores';
import { isSounding } from '@/stores/playback/playbackState';

/** Absent for an empty draft, where Play would bring the removed layer back. */
export function MixerPlayButton(): ReactElement | null {
  const isHidden = usePlayback((state) => state.isDraftCleared && !isSounding(state));
  return isHidden ? null : <PlayPauseButton size={46} />;
}
