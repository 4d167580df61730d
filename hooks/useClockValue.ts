import { use, useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/utils/time';

import { useAppContext } from './appContext';
import { OnScreenContext } from './onScreenContext';

/**
 * Evaluates `selectValue` every second while on screen in the foreground, and renders only when its
 * result changes. The result must be coarse, such as a count of minutes, and never `now` itself.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  const { appState, clock } = useAppContext().dependencies;
  const isOnScreen = use(OnScreenContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let interval: ReturnType<typeof setInterval> | undefined;
      function handleAppState(isForeground: boolean): void {
        clearInterval(interval);
        if (!isForeground || !isOnScreen) return;
        interval = setInterval(onChange, SECOND_MS);
        onChange();
      }

      handleAppState(appState.isForeground());
      const unsubscribe = appState.subscribe(handleAppState);
      return () => {
        unsubscribe();
        clearInterval(interval);
      };
    },
    [appState, isOnScreen],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}
