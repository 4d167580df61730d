import type { RegisteredPreset } from '../presets/registry';
import type { Measurements } from './measurements';

export const AAC_FRAME_LENGTH = 1024;
export const PLAYBACK_LUFS = -23;
export const MAX_TRUE_PEAK_DB = -3;

const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_BOUNDARY_EXCESS_DB = 3;
const MAX_MONO_LOSS_LU = 4;
const MAX_SPECTRUM_ERROR_DB = 1.5;

export function getMinDurationSec(hasEvents: boolean): number {
  return hasEvents ? 75 : 45;
}

/** The comparisons are written so that NaN is a violation. */
function checkMax(name: string, actual: number, max: number): string[] {
  return actual <= max ? [] : [`${name} is ${actual.toFixed(2)}, expected at most ${max}`];
}

function checkMin(name: string, actual: number, min: number): string[] {
  return actual >= min ? [] : [`${name} is ${actual.toFixed(2)}, expected at least ${min}`];
}

/** Returns one message for each limit that a decoded loop, played at `gainDb`, violates. */
export function findLoopViolations(
  measurements: Measurements,
  gainDb: number,
  { group, hasEvents }: Pick<RegisteredPreset, 'group' | 'hasEvents'>,
): string[] {
  const playbackLufs = measurements.integratedLufs + gainDb;
  const maxMomentaryExcessLu = group === 'ocean' || group === 'wake' ? 10 : 8;
  const maxSpeakerLossLu = group === 'womb' ? 16 : 12;
  return [
    ...checkMax('gainDb', gainDb, 0),
    ...checkMin('playbackLufs', playbackLufs, PLAYBACK_LUFS - LOUDNESS_TOLERANCE_LU),
    ...checkMax('playbackLufs', playbackLufs, PLAYBACK_LUFS + LOUDNESS_TOLERANCE_LU),
    ...checkMax('clickDb', measurements.clickDb, MAX_BOUNDARY_EXCESS_DB),
    ...checkMax('gapDb', measurements.gapDb, MAX_BOUNDARY_EXCESS_DB),
    ...checkMax('stepDb', measurements.stepDb, MAX_BOUNDARY_EXCESS_DB),
    ...checkMax('momentaryExcessLu', measurements.momentaryExcessLu, maxMomentaryExcessLu),
    ...checkMax('truePeakDb', measurements.truePeakDb, MAX_TRUE_PEAK_DB),
    ...checkMin('durationSec', measurements.durationSec, getMinDurationSec(hasEvents)),
    ...checkMax('speakerLossLu', measurements.speakerLossLu, maxSpeakerLossLu),
    ...checkMax('monoLossLu', measurements.monoLossLu, MAX_MONO_LOSS_LU),
    ...checkMax('spectrumErrorDb', measurements.spectrumErrorDb ?? 0, MAX_SPECTRUM_ERROR_DB),
  ];
}
