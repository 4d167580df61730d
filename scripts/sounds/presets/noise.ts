import { interpolateSpectrum, type Spectrum } from '../dsp/spectrum';
import {
  computeAWeightingDb,
  createSlopeSpectrum,
  renderColoredNoise,
} from '../generators/coloredNoise';
import type { SoundPreset } from './preset';

function defineNoise(
  spectrum: Spectrum,
  highPassHz = 20,
): Pick<SoundPreset, 'hasEvents' | 'definedSpectrum' | 'render'> {
  return {
    hasEvents: false,
    definedSpectrum: spectrum,
    render: (context) => renderColoredNoise(context, spectrum, highPassHz),
  };
}

export const NOISE_PRESETS: SoundPreset[] = [
  {
    id: 'white-noise',
    name: 'White Noise',
    icon: 'waveform',
    durationSec: 45.9,
    ...defineNoise(createSlopeSpectrum(0)),
  },
  {
    id: 'pink-noise',
    name: 'Pink Noise',
    icon: 'sine-wave',
    durationSec: 47.9,
    ...defineNoise(createSlopeSpectrum(-3.01)),
  },
  {
    id: 'brown-noise',
    name: 'Brown Noise',
    icon: 'triangle-wave',
    durationSec: 52.9,
    ...defineNoise(createSlopeSpectrum(-6.02)),
  },
  {
    id: 'green-noise',
    name: 'Green Noise',
    icon: 'chart-bell-curve',
    durationSec: 49.9,
    // The middle of the spectrum, centered on 500 Hz.
    ...defineNoise(
      interpolateSpectrum([
        [40, -14],
        [350, 0],
        [600, 0],
        [2000, -14],
        [16_000, -44],
      ]),
    ),
  },
  {
    id: 'grey-noise',
    name: 'Grey Noise',
    icon: 'blur',
    durationSec: 48.9,
    ...defineNoise((frequencyHz) => -computeAWeightingDb(frequencyHz), 30),
  },
  {
    id: 'blue-noise',
    name: 'Blue Noise',
    icon: 'sawtooth-wave',
    durationSec: 46.9,
    ...defineNoise(createSlopeSpectrum(3.01)),
  },
  {
    id: 'deep-noise',
    name: 'Deep Noise',
    icon: 'cosine-wave',
    durationSec: 53.9,
    // A rumble without hiss: level up to 250 Hz, then twice as steep as brown noise.
    ...defineNoise(
      interpolateSpectrum([
        [30, 2],
        [120, 0],
        [260, -4],
        [4000, -52],
        [16_000, -64],
      ]),
    ),
  },
];
