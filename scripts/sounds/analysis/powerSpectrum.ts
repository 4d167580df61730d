import FFT from 'fft.js';

import { SAMPLE_RATE, type Stereo } from '../dsp/signal';
import type { Spectrum } from '../dsp/spectrum';

const FRAME_SIZE = 32_768;
const BIN_WIDTH_HZ = SAMPLE_RATE / FRAME_SIZE;
/** Third-octave centers from 63 Hz to 12.5 kHz. */
const BAND_CENTERS_HZ = Array.from({ length: 24 }, (_, band) => 10 ** ((band + 18) / 10));
const BAND_EDGE_RATIO = 10 ** (1 / 20);
const BANDWIDTH_REFERENCE_HZ = 250;
const BANDWIDTH_FLOOR_DB = -45;

/** Hann-windowed power per bin, summed over all frames and both channels. */
function computePowerSpectrum({ left, right }: Stereo): Float64Array {
  const fft = new FFT(FRAME_SIZE);
  const frame = new Float64Array(FRAME_SIZE);
  const window = frame.map((_, index) => Math.sin((Math.PI * index) / FRAME_SIZE) ** 2);
  const bins = new Float64Array(2 * FRAME_SIZE);
  const powers = new Float64Array(FRAME_SIZE / 2);
  for (const channel of [left, right]) {
    for (let start = 0; start + FRAME_SIZE <= channel.length; start += FRAME_SIZE) {
      for (let index = 0; index < FRAME_SIZE; index++) {
        frame[index] = channel[start + index]! * window[index]!;
      }
      fft.realTransform(bins, frame);
      for (let bin = 0; bin < powers.length; bin++) {
        powers[bin]! += bins[2 * bin]! ** 2 + bins[2 * bin + 1]! ** 2;
      }
    }
  }
  return powers;
}

/** Largest third-octave deviation of `loop` from `expected`, once their mean levels are aligned. */
export function measureSpectrumErrorDb(loop: Stereo, expected: Spectrum): number {
  const powers = computePowerSpectrum(loop);
  const differencesDb = BAND_CENTERS_HZ.map((centerHz) => {
    const startBin = Math.ceil(centerHz / BAND_EDGE_RATIO / BIN_WIDTH_HZ);
    const endBin = Math.ceil((centerHz * BAND_EDGE_RATIO) / BIN_WIDTH_HZ);
    let actualPower = 0;
    let expectedPower = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      actualPower += powers[bin]!;
      expectedPower += 10 ** (expected(bin * BIN_WIDTH_HZ) / 10);
    }
    return 10 * Math.log10(actualPower / expectedPower);
  });
  const meanDb = differencesDb.reduce((sum, value) => sum + value) / differencesDb.length;
  return Math.max(...differencesDb.map((differenceDb) => Math.abs(differenceDb - meanDb)));
}

/** The frequency above which `loop` has 45 dB less power than it has above 250 Hz. */
export function measureBandwidthHz(loop: Stereo): number {
  const powers = computePowerSpectrum(loop);
  const referencePower = powers
    .subarray(Math.ceil(BANDWIDTH_REFERENCE_HZ / BIN_WIDTH_HZ))
    .reduce((sum, power) => sum + power);
  let remainingPower = referencePower * 10 ** (BANDWIDTH_FLOOR_DB / 10);
  let bin = powers.length;
  while (remainingPower > 0) remainingPower -= powers[--bin]!;
  return bin * BIN_WIDTH_HZ;
}
