import type { LastSelection } from './selection';
import { DEFAULT_TIMER, type TimerSetting } from './timer';
import { DEFAULT_WAKE, type WakeOccurrence, type WakeSetting, type WakeStyle } from './wake';

export interface Preferences {
  /** From 0 to 100. */
  masterLevel: number;
  defaultTimer: TimerSetting;
  defaultWakeStyle: WakeStyle;
  keepsNightScreenAwake: boolean;
  favoriteSoundIds: string[];
  lastSelection: LastSelection | null;
  wake: WakeSetting;
  /** The `wallTime` of the occurrence that the user stopped or skipped. */
  dismissedWakeWallTime: number | null;
  /** The alarm that the operating system has accepted. */
  backstop: { alarmId: string; occurrence: WakeOccurrence } | null;
  installFirstOpenAt: number | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  masterLevel: 75,
  defaultTimer: DEFAULT_TIMER,
  defaultWakeStyle: DEFAULT_WAKE.style,
  keepsNightScreenAwake: false,
  favoriteSoundIds: [],
  lastSelection: null,
  wake: DEFAULT_WAKE,
  dismissedWakeWallTime: null,
  backstop: null,
  installFirstOpenAt: null,
};
