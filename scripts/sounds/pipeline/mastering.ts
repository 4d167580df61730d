import { MAX_TRUE_PEAK_DB, PLAYBACK_LUFS } from '../analysis/limits';
import { measureIntegratedLufs } from '../analysis/loudness';
import { type Measurements, measureLoop } from '../analysis/measurements';
import { measureBandwidthHz } from '../analysis/powerSpectrum';
import { designHighPass, filterStereoLoop } from '../dsp/filter';
import { limitPeaks } from '../dsp/limiter';
import { applyStereoGain, convertDbToGain, type Stereo } from '../dsp/signal';
import type { Spectrum } from '../dsp/spectrum';
import { decodeAudio, encodeLoop } from './ffmpeg';

/** Encoding lowers the loudness and raises the peaks, so both start with a margin. */
const INITIAL_TARGET_LUFS = PLAYBACK_LUFS + 1;
const INITIAL_CEILING_DB = MAX_TRUE_PEAK_DB - 3;
const RETRY_MARGIN_DB = 0.5;
const MAX_ENCODE_COUNT = 3;
const MAX_LIMITER_PASS_COUNT = 4;
const LOUDNESS_PRECISION_LU = 0.15;
const SUBSONIC_FILTER = [designHighPass(15)];

/** Limiting lowers the loudness, so gain and limiter alternate until the loudness settles. */
function normalizeLoop(source: Stereo, targetLufs: number, ceilingDb: number): Stereo {
  const loop = filterStereoLoop(source, SUBSONIC_FILTER);
  for (let pass = 0; pass < MAX_LIMITER_PASS_COUNT; pass++) {
    const errorLu = targetLufs - measureIntegratedLufs(loop);
    if (pass > 0 && Math.abs(errorLu) < LOUDNESS_PRECISION_LU) break;
    limitPeaks(applyStereoGain(loop, convertDbToGain(errorLu)), convertDbToGain(ceilingDb));
  }
  return loop;
}

/**
 * Normalizes `source`, encodes it to `path` and returns the measurements of the decoded file.
 * Encodes again with more margin if the file is too quiet or peaks too high.
 */
export function masterLoop(source: Stereo, path: string, definedSpectrum?: Spectrum): Measurements {
  const bandwidthHz = definedSpectrum ? Infinity : measureBandwidthHz(source);
  let targetLufs = INITIAL_TARGET_LUFS;
  let ceilingDb = INITIAL_CEILING_DB;
  for (let encodeCount = 1; ; encodeCount++) {
    encodeLoop(normalizeLoop(source, targetLufs, ceilingDb), path, bandwidthHz);
    const measurements = measureLoop(decodeAudio(path), definedSpectrum);
    const deficitLu = PLAYBACK_LUFS - measurements.integratedLufs;
    const overshootDb = measurements.truePeakDb - MAX_TRUE_PEAK_DB;
    if ((deficitLu <= 0 && overshootDb <= 0) || encodeCount === MAX_ENCODE_COUNT) {
      return measurements;
    }
    if (deficitLu > 0) targetLufs += deficitLu + RETRY_MARGIN_DB;
    if (overshootDb > 0) ceilingDb -= overshootDb + RETRY_MARGIN_DB;
  }
}
