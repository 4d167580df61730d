import { designPeak, filterStereoLoop } from '../dsp/filter';
import { type LevelTable, listLevels } from '../dsp/levelTable';
import { createLayeredModulator, mapModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import type { Range } from '../dsp/range';
import { applyReverb, type Reverb } from '../dsp/reverb';
import {
  applyGain,
  computeRms,
  convertDbToGain,
  type Layer,
  mapChannels,
  mixLayers,
  type Stereo,
} from '../dsp/signal';
import { interpolateSpectrum } from '../dsp/spectrum';
import { sweepFilter } from '../dsp/sweptFilter';
import type { RenderContext } from '../presets/preset';
import { type GrainCloud, renderGrainCloud } from './grainCloud';
import { renderStrikes, type Strikes } from './strikes';

/** Random level fluctuation, with equal depth in each octave of `rateHz`. */
export interface Flutter {
  rateHz: Range;
  depthDb: number;
}

/** The noise of turbulent air or water. */
interface DrivenTurbulence {
  /** Power spectral density in dB, keyed by frequency in Hz. */
  spectrumDb: LevelTable;
  /** Low-pass cutoff from zero to very high intensity: a faster flow has smaller eddies. */
  cutoffHz?: Range;
  flutter?: Flutter;
}

/** A sound source whose amplitude follows an intensity signal, such as a gust or a wave. */
export type DrivenSource =
  | { turbulence: DrivenTurbulence }
  | { grains: GrainCloud; clustering?: Flutter }
  | { strikes: Strikes };

/** The space in which the listener hears the layers. */
export interface Acoustics {
  resonances?: { frequencyHz: number; q: number; gainDb: number }[];
  reverb?: Reverb;
}

const CHANNEL_CORRELATION = 0.25;
/** Puts the cutoff near the middle of its range when the intensity is at its RMS. */
const CUTOFF_SENSITIVITY = 0.6;
const CUTOFF_Q = 0.6;
/** Flutter is made of modulators whose rates are about this factor apart. */
const FLUTTER_RATE_STEP = 3.5;
/** In standard deviations; keeps rare extremes of the flutter from standing out as bursts. */
const FLUTTER_LIMIT = 2.5;

function createFlutter(
  { length, random }: RenderContext,
  { rateHz: [minHz, maxHz], depthDb }: Flutter,
): Float32Array {
  const stepCount = Math.ceil(Math.log(maxHz / minHz) / Math.log(FLUTTER_RATE_STEP));
  const layers = Array.from(
    { length: stepCount + 1 },
    (_, index) => [minHz * (maxHz / minHz) ** (index / stepCount), 1] as const,
  );
  return mapModulator(createLayeredModulator(length, random, layers), (value) =>
    convertDbToGain(depthDb * FLUTTER_LIMIT * Math.tanh(value / FLUTTER_LIMIT)),
  );
}

function sweepCutoff(noise: Float32Array, envelope: Float32Array, range: Range): Float32Array {
  const [minHz, maxHz] = range;
  const rms = computeRms(envelope);
  const cutoffHz = mapModulator(
    envelope,
    (value) => minHz * (maxHz / minHz) ** Math.tanh((CUTOFF_SENSITIVITY * value) / rms),
  );
  return sweepFilter(noise, 'lowPass', cutoffHz, CUTOFF_Q);
}

function renderDrivenTurbulence(
  context: RenderContext,
  source: DrivenTurbulence,
  intensity: Stereo,
): Stereo {
  const { length, random } = context;
  const spectrum = interpolateSpectrum(listLevels(source.spectrumDb));
  const noise = createStereoNoise(length, random, spectrum, CHANNEL_CORRELATION);
  const flutter = source.flutter ? createFlutter(context, source.flutter) : 1;
  const shapeChannel = (channel: Float32Array, envelope: Float32Array): Float32Array => {
    const filtered = source.cutoffHz ? sweepCutoff(channel, envelope, source.cutoffHz) : channel;
    return applyGain(applyGain(filtered, flutter), envelope);
  };
  return {
    left: shapeChannel(noise.left, intensity.left),
    right: shapeChannel(noise.right, intensity.right),
  };
}

/** `intensity` is a non-negative amplitude per channel, at any scale. */
export function renderDrivenSource(
  context: RenderContext,
  source: DrivenSource,
  intensity: Stereo,
): Stereo {
  if ('turbulence' in source) return renderDrivenTurbulence(context, source.turbulence, intensity);
  if ('strikes' in source) return renderStrikes(context, source.strikes, intensity.left);
  const { grains, clustering } = source;
  const clusteredIntensity = clustering
    ? mapChannels(intensity, (envelope) => applyGain(createFlutter(context, clustering), envelope))
    : intensity;
  return renderGrainCloud(context, grains, clusteredIntensity);
}

export function mixWithAcoustics(
  { random }: RenderContext,
  layers: Layer[],
  { resonances = [], reverb }: Acoustics,
): Stereo {
  const peaks = resonances.map(({ frequencyHz, q, gainDb }) => designPeak(frequencyHz, q, gainDb));
  const mix = filterStereoLoop(mixLayers(layers), peaks);
  return reverb ? applyReverb(mix, random, reverb) : mix;
}
