import { SAMPLE_RATE } from '../dsp/signal';
import type { RegisteredPreset } from '../presets/registry';
import type { Measurements } from './measurements';
import type { Mp4Layout } from './mp4';
import { checkEqual, checkMax, checkMin } from './violations';

export const AAC_FRAME_LENGTH = 1024;
export const PLAYBACK_LUFS = -23;
export const MAX_TRUE_PEAK_DB = -3;

const AAC_LC_OBJECT_TYPE = 2;
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_BOUNDARY_EXCESS_DB = 3;
const MAX_MONO_LOSS_LU = 4;
const MAX_SPECTRUM_ERROR_DB = 1.5;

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
    ...checkMin('durationSec', measurements.durationSec, hasEvents ? 75 : 45),
    ...checkMax('speakerLossLu', measurements.speakerLossLu, maxSpeakerLossLu),
    ...checkMax('monoLossLu', measurements.monoLossLu, MAX_MONO_LOSS_LU),
    ...checkMax('spectrumErrorDb', measurements.spectrumErrorDb ?? 0, MAX_SPECTRUM_ERROR_DB),
  ];
}

/**
 * Checks the container of a loop that decodes to `sampleCount` samples. Android's player loops
 * without a gap only if one edit skips exactly the priming packet and ends with the last packet.
 */
export function findFormatViolations(layout: Mp4Layout, sampleCount: number): string[] {
  const [edit] = layout.edits;
  return [
    ...checkEqual('objectType', layout.objectType, AAC_LC_OBJECT_TYPE),
    ...checkEqual('sampleRate', layout.sampleRate, SAMPLE_RATE),
    ...checkEqual('channelCount', layout.channelCount, 2),
    ...checkEqual('movieTimescale', layout.movieTimescale, SAMPLE_RATE),
    ...checkEqual(`sampleCount % ${AAC_FRAME_LENGTH}`, sampleCount % AAC_FRAME_LENGTH, 0),
    ...checkEqual('editCount', layout.edits.length, 1),
    ...checkEqual('editMediaTime', edit?.mediaTime, AAC_FRAME_LENGTH),
    ...checkEqual('editDuration', edit?.duration, sampleCount),
    ...checkEqual('packetCount', layout.packetCount, sampleCount / AAC_FRAME_LENGTH + 1),
  ];
}
