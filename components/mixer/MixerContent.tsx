import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SoundPickerSheet } from '@/components/library/SoundPickerSheet';
import type { NamedMix } from '@/domain/mix';
import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';

import { DraftArtwork } from './DraftArtwork';
import { DraftEditor } from './DraftEditor';
import { MixList } from './MixList';
import { MixMenu } from './MixMenu';
import { SavedMixDialogs } from './SavedMixDialogs';
import { SaveMixDialog } from './SaveMixDialog';

/** The modals are outside the lists, which would take their first tap to dismiss the keyboard. */
export function MixerContent(): ReactElement {
  const { hasRail, isTablet } = useLayout();
  const [draftModal, setDraftModal] = useState<'picker' | 'save' | null>(null);
  const [mixModal, setMixModal] = useState<'menu' | 'rename' | 'delete' | null>(null);
  // Outlives the menu, because its dialogs open after it has closed.
  const [menuMix, setMenuMix] = useState<NamedMix | null>(null);
  // Deferred, so that the menu does not wait for the dialogs to mount.
  const dialogMix = useDeferredValue(menuMix);

  const closeDraftModal = useCallback(() => setDraftModal(null), []);
  const closeMixModal = useCallback(() => setMixModal(null), []);
  const openMixMenu = useCallback((mix: NamedMix) => {
    setMenuMix(mix);
    setMixModal('menu');
  }, []);
  const draftEditor = useMemo(
    () => (
      <DraftEditor
        onAddLayer={() => setDraftModal('picker')}
        onSave={() => setDraftModal('save')}
      />
    ),
    [],
  );

  return (
    <>
      {hasRail ? (
        <View style={[styles.fill, styles.row]}>
          <View style={styles.draftPane}>
            <ScrollView indicatorStyle="white" contentContainerStyle={styles.draftContent}>
              {isTablet && <DraftArtwork />}
              {draftEditor}
            </ScrollView>
          </View>
          <View style={styles.fill}>
            <MixList onOpenMenu={openMixMenu} />
          </View>
        </View>
      ) : (
        <MixList header={draftEditor} onOpenMenu={openMixMenu} />
      )}
      <SoundPickerSheet visible={draftModal === 'picker'} onClose={closeDraftModal} />
      <SaveMixDialog visible={draftModal === 'save'} onClose={closeDraftModal} />
      <MixMenu
        visible={mixModal === 'menu'}
        mix={menuMix}
        onRename={() => setMixModal('rename')}
        onDelete={() => setMixModal('delete')}
        onClose={closeMixModal}
      />
      {dialogMix && (
        <SavedMixDialogs
          mix={dialogMix}
          openDialog={mixModal === 'menu' ? null : mixModal}
          onClose={closeMixModal}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  draftPane: { width: '48%', maxWidth: 460 },
  draftContent: { flexGrow: 1, paddingLeft: sizes.screenPadding, paddingBottom: spacing.xl },
});
