import { join } from 'node:path';

import { PLAYBACK_LUFS } from '../analysis/limits';
import { measureIntegratedLufs } from '../analysis/loudness';
import { checkEqual, checkMax, checkMin } from '../analysis/violations';
import { addEvent } from '../dsp/events';
import { Random } from '../dsp/random';
import { fadeEvent } from '../dsp/resonator';
import {
  applyGain,
  computeStereoRms,
  convertDbToGain,
  convertSecToSamples,
  SAMPLE_RATE,
} from '../dsp/signal';
import { renderTine } from '../generators/musicBox';
import { parseScore } from '../music/score';
import { replaceFile } from './atomicFile';
import { BIT_EXACT_OPTIONS, decodeAudio, runFfmpeg } from './ffmpeg';
import { AUDIO_DIRECTORY } from './paths';

const SILENCE_FILE_NAME = 'silence.m4a';
const SILENCE_DURATION_SEC = 600;
const CHIME_FILE_NAME = 'alarm_chime.wav';

const CHIME_SCORE = 'C5 E5 G5 C6:4 | D5 G5 A5 D6:4 | E5 G5 C6 E6:2 D6 C6:6';
const CHIME_EIGHTH_SEC = 0.42;
const CHIME_DURATION_SEC = 12;
/** iOS plays its default sound in place of a notification sound of 30 s or more. */
const MAX_CHIME_SEC = 29;
/** The chime starts this far below its final level. */
const CHIME_START_DB = -7;
const CHIME_PEAK_DB = -4;

function renderChime(): Float32Array {
  const random = new Random(CHIME_FILE_NAME);
  const chime = new Float32Array(convertSecToSamples(CHIME_DURATION_SEC));
  const notes = parseScore(CHIME_SCORE);
  notes.forEach(({ pitch, onset }, index) => {
    const tine = renderTine(random, pitch, { decaySec: 4, brightnessDb: -6, caseHz: 300 });
    const gain = convertDbToGain(CHIME_START_DB * (1 - index / notes.length));
    addEvent(chime, fadeEvent(tine, 0.008, 0), convertSecToSamples(onset * CHIME_EIGHTH_SEC), gain);
  });
  const peak = chime.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return applyGain(fadeEvent(chime, 0, 0.5), convertDbToGain(CHIME_PEAK_DB) / peak);
}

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
      renderChime(),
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
