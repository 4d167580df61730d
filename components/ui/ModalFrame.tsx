import { memo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, motion } from '@/theme';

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
  placement: 'bottom' | 'center';
  /** Defaults to `onClose`. */
  onBackdropPress?: () => void;
  /** Pass false to cover only the parent view, without a native modal. */
  coverScreen?: boolean;
  children: ReactNode;
}

/** The backdrop, transitions and keyboard avoidance that sheets and dialogs share. */
export function ModalFrame({
  visible,
  onClose,
  onHidden,
  label,
  placement,
  onBackdropPress = onClose,
  coverScreen = true,
  children,
}: ModalFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const shouldSlide = placement === 'bottom' && !isMotionReduced;
  return (
    <Modal
      aria-label={label}
      // A native modal has these semantics by itself.
      {...(!coverScreen && { role: 'dialog', 'aria-modal': true })}
      coverScreen={coverScreen}
      isVisible={visible}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={() => onHidden?.()}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={shouldSlide ? motion.enterMs : motion.fastMs}
      animationOutTiming={motion.exitMs}
      backdropTransitionInTiming={motion.enterMs}
      backdropTransitionOutTiming={motion.exitMs}
      // The default backdrop is an unnamed focusable control for assistive technology.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onBackdropPress}
          style={styles.backdrop}
        />
      }
      deviceWidth={width}
      // Android's window height can exclude the system bars, which the backdrop must also cover.
      deviceHeight={height * 2}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* A native modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.layer, !visible && styles.closing]}>
        <KeyboardAvoidingView behavior="padding" style={[styles.layer, styles[placement]]}>
          <RetainedContent isClosing={!visible}>{children}</RetainedContent>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Keeps the last open content during the exit animation, when its data may already be gone. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isClosing: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isClosing,
);

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  closing: { pointerEvents: 'box-only' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
