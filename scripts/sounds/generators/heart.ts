import { designLowPass, filterStereoLoop } from '../dsp/filter';
import { applyReverb } from '../dsp/reverb';
import { drawBeatOnsets } from '../dsp/rhythm';
import {
  computeStereoRms,
  convertSecToSamples,
  mapChannels,
  mixLayers,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { type Impact, renderImpacts, type Strike } from './impact';

export interface HeartRate {
  beatsPerMinute: number;
  beatsPerBreath: number;
}

/** The two sounds of a beat: the inflow valves close ("lub"), then the outflow valves ("dub"). */
export interface Heart {
  firstSound: Impact;
  secondSound: Impact;
  secondSoundDb: number;
  /** Time from the first sound to the second. */
  systoleSec: number;
}

/** Breathing in speeds the heart up by this fraction, and breathing out slows it down. */
const SINUS_ARRHYTHMIA = 0.025;
const BEAT_VARIATION_DB = 0.8;
/** Each sound comes from two valves; the second closes later and more softly. */
const VALVE_SPLIT_SEC = 0.028;
const SPLIT_VALVE_DB = -8;
const TISSUE_REVERB = { decaySec: 0.22, dampingHz: 300, wetDb: -13 };
const TISSUE_FILTER = [designLowPass(650), designLowPass(900)];
/** Largest amplitude after saturation, as a multiple of the RMS before it. */
const SATURATION_CREST_FACTOR = 4;

/** Onsets of the beats, in samples. The loop starts in the pause before a beat. */
export function drawHeartbeatOnsets(
  { length, random }: RenderContext,
  { beatsPerMinute, beatsPerBreath }: HeartRate,
): number[] {
  const intervalSec = 60 / beatsPerMinute;
  const swingSec = (SINUS_ARRHYTHMIA * intervalSec * beatsPerBreath) / (2 * Math.PI);
  return drawBeatOnsets(length, random, {
    rateHz: 1 / intervalSec,
    drift: 0.03,
    startSec: 0.25 * intervalSec,
    jitterSec: 0.003,
    beatsPerGroup: beatsPerBreath,
  }).map(
    (onset, index) =>
      onset + convertSecToSamples(swingSec * Math.cos((2 * Math.PI * index) / beatsPerBreath)),
  );
}

/** Rounds off the peaks. The limiter would otherwise cut them, which clicks at low frequencies. */
function saturatePeaks(loop: Stereo): Stereo {
  const ceiling = SATURATION_CREST_FACTOR * computeStereoRms(loop);
  return mapChannels(loop, (channel) => channel.map((sample) => Math.tanh(sample / ceiling)));
}

export function renderHeart(
  context: RenderContext,
  onsets: readonly number[],
  heart: Heart,
): Stereo {
  const { random } = context;
  const listValveStrikes = (delaySec: number): Strike[] =>
    onsets.flatMap((beatOnset) => {
      const onset = beatOnset + convertSecToSamples(delaySec);
      const levelDb = BEAT_VARIATION_DB * random.nextUniform(-1, 1);
      const split = convertSecToSamples(VALVE_SPLIT_SEC * random.nextUniform(0.95, 1.05));
      return [
        { onset, levelDb, pan: 0 },
        { onset: onset + split, levelDb: levelDb + SPLIT_VALVE_DB, pan: 0 },
      ];
    });
  const beats = mixLayers([
    { levelDb: 0, signal: renderImpacts(context, heart.firstSound, listValveStrikes(0)) },
    {
      levelDb: heart.secondSoundDb,
      signal: renderImpacts(context, heart.secondSound, listValveStrikes(heart.systoleSec)),
    },
  ]);
  return filterStereoLoop(saturatePeaks(applyReverb(beats, random, TISSUE_REVERB)), TISSUE_FILTER);
}
