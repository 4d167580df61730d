import type { Sound } from '@/domain/sound';

import { findLoopViolations } from '../analysis/limits';
import type { Measurements } from '../analysis/measurements';
import type { RegisteredPreset } from '../presets/registry';
import { replaceFile } from './atomicFile';
import { getPlaybackValues } from './catalog';
import { masterLoop } from './mastering';
import { getAssetPath } from './paths';
import { renderSource, type SoundSource } from './source';

export interface BuildResult {
  origin: Sound['origin'];
  measurements: Measurements;
  violations: string[];
}

/**
 * Renders, encodes and checks one sound. An asset is replaced only by a file that meets every
 * limit; in `outputDirectory` a failing file is kept, for inspection.
 */
export function buildSound(
  preset: RegisteredPreset,
  source: SoundSource,
  outputDirectory?: string,
): BuildResult {
  const loop = renderSource(preset, source);
  return replaceFile(
    getAssetPath(preset, outputDirectory),
    (temporaryPath) => {
      const measurements = masterLoop(loop, temporaryPath, preset.definedSpectrum);
      const { gainDb } = getPlaybackValues(measurements);
      const violations = findLoopViolations(measurements, gainDb, preset);
      return { origin: source.origin, measurements, violations };
    },
    ({ violations }) => violations.length === 0 || outputDirectory !== undefined,
  );
}
