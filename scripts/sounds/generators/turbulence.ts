import { type LevelTable, listLevels } from '../dsp/levelTable';
import { createLayeredModulator, createSineModulator, mapModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { applyStereoGain, convertDbToGain, type Stereo } from '../dsp/signal';
import { interpolateSpectrum, type Spectrum } from '../dsp/spectrum';
import type { RenderContext } from '../presets/preset';

/** Random level changes: one standard deviation for each rate. */
export type Fluctuation = readonly { rateHz: number; depthDb: number }[];

/** Broadband noise of moving air, water or wheels, colored by the enclosure around it. */
export interface Turbulence {
  /** Level per octave around each frequency in Hz; equal levels give pink noise. */
  bandLevelsDb: LevelTable;
  /** Height of the prominent resonances, by frequency in Hz. */
  resonancesDb?: LevelTable;
  /** Standard deviation of the dense, irregular resonances of the enclosure and the room. */
  rippleDb?: number;
  fluctuation?: Fluctuation;
  /** Periodic level change, from a rotating part. */
  rotation?: { rateHz: number; depthDb: number };
  /** From 0 (all around the listener) to 1 (a point source). */
  correlation?: number;
}

const RESONANCE_Q = 9;
const RIPPLE_BANDS_PER_OCTAVE = 14;
const RIPPLE_BAND_COUNT = 13 * RIPPLE_BANDS_PER_OCTAVE;
const RIPPLE_MIN_HZ = 5;
const DEFAULT_CORRELATION = 0.4;
/** In standard deviations; removes the rare extreme that would mark the loop. */
const FLUCTUATION_LIMIT = 2.5;

function createSpectrum(random: Random, turbulence: Turbulence): Spectrum {
  const { bandLevelsDb, resonancesDb = {}, rippleDb = 0 } = turbulence;
  const computeBandLevelDb = interpolateSpectrum(listLevels(bandLevelsDb));
  const computeRippleDb = interpolateSpectrum(
    Array.from({ length: RIPPLE_BAND_COUNT }, (_, index) => [
      RIPPLE_MIN_HZ * 2 ** (index / RIPPLE_BANDS_PER_OCTAVE),
      rippleDb * Math.sqrt(3) * random.nextUniform(-1, 1),
    ]),
  );
  const resonances = listLevels(resonancesDb);
  return (frequencyHz) =>
    resonances.reduce(
      (levelDb, [centerHz, heightDb]) =>
        levelDb + heightDb / (1 + (2 * RESONANCE_Q * Math.log(frequencyHz / centerHz)) ** 2),
      computeBandLevelDb(frequencyHz) + computeRippleDb(frequencyHz) - 10 * Math.log10(frequencyHz),
    );
}

/** Applies `fluctuation` to `loop` in place, and returns it. */
export function applyFluctuation(loop: Stereo, random: Random, fluctuation: Fluctuation): Stereo {
  if (fluctuation.length === 0) return loop;
  const layers = fluctuation.map(({ rateHz, depthDb }) => [rateHz, depthDb] as const);
  const totalDepthDb = Math.hypot(...fluctuation.map(({ depthDb }) => depthDb));
  const modulator = createLayeredModulator(loop.left.length, random, layers);
  const computeGain = (value: number): number =>
    convertDbToGain(totalDepthDb * FLUCTUATION_LIMIT * Math.tanh(value / FLUCTUATION_LIMIT));
  return applyStereoGain(loop, mapModulator(modulator, computeGain));
}

export function renderTurbulence(
  { length, random }: RenderContext,
  turbulence: Turbulence,
): Stereo {
  const { fluctuation = [], rotation, correlation = DEFAULT_CORRELATION } = turbulence;
  const noise = createStereoNoise(length, random, createSpectrum(random, turbulence), correlation);
  if (rotation) {
    const computeGain = (value: number): number => convertDbToGain(value * rotation.depthDb);
    applyStereoGain(noise, createSineModulator(length, rotation.rateHz, computeGain));
  }
  return applyFluctuation(noise, random, fluctuation);
}
