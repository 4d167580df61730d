import { addPannedEvent, drawPoissonOnsets } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { designBandPass, filterEvent } from '../dsp/filter';
import { type LevelTable, listLevels } from '../dsp/levelTable';
import { createGainModulator } from '../dsp/modulator';
import { createWhiteNoise } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { renderModes } from '../dsp/resonator';
import {
  addSignal,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  normalizeEnergy,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';

/** A struck body: a few distinct modes, and bands of noise for the modes too dense to list. */
export interface Impact {
  /** Energy by frequency in Hz. */
  modeLevelsDb: LevelTable;
  /** Energy by center frequency in Hz, for bands about an octave wide. */
  noiseLevelsDb: LevelTable;
  attackSec: number;
  /** Time to decay by 60 dB at 250 Hz; higher frequencies decay faster. */
  decaySec: number;
  /** Largest change of each mode's level from one strike to the next. */
  variationDb: number;
}

export interface Strike {
  onset: number;
  levelDb: number;
  pan: number;
}

/** Irregular strikes that come in bursts: loose fittings, buttons in a drum, falling drops. */
export interface Rattle extends Impact {
  rateHz: number;
  /** Standard deviation of the rate; 0 gives an even patter. */
  burstDepthDb: number;
  /** Strikes are up to this much softer than the loudest; most are soft. */
  levelRangeDb: number;
}

const BURST_RATE_HZ = 1;
const DECAY_REFERENCE_HZ = 250;
const DECAY_EXPONENT = -0.35;
const NOISE_BAND_Q = 2;
/** A strike that varies more in level also varies more in pitch. */
const DETUNING_PER_VARIATION_DB = 0.006;
const VARIANT_COUNT = 24;

function renderNoiseBurst(random: Random, centerHz: number, decaySec: number): Float32Array {
  const burst = createWhiteNoise(convertSecToSamples(decaySec), random);
  const retention = 0.001 ** (1 / burst.length);
  for (let index = 0, gain = 1; index < burst.length; index++, gain *= retention) {
    burst[index]! *= gain;
  }
  const bandPass = designBandPass(centerHz, NOISE_BAND_Q);
  return filterEvent(burst, [bandPass, bandPass]);
}

function renderImpact(random: Random, impact: Impact): Float32Array {
  const computeDecaySec = (frequencyHz: number): number =>
    impact.decaySec * (frequencyHz / DECAY_REFERENCE_HZ) ** DECAY_EXPONENT;
  const detuning = DETUNING_PER_VARIATION_DB * impact.variationDb;
  const modes = listLevels(impact.modeLevelsDb).map(([centerHz, levelDb]) => {
    const frequencyHz = centerHz * (1 + detuning * random.nextUniform(-1, 1));
    const mode = { frequencyHz, decaySec: computeDecaySec(centerHz), amplitude: 1 };
    return { signal: renderModes([mode]), levelDb };
  });
  const bursts = listLevels(impact.noiseLevelsDb).map(([centerHz, levelDb]) => ({
    signal: renderNoiseBurst(random, centerHz, computeDecaySec(centerHz)),
    levelDb,
  }));

  const parts = [...modes, ...bursts];
  const event = new Float32Array(Math.max(...parts.map(({ signal }) => signal.length)));
  parts.forEach(({ signal, levelDb }, index) => {
    const gain = convertDbToGain(levelDb + impact.variationDb * random.nextUniform(-1, 1));
    // Modes that all start in phase would add up to a spike.
    const polarity = index % 2 === 0 ? 1 : -1;
    normalizeEnergy(fadeEvent(signal, impact.attackSec, 0.005));
    addSignal(event.subarray(0, signal.length), signal, polarity * gain);
  });
  return normalizeEnergy(event);
}

/** Renders `strikes` of one body. Strikes of the same level have the same energy. */
export function renderImpacts(
  { length, random }: RenderContext,
  impact: Impact,
  strikes: readonly Strike[],
): Stereo {
  const variants = Array.from({ length: VARIANT_COUNT }, () => renderImpact(random, impact));
  const loop = createStereo(length);
  for (const { onset, levelDb, pan } of strikes) {
    addPannedEvent(loop, random.pickItem(variants), { onset, gain: convertDbToGain(levelDb), pan });
  }
  return loop;
}

export function renderRattle(context: RenderContext, rattle: Rattle): Stereo {
  const { length, random } = context;
  const rateScale = createGainModulator(length, random, BURST_RATE_HZ, rattle.burstDepthDb);
  const strikes = drawPoissonOnsets(length, random, rattle.rateHz, rateScale).map((onset) => ({
    onset,
    levelDb: -rattle.levelRangeDb * Math.sqrt(random.next()),
    pan: random.nextUniform(-0.6, 0.6),
  }));
  return renderImpacts(context, rattle, strikes);
}

/** Strikes at `onsets`, at `pan`, with levels that vary by up to `variationDb`. */
export function drawStrikes(
  random: Random,
  onsets: readonly number[],
  { pan, variationDb }: { pan: number; variationDb: number },
): Strike[] {
  return onsets.map((onset) => ({ onset, levelDb: variationDb * random.nextUniform(-1, 1), pan }));
}
