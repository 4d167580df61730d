import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/scenes/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <View style={styles.footer}>
      <BrandMark size={48} />
      <AppText variant="overline">{t('common.appName')}</AppText>
      {version ? (
        <AppText variant="caption" color="textSecondary">
          {t('settings.about.version', { version })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxl },
});
