import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { OnScreenContext } from '@/hooks/onScreenContext';

/** iOS has no live regions, so VoiceOver needs an explicit announcement of `text`. */
export function useAnnouncement(text: string | null): void {
  const isOnScreen = use(OnScreenContext);
  useEffect(() => {
    if (text && isOnScreen && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isOnScreen, text]);
}
