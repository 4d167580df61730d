import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { OnScreenContext } from '@/hooks/onScreenContext';
import { useLayout } from '@/hooks/useLayout';
import { motion } from '@/theme';

import { BackdropModal } from './BackdropModal';
import { ModalContent } from './ModalContent';
import type { ModalControlProps } from './modalControlProps';
import { useAnnouncement } from './useAnnouncement';

export interface SheetFrameProps extends ModalControlProps {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/**
 * Keeps `children` mounted out of view, so that opening only starts a transition. They are not inside
 * react-native-modal, which would unmount them while closed. Each close resets their state.
 */
export const SheetFrame = memo(function SheetFrame({
  visible,
  onClose,
  onHidden,
  label,
  children,
}: SheetFrameProps): ReactElement {
  const { isTablet } = useLayout();
  const shouldSlide = !useReducedMotion() && !isTablet;
  // Deferred, so that neither the owner's screen nor the transition waits for them.
  const isPrerendered = useDeferredValue(true, false);
  const isActive = useDeferredValue(visible);
  // Unlike `visible`, this stays true during the exit animation.
  const [hasBackdrop, setHasBackdrop] = useState(false);
  const [closeCount, setCloseCount] = useState(0);
  useAnnouncement(visible ? label : null);

  // A field that is covered or out of view must not keep the keyboard.
  useEffect(() => {
    if (!visible) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [visible]);

  function handleHidden(): void {
    setHasBackdrop(false);
    startTransition(() => setCloseCount((count) => count + 1));
    onHidden?.();
  }

  return (
    <>
      {/* Mounted on opening, since Android's back button goes to the last mounted handler. */}
      {(isActive || hasBackdrop) && (
        <View style={styles.layer}>
          <BackdropModal
            coverScreen={false}
            isVisible={isActive}
            onBackdropPress={onClose}
            onBackButtonPress={onClose}
            onModalWillShow={() => setHasBackdrop(true)}
            onModalHide={handleHidden}
          />
        </View>
      )}
      <View
        role="dialog"
        aria-label={label}
        aria-modal={visible}
        aria-hidden={!visible && !hasBackdrop}
        inert={!isActive}
        onAccessibilityEscape={onClose}
        style={[styles.layer, !isActive && styles.inactive]}
      >
        <Animated.View
          // As a style, Reanimated would not pass it on in a form that a browser accepts.
          pointerEvents="box-none"
          style={[
            styles.content,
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
            <ModalContent
              key={closeCount}
              placement={isTablet ? 'center' : 'bottom'}
              isClosing={!visible && hasBackdrop}
            >
              {(isPrerendered || visible) && children}
            </ModalContent>
          </OnScreenContext>
        </Animated.View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // Clips the backdrop and the closed content, which extend below the window.
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  content: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});
