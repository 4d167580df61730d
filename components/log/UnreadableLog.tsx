import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSessionLog } from '@/hooks/useStores';

export function UnreadableLog(): ReactElement {
  const { t } = useTranslation();
  const refresh = useSessionLog((state) => state.refresh);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="database-alert-outline"
        title={t('log.unreadable.title')}
        message={t('log.unreadable.message')}
        action={<Button label={t('common.retry')} onPress={() => void refresh()} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
