import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useSessionLog } from '@/hooks/useStores';
import { spacing } from '@/theme';

export function ClearLogButton(): ReactElement {
  const { t } = useTranslation();
  const hasEndedEntry = useSessionLog(({ entries }) =>
    entries.some(({ endedAt }) => endedAt !== null),
  );
  const clearLog = useSessionLog((state) => state.clear);
  const { openDialog, dialogProps } = useConfirmedAction(clearLog, t('log.clear.failed'));

  return (
    <>
      {hasEndedEntry && (
        <Button
          variant="destructive"
          label={t('log.clear.action')}
          onPress={openDialog}
          style={styles.button}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('log.clear.title')}
        message={t('log.clear.message')}
        confirmLabel={t('log.clear.confirm')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
