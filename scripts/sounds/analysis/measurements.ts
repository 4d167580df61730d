import { SAMPLE_RATE, type Stereo } from '../dsp/signal';
import type { Spectrum } from '../dsp/spectrum';
import { type BoundaryExcess, measureBoundary } from './boundary';
import { type Loudness, measureLoudness } from './loudness';
import { measureSpectrumErrorDb } from './powerSpectrum';
import { measureTruePeakDb } from './truePeak';

export interface Measurements extends Loudness, BoundaryExcess {
  sampleCount: number;
  durationSec: number;
  truePeakDb: number;
  /** Present for a colored noise. */
  spectrumErrorDb?: number;
}

export function measureLoop(loop: Stereo, definedSpectrum?: Spectrum): Measurements {
  return {
    ...measureLoudness(loop),
    ...measureBoundary(loop),
    sampleCount: loop.left.length,
    durationSec: loop.left.length / SAMPLE_RATE,
    truePeakDb: measureTruePeakDb(loop),
    spectrumErrorDb: definedSpectrum && measureSpectrumErrorDb(loop, definedSpectrum),
  };
}

export function formatMeasurements(measurements: Measurements): string {
  const format = (value: number): string => value.toFixed(1).padStart(5);
  const { clickDb, gapDb, stepDb, spectrumErrorDb } = measurements;
  return [
    `${format(measurements.durationSec)} s`,
    `${format(measurements.integratedLufs)} LUFS`,
    `peak ${format(measurements.truePeakDb)}`,
    `momentary ${format(measurements.momentaryExcessLu)}`,
    `speaker ${format(measurements.speakerLossLu)}`,
    `mono ${format(measurements.monoLossLu)}`,
    `boundary ${format(Math.max(clickDb, gapDb, stepDb))}`,
    ...(spectrumErrorDb === undefined ? [] : [`spectrum ${format(spectrumErrorDb)}`]),
  ].join('  ');
}
