import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { InlineNote } from '@/components/ui/InlineNote';
import { useEntitlement } from '@/hooks/useStores';
import { radii, spacing } from '@/theme';

import { PaywallLinks } from './PaywallLinks';
import { PlanCatalog } from './PlanCatalog';
import { describeTransactionOutcome } from './transactionOutcome';

interface PurchasePanelProps {
  onRetry: () => void;
  onDone: () => void;
}

export function PurchasePanel({ onRetry, onDone }: PurchasePanelProps): ReactElement {
  const { t } = useTranslation();
  const isSubscribed = useEntitlement((state) => state.status === 'active');
  const transaction = useEntitlement((state) => state.transaction);
  const hasWriteError = useEntitlement((state) => state.hasWriteError);
  const restore = useEntitlement((state) => state.restore);
  const outcome = describeTransactionOutcome(transaction);

  return (
    <View style={styles.panel}>
      {(outcome || hasWriteError) && (
        <GlassCard aria-live="polite" tone="dark" padding={spacing.md} style={styles.notes}>
          {outcome && <InlineNote {...outcome} />}
          {hasWriteError && <InlineNote tone="warning" text={t('subscription.writeFailed')} />}
        </GlassCard>
      )}
      {isSubscribed ? (
        <Button label={t('common.done')} onPress={onDone} />
      ) : (
        <PlanCatalog onRetry={onRetry} />
      )}
      <View>
        {!isSubscribed && (
          <Button
            variant="text"
            label={t('subscription.restore')}
            loading={transaction.status === 'restoring'}
            disabled={transaction.status === 'purchasing'}
            onPress={() => void restore()}
          />
        )}
        <PaywallLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  notes: { gap: spacing.sm, borderRadius: radii.field },
});
