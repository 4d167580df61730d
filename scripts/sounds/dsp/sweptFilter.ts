import { SAMPLE_RATE } from './signal';

const COEFFICIENT_INTERVAL = 16;

/**
 * Circular state-variable filter whose frequency follows `frequencyHz`, one value per sample, each
 * below 24 kHz. The band-pass output has unity gain at its center.
 */
export function sweepFilter(
  loop: Float32Array,
  type: 'lowPass' | 'bandPass',
  frequencyHz: Float32Array,
  q = Math.SQRT1_2,
): Float32Array {
  const { length } = loop;
  const output = new Float32Array(length);
  const damping = 1 / q;
  const warmUpLength = Math.min(SAMPLE_RATE, length);
  let warped = 0;
  let normalization = 0;
  let bandState = 0;
  let lowState = 0;
  for (let step = -warmUpLength; step < length; step++) {
    const index = step < 0 ? step + length : step;
    if (index % COEFFICIENT_INTERVAL === 0) {
      warped = Math.tan((Math.PI * frequencyHz[index]!) / SAMPLE_RATE);
      normalization = 1 / (1 + warped * (warped + damping));
    }
    const high = (loop[index]! - (warped + damping) * bandState - lowState) * normalization;
    const band = warped * high + bandState;
    const low = warped * band + lowState;
    bandState = warped * high + band;
    lowState = warped * band + low;
    output[index] = type === 'lowPass' ? low : damping * band;
  }
  return output;
}
