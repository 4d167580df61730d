import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { registerApp } from '@/bootstrap/registerApp';
import { createNotificationWakeNotice } from '@/services/alarm/notificationWakeNotice';
import { createSystemAlarmScheduler } from '@/services/alarm/systemAlarmScheduler';
import { systemAppState } from '@/services/appState/systemAppState';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createSystemClock } from '@/services/clock/systemClock';
import { createSystemDisplay } from '@/services/display/systemDisplay';
import { expoSecureStorage } from '@/services/storage/expoSecureStorage';

const clock = createSystemClock();

registerApp({
  alarmScheduler: createSystemAlarmScheduler(),
  appState: systemAppState,
  billing: createStoreBilling(clock),
  clock,
  display: createSystemDisplay(),
  nativeAudio: { createAudioPlayer, setAudioModeAsync },
  secureStorage: expoSecureStorage,
  storage: AsyncStorage,
  wakeNotice: createNotificationWakeNotice(),
});
