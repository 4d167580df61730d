import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/theme';

import { useManageSubscription } from './useManageSubscription';

export function PaywallLinks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openManagePage = useManageSubscription();
  const links = [
    { label: t('subscription.terms'), onPress: () => router.navigate('/terms') },
    { label: t('subscription.privacy'), onPress: () => router.navigate('/privacy') },
    { label: t('subscription.manage'), onPress: openManagePage },
  ];

  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <AppPressable
          key={label}
          role="link"
          aria-label={label}
          onPress={onPress}
          style={styles.link}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
