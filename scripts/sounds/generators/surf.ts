import { addEvent } from '../dsp/events';
import type { Range } from '../dsp/range';
import { mapChannels, SAMPLE_RATE, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import {
  type Acoustics,
  type DrivenSource,
  mixWithAcoustics,
  renderDrivenSource,
} from './drivenLayers';

/** One phase of a wave, such as its rise, break, foam or backwash. */
export type SurfLayer = DrivenSource & {
  levelDb: number;
  envelope: {
    /** Time of the peak, relative to the moment at which the wave breaks. */
    peakSec: number;
    attackSec: number;
    /** Time to decay by 20 dB. */
    decaySec: number;
    /** Level between waves, relative to the peak of the largest wave. */
    floorDb: number;
  };
};

export interface Surf extends Acoustics {
  waves: {
    periodSec: number;
    /** Largest shift of a wave from the regular period, as a fraction of the period. */
    irregularity: number;
    /** Level difference between the largest and the smallest waves. */
    sizeRangeDb: number;
    /** A crest breaks in this many sections, one after another, across the stereo field. */
    sectionCount: number;
    /** Time from the first section to the last. */
    peelSec: Range;
  };
  layers: SurfLayer[];
}

/** One section of a breaking crest. */
interface Breaker {
  timeSec: number;
  power: number;
  pan: number;
  /** Scales the duration of every phase. */
  timeScale: number;
}

/** Envelopes are summed at 375 Hz; the interval divides every loop length. */
const CONTROL_INTERVAL = 128;
const CONTROL_RATE_HZ = SAMPLE_RATE / CONTROL_INTERVAL;
/** A phase ends 60 dB below its peak. */
const DECAY_SPAN = 3;
const MAX_PAN = 0.75;
const SECTION_POWER_RANGE: Range = [0.3, 1];
/** Stepping by the golden ratio spreads the sizes evenly, so that no wave marks the loop. */
const SIZE_STEP = 0.618;

function drawBreakers({ length, random }: RenderContext, waves: Surf['waves']): Breaker[] {
  const durationSec = length / SAMPLE_RATE;
  const waveCount = Math.round(durationSec / waves.periodSec);
  return Array.from({ length: waveCount }).flatMap((_, waveIndex) => {
    const shift = random.nextUniform(-waves.irregularity, waves.irregularity);
    // The loop starts before the first wave breaks, so that playback opens on a rise.
    const waveSec = ((waveIndex + 0.35 + shift) * durationSec) / waveCount;
    const attenuation = (waveIndex * SIZE_STEP + random.nextUniform(0, 0.4)) % 1;
    const wavePower = 10 ** ((-attenuation * waves.sizeRangeDb) / 10) / waves.sectionCount;
    const peelSec = random.nextUniform(...waves.peelSec);
    const startPan = random.pickItem([-1, 1]) * random.nextUniform(0.4, 1) * MAX_PAN;
    return Array.from({ length: waves.sectionCount }, (_section, sectionIndex) => {
      const progress = (sectionIndex + random.next()) / waves.sectionCount;
      return {
        timeSec: waveSec + progress * peelSec,
        power: wavePower * random.nextLogUniform(...SECTION_POWER_RANGE),
        pan: startPan * (1 - 2 * progress),
        // Small waves are shorter than large ones.
        timeScale: (1.15 - 0.3 * attenuation) * random.nextUniform(0.85, 1.15),
      };
    });
  });
}

/** The power of one phase at the control rate: an accelerating rise, then an exponential decay. */
function createPowerCurve(attackSec: number, decaySec: number): Float32Array {
  const curve = new Float32Array(Math.ceil((attackSec + DECAY_SPAN * decaySec) * CONTROL_RATE_HZ));
  return curve.map((_, index) => {
    const timeSec = index / CONTROL_RATE_HZ;
    return timeSec < attackSec
      ? Math.sin((Math.PI / 2) * (timeSec / attackSec)) ** 4
      : 0.01 ** ((timeSec - attackSec) / decaySec);
  });
}

function convertPowerToAmplitude(power: Float32Array): Float32Array {
  const amplitude = new Float32Array(power.length * CONTROL_INTERVAL);
  for (let index = 0; index < power.length; index++) {
    const start = Math.sqrt(power[index]!);
    const slope = (Math.sqrt(power[(index + 1) % power.length]!) - start) / CONTROL_INTERVAL;
    for (let offset = 0; offset < CONTROL_INTERVAL; offset++) {
      amplitude[index * CONTROL_INTERVAL + offset] = start + slope * offset;
    }
  }
  return amplitude;
}

/** Breakers are independent sources, so their powers add. */
function createIntensity(
  length: number,
  breakers: Breaker[],
  envelope: SurfLayer['envelope'],
): Stereo {
  const floor = new Float32Array(length / CONTROL_INTERVAL).fill(10 ** (envelope.floorDb / 10));
  const powers = { left: floor, right: floor.slice() };
  for (const { timeSec, power, pan, timeScale } of breakers) {
    const curve = createPowerCurve(envelope.attackSec * timeScale, envelope.decaySec * timeScale);
    const onset = (timeSec + (envelope.peakSec - envelope.attackSec) * timeScale) * CONTROL_RATE_HZ;
    addEvent(powers.left, curve, onset, power * (1 - pan));
    addEvent(powers.right, curve, onset, power * (1 + pan));
  }
  return mapChannels(powers, convertPowerToAmplitude);
}

/** An irregular train of overlapping waves, each of which drives every layer in turn. */
export function renderSurf(context: RenderContext, surf: Surf): Stereo {
  const breakers = drawBreakers(context, surf.waves);
  const layers = surf.layers.map((layer) => {
    const intensity = createIntensity(context.length, breakers, layer.envelope);
    return { signal: renderDrivenSource(context, layer, intensity), levelDb: layer.levelDb };
  });
  return mixWithAcoustics(context, layers, surf);
}
