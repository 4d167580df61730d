import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneBackdrop } from '@/components/scenes/SceneBackdrop';
import { useIsForeground } from '@/hooks/useIsForeground';
import { usePlayback } from '@/hooks/useStores';
import { isSounding } from '@/stores/playback/playbackState';

import { getFirstSound } from './selectionDisplay';

export function NowPlayingBackdrop({ isWaking }: { isWaking: boolean }): ReactElement {
  const family = usePlayback((state) => getFirstSound(state.selection).family);
  const isAudible = usePlayback(isSounding);
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();

  return (
    <SceneBackdrop
      sceneId={isWaking ? 'dawn' : family}
      isAnimated={isAudible && isForeground && isFocused}
    />
  );
}
