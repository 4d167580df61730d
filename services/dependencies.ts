import type { AlarmScheduler } from './alarm/alarmScheduler';
import type { WakeNotice } from './alarm/wakeNotice';
import type { AppStateSource } from './appState/appState';
import type { NativeAudio } from './audio/nativeAudio';
import type { Billing } from './billing/billing';
import type { ZonedClock } from './clock/clock';
import type { Display } from './display/display';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { SecureStorage } from './storage/secureStorage';

/** Every external system. An entry point or a test supplies them. */
export interface AppDependencies {
  alarmScheduler: AlarmScheduler;
  appState: AppStateSource;
  billing: Billing;
  clock: ZonedClock;
  display: Display;
  nativeAudio: NativeAudio;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  wakeNotice: WakeNotice;
}
