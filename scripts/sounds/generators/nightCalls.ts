import { addEvent } from '../dsp/events';
import type { Range } from '../dsp/range';
import { transposeModes } from '../dsp/resonator';
import { convertSecToSamples, SAMPLE_RATE } from '../dsp/signal';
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

export function defineCricket(song: Stridulation): CallRenderer {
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
export function defineRasp(
  note: PulseTrain,
  noteCount: Range,
  notePeriodSec: number,
): CallRenderer {
  return (random, pitchRatio) => {
    const modes = transposeModes(note.modes, pitchRatio);
    const notes = Array.from({ length: random.nextInteger(...noteCount) }, () =>
      renderPulseTrain(random, { ...note, modes }),
    );
    const period = convertSecToSamples(notePeriodSec);
    const maxNoteLength = Math.max(...notes.map(({ length }) => length));
    const call = new Float32Array((notes.length - 1) * period + maxNoteLength);
    notes.forEach((event, index) => addEvent(call, event, index * period));
    return call;
  };
}
