import { join } from 'node:path';

import { PLAYBACK_LUFS } from '../analysis/limits';
import { measureIntegratedLufs } from '../analysis/loudness';
import { checkEqual, checkMax, checkMin } from '../analysis/violations';
import { Random } from '../dsp/random';
import { computeStereoRms, SAMPLE_RATE } from '../dsp/signal';
import { renderAlarmChime } from '../generators/alarmChime';
import { replaceFile } from './atomicFile';
import { BIT_EXACT_OPTIONS, decodeAudio, runFfmpeg } from './ffmpeg';
import { AUDIO_DIRECTORY } from './paths';

const SILENCE_FILE_NAME = 'silence.m4a';
const SILENCE_DURATION_SEC = 600;
const CHIME_FILE_NAME = 'alarm_chime.wav';
/** iOS plays its default sound in place of a notification sound of 30 s or more. */
const MAX_CHIME_SEC = 29;

/** Writes the control player's silence and the alarm chime. */
export function buildSupportAssets(outputDirectory = AUDIO_DIRECTORY): void {
  replaceFile(join(outputDirectory, SILENCE_FILE_NAME), (path) =>
    runFfmpeg([
      // A low sample rate needs few packets, which are all that a silent file consists of.
      ...['-f', 'lavfi', '-i', 'anullsrc=r=16000:cl=mono', '-t', `${SILENCE_DURATION_SEC}`],
      ...['-c:a', 'aac', '-movflags', '+faststart', ...BIT_EXACT_OPTIONS, '-f', 'ipod', path],
    ]),
  );
  replaceFile(join(outputDirectory, CHIME_FILE_NAME), (path) =>
    runFfmpeg(
      [
        ...['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', 'pipe:0'],
        ...['-ar', '22050', '-c:a', 'pcm_s16le', ...BIT_EXACT_OPTIONS, '-f', 'wav', path],
      ],
      renderAlarmChime(new Random(CHIME_FILE_NAME)),
    ),
  );
}

export function findSupportAssetViolations(): string[] {
  const silence = decodeAudio(join(AUDIO_DIRECTORY, SILENCE_FILE_NAME));
  const silenceSec = Math.round(silence.left.length / SAMPLE_RATE);
  const chime = decodeAudio(join(AUDIO_DIRECTORY, CHIME_FILE_NAME));
  return [
    ...checkEqual(`${SILENCE_FILE_NAME}: durationSec`, silenceSec, SILENCE_DURATION_SEC),
    ...checkEqual(`${SILENCE_FILE_NAME}: RMS`, computeStereoRms(silence), 0),
    ...checkMax(`${CHIME_FILE_NAME}: durationSec`, chime.left.length / SAMPLE_RATE, MAX_CHIME_SEC),
    ...checkMin(`${CHIME_FILE_NAME}: LUFS`, measureIntegratedLufs(chime), PLAYBACK_LUFS),
  ];
}
