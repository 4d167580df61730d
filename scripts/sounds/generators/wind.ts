import { addPannedEvent } from '../dsp/events';
import { createLayeredModulator, createModulator, mapModulator } from '../dsp/modulator';
import { createWhiteNoise } from '../dsp/noise';
import {
  addSignal,
  applyGain,
  convertSecToSamples,
  createStereo,
  type Stereo,
  wrapIndex,
} from '../dsp/signal';
import { sweepFilter } from '../dsp/sweptFilter';
import type { RenderContext } from '../presets/preset';
import {
  type Acoustics,
  type DrivenSource,
  mixWithAcoustics,
  renderDrivenSource,
} from './drivenLayers';

/** Vortex shedding at an edge, a wire or an opening. */
interface AeolianTone {
  /** Pitch at the mean wind speed. */
  frequencyHz: number;
  /** 1 for a free vortex street, whose pitch is proportional to the speed; near 0 for a cavity. */
  pitchExponent: number;
  q: number;
  pan: number;
  /** If set, the tone sounds only near this speed, relative to the mean, as a string does. */
  lockInSpeed?: number;
}

type WindLayer = (DrivenSource | { tone: AeolianTone }) & {
  levelDb: number;
  /** The amplitude is proportional to the wind speed to this power. */
  speedExponent: number;
  /** Time that a gust needs to reach this layer. */
  delaySec?: number;
};

export interface Wind extends Acoustics {
  gusts: {
    /** Rate of the largest eddies. */
    rateHz: number;
    /** Standard deviation of the logarithm of the speed. */
    intensity: number;
    /** Amplitude ratio between eddies of successive sizes: 0.69 in free turbulence. */
    cascadeRatio: number;
    /** Time that a gust needs from the left to the right channel. */
    crossingSec: number;
  };
  layers: WindLayer[];
}

const EDDY_SIZE_COUNT = 5;
const EDDY_RATE_STEP = 3;
/** In standard deviations; no single gust may mark the loop. */
const GUST_LIMIT = 1.9;
const LOCK_IN_WIDTH = 0.13;
const LOCAL_EDDY_RATE_HZ = 0.9;
const LOCAL_EDDY_INTENSITY = 0.035;

/** Wind speed relative to its mean. */
function createWindSpeed({ length, random }: RenderContext, gusts: Wind['gusts']): Float32Array {
  const eddies = Array.from(
    { length: EDDY_SIZE_COUNT },
    (_, index) => [gusts.rateHz * EDDY_RATE_STEP ** index, gusts.cascadeRatio ** index] as const,
  );
  return mapModulator(createLayeredModulator(length, random, eddies), (value) =>
    Math.exp(gusts.intensity * GUST_LIMIT * Math.tanh(value / GUST_LIMIT)),
  );
}

function delayLoop(loop: Float32Array, delaySec: number): Float32Array {
  const delay = wrapIndex(convertSecToSamples(delaySec), loop.length);
  const delayed = new Float32Array(loop.length);
  delayed.set(loop.subarray(loop.length - delay));
  delayed.set(loop.subarray(0, loop.length - delay), delay);
  return delayed;
}

function renderAeolianTone(
  { length, random }: RenderContext,
  tone: AeolianTone,
  speed: Float32Array,
  speedExponent: number,
): Stereo {
  const { frequencyHz, pitchExponent, q, pan, lockInSpeed } = tone;
  const localSpeed = speed.slice();
  addSignal(localSpeed, createModulator(length, random, LOCAL_EDDY_RATE_HZ), LOCAL_EDDY_INTENSITY);
  const pitchHz = mapModulator(localSpeed, (value) => frequencyHz * value ** pitchExponent);
  const gain = mapModulator(localSpeed, (value) => {
    const detuning = lockInSpeed ? Math.log(value / lockInSpeed) / LOCK_IN_WIDTH : 0;
    return value ** speedExponent / (1 + detuning ** 4);
  });
  const resonance = sweepFilter(createWhiteNoise(length, random), 'bandPass', pitchHz, q);
  // A second, wider pass removes the hiss in the skirts of the resonance.
  const signal = applyGain(sweepFilter(resonance, 'bandPass', pitchHz, 2), gain);
  const loop = createStereo(length);
  addPannedEvent(loop, signal, { onset: 0, gain: 1, pan });
  return loop;
}

/** One turbulent speed signal drives the level, brightness and pitch of every layer. */
export function renderWind(context: RenderContext, wind: Wind): Stereo {
  const windSpeed = createWindSpeed(context, wind.gusts);
  const renderLayer = (layer: WindLayer): Stereo => {
    const speed = delayLoop(windSpeed, layer.delaySec ?? 0);
    if ('tone' in layer) return renderAeolianTone(context, layer.tone, speed, layer.speedExponent);
    const amplitude = mapModulator(speed, (value) => value ** layer.speedExponent);
    const intensity = { left: amplitude, right: delayLoop(amplitude, wind.gusts.crossingSec) };
    return renderDrivenSource(context, layer, intensity);
  };
  const layers = wind.layers.map((layer) => ({
    signal: renderLayer(layer),
    levelDb: layer.levelDb,
  }));
  return mixWithAcoustics(context, layers, wind);
}
