import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';

import { colors, motion } from '@/theme';

/** react-native-modal with the app's backdrop and timings. */
export function BackdropModal({
  onBackdropPress,
  children,
  ...modalProps
}: Partial<ModalProps>): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      animationInTiming={motion.enterMs}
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
      {...modalProps}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
