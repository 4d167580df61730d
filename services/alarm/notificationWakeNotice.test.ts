import { Platform } from 'react-native';

import type { NotificationsMock } from '@/tests/support/notificationsMock';

import { createNotificationWakeNotice } from './notificationWakeNotice';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/tests/support/notificationsMock').createNotificationsMock(),
);

const notifications = jest.requireMock<NotificationsMock>('expo-notifications');
const notice = createNotificationWakeNotice();

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the notice is silent and has a fixed identifier, so it replaces the earlier one', async () => {
  await notice.schedule(5000);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'wake-notice',
    content: expect.objectContaining({ sound: false }),
    trigger: { type: 'date', date: 5000, channelId: 'wake-notice' },
  });
});

test('the Android channel has no sound or vibration', async () => {
  await notice.schedule(5000);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'wake-notice',
    expect.objectContaining({ sound: null, enableVibrate: false }),
  );
});

test('schedule does nothing without the notification permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  await notice.schedule(5000);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('with canAskAgain=%s requestPermission prompts %d times', async (canAskAgain, expectedCount) => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await notice.requestPermission();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('cancel removes both a scheduled and a presented notice', async () => {
  await notice.cancel();

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('wake-notice');
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('wake-notice');
});

test('onOpen reports a tap on a notification', () => {
  const listener = jest.fn();
  notice.onOpen(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse();

  expect(listener).toHaveBeenCalledTimes(1);
});
