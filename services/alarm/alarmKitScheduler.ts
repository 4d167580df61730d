import { i18n } from '@/i18n';
import { requireSystemAlarmModule } from '@/modules/system-alarm/src/systemAlarmModule';

import { BACKSTOP_ALARM_ID, type AlarmScheduler } from './alarmScheduler';

/** The iOS backstop. It is unsupported before iOS 26, where notifications obey the silent switch. */
export function createAlarmKitScheduler(soundFileName: string): AlarmScheduler {
  const alarmKit = requireSystemAlarmModule();
  const isAvailable = alarmKit.isAvailable();

  return {
    isSupported: () => isAvailable,
    hasPermission: async () => isAvailable && alarmKit.isAuthorized(),
    requestPermission: async () => isAvailable && alarmKit.requestAuthorization(),

    async schedule(timeMs) {
      // AlarmKit would show its permission prompt from `schedule`.
      if (!(await alarmKit.isAuthorized())) {
        throw new Error(`Cannot schedule an alarm at timeMs=${timeMs}: AlarmKit is unauthorized.`);
      }
      // AlarmKit rejects an id that is already scheduled.
      await alarmKit.cancel(BACKSTOP_ALARM_ID);
      await alarmKit.schedule({
        id: BACKSTOP_ALARM_ID,
        timeMs,
        title: i18n.t('notifications.backstop.title'),
        stopButtonTitle: i18n.t('notifications.backstop.stopButton'),
        soundFileName,
      });
      return BACKSTOP_ALARM_ID;
    },

    async cancel(id) {
      if (isAvailable) await alarmKit.cancel(id);
    },
  };
}
