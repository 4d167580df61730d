import { useCallback, useEffect } from 'react';

import { useAppContext } from '@/hooks/appContext';

/**
 * Queries the status and the products on mount, and discards the last transaction's outcome on
 * unmount. Returns a function that repeats the query.
 */
export function useStoreQuery(): () => void {
  const { entitlementStore } = useAppContext().stores;

  const queryStore = useCallback(() => {
    const { loadProducts, refresh } = entitlementStore.getState();
    void refresh();
    void loadProducts();
  }, [entitlementStore]);

  useEffect(() => {
    queryStore();
    return () => entitlementStore.getState().clearTransactionOutcome();
  }, [entitlementStore, queryStore]);

  return queryStore;
}
