import type { Random } from '../dsp/random';
import { composeOwlPhrase } from './birdSpecies';
import { renderPhrase, transposeSyllable } from './birdSyllable';
import { defineCricket, defineRasp } from './nightCalls';

export const renderFieldCricket = defineCricket({
  carrierHz: 4200,
  pulseRateHz: 44,
  pulseCount: [5, 6],
  dutyCycle: 0.7,
  pitchDrop: 0.1,
  attackPulseCount: 2.5,
});

/** Slow enough for the three pulses to be heard separately. */
export const renderHouseCricket = defineCricket({
  carrierHz: 3850,
  pulseRateHz: 27,
  pulseCount: [3, 4],
  dutyCycle: 0.62,
  pitchDrop: 0.08,
  attackPulseCount: 1.6,
});

export const renderSnowyTreeCricket = defineCricket({
  carrierHz: 2650,
  pulseRateHz: 50,
  pulseCount: [7, 8],
  dutyCycle: 0.8,
  pitchDrop: 0.06,
  attackPulseCount: 2,
});

export const renderItalianTreeCricket = defineCricket({
  carrierHz: 2950,
  pulseRateHz: 34,
  pulseCount: [15, 21],
  dutyCycle: 0.72,
  pitchDrop: 0.07,
  attackPulseCount: 5,
});

export const renderBellCricket = defineCricket({
  carrierHz: 3550,
  pulseRateHz: 40,
  pulseCount: [10, 17],
  dutyCycle: 0.9,
  pitchDrop: 0.035,
  attackPulseCount: 4,
});

/** A long trill, which merges with those of its neighbors into a steady band. */
export const renderGroundCricket = defineCricket({
  carrierHz: 4700,
  pulseRateHz: 62,
  pulseCount: [90, 130],
  dutyCycle: 0.65,
  pitchDrop: 0.12,
  attackPulseCount: 20,
});

export const renderKatydid = defineRasp(
  {
    durationSec: [0.06, 0.085],
    pulseRateHz: [170, 260],
    jitter: 0.2,
    modes: [
      { frequencyHz: 2900, decaySec: 0.008, amplitude: 0.7 },
      { frequencyHz: 3500, decaySec: 0.007, amplitude: 1 },
      { frequencyHz: 4400, decaySec: 0.005, amplitude: 0.5 },
    ],
  },
  [2, 3],
  0.15,
);

export const renderTreeFrog = defineRasp(
  {
    durationSec: [0.1, 0.17],
    pulseRateHz: [75, 105],
    jitter: 0.015,
    modes: [
      { frequencyHz: 1200, decaySec: 0.022, amplitude: 0.16 },
      { frequencyHz: 2400, decaySec: 0.022, amplitude: 1 },
    ],
  },
  [2, 2],
  0.2,
);

export const renderPondFrog = defineRasp(
  {
    durationSec: [0.28, 0.42],
    pulseRateHz: [22, 32],
    jitter: 0.03,
    modes: [
      { frequencyHz: 380, decaySec: 0.05, amplitude: 0.8 },
      { frequencyHz: 720, decaySec: 0.035, amplitude: 1 },
      { frequencyHz: 1450, decaySec: 0.02, amplitude: 0.5 },
    ],
  },
  [1, 3],
  0.55,
);

export function renderSpringPeeper(random: Random, pitchRatio: number): Float32Array {
  const peep = { contourHz: [2500, 2850, 2850, 3050], durationSec: 0.14, gapSec: 0 };
  return renderPhrase(random, [transposeSyllable(peep, pitchRatio)]);
}

export function renderOwl(random: Random, pitchRatio: number): Float32Array {
  const hoots = composeOwlPhrase(random).map((hoot) => transposeSyllable(hoot, pitchRatio));
  return renderPhrase(random, hoots);
}
