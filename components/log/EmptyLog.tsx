import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyLog(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState
      icon="weather-night"
      title={t('log.empty.title')}
      message={t('log.empty.message')}
      action={
        <Button
          variant="secondary"
          label={t('log.empty.action')}
          onPress={() => router.navigate('/library')}
        />
      }
      style={styles.centered}
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 0 },
});
