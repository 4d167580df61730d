import { addEvent } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { designBandPass, designLowPass, filterEvent } from '../dsp/filter';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { renderModes } from '../dsp/resonator';
import { convertDbToGain, convertSecToSamples, normalizeEnergy } from '../dsp/signal';
import { renderWaterBubble } from './waterBubbles';

/** How a surface responds to a drop. Each `levelDb` is an energy relative to the contact pulse. */
export interface Surface {
  /** The heavily damped pulse of the contact itself. */
  contact: { frequencyHz: Range; q: number };
  /** Resonances of the whole surface. `decaySec` is the T60 at the lowest frequency. */
  modes?: { frequencyHz: Range; count: number; decaySec: number; levelDb: number };
  /** Secondary droplets that land after the drop. */
  splash?: { frequencyHz: Range; durationSec: number; levelDb: number };
  /** The bubble that some drops entrain in standing water. */
  bubble?: { frequencyHz: Range; probability: number; levelDb: number };
  /** Low-pass for the distance, or for a listener on the other side of the surface. */
  cutoffHz: number;
}

interface ImpactComponent {
  signal: Float32Array;
  levelDb: number;
  delaySec: number;
}

/** Reflections from nearby objects give each drop its own timbre, and lower its crest factor. */
const REFLECTION_COUNT = 7;
const REFLECTION_DELAY_SEC: Range = [0.0003, 0.004];
const MAX_REFLECTION_GAIN = 0.7;
const SPLASH_DROPLET_COUNT = 40;
const SPLASH_Q = 0.9;
const SPLASH_DELAY_SEC = 0.001;
/** The crater of a drop collapses, and closes off its bubble, this long after the contact. */
const BUBBLE_DELAY_SEC: Range = [0.008, 0.03];
const BUBBLE_RISE_OCTAVES: Range = [0.05, 0.6];
const LEVEL_DEVIATION_DB = 3;
const FILTER_TAIL_SEC = 0.001;

function renderContact(random: Random, contact: Surface['contact']): Float32Array {
  const frequencyHz = random.nextLogUniform(...contact.frequencyHz);
  const q = contact.q * random.nextLogUniform(0.7, 1.4);
  const decaySec = (3 * Math.max(1, q)) / frequencyHz;
  const impulses = new Float32Array(convertSecToSamples(REFLECTION_DELAY_SEC[1] + decaySec));
  impulses[0] = 1;
  for (let reflectionIndex = 0; reflectionIndex < REFLECTION_COUNT; reflectionIndex++) {
    const delay = convertSecToSamples(random.nextLogUniform(...REFLECTION_DELAY_SEC));
    impulses[delay]! += random.nextUniform(-MAX_REFLECTION_GAIN, MAX_REFLECTION_GAIN);
  }
  return filterEvent(impulses, [designBandPass(frequencyHz, q)]);
}

/** The point of impact sets the amplitude and the sign of each mode. */
function renderRinging(random: Random, modesHz: number[], decaySec: number): Float32Array {
  const lowestHz = Math.min(...modesHz);
  return renderModes(
    modesHz.map((frequencyHz) => ({
      frequencyHz,
      decaySec: decaySec * Math.sqrt(lowestHz / frequencyHz),
      amplitude: random.nextGaussian(),
    })),
  );
}

function renderSplash(random: Random, splash: NonNullable<Surface['splash']>): Float32Array {
  const durationSec = splash.durationSec * random.nextLogUniform(0.6, 1.6);
  const droplets = new Float32Array(convertSecToSamples(durationSec));
  for (let dropletIndex = 0; dropletIndex < SPLASH_DROPLET_COUNT; dropletIndex++) {
    const progress = random.next() ** 1.5;
    droplets[Math.floor(progress * droplets.length)]! += random.nextGaussian() * (1 - progress);
  }
  const filter = designBandPass(random.nextLogUniform(...splash.frequencyHz), SPLASH_Q);
  return fadeEvent(filterEvent(droplets, [filter]), 0, FILTER_TAIL_SEC);
}

function mixComponents(random: Random, components: ImpactComponent[]): Float32Array {
  const ends = components.map(
    ({ signal, delaySec }) => signal.length + convertSecToSamples(delaySec + FILTER_TAIL_SEC),
  );
  const impact = new Float32Array(Math.max(...ends));
  for (const { signal, levelDb, delaySec } of components) {
    const gain = convertDbToGain(random.nextGaussian(levelDb, LEVEL_DEVIATION_DB));
    addEvent(impact, normalizeEnergy(signal), convertSecToSamples(delaySec), gain);
  }
  return impact;
}

function renderDropImpact(random: Random, surface: Surface, modesHz: number[]): Float32Array {
  const { contact, modes, splash, bubble, cutoffHz } = surface;
  const components = [{ signal: renderContact(random, contact), levelDb: 0, delaySec: 0 }];
  if (modes) {
    const signal = renderRinging(random, modesHz, modes.decaySec);
    components.push({ signal, levelDb: modes.levelDb, delaySec: 0 });
  }
  if (splash) {
    const signal = renderSplash(random, splash);
    components.push({ signal, levelDb: splash.levelDb, delaySec: SPLASH_DELAY_SEC });
  }
  if (bubble && random.nextBoolean(bubble.probability)) {
    const frequencyHz = random.nextLogUniform(...bubble.frequencyHz);
    const signal = renderWaterBubble(
      random,
      frequencyHz,
      random.nextUniform(...BUBBLE_RISE_OCTAVES),
    );
    components.push({
      signal,
      levelDb: bubble.levelDb,
      delaySec: random.nextUniform(...BUBBLE_DELAY_SEC),
    });
  }
  return normalizeEnergy(
    filterEvent(mixComponents(random, components), [designLowPass(cutoffHz, 0.6)]),
  );
}

/** One mode in each of `count` equal logarithmic intervals, so that no band stays empty. */
function drawModeFrequencies(random: Random, modes: NonNullable<Surface['modes']>): number[] {
  const [minHz, maxHz] = modes.frequencyHz;
  return Array.from(
    { length: modes.count },
    (_, index) => minHz * (maxHz / minHz) ** ((index + random.next()) / modes.count),
  );
}

/** `count` different impacts, each with an energy of 1, on one object made of `surface`. */
export function renderImpactBank(random: Random, surface: Surface, count: number): Float32Array[] {
  const modesHz = surface.modes ? drawModeFrequencies(random, surface.modes) : [];
  return Array.from({ length: count }, () => renderDropImpact(random, surface, modesHz));
}
