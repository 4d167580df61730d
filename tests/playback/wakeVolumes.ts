import { SECOND_MS } from '@/utils/time';

import { BIRDSONG, matchVolume, RAIN } from '../support/scenarios';
import type { TestDevice } from '../support/testDevice';

/** The interval between ticks. Sparse ticks keep a whole night fast. */
export const STEP_MS = 20 * SECOND_MS;

export const FULL_BIRDSONG = { [BIRDSONG]: matchVolume(BIRDSONG, { fader: 60 }) };
export const HALF_BIRDSONG = { [BIRDSONG]: matchVolume(BIRDSONG, { fader: 30 }) };
export const STEADY_RAIN = { [RAIN]: matchVolume(RAIN) };
export const LOUD_RAIN = { [RAIN]: matchVolume(RAIN, { masterLevel: 97.5 }) };

/** Advances to `time`, and emits a tick there so that the volumes are exact. */
export async function getVolumesAt(device: TestDevice, time: string) {
  await device.advanceTo(time, STEP_MS);
  device.nativeAudio.lockScreenPlayer?.emitStatus();
  await device.flush();
  return device.getVolumes();
}
