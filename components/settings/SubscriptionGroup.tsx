import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { describeTransactionOutcome } from '@/components/subscription/transactionOutcome';
import { useManageSubscription } from '@/components/subscription/useManageSubscription';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppContext } from '@/hooks/appContext';
import { useEntitlement } from '@/hooks/useStores';
import { isTransactionInProgress } from '@/stores/entitlementState';
import { colors } from '@/theme';

import { SubscriptionStatus } from './SubscriptionStatus';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore, messageStore } = useAppContext().stores;
  const transaction = useEntitlement((state) => state.transaction);
  const openManagePage = useManageSubscription();

  async function restorePurchases(): Promise<void> {
    const { restore, clearTransactionOutcome } = entitlementStore.getState();
    await restore();
    const outcome = describeTransactionOutcome(entitlementStore.getState().transaction);
    clearTransactionOutcome();
    if (!outcome) return;

    const { showError, showInfo } = messageStore.getState();
    if (outcome.tone === 'error') showError(outcome.text);
    else showInfo(outcome.text);
  }

  return (
    <ListGroup title={t('settings.subscription.title')}>
      <SubscriptionStatus />
      <ListRow
        icon="restore"
        title={t('subscription.restore')}
        showChevron={false}
        disabled={isTransactionInProgress(transaction)}
        trailing={
          transaction.status === 'restoring' && (
            <ActivityIndicator aria-hidden color={colors.text} />
          )
        }
        onPress={() => void restorePurchases()}
      />
      <ListRow icon="open-in-new" title={t('subscription.manage')} onPress={openManagePage} />
    </ListGroup>
  );
}
