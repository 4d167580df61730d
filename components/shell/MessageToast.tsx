import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMessages } from '@/hooks/useStores';
import { spacing } from '@/theme';
import { SECOND_MS } from '@/utils/time';

import { useVisibleMessage } from './useVisibleMessage';

const INFO_DURATION_MS = 4 * SECOND_MS;

export function MessageToast(): ReactElement | null {
  const hasMessages = useMessages((state) => state.messages.length > 0);
  return hasMessages ? <VisibleToast /> : null;
}

/** Information times out while it is in view. An error stays, since its reader may be asleep. */
function VisibleToast(): ReactElement | null {
  const message = useVisibleMessage();
  const isForeground = useIsForeground();
  const dismiss = useMessages((state) => state.dismiss);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message?.tone !== 'info' || !isForeground) return;
    const timeout = setTimeout(() => dismiss(message), INFO_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dismiss, isForeground, message]);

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
