import { applyStereoGain, SAMPLE_RATE, type Stereo } from './signal';

const ATTACK_SEC = 0.001;
const RELEASE_SEC = 0.02;

/**
 * Circular look-ahead limiter. Holds every sample of `loop` at or below the amplitude `ceiling`,
 * in place, with one gain for both channels.
 */
export function limitPeaks(loop: Stereo, ceiling: number): Stereo {
  const { left, right } = loop;
  const { length } = left;
  const gain = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    gain[index] = ceiling / Math.max(ceiling, Math.abs(left[index]!), Math.abs(right[index]!));
  }
  smoothGain(gain, RELEASE_SEC);
  smoothGain(gain.reverse(), ATTACK_SEC);
  return applyStereoGain(loop, gain.reverse());
}

/** Limits how fast `gain` recovers towards 1, continuing past the end into the start. */
function smoothGain(gain: Float32Array, recoverySec: number): void {
  const retention = Math.exp(-1 / (recoverySec * SAMPLE_RATE));
  const stepCount = gain.length + Math.min(gain.length, SAMPLE_RATE);
  let current = 1;
  for (let step = 0; step < stepCount; step++) {
    const index = step < gain.length ? step : step - gain.length;
    current = Math.min(gain[index]!, 1 - (1 - current) * retention);
    gain[index] = current;
  }
}
