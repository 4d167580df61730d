import { addEvent } from './events';
import type { Random } from './random';
import { convertDbToGain, convertSecToSamples, SAMPLE_RATE } from './signal';

export interface Rhythm {
  rateHz: number;
  /** Peak relative change of the rate, which drifts a few times per loop. */
  drift: number;
  /** Time from the loop boundary to the first beat. */
  startSec: number;
  /** Standard deviation of each onset. */
  jitterSec?: number;
  /** Length of a repeating pattern of beats; the loop holds whole patterns. */
  beatsPerGroup?: number;
}

/** One smooth rise and fall of an envelope. */
export interface Pulse {
  delaySec: number;
  riseSec: number;
  fallSec: number;
  levelDb: number;
}

const DRIFT_CYCLE_COUNTS = [2, 3, 7];

/** Onsets, in samples, of a rhythm that continues evenly across the loop boundary. */
export function drawBeatOnsets(length: number, random: Random, rhythm: Rhythm): number[] {
  const { rateHz, drift, startSec, jitterSec = 0, beatsPerGroup = 1 } = rhythm;
  const beatCount = beatsPerGroup * Math.round((rateHz * length) / SAMPLE_RATE / beatsPerGroup);
  const driftPhases = DRIFT_CYCLE_COUNTS.map(() => random.nextUniform(0, 2 * Math.PI));
  const computeDriftOffset = (progress: number): number =>
    DRIFT_CYCLE_COUNTS.reduce((sum, cycleCount, index) => {
      const angularRate = 2 * Math.PI * cycleCount;
      const phase = driftPhases[index]!;
      return sum + (Math.sin(angularRate * progress + phase) - Math.sin(phase)) / angularRate;
    }, 0) / DRIFT_CYCLE_COUNTS.length;

  return Array.from({ length: beatCount }, (_, beatIndex) => {
    const progress = beatIndex / beatCount;
    const offset = convertSecToSamples(random.nextGaussian(startSec, jitterSec));
    return Math.round(length * (progress + drift * computeDriftOffset(progress))) + offset;
  });
}

function renderPulse({ riseSec, fallSec }: Pulse): Float32Array {
  const riseLength = convertSecToSamples(riseSec);
  const fallLength = convertSecToSamples(fallSec);
  return new Float32Array(riseLength + fallLength).map((_, index) => {
    if (index < riseLength) return Math.sin((Math.PI * index) / riseLength / 2) ** 2;
    const progress = (index - riseLength) / fallLength;
    return (1 - progress) ** 3 * (1 + 3 * progress);
  });
}

/** Sum of `pulses` at every onset, each with a level that varies by up to `variationDb`. */
export function createPulseEnvelope(
  length: number,
  random: Random,
  train: { onsets: readonly number[]; pulses: readonly Pulse[]; variationDb: number },
): Float32Array {
  const envelope = new Float32Array(length);
  for (const pulse of train.pulses) {
    const shape = renderPulse(pulse);
    for (const onset of train.onsets) {
      const gain = convertDbToGain(pulse.levelDb + train.variationDb * random.nextUniform(-1, 1));
      addEvent(envelope, shape, onset + convertSecToSamples(pulse.delaySec), gain);
    }
  }
  return envelope;
}
