import { createGainModulator, createLayeredModulator, mapModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import { applyGain, convertDbToGain, mapChannels, type Stereo } from '../dsp/signal';
import { interpolateSpectrum, type SpectrumPoints } from '../dsp/spectrum';
import { sweepFilter } from '../dsp/sweptFilter';
import type { RenderContext } from '../presets/preset';

/**
 * Turbulence on a microphone in thin air. Carbon dioxide absorbs the treble and there is nothing
 * to whistle or rustle, so gusts only swell and buffet a low band of noise.
 */
export function renderMartianWind(
  { length, random }: RenderContext,
  options: { spectrum: SpectrumPoints; cutoffHz: number; gustDepthDb: number },
): Stereo {
  const turbulence = createLayeredModulator(length, random, [
    [0.09, 1],
    [0.4, 0.55],
    [1.5, 0.2],
  ]);
  const speed = mapModulator(turbulence, (value) => Math.tanh(value / 1.5));
  const gustGain = mapModulator(speed, (value) => convertDbToGain(value * options.gustDepthDb));
  const cutoffHz = mapModulator(speed, (value) => options.cutoffHz * 2 ** (value / 2));
  const noise = createStereoNoise(length, random, interpolateSpectrum(options.spectrum), 0.5);
  return mapChannels(noise, (channel) => {
    const gusts = applyGain(sweepFilter(channel, 'lowPass', cutoffHz), gustGain);
    return applyGain(gusts, createGainModulator(length, random, 6, 1));
  });
}
