import { type LevelTable, listLevels } from '../dsp/levelTable';
import type { Random } from '../dsp/random';
import { convertDbToGain } from '../dsp/signal';
import { interpolateSpectrum, type Spectrum } from '../dsp/spectrum';
import type { RenderContext } from '../presets/preset';

/** Level in dB of the octave band around each frequency in Hz. Pink noise has equal levels. */
export type OctaveLevels = LevelTable;

export interface WaterContext extends RenderContext {
  /** Rainfall or flow per sample, around 1. All layers of a scene follow it. */
  intensity: Float32Array;
}

export function convertOctaveLevelsToSpectrum(octaveLevelsDb: OctaveLevels): Spectrum {
  return interpolateSpectrum(
    listLevels(octaveLevelsDb).map(([frequencyHz, levelDb]) => [
      frequencyHz,
      levelDb - 10 * Math.log10(frequencyHz),
    ]),
  );
}

/**
 * Gain from 0 dB to `rangeDb`. Sources spread evenly over a plane give an exponent of 3: each
 * halving of the distance leaves a quarter of the sources. A lower exponent has more near ones.
 */
export function drawDistanceGain(random: Random, rangeDb: number, exponent = 3): number {
  return random.nextPowerLaw(1, convertDbToGain(rangeDb), exponent);
}

/** Number of events in a cluster: at least 1, with a mean of `meanCount`. */
export function drawClusterSize(random: Random, meanCount: number): number {
  return random.nextInteger(1, 2 * meanCount - 1);
}
