import { addPannedEvent, drawPoissonOnsets } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { designPeak, filterStereoLoop } from '../dsp/filter';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import {
  applyGain,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  normalizeEnergy,
  SAMPLE_RATE,
  type Stereo,
} from '../dsp/signal';
import {
  convertOctaveLevelsToSpectrum,
  drawClusterSize,
  drawDistanceGain,
  type OctaveLevels,
  type WaterContext,
} from './waterLayer';

/** Air that moving water entrains, in clusters of bubbles. */
export interface BubbleLayer {
  kind: 'bubbles';
  /** The lowest and highest frequency also bound the Minnaert frequencies (3.3 Hz m / radius). */
  octaveLevelsDb: OctaveLevels;
  clusterRateHz: number;
  bubblesPerCluster: number;
  /** Mean delay of a bubble after the onset of its cluster. */
  clusterSec: number;
  /** Level of the nearest cluster over the farthest. */
  distanceRangeDb: number;
  /** Largest pitch rise of a bubble during its decay. */
  riseOctaves: number;
  panRange: Range;
  /** Resonances of a pipe, basin or hollow around the water. */
  cavityModesHz?: readonly number[];
}

const BANK_SIZE = 2000;
/** The density of radii is proportional to radius ** -RADIUS_EXPONENT. */
const RADIUS_EXPONENT = 1.7;
/** The bubbles of one cluster are within this fraction of the bank from its center. */
const CLUSTER_BANK_SPREAD = 0.3;
const BUBBLE_LEVEL_RANGE_DB = 16;
/** A bubble is rendered down to -43 dB. */
const TIME_CONSTANT_COUNT = 5;
/** Moving water deforms large bubbles, which would otherwise ring like musical notes. */
const TURBULENT_DAMPING_PER_SEC = 15;
const DAMPING_SCALE: Range = [0.65, 2.2];
const CAVITY_Q = 7;
const CAVITY_GAIN_DB = 10;

/** Thermal and radiative damping of a bubble in still water, after van den Doel (2005). */
export function computeBubbleDampingPerSec(frequencyHz: number): number {
  return 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
}

/** One bubble with an energy of 1. Its pitch rises ever faster as it nears the surface. */
export function renderWaterBubble(
  random: Random,
  frequencyHz: number,
  riseOctaves: number,
): Float32Array {
  const stillDampingPerSec = computeBubbleDampingPerSec(frequencyHz);
  const dampingPerSec =
    (stillDampingPerSec + TURBULENT_DAMPING_PER_SEC) * random.nextLogUniform(...DAMPING_SCALE);
  const durationSec = TIME_CONSTANT_COUNT / dampingPerSec;
  const bubble = new Float32Array(convertSecToSamples(durationSec));
  const rise = 2 ** riseOctaves - 1;
  let phase = 0;
  for (let index = 0; index < bubble.length; index++) {
    const progress = index / bubble.length;
    bubble[index] = Math.sin(phase) * Math.exp(-TIME_CONSTANT_COUNT * progress);
    phase +=
      (2 * Math.PI * frequencyHz * (1 + (rise * progress * (1 + progress)) / 2)) / SAMPLE_RATE;
  }
  return normalizeEnergy(
    fadeEvent(bubble, random.nextUniform(0.3, 1.5) / frequencyHz, durationSec / 5),
  );
}

/** Bubbles in ascending order of frequency, weighted so that their sum has the layer's spectrum. */
function renderBubbleBank(random: Random, layer: BubbleLayer): Float32Array[] {
  const spectrum = convertOctaveLevelsToSpectrum(layer.octaveLevelsDb);
  const bandsHz = Object.keys(layer.octaveLevelsDb).map(Number);
  const frequencyExponent = 2 - RADIUS_EXPONENT;
  const frequenciesHz = Array.from({ length: BANK_SIZE }, () =>
    random.nextPowerLaw(Math.min(...bandsHz), Math.max(...bandsHz), frequencyExponent),
  ).sort((first, second) => first - second);

  return frequenciesHz.map((frequencyHz) => {
    const bubble = renderWaterBubble(random, frequencyHz, random.nextUniform(0, layer.riseOctaves));
    const density = frequencyHz ** -frequencyExponent;
    return applyGain(bubble, convertDbToGain(spectrum(frequencyHz)) / Math.sqrt(density));
  });
}

/** Reflects a `position` in (-1, 2) into [0, 1], which keeps a uniform distribution uniform. */
function reflectPosition(position: number): number {
  return 1 - Math.abs(1 - Math.abs(position));
}

export function renderBubbleLayer(context: WaterContext, layer: BubbleLayer): Stereo {
  const { length, random, intensity } = context;
  const bank = renderBubbleBank(random, layer);
  const loop = createStereo(length);
  for (const clusterOnset of drawPoissonOnsets(length, random, layer.clusterRateHz, intensity)) {
    const clusterGain = drawDistanceGain(random, layer.distanceRangeDb);
    const pan = random.nextUniform(...layer.panRange);
    const bankCenter = random.next();
    const bubbleCount = drawClusterSize(random, layer.bubblesPerCluster);
    for (let bubbleIndex = 0; bubbleIndex < bubbleCount; bubbleIndex++) {
      const bankPosition = reflectPosition(
        bankCenter + random.nextUniform(-1, 1) * CLUSTER_BANK_SPREAD,
      );
      addPannedEvent(loop, bank[Math.round(bankPosition * (BANK_SIZE - 1))]!, {
        onset: clusterOnset + convertSecToSamples(random.nextExponential(layer.clusterSec)),
        gain: clusterGain * drawDistanceGain(random, BUBBLE_LEVEL_RANGE_DB, 2),
        pan,
        hasPanDelay: true,
      });
    }
  }
  const cavity = (layer.cavityModesHz ?? []).map((modeHz) =>
    designPeak(modeHz, CAVITY_Q, CAVITY_GAIN_DB),
  );
  return filterStereoLoop(loop, cavity);
}
