import type { ReactElement, ReactNode } from 'react';

import { motion } from '@/theme';

import { BackdropModal } from './BackdropModal';
import { ModalContent } from './ModalContent';
import type { ModalControlProps } from './modalControlProps';

interface DialogFrameProps extends ModalControlProps {
  /** The accessible name. */
  label: string;
  /** Defaults to `onClose`. */
  onBackdropPress?: () => void;
  children: ReactNode;
}

/** A native modal that fades in. `children` mount only while it is open. */
export function DialogFrame({
  visible,
  onClose,
  onHidden,
  label,
  onBackdropPress = onClose,
  children,
}: DialogFrameProps): ReactElement {
  return (
    <BackdropModal
      aria-label={label}
      isVisible={visible}
      onBackdropPress={onBackdropPress}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={onHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={motion.fastMs}
    >
      <ModalContent placement="center" isClosing={!visible}>
        {children}
      </ModalContent>
    </BackdropModal>
  );
}
