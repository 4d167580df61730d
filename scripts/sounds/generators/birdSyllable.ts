import { addEvent } from '../dsp/events';
import { createModulator, mapModulator } from '../dsp/modulator';
import type { Random } from '../dsp/random';
import { convertDbToGain, convertSecToSamples, SAMPLE_RATE } from '../dsp/signal';

export interface Syllable {
  /** Two or more frequencies, evenly spaced in time, that control a Bézier pitch curve. */
  contourHz: readonly number[];
  durationSec: number;
  /** Silence before the next syllable. */
  gapSec: number;
  levelDb?: number;
  /** Fast frequency and amplitude modulation, which is heard as a burr. */
  vibratoHz?: number;
}

const VIBRATO_PITCH_DEPTH = 0.06;
const VIBRATO_AMPLITUDE_DEPTH = 0.45;
const PITCH_JITTER = 0.006;
const SHIMMER_DEPTH = 0.2;
const JITTER_RATE_HZ = 45;
const SECOND_HARMONIC_GAIN = 0.035;

export function transposeSyllable(syllable: Syllable, pitchRatio: number): Syllable {
  const contourHz = syllable.contourHz.map((frequencyHz) => frequencyHz * pitchRatio);
  return { ...syllable, contourHz };
}

/** De Casteljau's algorithm; `progress` ranges from 0 to 1. */
function evaluateBezier(controlPoints: readonly number[], progress: number): number {
  const points = [...controlPoints];
  for (let count = points.length - 1; count > 0; count--) {
    for (let index = 0; index < count; index++) {
      points[index]! += (points[index + 1]! - points[index]!) * progress;
    }
  }
  return points[0]!;
}

function renderSyllable(random: Random, syllable: Syllable, pitchRatio: number): Float32Array {
  const length = convertSecToSamples(syllable.durationSec);
  const jitter = createModulator(length, random, JITTER_RATE_HZ);
  const shimmer = createModulator(length, random, JITTER_RATE_HZ);
  const vibratoStep = (2 * Math.PI * (syllable.vibratoHz ?? 0)) / SAMPLE_RATE;
  const progress = new Float32Array(length).map((_, index) => index / length);
  const contourHz = mapModulator(progress, (value) => evaluateBezier(syllable.contourHz, value));
  const taper = mapModulator(progress, (value) => Math.sin(Math.PI * value));
  const event = new Float32Array(length);
  let phase = 0;
  for (let index = 0; index < length; index++) {
    const vibrato = Math.sin(vibratoStep * index);
    const deviation = VIBRATO_PITCH_DEPTH * vibrato + PITCH_JITTER * jitter[index]!;
    const frequencyHz = contourHz[index]! * pitchRatio * (1 + deviation);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const envelope =
      taper[index]! *
      (1 + VIBRATO_AMPLITUDE_DEPTH * vibrato) *
      (1 + SHIMMER_DEPTH * shimmer[index]!);
    const overtone = envelope * SECOND_HARMONIC_GAIN * Math.sin(2 * phase);
    event[index] = envelope * (Math.sin(phase) + overtone);
  }
  return event;
}

/** Renders `syllables` in sequence, each with a small random change of pitch and level. */
export function renderPhrase(random: Random, syllables: Syllable[]): Float32Array {
  const durationSec = syllables.reduce((sum, item) => sum + item.durationSec + item.gapSec, 0);
  const phrase = new Float32Array(convertSecToSamples(durationSec) + 1);
  let onsetSec = 0;
  for (const syllable of syllables) {
    const event = renderSyllable(random, syllable, random.nextGaussian(1, 0.007));
    const gain = convertDbToGain(random.nextGaussian(syllable.levelDb ?? 0, 1));
    addEvent(phrase, event, convertSecToSamples(onsetSec), gain);
    onsetSec += syllable.durationSec + syllable.gapSec;
  }
  return phrase;
}
