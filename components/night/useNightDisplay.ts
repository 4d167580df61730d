import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/hooks/appContext';
import { useMessages, usePreferences } from '@/hooks/useStores';

/**
 * Dims the display while the screen is focused and the app is in the foreground. Returns a failure
 * to show in the screen's dim text, since a toast would light up the room.
 */
export function useNightDisplay(): string | null {
  const { t } = useTranslation();
  const { appState, display } = useAppContext().dependencies;
  const keepsAwake = usePreferences((state) => state.keepsNightScreenAwake);
  const showError = useMessages((state) => state.showError);
  const [failureText, setFailureText] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isApplied = false;

      function applyNightDisplay(): void {
        display.dim().catch(() => setFailureText(t('night.dimFailed')));
        if (!keepsAwake) return;
        display.setKeepAwake(true).catch(() => setFailureText(t('night.keepAwakeFailed')));
      }

      function restoreDisplay(): void {
        display.restoreBrightness().catch(() => showError(t('night.restoreFailed')));
        if (!keepsAwake) return;
        display.setKeepAwake(false).catch(() => showError(t('night.releaseFailed')));
      }

      function updateDisplay(shouldApply: boolean): void {
        if (shouldApply === isApplied) return;
        isApplied = shouldApply;
        if (shouldApply) applyNightDisplay();
        else restoreDisplay();
      }

      // A listener runs at once; a render might not happen before the app is suspended.
      const unsubscribe = appState.subscribe(updateDisplay);
      updateDisplay(appState.isForeground());
      return () => {
        unsubscribe();
        updateDisplay(false);
      };
    }, [appState, display, keepsAwake, showError, t]),
  );

  return failureText;
}
