import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SOUNDS } from '@/data/soundCatalog';
import { useLayout } from '@/hooks/useLayout';
import { useEntitlement } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { useSubscriptionStage } from './useSubscriptionStage';

const BENEFITS = [
  { name: 'sounds', icon: 'waveform' },
  { name: 'tools', icon: 'weather-sunset-up' },
  { name: 'offline', icon: 'airplane' },
] as const;

/** The subscription status, the headline and the benefits. */
export function PaywallPitch(): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  const stage = useSubscriptionStage();
  const trialDaysLeft = useEntitlement((state) => state.trialDaysLeft);

  return (
    <View style={isCompactHeight ? styles.compactPitch : styles.pitch}>
      <View style={styles.group}>
        <AppText variant="overline" color={stage === 'active' ? 'success' : 'accentLight'}>
          {t(`subscription.overline.${stage}`, { count: trialDaysLeft })}
        </AppText>
        <AppText role="heading" variant={isCompactHeight ? 'title' : 'hero'} style={styles.text}>
          {t(`subscription.headline.${stage}`)}
        </AppText>
        <AppText
          variant={isCompactHeight ? 'caption' : 'body'}
          color="textSecondary"
          style={styles.text}
        >
          {t(`subscription.detail.${stage}`)}
        </AppText>
      </View>
      <View style={styles.group}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <IconTile icon={icon} size={isCompactHeight ? 28 : 36} />
            <AppText variant={isCompactHeight ? 'caption' : 'body'} style={styles.benefitText}>
              {t(`subscription.benefits.${name}`, { count: SOUNDS.length })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.xl },
  compactPitch: { gap: spacing.lg },
  group: { gap: spacing.sm },
  text: { maxWidth: 380 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
