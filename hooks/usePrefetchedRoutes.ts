import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

const PREFETCH_INTERVAL_MS = 500;

/** Mounts `routes` one at a time after the first screen, so that a first visit is as fast as a later one. */
export function usePrefetchedRoutes(routes: readonly string[]): void {
  const router = useRouter();

  // Under another screen of the stack, a prefetch would target the stack instead of the tabs.
  useFocusEffect(
    useCallback(() => {
      const timeouts = routes.map((route, index) =>
        setTimeout(() => router.prefetch(route), (index + 1) * PREFETCH_INTERVAL_MS),
      );
      return () => timeouts.forEach(clearTimeout);
    }, [router, routes]),
  );
}
