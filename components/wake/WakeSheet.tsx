import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ModalControlProps } from '@/components/ui/modalControlProps';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { useDraft } from '@/hooks/useDraft';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePreferences, useWake } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { PermissionDeniedNote } from './PermissionDeniedNote';
import { WakeEditor } from './WakeEditor';
import { WakeNotices } from './WakeNotices';

export function WakeSheet({ visible, onClose }: ModalControlProps): ReactElement {
  const { t } = useTranslation();
  const savedWake = usePreferences((state) => state.wake);
  const defaultStyle = usePreferences((state) => state.defaultWakeStyle);
  const isBackstopSupported = useWake((state) => state.isBackstopSupported);
  const requestBackstopPermission = useWake((state) => state.requestBackstopPermission);
  const saveWake = useWake((state) => state.saveWake);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  // With large text, the notices and the denial together would push Save off a small screen.
  const areNoticesPinned = !(useHasLargeText() && isPermissionDenied);
  const { draft, editDraft, closeDraft } = useDraft(
    savedWake.enabled ? savedWake : { ...savedWake, style: defaultStyle },
    onClose,
  );
  const wake = {
    ...draft,
    backstopEnabled: draft.backstopEnabled && isBackstopSupported && !isPermissionDenied,
  };

  async function changeBackstop(backstopEnabled: boolean): Promise<void> {
    editDraft({ ...wake, backstopEnabled, enabled: true });
    setIsPermissionDenied(false);
    if (backstopEnabled) setIsPermissionDenied(!(await requestBackstopPermission()));
  }

  function closeSheet(): void {
    setIsPermissionDenied(false);
    closeDraft();
  }

  function saveDraft(): void {
    // Not awaited: it can wait on a system prompt, and it reports its own errors.
    void saveWake(wake);
    closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('wake.title')}
      trailing={
        <Toggle
          label={t('wake.title')}
          value={wake.enabled}
          onChange={(enabled) => editDraft({ ...wake, enabled })}
        />
      }
      footer={
        <>
          {areNoticesPinned && <WakeNotices wake={wake} />}
          {isPermissionDenied && <PermissionDeniedNote />}
          <Button label={t('common.save')} onPress={saveDraft} />
        </>
      }
    >
      <WakeEditor
        wake={wake}
        onChange={editDraft}
        onBackstopChange={(isEnabled) => void changeBackstop(isEnabled)}
      />
      {!areNoticesPinned && (
        <View style={styles.notices}>
          <WakeNotices wake={wake} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingTop: spacing.md },
});
