import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import { useEntitlement } from '@/hooks/useStores';
import { colors, spacing } from '@/theme';

import { PlanOffer } from './PlanOffer';

interface PlanCatalogProps {
  onRetry: () => void;
}

/** The store's products, or the reason why they are not shown yet. */
export function PlanCatalog({ onRetry }: PlanCatalogProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useEntitlement((state) => state.catalog);

  if (catalog.status === 'ready') {
    return (
      <>
        {catalog.products.map((product) => (
          <PlanOffer key={product.id} product={product} />
        ))}
      </>
    );
  }

  if (catalog.status === 'loading') {
    const label = t('subscription.plan.loading');
    return (
      <>
        <GlassCard accessible role="progressbar" aria-label={label} tone="dark" style={styles.card}>
          <ActivityIndicator aria-hidden color={colors.accentLight} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {label}
          </AppText>
        </GlassCard>
        <Button disabled label={t('subscription.subscribe')} onPress={() => undefined} />
      </>
    );
  }

  const isOffline = catalog.status === 'offline';
  return (
    <>
      <GlassCard tone="dark" style={styles.card}>
        <IconTile
          icon={isOffline ? 'cloud-off-outline' : 'store-alert-outline'}
          size={40}
          tint={colors.wake}
        />
        <AppText role="alert" variant="caption" style={styles.text}>
          {isOffline
            ? t('subscription.plan.offline')
            : (catalog.message ?? t('subscription.plan.unavailable'))}
        </AppText>
      </GlassCard>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 74, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
