import { readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';
import { BACKSTOP_CHANNEL_ID } from '@/services/alarm/notificationAlarmScheduler';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/tests/support/notificationsMock').createNotificationsMock(),
);

// Jest cannot run Kotlin, so these tests check that the installed source has the patch.
const builderSource = readFileSync(
  path.join(
    __dirname,
    '../../node_modules/expo-notifications/android/src/main/java/expo/modules/notifications',
    'notifications/presentation/builders/ExpoNotificationBuilder.kt',
  ),
  'utf8',
);

test('expo-notifications is built from source, because its binary lacks the patch', () => {
  expect(packageJson.expo.autolinking.buildFromSource).toContain('expo-notifications');
});

test('the patch names the channel that the backstop uses', () => {
  expect(builderSource).toContain(`ALARM_CHANNEL_ID = "${BACKSTOP_CHANNEL_ID}"`);
});

test.each([
  ['has the alarm category', 'setCategory(NotificationCompat.CATEGORY_ALARM)'],
  ['repeats its sound', 'flags or Notification.FLAG_INSISTENT'],
  ['has a timeout', 'setTimeoutAfter(ALARM_TIMEOUT_MS)'],
])('the backstop notification %s', (_description, expected) => {
  expect(builderSource).toContain(expected);
});
