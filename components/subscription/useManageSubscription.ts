import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useEntitlement, useMessages } from '@/hooks/useStores';

/** Returns a function that opens the store's subscription page, or shows why it cannot. */
export function useManageSubscription(): () => void {
  const { t } = useTranslation();
  const url = useEntitlement((state) => state.manageSubscriptionUrl);
  const showError = useMessages((state) => state.showError);

  return () => {
    Linking.openURL(url).catch(() => showError(t('subscription.manageFailed')));
  };
}
