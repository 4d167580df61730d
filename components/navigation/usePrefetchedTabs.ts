import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/appContext';

import { TABS } from './tabs';

const PREFETCH_DELAY_MS = 500;

/**
 * Mounts the tabs that are not in `mountedNames` one at a time, so that a first visit is as fast as
 * a later one. A change in playback restarts the delay, so that starting a sound has priority.
 */
export function usePrefetchedTabs(mountedNames: string[]): void {
  const router = useRouter();
  const { playbackStore } = useAppContext().stores;
  const nextHref = TABS.find(({ name }) => !mountedNames.includes(name))?.href;

  // Only while no other screen covers the tabs, since the router resolves a path from the top one.
  useFocusEffect(
    useCallback(() => {
      if (!nextHref) return undefined;
      const startDelay = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => router.prefetch(nextHref), PREFETCH_DELAY_MS);
      let timeout = startDelay();
      const unsubscribe = playbackStore.subscribe(() => {
        clearTimeout(timeout);
        timeout = startDelay();
      });
      return () => {
        unsubscribe();
        clearTimeout(timeout);
      };
    }, [nextHref, playbackStore, router]),
  );
}
