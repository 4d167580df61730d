import { addEvent } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { drawBeatOnsets } from '../dsp/rhythm';
import {
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  mixLayers,
  SAMPLE_RATE,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { type Motor, renderMotor } from './motor';
import { renderTurbulence, type Turbulence } from './turbulence';

export interface Vehicle {
  tires: Turbulence;
  engine: Motor;
  /** Level of the engine relative to the tires. */
  engineDb: number;
}

/** Vehicles that pass the listener in a straight line. */
export interface Lane {
  /** From `renderVehicleSource`. */
  source: Float32Array;
  distanceM: number;
  /** Relative to the listener; negative from right to left. */
  speedMPerSec: number;
  meanIntervalSec: number;
  levelDb: number;
  /** Low-pass cutoff at the closest point; it falls with distance. */
  cutoffHz: number;
}

const SPEED_OF_SOUND_M_PER_SEC = 343;
const PASS_DURATION_SEC = 18;
const PASS_FADE_SEC = 6;
const CONTROL_INTERVAL = 64;
const PAN_WIDTH = 0.75;
const VEHICLE_VARIATION_DB = 2;
const ARRIVAL_JITTER = 0.28;

/** A loop of the vehicle as heard without motion, as long as one pass. */
export function renderVehicleSource({ random }: RenderContext, vehicle: Vehicle): Float32Array {
  const context = { length: convertSecToSamples(PASS_DURATION_SEC), random };
  return mixLayers([
    { levelDb: 0, signal: renderTurbulence(context, vehicle.tires) },
    { levelDb: vehicle.engineDb, signal: renderMotor(context, vehicle.engine) },
  ]).left;
}

/** One vehicle, closest at the middle of the event, with its Doppler shift. */
function renderPass({ random }: RenderContext, lane: Lane): Stereo {
  const { source, distanceM, cutoffHz } = lane;
  const speedMPerSec = lane.speedMPerSec * random.nextUniform(0.85, 1.15);
  const vehiclePitch = random.nextLogUniform(0.85, 1.15);
  const length = convertSecToSamples(PASS_DURATION_SEC);
  const { left, right } = createStereo(length);
  let position = random.nextUniform(0, source.length);
  let filtered = 0;
  for (let start = 0; start < length; start += CONTROL_INTERVAL) {
    const offsetM = (speedMPerSec * (start - length / 2)) / SAMPLE_RATE;
    const rangeM = Math.hypot(offsetM, distanceM);
    const proximity = distanceM / rangeM;
    const recessionMPerSec = (speedMPerSec * offsetM) / rangeM;
    const step = vehiclePitch / (1 + recessionMPerSec / SPEED_OF_SOUND_M_PER_SEC);
    const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz * proximity) / SAMPLE_RATE);
    const panAngle = ((1 + (PAN_WIDTH * offsetM) / rangeM) * Math.PI) / 4;
    const leftGain = proximity * Math.cos(panAngle);
    const rightGain = proximity * Math.sin(panAngle);
    for (let index = start; index < start + CONTROL_INTERVAL; index++) {
      const lower = Math.floor(position);
      const upper = lower + 1 === source.length ? 0 : lower + 1;
      const sample = source[lower]! + (source[upper]! - source[lower]!) * (position - lower);
      filtered += smoothing * (sample - filtered);
      left[index] = filtered * leftGain;
      right[index] = filtered * rightGain;
      position += step;
      if (position >= source.length) position -= source.length;
    }
  }
  return {
    left: fadeEvent(left, PASS_FADE_SEC, PASS_FADE_SEC),
    right: fadeEvent(right, PASS_FADE_SEC, PASS_FADE_SEC),
  };
}

export function renderTraffic(context: RenderContext, lanes: readonly Lane[]): Stereo {
  const { length, random } = context;
  const loop = createStereo(length);
  for (const lane of lanes) {
    const onsets = drawBeatOnsets(length, random, {
      rateHz: 1 / lane.meanIntervalSec,
      drift: 0,
      startSec: random.nextUniform(0, lane.meanIntervalSec),
      jitterSec: ARRIVAL_JITTER * lane.meanIntervalSec,
    });
    for (const onset of onsets) {
      const pass = renderPass(context, lane);
      const gain = convertDbToGain(lane.levelDb + VEHICLE_VARIATION_DB * random.nextUniform(-1, 1));
      addEvent(loop.left, pass.left, onset, gain);
      addEvent(loop.right, pass.right, onset, gain);
    }
  }
  return loop;
}
