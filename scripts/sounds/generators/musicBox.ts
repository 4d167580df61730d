import { addEvent, addPannedEvent } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { designBandPass, designPeak, filterEvent, filterStereoLoop } from '../dsp/filter';
import { createStereoNoise, createWhiteNoise } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { renderModes } from '../dsp/resonator';
import { applyReverb } from '../dsp/reverb';
import {
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  mixLayers,
  type Stereo,
  wrapIndex,
} from '../dsp/signal';
import { interpolateSpectrum } from '../dsp/spectrum';
import type { Arrangement } from '../music/arrangement';
import type { RenderContext } from '../presets/preset';

export interface MusicBox {
  /** Decay time of the tine for C5; lower tines ring longer. */
  decaySec: number;
  /** Level of the overtones and the pluck noise, relative to a small steel comb. */
  brightnessDb: number;
  /** Lowest resonance of the wooden case. */
  caseHz: number;
}

const C5_HZ = 523.25;
const C5_PITCH = 72;
/** Leaves the loop boundary in the pause before the first note. */
const LEAD_IN_SEC = 0.45;
const TIMING_DEVIATION_SEC = 0.006;
const LEVEL_DEVIATION_DB = 0.8;
const TUNING_DEVIATION_CENTS = 2;
/** The next pin touches a ringing tine, and so damps it, this long before it plucks. */
const DAMPING_LEAD_SEC = 0.02;

/** A clamped bar has modes at 6.27 and 17.55 times its fundamental; the case adds harmonics. */
const OVERTONES = [
  { ratio: 2, levelDb: -24, decayRatio: 0.4 },
  { ratio: 3, levelDb: -29, decayRatio: 0.2 },
  { ratio: 4, levelDb: -34, decayRatio: 0.12 },
  { ratio: 6.27, levelDb: -17, decayRatio: 0.13 },
  { ratio: 17.55, levelDb: -28, decayRatio: 0.03 },
];

const ROOM_TONE = interpolateSpectrum([
  [80, 0],
  [500, -6],
  [8000, -32],
]);

/** One pluck of the tine for the MIDI note `pitch`. */
export function renderTine(random: Random, pitch: number, box: MusicBox): Float32Array {
  const semitones = pitch - C5_PITCH + random.nextGaussian(0, TUNING_DEVIATION_CENTS / 100);
  const frequencyHz = C5_HZ * 2 ** (semitones / 12);
  const decaySec = box.decaySec * (C5_HZ / frequencyHz) ** 0.4;
  // Overtones of the high tines would be shrill at full level.
  const brightness = convertDbToGain(box.brightnessDb) * Math.min(1, C5_HZ / frequencyHz);
  const tine = renderModes([
    { frequencyHz, decaySec, amplitude: 0.7 },
    // Coupling to the comb splits the fundamental: a slow beat and a faster first decay.
    {
      frequencyHz: frequencyHz + random.nextUniform(0.4, 1.1),
      decaySec: decaySec / 3,
      amplitude: 0.3,
    },
    ...OVERTONES.map(({ ratio, levelDb, decayRatio }) => ({
      frequencyHz:
        frequencyHz * ratio * (Number.isInteger(ratio) ? 1 : random.nextGaussian(1, 0.015)),
      decaySec: decaySec * decayRatio,
      amplitude: brightness * convertDbToGain(random.nextGaussian(levelDb, 2)),
    })),
  ]);
  const pluckNoise = fadeEvent(createWhiteNoise(convertSecToSamples(0.012), random), 0, 0.012);
  addEvent(tine, filterEvent(pluckNoise, [designBandPass(2800, 1.2)]), 0, 0.2 * brightness);
  const caseKnock = renderModes([
    { frequencyHz: box.caseHz, decaySec: 0.09, amplitude: 0.05 },
    { frequencyHz: box.caseHz * 2.3, decaySec: 0.05, amplitude: 0.04 },
  ]);
  addEvent(tine, caseKnock, 0);
  return fadeEvent(tine, 0.0012, 0.3);
}

function renderComb(context: RenderContext, arrangement: Arrangement, box: MusicBox): Stereo {
  const { length, random } = context;
  const comb = createStereo(length);
  for (const pitch of new Set(arrangement.plucks.map((pluck) => pluck.pitch))) {
    const tine = renderTine(random, pitch, box);
    const pan = Math.tanh((pitch - C5_PITCH) / 16) / 2;
    const plucks = arrangement.plucks
      .filter((pluck) => pluck.pitch === pitch)
      .map(({ onset, levelDb }) => ({
        onset:
          Math.round((onset / arrangement.duration) * length) +
          convertSecToSamples(random.nextGaussian(LEAD_IN_SEC, TIMING_DEVIATION_SEC)),
        gain: convertDbToGain(random.nextGaussian(levelDb, LEVEL_DEVIATION_DB)),
      }))
      .sort((first, second) => first.onset - second.onset);
    plucks.forEach(({ onset, gain }, index) => {
      const nextOnset = plucks[(index + 1) % plucks.length]!.onset;
      const ringLength = wrapIndex(
        nextOnset - onset - convertSecToSamples(DAMPING_LEAD_SEC),
        length,
      );
      addPannedEvent(comb, fadeEvent(tine.slice(0, ringLength), 0, 0.04), { onset, gain, pan });
    });
  }
  return comb;
}

/** Plays `arrangement` at the tempo that fills the loop. */
export function renderMusicBox(
  context: RenderContext,
  arrangement: Arrangement,
  box: MusicBox,
): Stereo {
  const { length, random } = context;
  const instrument = filterStereoLoop(renderComb(context, arrangement, box), [
    designPeak(box.caseHz, 2, 2),
    designPeak(box.caseHz * 2.3, 2, 1.5),
  ]);
  const room = { decaySec: 2.4, dampingHz: 3500, wetDb: -11, preDelaySec: 0.02 };
  return mixLayers([
    { signal: applyReverb(instrument, random, room), levelDb: 0 },
    { signal: createStereoNoise(length, random, ROOM_TONE, 0.3), levelDb: -48 },
  ]);
}
