import { getSound } from '@/data/soundCatalog';
import { WAKE_BIRDSONG } from '@/data/supportAudio';
import type { NamedMix } from '@/domain/mix';
import type { TimerSetting } from '@/domain/timer';
import type { WakeSetting } from '@/domain/wake';
import { SECOND_MS } from '@/utils/time';

import { launchDevice, type TestDevice } from './testDevice';

export const RAIN = 'steady-rain';
export const BIRDSONG = 'wake-birdsong';
export const SHORT_TIMER: TimerSetting = { mode: 'duration', minutes: 15, fadeMin: 2 };

export const STORM_FAN: NamedMix = {
  id: 'storm-fan',
  name: 'Storm fan',
  layers: [
    { soundId: RAIN, volume: 100, muted: false, order: 0 },
    { soundId: 'box-fan', volume: 40, muted: false, order: 1 },
    { soundId: 'heartbeat', volume: 15, muted: false, order: 2 },
  ],
};

/** The documented volume formula, written independently of domain/gain.ts. */
export function getExpectedVolume(
  soundId: string,
  { fader = 100, masterLevel = 75, fadeDb = 0 } = {},
) {
  const { gainDb } = soundId === BIRDSONG ? WAKE_BIRDSONG : getSound(soundId);
  return (fader / 100) * 10 ** ((gainDb + fadeDb) / 20) * (masterLevel / 100) ** 2;
}

/** A matcher for `getExpectedVolume`. */
export function matchVolume(...parameters: Parameters<typeof getExpectedVolume>) {
  return expect.closeTo(getExpectedVolume(...parameters), 5);
}

export function matchStormFanVolumes() {
  return Object.fromEntries(
    STORM_FAN.layers.map(({ soundId, volume }) => [
      soundId,
      matchVolume(soundId, { fader: volume }),
    ]),
  );
}

export function saveWake(device: TestDevice, changes: Partial<WakeSetting> = {}) {
  const defaults = {
    enabled: true,
    time: '06:45',
    style: 'birdsong',
    backstopEnabled: false,
  } as const;
  return device.wake.saveWake({ ...defaults, ...changes });
}

interface NightOptions extends NonNullable<Parameters<typeof launchDevice>[0]> {
  mix?: NamedMix;
  timer?: TimerSetting;
  wake?: Partial<WakeSetting>;
}

/** Presses Play at 11 PM, waits for the ramp, and locks the phone, which freezes JS timers. */
export async function startLockedNight({ mix, timer, wake, ...deviceOptions }: NightOptions = {}) {
  const device = await launchDevice(deviceOptions);
  if (timer) device.playback.saveTimer(timer);
  if (wake) await saveWake(device, wake);
  if (mix) device.playback.playMix(mix);
  else device.playback.play();
  await device.advance(2 * SECOND_MS);
  await device.lock();
  return device;
}

/** As `startLockedNight`, with the app on screen. */
export async function startNight(options?: NightOptions) {
  const device = await startLockedNight(options);
  await device.unlock();
  return device;
}
