import type { ModalControlProps } from './modalControlProps';
import { useHostedSheet } from './SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetProps = ModalControlProps & SheetPanelProps;

/** A bottom sheet on phones and a centered panel on tablets. `children` mount while it is closed. */
export function Sheet({ visible, onHidden, ...panelProps }: SheetProps): null {
  useHostedSheet({
    visible,
    onClose: panelProps.onClose,
    onHidden,
    label: panelProps.title,
    children: <SheetPanel {...panelProps} />,
  });
  return null;
}
