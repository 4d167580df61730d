import { addEvent } from '../dsp/events';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { convertSecToSamples, SAMPLE_RATE } from '../dsp/signal';
import { composeOwlPhrase } from './birdSpecies';
import { renderPhrase } from './birdSyllable';
import type { CallRenderer } from './nightChorus';
import { type PulseTrain, renderPulseTrain } from './pulseTrain';

/** A cricket's chirp: one tonal pulse for each closing stroke of its wings. */
interface Stridulation {
  carrierHz: number;
  pulseRateHz: number;
  pulseCount: Range;
  /** Pulse duration as a fraction of the pulse period. */
  dutyCycle: number;
  /** Relative fall of the pitch during a pulse, as the wings slow down. */
  pitchDrop: number;
  /** Number of pulses over which the chirp reaches its full level. */
  attackPulseCount: number;
}

const SECOND_HARMONIC_GAIN = 0.018;
/** Below 1, this moves the peak of a pulse towards its start. */
const PULSE_SKEW = 0.8;

function renderWingStroke(carrierHz: number, song: Stridulation): Float32Array {
  const pulse = new Float32Array(convertSecToSamples(song.dutyCycle / song.pulseRateHz));
  let phase = 0;
  for (let index = 0; index < pulse.length; index++) {
    const progress = index / pulse.length;
    phase +=
      (2 * Math.PI * carrierHz * (1 + song.pitchDrop * (0.25 - progress ** 2))) / SAMPLE_RATE;
    const envelope = Math.sin(Math.PI * progress ** PULSE_SKEW) ** 1.5;
    pulse[index] = envelope * (Math.sin(phase) + SECOND_HARMONIC_GAIN * Math.sin(2 * phase));
  }
  return pulse;
}

function defineCricket(song: Stridulation): CallRenderer {
  return (random, pitchRatio) => {
    const pulseCount = random.nextInteger(...song.pulseCount);
    const period = SAMPLE_RATE / (song.pulseRateHz * pitchRatio);
    const pulse = renderWingStroke(
      song.carrierHz * pitchRatio * random.nextGaussian(1, 0.003),
      song,
    );
    const chirp = new Float32Array(Math.ceil((pulseCount + 1) * period) + pulse.length);
    for (let index = 0; index < pulseCount; index++) {
      const attackGain = Math.min(1, (index + 1) / song.attackPulseCount);
      const onset = (index + random.nextUniform(0, 0.06)) * period;
      addEvent(chirp, pulse, onset, attackGain * random.nextUniform(0.8, 1));
    }
    return chirp;
  };
}

/** A call of `noteCount` rasping notes. */
function defineRasp(note: PulseTrain, noteCount: Range, notePeriodSec: number): CallRenderer {
  return (random, pitchRatio) => {
    const modes = note.modes.map((mode) => ({
      ...mode,
      frequencyHz: mode.frequencyHz * pitchRatio,
    }));
    const notes = Array.from({ length: random.nextInteger(...noteCount) }, () =>
      renderPulseTrain(random, { ...note, modes }),
    );
    const period = convertSecToSamples(notePeriodSec);
    const longestNote = Math.max(...notes.map(({ length }) => length));
    const call = new Float32Array((notes.length - 1) * period + longestNote);
    notes.forEach((event, index) => addEvent(call, event, index * period));
    return call;
  };
}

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
  const contourHz = [2500, 2850, 2850, 3050].map((frequencyHz) => frequencyHz * pitchRatio);
  return renderPhrase(random, [{ contourHz, durationSec: 0.14, gapSec: 0 }]);
}

export function renderOwl(random: Random, pitchRatio: number): Float32Array {
  const syllables = composeOwlPhrase(random).map((syllable) => ({
    ...syllable,
    contourHz: syllable.contourHz.map((frequencyHz) => frequencyHz * pitchRatio),
  }));
  return renderPhrase(random, syllables);
}
