import { addEvent, addPannedEvent, drawPoissonOnsets } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { designBandPass, filterEvent } from '../dsp/filter';
import { createWhiteNoise } from '../dsp/noise';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { renderModes } from '../dsp/resonator';
import {
  computeRms,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  normalizeEnergy,
  SAMPLE_RATE,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { computeBubbleDampingPerSec } from './waterBubbles';

/** Many short, similar events: bubbles in foam, rolling pebbles, leaves or sand. */
export interface GrainCloud {
  grain: keyof typeof GRAIN_RENDERERS;
  frequencyHz: Range;
  /** Grains per second when the intensity is at its RMS. */
  rateHz: number;
  /** Level difference between the rare nearest grains and the many farthest ones. */
  levelRangeDb: number;
}

const BANK_SIZE = 800;
/** Sources that are spread evenly over a plane have this amplitude distribution. */
const AMPLITUDE_EXPONENT = 3;
/** The two halves of the stereo field overlap in the center. */
const PAN_RANGE: Range = [-0.2, 0.95];
const DECAY_TIME_CONSTANTS = 5;

/** A Minnaert resonance, whose pitch rises as the bubble approaches the surface. */
function renderBubble(random: Random, frequencyHz: number): Float32Array {
  const dampingPerSec = computeBubbleDampingPerSec(frequencyHz) * random.nextLogUniform(0.7, 1.8);
  const pitchRise = random.nextLogUniform(0.02, 0.16);
  const event = new Float32Array(convertSecToSamples(DECAY_TIME_CONSTANTS / dampingPerSec));
  for (let index = 0; index < event.length; index++) {
    const timeSec = index / SAMPLE_RATE;
    const decay = dampingPerSec * timeSec;
    const phase = 2 * Math.PI * frequencyHz * timeSec * (1 + (pitchRise * decay) / 2);
    event[index] = Math.exp(-decay) * Math.sin(phase);
  }
  return fadeEvent(event, 1 / frequencyHz, 1 / dampingPerSec);
}

/** A stone that strikes its neighbors a few times, each time sooner and softer. */
function renderPebble(random: Random, frequencyHz: number): Float32Array {
  const impact = renderModes(
    [1, 1.5, 2.3, 3.2].map((ratio) => ({
      frequencyHz: frequencyHz * ratio * random.nextUniform(0.85, 1.15),
      decaySec: random.nextUniform(8, 22) / (frequencyHz * ratio),
      amplitude: random.nextUniform(0.4, 1) / ratio,
    })),
  );
  const impactCount = random.nextInteger(1, 3);
  const interval = convertSecToSamples(random.nextUniform(0.012, 0.04));
  const event = new Float32Array(impact.length + (impactCount - 1) * interval);
  for (let index = 0; index < impactCount; index++) {
    addEvent(event, impact, interval * index ** 0.7, 0.55 ** index);
  }
  return event;
}

/** Two dry surfaces that brush against each other. */
function renderRustle(random: Random, frequencyHz: number): Float32Array {
  const durationSec = random.nextLogUniform(0.006, 0.04);
  const noise = createWhiteNoise(convertSecToSamples(durationSec), random);
  const burst = filterEvent(noise, [designBandPass(frequencyHz, 1.6)]);
  return fadeEvent(burst, 0.15 * durationSec, 0.85 * durationSec);
}

const GRAIN_RENDERERS = { bubble: renderBubble, pebble: renderPebble, rustle: renderRustle };

/** Grains whose energy peaks in the middle of the frequency range, so that it has soft edges. */
function createGrainBank(random: Random, cloud: GrainCloud): Float32Array[] {
  const [minHz, maxHz] = cloud.frequencyHz;
  return Array.from({ length: BANK_SIZE }, () => {
    const position = (random.next() + random.next()) / 2;
    const grain = GRAIN_RENDERERS[cloud.grain](random, minHz * (maxHz / minHz) ** position);
    return normalizeEnergy(grain);
  });
}

/** The amplitude of each half of the stereo field follows that channel of `intensity`. */
export function renderGrainCloud(
  { length, random }: RenderContext,
  cloud: GrainCloud,
  intensity: Stereo,
): Stereo {
  const bank = createGrainBank(random, cloud);
  const maxAmplitude = convertDbToGain(cloud.levelRangeDb);
  const loop = createStereo(length);
  const sides = [
    { envelope: intensity.left, panSign: -1 },
    { envelope: intensity.right, panSign: 1 },
  ];
  for (const { envelope, panSign } of sides) {
    const rateHz = cloud.rateHz / sides.length / computeRms(envelope);
    for (const onset of drawPoissonOnsets(length, random, rateHz, envelope)) {
      const amplitude = random.nextPowerLaw(1, maxAmplitude, AMPLITUDE_EXPONENT);
      addPannedEvent(loop, random.pickItem(bank), {
        onset,
        gain: amplitude * Math.sqrt(envelope[onset]!),
        pan: panSign * random.nextUniform(...PAN_RANGE),
        hasPanDelay: true,
      });
    }
  }
  return loop;
}
