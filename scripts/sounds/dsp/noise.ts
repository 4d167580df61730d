import FFT from 'fft.js';

import type { Random } from './random';
import {
  applyStereoGain,
  computeStereoRms,
  convertDbToGain,
  createStereo,
  SAMPLE_RATE,
  type Stereo,
} from './signal';
import type { Spectrum } from './spectrum';

/** Gives a frequency resolution of 5.9 Hz. */
const FRAME_SIZE = 8192;

/** Uniform white noise with an RMS of 1. */
export function createWhiteNoise(length: number, random: Random): Float32Array {
  const noise = new Float32Array(length);
  const peak = Math.sqrt(3);
  for (let index = 0; index < length; index++) noise[index] = (2 * random.next() - 1) * peak;
  return noise;
}

/**
 * Periodic Gaussian noise with the given spectrum and an RMS of 1. `correlation` between the
 * channels ranges from 0 (independent) to 1 (mono).
 */
export function createStereoNoise(
  length: number,
  random: Random,
  spectrum: Spectrum,
  correlation = 0,
): Stereo {
  const binGains = Float64Array.from({ length: FRAME_SIZE }, (_, bin) => {
    const frequencyHz = (Math.min(bin, FRAME_SIZE - bin) * SAMPLE_RATE) / FRAME_SIZE;
    return bin === 0 ? 0 : convertDbToGain(spectrum(frequencyHz));
  });
  // Half-overlapping sine windows keep the power of independent frames constant.
  const window = binGains.map((_, index) => Math.sin((Math.PI * (index + 0.5)) / FRAME_SIZE));
  const directGain = Math.cos(Math.asin(correlation) / 2);
  const crossGain = Math.sin(Math.asin(correlation) / 2);

  const fft = new FFT(FRAME_SIZE);
  const bins = new Float64Array(2 * FRAME_SIZE);
  const frame = new Float64Array(2 * FRAME_SIZE);
  const noise = createStereo(length);
  const { left, right } = noise;
  const frameCount = Math.round((2 * length) / FRAME_SIZE);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (let index = 0; index < bins.length; index++) {
      bins[index] = (random.next() - 0.5) * binGains[index >> 1]!;
    }
    // The real and imaginary parts of the transform are two independent noises.
    fft.transform(frame, bins);
    let position = Math.floor((frameIndex * length) / frameCount);
    for (let index = 0; index < FRAME_SIZE; index++) {
      const real = frame[2 * index]! * window[index]!;
      const imaginary = frame[2 * index + 1]! * window[index]!;
      left[position]! += directGain * real + crossGain * imaginary;
      right[position]! += directGain * imaginary + crossGain * real;
      if (++position === length) position = 0;
    }
  }
  return applyStereoGain(noise, 1 / computeStereoRms(noise));
}
