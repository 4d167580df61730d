import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  requestExactAlarmPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/i18n';

import { BACKSTOP_ALARM_ID, type AlarmScheduler } from './alarmScheduler';
import {
  enableForegroundNotifications,
  hasNotificationPermission,
  removeNotification,
  requestNotificationAccess,
} from './localNotifications';

/** The expo-notifications patch turns notifications on this channel into repeating alarms. */
export const BACKSTOP_CHANNEL_ID = 'backstop-alarm';

async function createBackstopChannel(soundFileName: string): Promise<void> {
  await setNotificationChannelAsync(BACKSTOP_CHANNEL_ID, {
    name: i18n.t('notifications.backstop.channelName'),
    importance: AndroidImportance.MAX,
    sound: soundFileName,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: false,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
  });
}

/** The user can block or silence one channel while notifications stay permitted. */
async function isBackstopChannelMuted(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(BACKSTOP_CHANNEL_ID);
  if (!channel) return false;
  return channel.importance < AndroidImportance.DEFAULT || channel.sound === null;
}

async function hasPermission(): Promise<boolean> {
  return (
    (await hasNotificationPermission()) &&
    (await getExactAlarmPermissionsAsync()).granted &&
    !(await isBackstopChannelMuted())
  );
}

/** The Android backstop: an exact notification on a channel with alarm audio usage. */
export function createNotificationAlarmScheduler(soundFileName: string): AlarmScheduler {
  enableForegroundNotifications();

  return {
    isSupported: () => true,
    hasPermission,

    async requestPermission() {
      await createBackstopChannel(soundFileName);
      if (!(await requestNotificationAccess())) return false;
      await requestExactAlarmPermissionsAsync();
      return hasPermission();
    },

    async schedule(timeMs) {
      // Without these permissions expo-notifications still reports success.
      if (!(await hasPermission())) {
        throw new Error(`Cannot schedule an alarm at timeMs=${timeMs}: a permission is missing.`);
      }
      await createBackstopChannel(soundFileName);
      return scheduleNotificationAsync({
        identifier: BACKSTOP_ALARM_ID,
        content: {
          title: i18n.t('notifications.backstop.title'),
          body: i18n.t('notifications.backstop.body'),
          sound: soundFileName,
          priority: AndroidNotificationPriority.MAX,
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: BACKSTOP_CHANNEL_ID,
          delivery: 'alarmClock',
        },
      });
    },

    cancel: removeNotification,
  };
}
