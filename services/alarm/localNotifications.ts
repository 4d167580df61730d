import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { BACKSTOP_ALARM_ID } from './alarmScheduler';

/** Without a handler, expo-notifications drops whatever arrives while the app is in the foreground. */
export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isBackstop = request.identifier === BACKSTOP_ALARM_ID;
      return {
        shouldShowBanner: isBackstop,
        shouldShowList: isBackstop,
        shouldPlaySound: isBackstop,
        shouldSetBadge: false,
      };
    },
  });
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

/** Prompts only while the system still allows a prompt. */
export async function requestNotificationAccess(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
}

/** Removes the notification whether it is still scheduled or already presented. */
export async function removeNotification(identifier: string): Promise<void> {
  await cancelScheduledNotificationAsync(identifier);
  await dismissNotificationAsync(identifier);
}
