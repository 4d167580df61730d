import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from './appContext';
import { useBlockedPlayback } from './useBlockedPlayback';

/** Opens the paywall on an expired launch or a blocked Play, and Now Playing from a wake notice. */
export function useAutomaticNavigation(): void {
  const { dependencies, stores } = useAppContext();
  const router = useRouter();

  useEffect(() => {
    const { entitlementStore, playbackStore } = stores;
    const isIdle = playbackStore.getState().session === null;
    if (isIdle && entitlementStore.getState().status === 'expired') router.navigate('/paywall');
  }, [router, stores]);

  useBlockedPlayback(() => router.navigate('/paywall'));

  useEffect(
    () =>
      dependencies.wakeNotice.onOpen(() => {
        if (router.canDismiss()) router.dismissAll();
        router.navigate('/');
      }),
    [dependencies, router],
  );
}
