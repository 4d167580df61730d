import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import {
  hasNotificationPermission,
  removeNotification,
  requestNotificationAccess,
} from './localNotifications';
import type { WakeNotice } from './wakeNotice';

const NOTICE_ID = 'wake-notice';
const CHANNEL_ID = 'wake-notice';

async function createNoticeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.wakeNotice.channelName'),
    // A lower importance would hide the notice from the lock screen.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

/** In the foreground the notice is not presented, because the waking screen is already visible. */
export function createNotificationWakeNotice(): WakeNotice {
  return {
    async requestPermission() {
      await createNoticeChannel();
      await requestNotificationAccess();
    },

    async schedule(timeMs) {
      if (!(await hasNotificationPermission())) return;
      await createNoticeChannel();
      await scheduleNotificationAsync({
        identifier: NOTICE_ID,
        content: {
          title: i18n.t('notifications.wakeNotice.title'),
          body: i18n.t('notifications.wakeNotice.body'),
          sound: false,
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: () => removeNotification(NOTICE_ID),

    onOpen(listener) {
      // The notice and the backstop are the app's only notifications.
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
