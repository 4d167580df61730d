import { createStereoNoise } from '../dsp/noise';
import { addTone } from '../dsp/oscillator';
import { Random } from '../dsp/random';
import { convertDbToGain, SAMPLE_RATE, type Stereo } from '../dsp/signal';
import { createSlopeSpectrum } from '../generators/coloredNoise';
import { measureIntegratedLufs } from './loudness';
import { measureSpectrumErrorDb } from './powerSpectrum';
import { measureTruePeakDb } from './truePeak';

function createTone(length: number, frequencyHz: number, levelDb: number, phase = 0): Stereo {
  const tone = new Float32Array(length);
  addTone(tone, frequencyHz, convertDbToGain(levelDb), phase);
  return { left: tone, right: tone };
}

test('a stereo 1 kHz tone at -23 dBFS measures -23 LUFS, as in EBU Tech 3341', () => {
  expect(measureIntegratedLufs(createTone(SAMPLE_RATE, 1000, -23))).toBeCloseTo(-23, 1);
});

test('the true peak includes a peak between two samples', () => {
  expect(measureTruePeakDb(createTone(1024, 12_000, -6, Math.PI / 4))).toBeCloseTo(-6, 1);
});

describe('measureSpectrumErrorDb', () => {
  const pinkNoise = createStereoNoise(256 * 1024, new Random('pink'), createSlopeSpectrum(-3));

  test('pink noise is within 1.5 dB of the pink spectrum', () => {
    expect(measureSpectrumErrorDb(pinkNoise, createSlopeSpectrum(-3))).toBeLessThan(1.5);
  });

  test('a slope that is off by 1 dB per octave exceeds 1.5 dB', () => {
    expect(measureSpectrumErrorDb(pinkNoise, createSlopeSpectrum(-4))).toBeGreaterThan(1.5);
  });
});
