import { AAC_FRAME_LENGTH, findLoopViolations, PLAYBACK_LUFS } from '../analysis/limits';
import type { Measurements } from '../analysis/measurements';
import { Random } from '../dsp/random';
import { computeStereoRms, SAMPLE_RATE, type Stereo } from '../dsp/signal';
import type { RegisteredPreset } from '../presets/registry';
import { replaceFile } from './atomicFile';
import { masterLoop } from './mastering';
import { getAssetPath } from './paths';

export interface BuildResult {
  measurements: Measurements;
  gainDb: number;
  violations: string[];
}

function renderPreset(preset: RegisteredPreset): Stereo {
  const frameCount = Math.round((preset.durationSec * SAMPLE_RATE) / AAC_FRAME_LENGTH);
  const length = frameCount * AAC_FRAME_LENGTH;
  const loop = preset.render({ length, random: new Random(preset.id) });
  if (loop.left.length !== length || loop.right.length !== length) {
    throw new Error(`render returned ${loop.left.length} samples, expected ${length}`);
  }
  const rms = computeStereoRms(loop);
  if (!Number.isFinite(rms) || rms === 0) {
    throw new Error(`render returned an RMS of ${rms}, expected a positive finite number`);
  }
  return loop;
}

/**
 * Renders, encodes and checks one sound. An asset is replaced only by a file that meets every
 * limit; in `outputDirectory` a failing file is kept, for inspection.
 */
export function buildSound(preset: RegisteredPreset, outputDirectory?: string): BuildResult {
  const loop = renderPreset(preset);
  return replaceFile(
    getAssetPath(preset, outputDirectory),
    (temporaryPath) => {
      const measurements = masterLoop(loop, temporaryPath, preset.definedSpectrum);
      const gainDb = Number((PLAYBACK_LUFS - measurements.integratedLufs).toFixed(2));
      return { measurements, gainDb, violations: findLoopViolations(measurements, gainDb, preset) };
    },
    ({ violations }) => violations.length === 0 || outputDirectory !== undefined,
  );
}
