import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { AppContext, type AppContextValue } from '@/hooks/appContext';
import { FONT_ASSETS } from '@/theme/fonts';

interface AppProviderProps {
  contextPromise: Promise<AppContextValue>;
  children: ReactNode;
}

/** Renders nothing until the stores and fonts have loaded, so no screen flashes an empty state. */
export function AppProvider({ contextPromise, children }: AppProviderProps): ReactElement | null {
  const [context, setContext] = useState<AppContextValue | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void contextPromise.then(setContext);
  }, [contextPromise]);

  // With a font error the app is still usable, in the system font.
  if (!context || (!areFontsLoaded && !fontError)) return null;
  return <AppContext value={context}>{children}</AppContext>;
}
