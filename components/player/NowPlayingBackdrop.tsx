import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneBackdrop } from '@/components/scenes/SceneBackdrop';
import { useIsForeground } from '@/hooks/useIsForeground';
import { usePlayback } from '@/hooks/useStores';

import { getFirstSound } from './selectionDisplay';
import { useIsSounding } from './useIsSounding';

export function NowPlayingBackdrop({ isWaking }: { isWaking: boolean }): ReactElement {
  const family = usePlayback((state) => getFirstSound(state.selection).family);
  const isSounding = useIsSounding();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();

  return (
    <SceneBackdrop
      sceneId={isWaking ? 'dawn' : family}
      isAnimated={isSounding && isForeground && isFocused}
    />
  );
}
