import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { motion } from '@/theme';

import { BackdropModal } from './BackdropModal';
import { ModalContent, useShouldSlide, type ModalPlacement } from './ModalContent';

export interface ModalControlProps {
  visible: boolean;
  /** Requests closing: the backdrop, Android's back button, a swipe or a Close control. */
  onClose: () => void;
  /** Called after the exit animation. iOS cannot present another modal before that. */
  onHidden?: () => void;
}

export interface ModalFrameProps extends ModalControlProps {
  /** The accessible name. */
  label: string;
  placement: ModalPlacement;
  /** Defaults to `onClose`. */
  onBackdropPress?: () => void;
  children: ReactNode;
}

/** A native modal for a sheet or a dialog. `children` mount only while it is open. */
export function ModalFrame({
  visible,
  onClose,
  onHidden,
  label,
  placement,
  onBackdropPress = onClose,
  children,
}: ModalFrameProps): ReactElement {
  const shouldSlide = useShouldSlide(placement);
  return (
    <BackdropModal
      aria-label={label}
      isVisible={visible}
      onBackdropPress={onBackdropPress}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={onHidden}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={shouldSlide ? motion.enterMs : motion.fastMs}
    >
      {/* A native modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.gestureRoot}>
        <ModalContent placement={placement} isClosing={!visible}>
          {children}
        </ModalContent>
      </GestureHandlerRootView>
    </BackdropModal>
  );
}

const styles = StyleSheet.create({
  gestureRoot: { flex: 1, pointerEvents: 'box-none' },
});
