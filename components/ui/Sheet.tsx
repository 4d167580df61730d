import type { ReactElement } from 'react';

import { useLayout } from '@/hooks/useLayout';

import { ModalFrame, type ModalControlProps } from './ModalFrame';
import { PrerenderedModalFrame } from './PrerenderedModalFrame';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends ModalControlProps, SheetPanelProps {
  /** See `PrerenderedModalFrame`. Otherwise `children` mount only while the sheet is open. */
  prerendered?: boolean;
}

/** A bottom sheet on phones and a centered panel on tablets. */
export function Sheet({ visible, onHidden, prerendered, ...panelProps }: SheetProps): ReactElement {
  const { isTablet } = useLayout();
  const Frame = prerendered ? PrerenderedModalFrame : ModalFrame;
  return (
    <Frame
      visible={visible}
      onClose={panelProps.onClose}
      onHidden={onHidden}
      label={panelProps.title}
      placement={isTablet ? 'center' : 'bottom'}
    >
      <SheetPanel {...panelProps} />
    </Frame>
  );
}
