import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './appContext';

/** Calls `onBlocked` each time that a missing subscription blocks a sound. */
export function useBlockedPlayback(onBlocked: () => void): void {
  const { playbackStore } = useAppContext().stores;
  const handleBlocked = useEffectEvent(onBlocked);

  useEffect(
    () =>
      playbackStore.subscribe(({ blockedCount }, previous) => {
        if (blockedCount > previous.blockedCount) handleBlocked();
      }),
    [playbackStore],
  );
}
