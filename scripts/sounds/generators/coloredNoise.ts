import { createStereoNoise } from '../dsp/noise';
import type { Stereo } from '../dsp/signal';
import type { Spectrum } from '../dsp/spectrum';
import type { RenderContext } from '../presets/preset';

/** The encoder keeps nothing above about 16 kHz, so that band must not count towards loudness. */
const BANDWIDTH_HZ = 16_000;
/** Wide on headphones, yet with little loss on a mono speaker. */
const CHANNEL_CORRELATION = 0.3;

export function createSlopeSpectrum(slopeDbPerOctave: number): Spectrum {
  return (frequencyHz) => slopeDbPerOctave * Math.log2(frequencyHz / 1000);
}

/** The A-weighting curve of IEC 61672, up to a constant. */
export function computeAWeightingDb(frequencyHz: number): number {
  const sumSquares = (poleHz: number): number => frequencyHz ** 2 + poleHz ** 2;
  const denominator =
    sumSquares(20.6) * Math.sqrt(sumSquares(107.7) * sumSquares(737.9)) * sumSquares(12_194);
  return 20 * Math.log10((12_194 ** 2 * frequencyHz ** 4) / denominator);
}

/** Stationary noise that follows `spectrum` from `highPassHz` up to the encoder's bandwidth. */
export function renderColoredNoise(
  { length, random }: RenderContext,
  spectrum: Spectrum,
  highPassHz: number,
): Stereo {
  const computeBandLimitedDb: Spectrum = (frequencyHz) =>
    frequencyHz > BANDWIDTH_HZ
      ? -Infinity
      : spectrum(frequencyHz) - 10 * Math.log10(1 + (highPassHz / frequencyHz) ** 16);
  return createStereoNoise(length, random, computeBandLimitedDb, CHANNEL_CORRELATION);
}
