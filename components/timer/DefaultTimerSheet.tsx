import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ModalControlProps } from '@/components/ui/modalControlProps';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/useDraft';
import { usePreferences } from '@/hooks/useStores';

import { TimerEditor } from './TimerEditor';

/** Edits the timer that each new session starts with. */
export function DefaultTimerSheet({ visible, onClose }: ModalControlProps): ReactElement {
  const { t } = useTranslation();
  const updatePreferences = usePreferences((state) => state.update);
  const { draft, editDraft, closeDraft } = useDraft(
    usePreferences((state) => state.defaultTimer),
    onClose,
  );

  function saveDraft(): void {
    updatePreferences({ defaultTimer: draft });
    closeDraft();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeDraft}
      title={t('timer.defaultTitle')}
      footer={<Button label={t('common.save')} onPress={saveDraft} />}
    >
      <TimerEditor timer={draft} caption={t('timer.defaultCaption')} onChange={editDraft} />
    </Sheet>
  );
}
