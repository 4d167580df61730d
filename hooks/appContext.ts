import { createContext, use } from 'react';

import type { AppDependencies } from '@/services/dependencies';
import type { AppStores } from '@/stores/appStores';

export interface AppContextValue {
  dependencies: AppDependencies;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider');
  return value;
}
