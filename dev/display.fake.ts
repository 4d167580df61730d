import type { Display } from '@/services/display/display';

export interface FakeDisplay extends Display {
  isDimmed: boolean;
  isKeptAwake: boolean;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isDimmed: false,
    isKeptAwake: false,
    async dim() {
      display.isDimmed = true;
    },
    async restoreBrightness() {
      display.isDimmed = false;
    },
    async setKeepAwake(isEnabled) {
      display.isKeptAwake = isEnabled;
    },
  };
  return display;
}
