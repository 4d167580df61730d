import { Platform } from 'react-native';

import { createAlarmKitScheduler } from './alarmKitScheduler';
import type { AlarmScheduler } from './alarmScheduler';
import { createNotificationAlarmScheduler } from './notificationAlarmScheduler';

/** app.config.ts copies this file into both native bundles. */
const CHIME_FILE_NAME = 'alarm_chime.wav';

export function createSystemAlarmScheduler(): AlarmScheduler {
  const scheduler =
    Platform.OS === 'android'
      ? createNotificationAlarmScheduler(CHIME_FILE_NAME)
      : createAlarmKitScheduler(CHIME_FILE_NAME);

  return {
    ...scheduler,
    async schedule(timeMs) {
      // expo-notifications reports success for a past time and then drops the alarm.
      if (timeMs <= Date.now()) {
        throw new RangeError(`Cannot schedule an alarm at timeMs=${timeMs}: it is in the past.`);
      }
      return scheduler.schedule(timeMs);
    },
  };
}
