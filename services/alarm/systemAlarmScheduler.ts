import { Platform } from 'react-native';

import { createAlarmKitScheduler } from './alarmKitScheduler';
import type { AlarmScheduler } from './alarmScheduler';
import { createNotificationAlarmScheduler } from './notificationAlarmScheduler';

/** app.config.ts copies this file into both native bundles. */
const CHIME_FILE_NAME = 'alarm_chime.wav';

export function createSystemAlarmScheduler(): AlarmScheduler {
  return Platform.OS === 'android'
    ? createNotificationAlarmScheduler(CHIME_FILE_NAME)
    : createAlarmKitScheduler(CHIME_FILE_NAME);
}
