import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppContext } from '@/hooks/appContext';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { clearAllData } from '@/stores/clearAllData';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useAppContext();
  const { openDialog, dialogProps } = useConfirmedAction(clearData, t('settings.data.failed'));

  async function clearData(): Promise<boolean> {
    const isCleared = await clearAllData(stores);
    if (isCleared) stores.messageStore.getState().showInfo(t('settings.data.cleared'));
    return isCleared;
  }

  return (
    <>
      <ListGroup title={t('settings.data.title')}>
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('settings.data.clear')}
          subtitle={t('settings.data.clearCaption')}
          onPress={openDialog}
        />
      </ListGroup>
      <ConfirmDialog
        {...dialogProps}
        title={t('settings.data.confirmTitle')}
        message={t('settings.data.confirmMessage')}
        confirmLabel={t('settings.data.confirm')}
      />
    </>
  );
}
