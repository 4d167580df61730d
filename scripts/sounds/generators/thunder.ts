import { addPannedEvent } from '../dsp/events';
import { designHighPass, designLowPass, filterStereoLoop } from '../dsp/filter';
import { limitPeaks } from '../dsp/limiter';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import {
  computeStereoRms,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  normalizeEnergy,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { drawDistanceGain } from './waterLayer';

/**
 * Distant thunder. Every segment of a lightning channel sends out an N-shaped shock wave. The
 * segments of one branch arrive together as a peal, and the peals of one flash make a roll.
 */
export interface ThunderLayer {
  kind: 'thunder';
  /** Rolls per loop. */
  rollCount: number;
  rollSec: Range;
  /** Air absorption: the farther the storm, the lower the cutoff. */
  cutoffHz: number;
}

const PEALS_PER_SEC = 1.1;
const WAVES_PER_PEAL = 500;
const PEAL_SPREAD_SEC: Range = [0.14, 0.4];
const PEAL_LEVEL_RANGE_DB = 5;
const ROLL_LEVEL_RANGE_DB = 2.5;
const ROLL_DECAY_DB = 13;
/** The first peals are softer, so that a roll swells instead of startling. */
const ROLL_ATTACK_FRACTION = 0.15;
const WAVE_SEC: Range = [0.001, 0.012];
const WAVE_LEVEL_RANGE_DB = 14;
/** Share of the waves that arrive late, from all sides, as echoes off terrain and clouds. */
const ECHO_PROBABILITY = 0.4;
const ECHO_DELAY_SEC = 1.6;
const HIGH_PASS_HZ = 38;
/** Keeps the peals below the soft clipper of the scene, which would distort them audibly. */
const MAX_CREST_DB = 13.5;

function renderShockWave(durationSec: number): Float32Array {
  const wave = new Float32Array(convertSecToSamples(durationSec));
  for (let index = 0; index < wave.length; index++) {
    wave[index] = 1 - (2 * (index + 0.5)) / wave.length;
  }
  return normalizeEnergy(wave);
}

interface Peal {
  onset: number;
  gain: number;
  pan: number;
  /** Position in its roll, from 0 to 1. */
  progress: number;
}

function addPeal(loop: Stereo, random: Random, peal: Peal): void {
  const spreadSec = random.nextLogUniform(...PEAL_SPREAD_SEC) * (1 + peal.progress);
  for (let waveIndex = 0; waveIndex < WAVES_PER_PEAL; waveIndex++) {
    const isEcho = random.nextBoolean(ECHO_PROBABILITY);
    // The sum of two exponential delays rises smoothly from zero.
    const directSec = random.nextExponential(spreadSec) + random.nextExponential(spreadSec / 2);
    const echoSec = isEcho ? random.nextExponential(ECHO_DELAY_SEC) : 0;
    // Waves lengthen as they travel, so later ones are deeper.
    const waveSec = random.nextLogUniform(...WAVE_SEC) * (1 + peal.progress + echoSec / 4);
    addPannedEvent(loop, renderShockWave(waveSec), {
      onset: peal.onset + convertSecToSamples(directSec + echoSec),
      gain: (peal.gain * drawDistanceGain(random, WAVE_LEVEL_RANGE_DB)) / (1 + echoSec / 2),
      pan: isEcho ? random.nextUniform(-1, 1) : peal.pan + random.nextUniform(-0.3, 0.3),
      hasPanDelay: true,
    });
  }
}

function addRoll(loop: Stereo, random: Random, onset: number, durationSec: number): void {
  const rollLevelDb = random.nextUniform(0, ROLL_LEVEL_RANGE_DB);
  const startPan = random.nextUniform(-0.6, 0.6);
  const endPan = random.nextUniform(-0.6, 0.6);
  const pealCount = Math.round(durationSec * PEALS_PER_SEC);
  for (let pealIndex = 0; pealIndex < pealCount; pealIndex++) {
    const progress = (pealIndex + random.next()) / pealCount;
    const levelDb =
      rollLevelDb - ROLL_DECAY_DB * progress - random.nextUniform(0, PEAL_LEVEL_RANGE_DB);
    addPeal(loop, random, {
      onset: onset + convertSecToSamples(progress * durationSec),
      gain: convertDbToGain(levelDb) * Math.min(1, 0.2 + progress / ROLL_ATTACK_FRACTION),
      pan: startPan + (endPan - startPan) * progress,
      progress,
    });
  }
}

export function renderThunderLayer({ length, random }: RenderContext, layer: ThunderLayer): Stereo {
  const loop = createStereo(length);
  for (let rollIndex = 0; rollIndex < layer.rollCount; rollIndex++) {
    const onset = ((rollIndex + random.nextUniform(0.1, 0.55)) * length) / layer.rollCount;
    addRoll(loop, random, onset, random.nextUniform(...layer.rollSec));
  }
  const rumble = filterStereoLoop(loop, [
    designHighPass(HIGH_PASS_HZ),
    designLowPass(layer.cutoffHz, 0.6),
  ]);
  return limitPeaks(rumble, computeStereoRms(rumble) * convertDbToGain(MAX_CREST_DB));
}
