import { readFileSync } from 'node:fs';

import { findFormatViolations, findLoopViolations } from '../analysis/limits';
import { type Measurements, measureLoop } from '../analysis/measurements';
import { parseMp4Layout } from '../analysis/mp4';
import { checkEqual, checkMax, checkMin } from '../analysis/violations';
import type { RegisteredPreset } from '../presets/registry';
import { getPlaybackValues, type PlaybackValues } from './catalog';
import { decodeAudio } from './ffmpeg';
import { getAssetPath } from './paths';
import { getLoopLength } from './source';

export interface VerifyResult {
  measurements: Measurements;
  violations: string[];
}

const MIN_BIT_RATE_KBPS = 80;
const MAX_BIT_RATE_KBPS = 112;

/** Decodes the asset of `preset` and checks it, played as `listed`, against every limit. */
export function verifySound(preset: RegisteredPreset, listed: PlaybackValues): VerifyResult {
  const path = getAssetPath(preset);
  const file = readFileSync(path);
  const measurements = measureLoop(decodeAudio(path), preset.definedSpectrum);
  const { durationSec } = getPlaybackValues(measurements);
  const bitRateKbps = (file.length * 8) / durationSec / 1000;
  const violations = [
    ...findLoopViolations(measurements, listed.gainDb, preset),
    ...findFormatViolations(parseMp4Layout(file), measurements.sampleCount),
    ...checkEqual('sampleCount', measurements.sampleCount, getLoopLength(preset)),
    ...checkEqual('listed durationSec', listed.durationSec, durationSec),
    ...checkMin('bitRateKbps', bitRateKbps, MIN_BIT_RATE_KBPS),
    ...checkMax('bitRateKbps', bitRateKbps, MAX_BIT_RATE_KBPS),
  ];
  return { measurements, violations };
}
