import { createGainModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import { addTone } from '../dsp/oscillator';
import { applyStereoGain, createStereo, mixLayers, type Stereo } from '../dsp/signal';
import { interpolateSpectrum, type SpectrumPoints } from '../dsp/spectrum';
import type { RenderContext } from '../presets/preset';

interface Multiplet {
  frequencyHz: number;
  /** Distance between the lines into which rotation splits the mode; also their beat rate. */
  splittingHz: number;
  levelDb: number;
}

const LINE_AMPLITUDES = [0.12, 0.2, 1, 0.25, 0.1];
/** Phase difference of the side lines between the channels, which makes the beat move across. */
const STEREO_PHASE = 0.9;

function renderMultiplet({ length, random }: RenderContext, multiplet: Multiplet): Stereo {
  const lines = createStereo(length);
  LINE_AMPLITUDES.forEach((amplitude, index) => {
    const order = index - (LINE_AMPLITUDES.length - 1) / 2;
    const offsetHz = order * multiplet.splittingHz * random.nextUniform(0.85, 1.15);
    const phase = random.nextUniform(0, 2 * Math.PI);
    addTone(lines.left, multiplet.frequencyHz + offsetHz, amplitude, phase);
    addTone(lines.right, multiplet.frequencyHz + offsetHz, amplitude, phase + order * STEREO_PHASE);
  });
  // Convection excites each mode at random.
  return applyStereoGain(lines, createGainModulator(length, random, 0.08, 1.8));
}

/** The Sun's pressure modes, sped up into the audible range, over the noise of granulation. */
export function renderSolarOscillation(
  context: RenderContext,
  options: { multiplets: Multiplet[]; granulation: SpectrumPoints; granulationDb: number },
): Stereo {
  const granulationSpectrum = interpolateSpectrum(options.granulation);
  return mixLayers([
    ...options.multiplets.map((multiplet) => ({
      signal: renderMultiplet(context, multiplet),
      levelDb: multiplet.levelDb,
    })),
    {
      signal: createStereoNoise(context.length, context.random, granulationSpectrum, 0.3),
      levelDb: options.granulationDb,
    },
  ]);
}
