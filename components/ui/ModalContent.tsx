import { memo, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { OnScreenContext } from '@/hooks/onScreenContext';

interface ModalContentProps {
  placement: 'bottom' | 'center';
  isClosing: boolean;
  children: ReactNode;
}

/** Positions a modal's panel in the window, clear of the keyboard. */
export function ModalContent({ placement, isClosing, children }: ModalContentProps): ReactElement {
  const isOnScreen = use(OnScreenContext);
  return (
    // If it were flattened, `box-only` would reparent the native content as it starts to close.
    <View collapsable={false} style={[styles.layer, isClosing && styles.closing]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isOnScreen}
        style={[styles.layer, styles[placement]]}
      >
        <RetainedContent isClosing={isClosing}>{children}</RetainedContent>
      </KeyboardAvoidingView>
    </View>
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
  layer: { flex: 1, pointerEvents: 'box-none' },
  closing: { pointerEvents: 'box-only' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
