import type { Random } from './random';
import { SAMPLE_RATE, type Stereo, wrapIndex } from './signal';

/** About the largest time difference between two ears (0.4 ms). */
const MAX_PAN_DELAY = 20;

/** Adds `event` to `loop` from sample `onset`, wrapping around the end. `onset` may be negative. */
export function addEvent(loop: Float32Array, event: Float32Array, onset: number, gain = 1): void {
  let position = wrapIndex(Math.round(onset), loop.length);
  for (let index = 0; index < event.length; index++) {
    loop[position]! += event[index]! * gain;
    if (++position === loop.length) position = 0;
  }
}

/**
 * Adds a mono `event` at `pan`, from -1 (left) to 1 (right), with constant power. With
 * `hasPanDelay` the far channel is also delayed, which decorrelates a dense texture but can cancel
 * a steady pitch in mono.
 */
export function addPannedEvent(
  loop: Stereo,
  event: Float32Array,
  placement: { onset: number; gain: number; pan: number; hasPanDelay?: boolean },
): void {
  const { onset, gain, pan, hasPanDelay = false } = placement;
  const angle = ((pan + 1) * Math.PI) / 4;
  const delay = hasPanDelay ? pan * MAX_PAN_DELAY : 0;
  addEvent(loop.left, event, onset + Math.max(0, delay), gain * Math.cos(angle));
  addEvent(loop.right, event, onset + Math.max(0, -delay), gain * Math.sin(angle));
}

/** Ascending onsets, in samples, of a Poisson process. `rateScale` multiplies the rate per sample. */
export function drawPoissonOnsets(
  length: number,
  random: Random,
  rateHz: number,
  rateScale: Float32Array,
): number[] {
  const onsets: number[] = [];
  const meanInterval = SAMPLE_RATE / rateHz;
  let remaining = random.nextExponential(meanInterval);
  for (let index = 0; index < length; index++) {
    remaining -= rateScale[index]!;
    while (remaining <= 0) {
      onsets.push(index);
      remaining += random.nextExponential(meanInterval);
    }
  }
  return onsets;
}
