import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSubscriptionStage } from '@/components/subscription/useSubscriptionStage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { InlineNote } from '@/components/ui/InlineNote';
import { useEntitlement } from '@/hooks/useStores';
import { colors, spacing } from '@/theme';

const STAGE_ICONS = {
  trial: { icon: 'gift-outline', tint: colors.accentLight },
  trialEnded: { icon: 'lock-outline', tint: colors.wake },
  lapsed: { icon: 'lock-outline', tint: colors.wake },
  active: { icon: 'check-decagram', tint: colors.success },
  unknown: { icon: 'help-circle-outline', tint: colors.accentLight },
} as const;

export function SubscriptionStatus(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const stage = useSubscriptionStage();
  const trialDaysLeft = useEntitlement((state) => state.trialDaysLeft);
  const storeCheck = useEntitlement((state) => state.storeCheck);
  const hasWriteError = useEntitlement((state) => state.hasWriteError);

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <IconTile {...STAGE_ICONS[stage]} size={36} />
        <View style={styles.text}>
          <AppText variant="subheading">{t(`settings.subscription.status.${stage}`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`settings.subscription.caption.${stage}`, { count: trialDaysLeft })}
          </AppText>
        </View>
        {storeCheck === 'checking' && (
          <ActivityIndicator
            aria-label={t('settings.subscription.checking')}
            color={colors.accentLight}
          />
        )}
      </View>
      {storeCheck === 'failed' && stage !== 'trial' && (
        <InlineNote text={t('settings.subscription.checkFailed')} />
      )}
      {hasWriteError && <InlineNote tone="warning" text={t('subscription.writeFailed')} />}
      {stage !== 'active' && (
        <Button label={t('subscription.subscribe')} onPress={() => router.navigate('/paywall')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
