import { Platform } from 'react-native';

import type { NotificationsMock } from '@/tests/support/notificationsMock';
import { HOUR_MS } from '@/utils/time';

import { BACKSTOP_ALARM_ID } from './alarmScheduler';
import { BACKSTOP_CHANNEL_ID } from './notificationAlarmScheduler';
import { createSystemAlarmScheduler } from './systemAlarmScheduler';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/tests/support/notificationsMock').createNotificationsMock(),
);

const notifications = jest.requireMock<NotificationsMock>('expo-notifications');
const { AndroidAudioUsage, AndroidImportance } = notifications;
const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const WAKE_AT = Date.now() + HOUR_MS;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
});

test('the backstop is supported', () => {
  expect(createSystemAlarmScheduler().isSupported()).toBe(true);
});

describe('schedule', () => {
  test('uses alarm-clock delivery and the fixed identifier', async () => {
    await createSystemAlarmScheduler().schedule(WAKE_AT);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: BACKSTOP_ALARM_ID,
      content: expect.objectContaining({ sound: 'alarm_chime.wav' }),
      trigger: {
        type: 'date',
        date: WAKE_AT,
        channelId: BACKSTOP_CHANNEL_ID,
        delivery: 'alarmClock',
      },
    });
  });

  test('creates a channel with the chime, alarm audio usage and no vibration', async () => {
    await createSystemAlarmScheduler().schedule(WAKE_AT);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      BACKSTOP_CHANNEL_ID,
      expect.objectContaining({
        sound: 'alarm_chime.wav',
        audioAttributes: expect.objectContaining({ usage: AndroidAudioUsage.ALARM }),
        enableVibrate: false,
      }),
    );
  });

  test('rejects instead of scheduling an inexact alarm', async () => {
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);

    await expect(createSystemAlarmScheduler().schedule(WAKE_AT)).rejects.toThrow('permission');
  });

  test('rejects a time in the past', async () => {
    await expect(createSystemAlarmScheduler().schedule(Date.now() - 1)).rejects.toThrow('past');
  });
});

describe('hasPermission', () => {
  test('is false without notifications, and does not prompt', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    expect(await createSystemAlarmScheduler().hasPermission()).toBe(false);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['audible', { importance: AndroidImportance.HIGH, sound: 'custom' }, true],
    ['blocked', { importance: AndroidImportance.NONE, sound: 'custom' }, false],
    ['set to silent', { importance: AndroidImportance.LOW, sound: 'custom' }, false],
    ['without a sound', { importance: AndroidImportance.HIGH, sound: null }, false],
  ])('follows a channel that is %s', async (_description, channel, expected) => {
    notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await createSystemAlarmScheduler().hasPermission()).toBe(expected);
  });
});

describe('requestPermission', () => {
  test('is true once the user allows exact alarms', async () => {
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);
    notifications.requestExactAlarmPermissionsAsync.mockImplementation(async () => {
      notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
    });

    expect(await createSystemAlarmScheduler().requestPermission()).toBe(true);
  });

  test('is false when exact alarms stay denied', async () => {
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);

    expect(await createSystemAlarmScheduler().requestPermission()).toBe(false);
  });

  test('skips the exact-alarm settings when notifications are denied', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(DENIED);
    notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await createSystemAlarmScheduler().requestPermission()).toBe(false);
    expect(notifications.requestExactAlarmPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('cancel removes both a scheduled and a ringing alarm', async () => {
  await createSystemAlarmScheduler().cancel(BACKSTOP_ALARM_ID);

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(BACKSTOP_ALARM_ID);
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(BACKSTOP_ALARM_ID);
});

test.each([
  ['the backstop rings', BACKSTOP_ALARM_ID, true],
  ['the wake notice stays hidden', 'wake-notice', false],
])('in the foreground %s', async (_description, identifier, expected) => {
  createSystemAlarmScheduler();
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ request: { identifier } })).toMatchObject({
    shouldPlaySound: expected,
    shouldShowBanner: expected,
  });
});
