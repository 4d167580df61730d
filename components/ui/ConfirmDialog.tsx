import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from './Dialog';

type ConfirmDialogProps = Omit<DialogProps, 'children' | 'confirmDisabled'> & { message: string };

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  destructive = true,
  icon = 'trash-can-outline',
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return <Dialog destructive={destructive} icon={icon} {...dialogProps} />;
}
