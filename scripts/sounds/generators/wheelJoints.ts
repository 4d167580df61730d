import { createGainModulator } from '../dsp/modulator';
import { drawBeatOnsets } from '../dsp/rhythm';
import { addStereo, convertSecToSamples, createStereo, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { type Impact, renderImpacts } from './impact';

interface Axle {
  /** Distance behind the first axle. */
  positionM: number;
  levelDb: number;
  pan: number;
}

/** Wheels that cross rail joints or road seams, one axle after the other. */
export interface WheelJoints {
  speedMPerSec: number;
  /** The joint spacing for a passenger; the wagon length for a listener beside the track. */
  repeatDistanceM: number;
  /** The axles, grouped by the sound of their impact. */
  wheels: readonly { impact: Impact; axles: readonly Axle[] }[];
  /** Largest level change from one joint to the next. */
  jointVariationDb: number;
  /** Standard deviation of the level over stretches of better and worse track. */
  trackVariationDb: number;
}

const TRACK_VARIATION_RATE_HZ = 0.12;
const AXLE_VARIATION_DB = 1.5;

export function renderWheelJoints(context: RenderContext, joints: WheelJoints): Stereo {
  const { length, random } = context;
  const { speedMPerSec, repeatDistanceM, jointVariationDb, trackVariationDb } = joints;
  const trackGain = createGainModulator(length, random, TRACK_VARIATION_RATE_HZ, trackVariationDb);
  const crossings = drawBeatOnsets(length, random, {
    rateHz: speedMPerSec / repeatDistanceM,
    drift: 0.04,
    startSec: 0.3,
    jitterSec: 0.004,
  }).map((onset) => ({
    onset,
    levelDb:
      20 * Math.log10(trackGain[onset % length]!) + jointVariationDb * random.nextUniform(-1, 1),
  }));

  const loop = createStereo(length);
  for (const { impact, axles } of joints.wheels) {
    const strikes = crossings.flatMap((crossing) =>
      axles.map(({ positionM, levelDb, pan }) => ({
        onset: crossing.onset + convertSecToSamples(positionM / speedMPerSec),
        levelDb: crossing.levelDb + levelDb + AXLE_VARIATION_DB * random.nextUniform(-1, 1),
        pan,
      })),
    );
    addStereo(loop, renderImpacts(context, impact, strikes));
  }
  return loop;
}
