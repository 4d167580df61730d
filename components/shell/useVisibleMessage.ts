import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useBegunWake } from '@/components/wake/useBegunWake';
import { useMessages, usePlayback } from '@/hooks/useStores';
import type { Message } from '@/stores/messageStore';

/** A layer leaves `failedSoundIds` when it is retried or removed, which makes its error obsolete. */
function useCurrentMessages(): Message[] {
  const messages = useMessages((state) => state.messages);
  const dismiss = useMessages((state) => state.dismiss);
  const failedSoundIds = usePlayback((state) => state.failedSoundIds);
  const obsoleteMessage = messages.find(
    ({ failedSoundId }) => failedSoundId && !failedSoundIds.includes(failedSoundId),
  );

  useEffect(() => {
    if (obsoleteMessage) dismiss(obsoleteMessage);
  }, [dismiss, obsoleteMessage]);

  return messages.filter((message) => message !== obsoleteMessage);
}

/** The oldest message that suits the current screen. The others stay queued. */
export function useVisibleMessage(): Message | undefined {
  const pathname = usePathname();
  const messages = useCurrentMessages();
  const hasUninterruptedSession = usePlayback(({ session }) => session?.isInterrupted === false);
  const hasWakeBegun = useBegunWake() !== null;

  // A toast would light up the dark room.
  if (pathname === '/night') return undefined;

  // In this state, PlaybackNotice already names the failed sounds.
  const hasInlineNotice = pathname === '/' && hasUninterruptedSession && !hasWakeBegun;
  return messages.find(({ failedSoundId }) => !(hasInlineNotice && failedSoundId));
}
