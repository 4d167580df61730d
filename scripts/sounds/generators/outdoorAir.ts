import { createGainModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import { applyStereoGain, type Stereo } from '../dsp/signal';
import { interpolateSpectrum } from '../dsp/spectrum';
import type { RenderContext } from '../presets/preset';

const AIR_SPECTRUM = interpolateSpectrum([
  [60, 0],
  [250, -10],
  [800, -16],
  [2000, -25],
  [9000, -44],
]);
const CHANNEL_CORRELATION = 0.3;
const DRIFT_RATE_HZ = 0.08;
const DRIFT_DEPTH_DB = 0.9;

/** The noise floor of a calm landscape. */
export function renderOutdoorAir({ length, random }: RenderContext): Stereo {
  return applyStereoGain(
    createStereoNoise(length, random, AIR_SPECTRUM, CHANNEL_CORRELATION),
    createGainModulator(length, random, DRIFT_RATE_HZ, DRIFT_DEPTH_DB),
  );
}
