import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import {
  getMixNameLength,
  MAX_MIX_NAME_LENGTH,
  type MixNameError,
  type SavedMix,
} from '@/domain/mix';
import type { SaveMixResult } from '@/stores/mixesStore';

interface Rejection {
  name: string;
  error: MixNameError | 'storage';
}

interface MixNameDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Fills the field until the user types. */
  defaultName: string;
  /** The dialog closes if the mix is saved, and otherwise shows the error. */
  onSubmit: (name: string) => Promise<SaveMixResult>;
  onSaved: (mix: SavedMix) => void;
  onClose: () => void;
  onHidden?: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

export function MixNameDialog({
  defaultName,
  onSubmit,
  onSaved,
  onClose,
  onHidden,
  children,
  ...dialogProps
}: MixNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const name = typedName ?? defaultName;
  const error = rejection?.name === name ? rejection.error : null;
  const maxLength = MAX_MIX_NAME_LENGTH;
  const errorText = error && t(`mixer.name.errors.${error}`, { maxLength });

  function resetDialog(): void {
    setTypedName(null);
    setRejection(null);
    onHidden?.();
  }

  async function submitName(): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    const result = await onSubmit(name);
    setIsSaving(false);
    if (result.status === 'rejected') {
      setRejection({ name, error: result.error });
      return;
    }
    onClose();
    onSaved(result.mix);
  }

  return (
    <Dialog
      {...dialogProps}
      error={error === 'storage' ? errorText : null}
      loading={isSaving}
      onConfirm={submitName}
      onClose={onClose}
      // A stray tap must not discard typed text.
      onBackdropPress={name === defaultName ? onClose : Keyboard.dismiss}
      onHidden={resetDialog}
    >
      {children}
      <TextField
        label={t('mixer.name.label')}
        placeholder={t('mixer.name.placeholder')}
        hint={t('mixer.name.length', { length: getMixNameLength(name), maxLength })}
        error={error === 'storage' ? null : errorText}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
      />
    </Dialog>
  );
}
