import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { OnScreenContext } from '@/hooks/onScreenContext';
import { motion } from '@/theme';

import { BackdropModal } from './BackdropModal';
import { ModalContent, useShouldSlide } from './ModalContent';
import type { ModalFrameProps } from './ModalFrame';
import { useAnnouncement } from './useAnnouncement';

/**
 * A modal whose content stays mounted out of view, so that opening it only starts a transition.
 * react-native-modal unmounts its children while closed, so the content lies above it instead.
 * The content starts afresh after each close.
 *
 * The parent must fill the window, and hide its other children from assistive technology.
 */
export function PrerenderedModalFrame({
  visible,
  onClose,
  onHidden,
  label,
  placement,
  onBackdropPress = onClose,
  children,
}: ModalFrameProps): ReactElement {
  const shouldSlide = useShouldSlide(placement);
  // Deferred, so that neither the launch nor the transition's first frame waits for them.
  const isPrerendered = useDeferredValue(true, false);
  const isActive = useDeferredValue(visible);
  // Unlike `visible`, this stays true during the exit animation.
  const [hasBackdrop, setHasBackdrop] = useState(false);
  const [closeCount, setCloseCount] = useState(0);
  useAnnouncement(visible ? label : null);

  function handleHidden(): void {
    setHasBackdrop(false);
    setCloseCount((count) => count + 1);
    onHidden?.();
  }

  return (
    <>
      {/* Android asks the last mounted handler first about its back button. */}
      {(isActive || hasBackdrop) && (
        <BackdropModal
          coverScreen={false}
          isVisible={isActive}
          onBackdropPress={onBackdropPress}
          onBackButtonPress={onClose}
          onModalWillShow={() => setHasBackdrop(true)}
          onModalHide={handleHidden}
        />
      )}
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal={visible}
        aria-hidden={!visible && !hasBackdrop}
        inert={!isActive}
        onAccessibilityEscape={onClose}
        style={[
          styles.layer,
          !visible && styles.closed,
          shouldSlide
            ? { transform: [{ translateY: visible ? '0%' : '100%' }] }
            : { opacity: visible ? 1 : 0 },
          {
            transitionProperty: ['transform', 'opacity'],
            transitionDuration: visible ? motion.enterMs : motion.exitMs,
          },
        ]}
      >
        <OnScreenContext value={isActive}>
          <ModalContent key={closeCount} placement={placement} isClosing={!visible && hasBackdrop}>
            {(isPrerendered || visible) && children}
          </ModalContent>
        </OnScreenContext>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  // react-native-modal's container has zIndex 2.
  layer: { ...StyleSheet.absoluteFill, zIndex: 3, pointerEvents: 'box-none' },
  closed: { pointerEvents: 'none' },
});
