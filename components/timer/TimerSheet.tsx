import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ModalControlProps } from '@/components/ui/modalControlProps';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/useDraft';
import { usePlayback } from '@/hooks/useStores';

import { SessionTimerEditor } from './SessionTimerEditor';
import { useActiveTimer } from './useActiveTimer';

/** Edits the timer of the open session, or else of the next one. */
export function TimerSheet({ visible, onClose }: ModalControlProps): ReactElement {
  const { t } = useTranslation();
  const saveTimer = usePlayback((state) => state.saveTimer);
  const { draft, editDraft, closeDraft } = useDraft(useActiveTimer(), onClose);

  function saveDraft(): void {
    saveTimer(draft);
    closeDraft();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeDraft}
      title={t('timer.title')}
      footer={<Button label={t('common.save')} onPress={saveDraft} />}
    >
      <SessionTimerEditor timer={draft} onChange={editDraft} />
    </Sheet>
  );
}
