import type { AppStores } from '@/stores/appStores';

import type { FakeAlarmMode, FakeAlarmScheduler } from './alarm.fake';
import type { FakeBilling, FakeBillingMode } from './billing.fake';
import type { MovableClock } from './clock.fake';

export interface DevControls {
  alarmScheduler: FakeAlarmScheduler;
  billing: FakeBilling;
  clock: MovableClock;
}

export interface DevLaunchOptions {
  alarmMode?: FakeAlarmMode;
  billingMode?: FakeBillingMode;
  clockOffsetMs?: number;
}

// Browser automation sets the first before the app loads, and uses the second afterwards.
declare global {
  var devLaunchOptions: DevLaunchOptions | undefined;
  var devControls: DevControls & { stores: AppStores; addSampleData(): Promise<void> };
}
