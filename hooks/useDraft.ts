import { useState } from 'react';

interface Draft<Value> {
  draft: Value;
  editDraft: (value: Value) => void;
  discardDraft: () => void;
}

/** An editable copy that follows `savedValue` until the first edit. */
export function useDraft<Value>(savedValue: Value): Draft<Value> {
  const [editedValue, setEditedValue] = useState<Value | null>(null);
  return {
    draft: editedValue ?? savedValue,
    editDraft: setEditedValue,
    discardDraft: () => setEditedValue(null),
  };
}
