import { convertDbToGain, mapChannels, SAMPLE_RATE, type Stereo } from './signal';

/** Second-order section, normalized so that a0 is 1. */
export interface Biquad {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

/** Long enough for the transient of a resonance as narrow as 3 Hz to decay by 80 dB. */
const WARM_UP_LENGTH = SAMPLE_RATE;
/** Keeps the filter state out of the slow subnormal range while the input is silent. */
const SUBNORMAL_OFFSET = 1e-20;

/** Bilinear transform of (high s² + band s / q + low) / (s² + s / q + 1). */
function designBiquad(
  frequencyHz: number,
  q: number,
  gains: { low: number; band: number; high: number },
): Biquad {
  const warped = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE);
  const squared = warped * warped;
  const damping = warped / q;
  const a0 = 1 + damping + squared;
  return {
    b0: (gains.high + gains.band * damping + gains.low * squared) / a0,
    b1: (2 * (gains.low * squared - gains.high)) / a0,
    b2: (gains.high - gains.band * damping + gains.low * squared) / a0,
    a1: (2 * (squared - 1)) / a0,
    a2: (1 - damping + squared) / a0,
  };
}

export function designLowPass(cutoffHz: number, q = Math.SQRT1_2): Biquad {
  return designBiquad(cutoffHz, q, { low: 1, band: 0, high: 0 });
}

export function designHighPass(cutoffHz: number, q = Math.SQRT1_2): Biquad {
  return designBiquad(cutoffHz, q, { low: 0, band: 0, high: 1 });
}

/** Unity gain at `centerHz`. */
export function designBandPass(centerHz: number, q: number): Biquad {
  return designBiquad(centerHz, q, { low: 0, band: 1, high: 0 });
}

export function designPeak(centerHz: number, q: number, gainDb: number): Biquad {
  const gain = convertDbToGain(gainDb);
  return designBiquad(centerHz, q * Math.sqrt(gain), { low: 1, band: gain, high: 1 });
}

function runBiquad(signal: Float32Array, biquad: Biquad, warmUpLength: number): void {
  const { b0, b1, b2, a1, a2 } = biquad;
  let state1 = 0;
  let state2 = 0;
  for (let index = -warmUpLength; index < signal.length; index++) {
    const input = signal[index < 0 ? index + signal.length : index]! + SUBNORMAL_OFFSET;
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    if (index >= 0) signal[index] = output;
  }
}

/** Returns a filtered copy of a loop. The filters start in the state in which they end. */
export function filterLoop(loop: Float32Array, biquads: readonly Biquad[]): Float32Array {
  const output = loop.slice();
  for (const biquad of biquads) runBiquad(output, biquad, Math.min(WARM_UP_LENGTH, loop.length));
  return output;
}

export function filterStereoLoop(loop: Stereo, biquads: readonly Biquad[]): Stereo {
  return mapChannels(loop, (channel) => filterLoop(channel, biquads));
}

/** Returns a filtered copy of a one-shot event. The filters start at rest. */
export function filterEvent(event: Float32Array, biquads: readonly Biquad[]): Float32Array {
  const output = event.slice();
  for (const biquad of biquads) runBiquad(output, biquad, 0);
  return output;
}
