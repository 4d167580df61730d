import { addPannedEvent } from '../dsp/events';
import { createModulator } from '../dsp/modulator';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { applyReverb, type Reverb } from '../dsp/reverb';
import {
  addStereo,
  createStereo,
  type Layer,
  mixLayers,
  SAMPLE_RATE,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { renderOutdoorAir } from './outdoorAir';

/** Renders one call of an individual, whose pitch is `pitchRatio` times that of its species. */
export type CallRenderer = (random: Random, pitchRatio: number) => Float32Array;

/** Individuals of one species at a similar distance. */
interface CallerGroup {
  renderCall: CallRenderer;
  count: number;
  levelDb: number;
  callRateHz: number;
  /** Synchronized callers share one rate and drift around a common beat. */
  isSynchronized?: boolean;
  /** Standard deviation of the slow drift of an individual's timing, in call periods. */
  drift: number;
  /** Fraction of the time for which an individual rests, from 0 to about 0.7. */
  restFraction: number;
  /** Largest relative deviation of an individual's pitch. */
  pitchSpread: number;
  pan: Range;
}

export interface NightChorus {
  /** Heard directly, with little reverberation. */
  near: CallerGroup[];
  /** Heard mostly through `reverb`. */
  far: CallerGroup[];
  reverb: Reverb;
  airLevelDb: number;
}

const CALL_VARIANT_COUNT = 8;
const RATE_RATIO_RANGE: Range = [0.8, 1.2];
const DISTANCE_RANGE: Range = [1, 2.2];
const DRIFT_RATE_HZ = 0.15;
const ACTIVITY_RATE_HZ = 0.07;
/** Standard deviation of the timing of single calls, as a fraction of the drift. */
const JITTER_RATIO = 0.15;
/** The share of a near group's amplitude that is sent to the reverberation. */
const NEAR_SEND_GAIN = 0.3;

/** A smooth periodic random sequence with one value per call. */
function createCallModulator(
  { length, random }: RenderContext,
  callCount: number,
  rateHz: number,
): Float32Array {
  return createModulator(callCount, random, (rateHz * length) / callCount);
}

function addCaller(loop: Stereo, context: RenderContext, group: CallerGroup, pan: number): void {
  const { length, random } = context;
  const pitchRatio = 1 + random.nextUniform(-group.pitchSpread, group.pitchSpread);
  const calls = Array.from({ length: CALL_VARIANT_COUNT }, () =>
    group.renderCall(random, pitchRatio),
  );
  const rateRatio = group.isSynchronized ? 1 : random.nextUniform(...RATE_RATIO_RANGE);
  const callCount = Math.round((group.callRateHz * rateRatio * length) / SAMPLE_RATE);
  const phase = group.isSynchronized ? 0.5 : random.next();
  const distance = random.nextLogUniform(...DISTANCE_RANGE);
  const drift = createCallModulator(context, callCount, DRIFT_RATE_HZ);
  const activity = createCallModulator(context, callCount, ACTIVITY_RATE_HZ);
  const restThreshold = activity.slice().sort()[Math.floor(group.restFraction * callCount)]!;
  for (let index = 0; index < callCount; index++) {
    const activityExcess = activity[index]! - restThreshold;
    if (activityExcess < 0) continue;
    const shift = group.drift * random.nextGaussian(drift[index], JITTER_RATIO);
    // A caller starts and ends each bout softly.
    const boutGain = 0.5 + 0.5 * Math.tanh(2 * activityExcess);
    addPannedEvent(loop, random.pickItem(calls), {
      onset: ((index + phase + shift) * length) / callCount,
      gain: (boutGain * random.nextUniform(0.8, 1)) / distance,
      pan,
    });
  }
}

function renderGroup(context: RenderContext, group: CallerGroup): Layer {
  const [leftPan, rightPan] = group.pan;
  const signal = createStereo(context.length);
  for (let index = 0; index < group.count; index++) {
    const pan = leftPan + ((rightPan - leftPan) * (index + 0.5)) / group.count;
    addCaller(signal, context, group, pan);
  }
  return { signal, levelDb: group.levelDb };
}

/** Insects and frogs, each with its own pitch, rhythm, rests and distance, over calm air. */
export function renderNightChorus(context: RenderContext, chorus: NightChorus): Stereo {
  const direct = mixLayers(chorus.near.map((group) => renderGroup(context, group)));
  const send = mixLayers(chorus.far.map((group) => renderGroup(context, group)));
  addStereo(send, direct, NEAR_SEND_GAIN);
  const mix = mixLayers([{ signal: renderOutdoorAir(context), levelDb: chorus.airLevelDb }]);
  addStereo(mix, direct);
  addStereo(mix, applyReverb(send, context.random, chorus.reverb));
  return mix;
}
