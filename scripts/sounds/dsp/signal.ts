export const SAMPLE_RATE = 48_000;

export interface Stereo {
  left: Float32Array;
  right: Float32Array;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertSecToSamples(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

/** Maps any integer `index`, including a negative one, into [0, length). */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

export function createStereo(length: number): Stereo {
  return { left: new Float32Array(length), right: new Float32Array(length) };
}

/** Calls `transform` on the left channel, then on the right channel. */
export function mapChannels(
  stereo: Stereo,
  transform: (channel: Float32Array) => Float32Array,
): Stereo {
  return { left: transform(stereo.left), right: transform(stereo.right) };
}

/** Multiplies `signal` in place by a constant or by a per-sample gain, and returns it. */
export function applyGain(signal: Float32Array, gain: number | Float32Array): Float32Array {
  if (typeof gain === 'number') {
    for (let index = 0; index < signal.length; index++) signal[index]! *= gain;
  } else {
    for (let index = 0; index < signal.length; index++) signal[index]! *= gain[index]!;
  }
  return signal;
}

/** Applies `gain` to both channels in place, and returns `stereo`. */
export function applyStereoGain(stereo: Stereo, gain: number | Float32Array): Stereo {
  return mapChannels(stereo, (channel) => applyGain(channel, gain));
}

/** Adds `source` times `gain` to `target`, which has the same length. */
export function addSignal(target: Float32Array, source: Float32Array, gain = 1): void {
  for (let index = 0; index < target.length; index++) target[index]! += source[index]! * gain;
}

export function addStereo(target: Stereo, source: Stereo, gain = 1): void {
  addSignal(target.left, source.left, gain);
  addSignal(target.right, source.right, gain);
}

export function computeRms(signal: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < signal.length; index++) energy += signal[index]! * signal[index]!;
  return Math.sqrt(energy / signal.length);
}

export function computeStereoRms({ left, right }: Stereo): number {
  return Math.hypot(computeRms(left), computeRms(right)) / Math.SQRT2;
}

/** Scales `event` in place to an energy of 1, and returns it. */
export function normalizeEnergy(event: Float32Array): Float32Array {
  return applyGain(event, 1 / (computeRms(event) * Math.sqrt(event.length)));
}

export interface Layer {
  signal: Stereo;
  /** RMS level in the mix, whatever the level of `signal`. */
  levelDb: number;
}

/** Sums one or more layers of equal length, each scaled to its `levelDb`. */
export function mixLayers(layers: Layer[]): Stereo {
  const mix = createStereo(layers[0]!.signal.left.length);
  for (const { signal, levelDb } of layers) {
    const rms = computeStereoRms(signal);
    if (rms > 0) addStereo(mix, signal, convertDbToGain(levelDb) / rms);
  }
  return mix;
}
