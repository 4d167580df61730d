import { addPannedEvent } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import { createGainModulator, createModulator } from '../dsp/modulator';
import { createStereoNoise, createWhiteNoise } from '../dsp/noise';
import type { Random } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';
import {
  applyGain,
  applyStereoGain,
  computeRms,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  mixLayers,
  type Stereo,
} from '../dsp/signal';
import { interpolateSpectrum, type SpectrumPoints } from '../dsp/spectrum';
import { sweepFilter } from '../dsp/sweptFilter';
import type { RenderContext } from '../presets/preset';

interface RadioEmission {
  arcCount: number;
  minHz: number;
  maxHz: number;
  /** The diffuse emission behind the arcs. */
  background: SpectrumPoints;
  backgroundDb: number;
}

const FALLING_PROBABILITY = 0.7;

/** A narrow band of noise that glides as its source moves along a magnetic field line. */
function renderArc(random: Random, { minHz, maxHz }: RadioEmission): Float32Array {
  const durationSec = random.nextUniform(5, 13);
  const length = convertSecToSamples(durationSec);
  const centerHz = random.nextLogUniform(minHz, maxHz);
  const direction = random.nextBoolean(FALLING_PROBABILITY) ? -1 : 1;
  const glideHz = direction * centerHz * random.nextUniform(0.15, 0.6);
  const frequencyHz = createModulator(length, random, 0.7).map(
    (drift, index) => centerHz * (1 + 0.012 * drift) + glideHz * (index / length - 0.5),
  );
  const q = random.nextLogUniform(10, 60);
  const band = sweepFilter(createWhiteNoise(length, random), 'bandPass', frequencyHz, q);
  const arc = sweepFilter(band, 'bandPass', frequencyHz, q);
  // Higher arcs are quieter, so that none is shrill.
  applyGain(arc, Math.sqrt(minHz / centerHz) / computeRms(arc));
  return fadeEvent(arc, 0.45 * durationSec, 0.5 * durationSec);
}

/** Auroral radio emission, shifted down into the audible range. */
export function renderRadioEmission(
  { length, random }: RenderContext,
  emission: RadioEmission,
): Stereo {
  const arcs = createStereo(length);
  for (let index = 0; index < emission.arcCount; index++) {
    addPannedEvent(arcs, renderArc(random, emission), {
      onset: ((index + random.next()) * length) / emission.arcCount,
      gain: convertDbToGain(random.nextUniform(-7, 0)),
      pan: random.nextUniform(-0.7, 0.7),
    });
  }
  const background = applyStereoGain(
    createStereoNoise(length, random, interpolateSpectrum(emission.background), 0.3),
    createGainModulator(length, random, 0.15, 3),
  );
  return mixLayers([
    {
      signal: applyReverb(arcs, random, { decaySec: 2.5, dampingHz: 3000, wetDb: -4 }),
      levelDb: 0,
    },
    { signal: background, levelDb: emission.backgroundDb },
  ]);
}
