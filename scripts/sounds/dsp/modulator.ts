import { quantizeFrequency } from './oscillator';
import type { Random } from './random';
import { addSignal, applyGain, computeRms, SAMPLE_RATE } from './signal';

/** `mapModulator` evaluates its function at 1.5 kHz. */
const CONTROL_INTERVAL = 32;

/** Smooth periodic random signal with mean 0 and RMS 1, with its energy below about `rateHz`. */
export function createModulator(length: number, random: Random, rateHz: number): Float32Array {
  const knotCount = Math.max(3, Math.round((2 * rateHz * length) / SAMPLE_RATE));
  const draws = Float64Array.from({ length: knotCount }, () => random.nextGaussian());
  const mean = draws.reduce((sum, draw) => sum + draw) / knotCount;
  const getKnot = (knotIndex: number): number => draws[knotIndex % knotCount]! - mean;

  const modulator = new Float32Array(length);
  const knotsPerSample = knotCount / length;
  let index = 0;
  for (let knotIndex = 0; knotIndex < knotCount; knotIndex++) {
    // One segment of a Catmull-Rom spline.
    const previous = getKnot(knotIndex);
    const start = getKnot(knotIndex + 1);
    const end = getKnot(knotIndex + 2);
    const next = getKnot(knotIndex + 3);
    const linear = (end - previous) / 2;
    const quadratic = previous - 2.5 * start + 2 * end - next / 2;
    const cubic = (next - previous) / 2 + 1.5 * (start - end);
    const endIndex = Math.ceil(((knotIndex + 1) * length) / knotCount);
    for (; index < endIndex; index++) {
      const fraction = index * knotsPerSample - knotIndex;
      modulator[index] = start + fraction * (linear + fraction * (quadratic + fraction * cubic));
    }
  }
  return applyGain(modulator, 1 / computeRms(modulator));
}

/** Weighted sum of modulators of several rates, scaled to an RMS of 1. */
export function createLayeredModulator(
  length: number,
  random: Random,
  layers: readonly (readonly [rateHz: number, weight: number])[],
): Float32Array {
  const sum = new Float32Array(length);
  for (const [rateHz, weight] of layers) {
    addSignal(sum, createModulator(length, random, rateHz), weight);
  }
  return applyGain(sum, 1 / computeRms(sum));
}

/** Maps a periodic signal slower than about 200 Hz through `transform`, at the control rate. */
export function mapModulator(
  modulator: Float32Array,
  transform: (value: number) => number,
): Float32Array {
  const { length } = modulator;
  const output = new Float32Array(length);
  let startValue = transform(modulator[0]!);
  for (let start = 0; start < length; start += CONTROL_INTERVAL) {
    const end = Math.min(start + CONTROL_INTERVAL, length);
    const endValue = transform(modulator[end % length]!);
    const slope = (endValue - startValue) / (end - start);
    for (let index = start; index < end; index++) {
      output[index] = startValue + slope * (index - start);
    }
    startValue = endValue;
  }
  return output;
}

/** Periodic gain around 1 whose level has a standard deviation of `depthDb`. */
export function createGainModulator(
  length: number,
  random: Random,
  rateHz: number,
  depthDb: number,
): Float32Array {
  const exponent = (depthDb * Math.LN10) / 20;
  return mapModulator(createModulator(length, random, rateHz), (value) =>
    Math.exp(value * exponent),
  );
}

/** Periodic control signal that maps a sinusoid, from -1 to 1, through `transform`. */
export function createSineModulator(
  length: number,
  rateHz: number,
  transform: (value: number) => number,
): Float32Array {
  const step = (2 * Math.PI * quantizeFrequency(rateHz, length)) / SAMPLE_RATE;
  const angles = new Float32Array(length);
  for (let index = 0; index < length; index++) angles[index] = index * step;
  return mapModulator(angles, (angle) => transform(Math.sin(angle)));
}
