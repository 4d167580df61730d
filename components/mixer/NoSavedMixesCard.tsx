import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import { useMixes } from '@/hooks/useStores';
import { spacing } from '@/theme';

/** Stands in for the saved mixes when there are none, or when they could not be read. */
export function NoSavedMixesCard(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useMixes((state) => state.isLoaded);
  const load = useMixes((state) => state.load);

  if (!isLoaded) {
    return (
      <GlassCard padding={0} style={styles.card}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('mixer.saved.loadFailed')}
          message={t('mixer.saved.loadFailedMessage')}
          action={<Button variant="secondary" label={t('common.retry')} onPress={load} />}
        />
      </GlassCard>
    );
  }
  return (
    <GlassCard style={[styles.card, styles.row]}>
      <IconTile icon="bookmark-outline" />
      <AppText color="textSecondary" style={styles.text}>
        {t('mixer.saved.empty')}
      </AppText>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
