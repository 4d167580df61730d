import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { useEntitlement } from '@/hooks/useStores';
import type { Product } from '@/services/billing/billing';
import { colors, spacing } from '@/theme';

interface PlanOfferProps {
  product: Product;
}

/** One product as the store describes it, with its Subscribe button and renewal terms. */
export function PlanOffer({ product }: PlanOfferProps): ReactElement {
  const { t } = useTranslation();
  const transactionStatus = useEntitlement((state) => state.transaction.status);
  const purchase = useEntitlement((state) => state.purchase);
  const pricing = {
    price: product.displayPrice,
    period: t(`subscription.period.${product.period.unit}`, { count: product.period.count }),
  };

  return (
    <View style={styles.offer}>
      <GlassCard tone="dark" highlightColor={colors.accentLight} style={styles.card}>
        <View style={styles.description}>
          <AppText variant="bodyStrong">{product.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('subscription.plan.renews')}
          </AppText>
        </View>
        <AppText variant="subheading">{t('subscription.plan.price', pricing)}</AppText>
      </GlassCard>
      <Button
        label={t('subscription.subscribe')}
        loading={transactionStatus === 'purchasing'}
        disabled={transactionStatus === 'restoring'}
        onPress={() => void purchase(product.id)}
      />
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('subscription.plan.renewalTerms', pricing)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  description: { flexShrink: 1, gap: spacing.xxs },
});
