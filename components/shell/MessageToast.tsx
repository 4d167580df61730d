import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { useMessages } from '@/hooks/useStores';
import { spacing } from '@/theme';
import { SECOND_MS } from '@/utils/time';

const INFO_DURATION_MS = 4 * SECOND_MS;

/** Shows the oldest message. An error stays until it is dismissed, since its reader may be asleep. */
export function MessageToast(): ReactElement | null {
  const message = useMessages((state) => state.messages[0]);
  const dismiss = useMessages((state) => state.dismiss);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message?.tone !== 'info') return;
    const timeout = setTimeout(() => dismiss(message), INFO_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dismiss, message]);

  if (!message) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <Toast
        key={message.text}
        message={message.text}
        tone={message.tone}
        onDismiss={() => dismiss(message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
