import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineNote } from '@/components/ui/InlineNote';
import { spacing } from '@/theme';

export function PermissionDeniedNote(): ReactElement {
  const { t } = useTranslation();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  async function openSystemSettings(): Promise<void> {
    try {
      await Linking.openSettings();
    } catch {
      setHasOpenFailed(true);
    }
  }

  return (
    <View style={styles.denial}>
      <InlineNote tone="error" text={t('messages.backstop.permissionDenied')} />
      {hasOpenFailed ? (
        <InlineNote text={t('wake.backstop.openSettingsFailed')} />
      ) : (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('wake.backstop.openSettings')}
          onPress={() => void openSystemSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  denial: { gap: spacing.md },
});
