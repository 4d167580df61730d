import { useState } from 'react';

interface Draft<Value> {
  draft: Value;
  editDraft: (value: Value) => void;
  /** Discards the edits and calls `onClose`. */
  closeDraft: () => void;
}

/** An editable copy that follows `savedValue` until the first edit. */
export function useDraft<Value>(savedValue: Value, onClose: () => void): Draft<Value> {
  const [editedValue, setEditedValue] = useState<Value | null>(null);
  return {
    draft: editedValue ?? savedValue,
    editDraft: setEditedValue,
    closeDraft() {
      setEditedValue(null);
      onClose();
    },
  };
}
