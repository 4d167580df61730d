import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Sound } from '@/domain/sound';

import { AAC_FRAME_LENGTH } from '../analysis/limits';
import { Random } from '../dsp/random';
import { computeStereoRms, SAMPLE_RATE, type Stereo } from '../dsp/signal';
import type { SoundPreset } from '../presets/preset';
import { prepareRecordingLoop, readRecording } from './recording';

export type SoundSource = { origin: 'synthesized' } | { origin: 'recording'; path: string };

/**
 * Prefers the preset's recording when its file exists. A sound that `catalog` lists as a recording
 * stays one, so that a missing file is an error and not a silent return to synthesis.
 */
export function selectSource(
  { id, recordingCredit }: SoundPreset,
  catalog: Sound[],
  recordingsDirectory: string,
): SoundSource {
  const path = join(recordingsDirectory, `${id}.wav`);
  const isListedAsRecording = catalog.some(
    (sound) => sound.id === id && sound.origin === 'recording',
  );
  return recordingCredit !== undefined && (isListedAsRecording || existsSync(path))
    ? { origin: 'recording', path }
    : { origin: 'synthesized' };
}

export function getLoopLength({ durationSec }: SoundPreset): number {
  return Math.round((durationSec * SAMPLE_RATE) / AAC_FRAME_LENGTH) * AAC_FRAME_LENGTH;
}

export function renderSource(preset: SoundPreset, source: SoundSource): Stereo {
  const length = getLoopLength(preset);
  const context = { length, random: new Random(preset.id) };
  const loop =
    source.origin === 'recording'
      ? prepareRecordingLoop(context, readRecording(source.path))
      : preset.render(context);
  if (loop.left.length !== length || loop.right.length !== length) {
    throw new Error(`render returned ${loop.left.length} samples, expected ${length}`);
  }
  const rms = computeStereoRms(loop);
  if (!Number.isFinite(rms) || rms === 0) {
    throw new Error(`render returned an RMS of ${rms}, expected a positive finite number`);
  }
  return loop;
}
