import { useState } from 'react';

interface ConfirmedAction {
  openDialog(): void;
  dialogProps: {
    visible: boolean;
    loading: boolean;
    error: string | null;
    onConfirm(): void;
    onClose(): void;
  };
}

/** The dialog closes if `action` resolves to true, and otherwise shows `failureMessage`. */
export function useConfirmedAction(
  action: () => Promise<boolean>,
  failureMessage: string,
): ConfirmedAction {
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function runAction(): Promise<void> {
    setStatus('running');
    const hasSucceeded = await action();
    setStatus(hasSucceeded ? 'idle' : 'failed');
    if (hasSucceeded) setIsOpen(false);
  }

  return {
    openDialog() {
      if (status === 'failed') setStatus('idle');
      setIsOpen(true);
    },
    dialogProps: {
      visible: isOpen,
      loading: status === 'running',
      error: status === 'failed' ? failureMessage : null,
      onConfirm: () => void runAction(),
      onClose: () => setIsOpen(false),
    },
  };
}
