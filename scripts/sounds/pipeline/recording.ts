import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { averageCircularly, computeBlockPowers, convertPowerToDb } from '../analysis/blockPower';
import { measureLoudness } from '../analysis/loudness';
import { addEvent } from '../dsp/events';
import { designHighPass, filterStereoLoop } from '../dsp/filter';
import {
  applyStereoGain,
  computeStereoRms,
  convertDbToGain,
  convertSecToSamples,
  createStereo,
  SAMPLE_RATE,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext } from '../presets/preset';

const MIN_RECORDING_SEC = 15;
const CROSSFADE_LENGTH = convertSecToSamples(3);
const LEVEL_BLOCK_LENGTH = 1024;
/** About the 400 ms of the momentary loudness. */
const LEVEL_BLOCK_COUNT = 19;
const COMPRESSION_RATIO = 3;
const BASS_CUT = [designHighPass(200)];
const MAX_BASS_CUT_COUNT = 4;
/** Leaves a margin below the limit of 12 LU. */
const TARGET_SPEAKER_LOSS_LU = 11;

function decodeWav(bytes: Uint8Array): Stereo {
  const wav = new WaveFile(bytes);
  wav.toBitDepth('32f');
  if ((wav.fmt as { sampleRate: number }).sampleRate !== SAMPLE_RATE) wav.toSampleRate(SAMPLE_RATE);
  // The declared type omits that a file with several channels gives one array per channel.
  const samples = wav.getSamples() as Float64Array | Float64Array[];
  const [left = [], right = left] = Array.isArray(samples) ? samples : [samples];
  return { left: Float32Array.from(left), right: Float32Array.from(right) };
}

/** Reads a WAV file as 48 kHz stereo. Throws if it is missing, unreadable, too short or silent. */
export function readRecording(path: string): Stereo {
  let recording: Stereo;
  try {
    recording = decodeWav(readFileSync(path));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'is missing' : `is not a readable WAV file: ${message}`;
    throw new Error(`Recording ${path} ${reason}`, { cause: error });
  }
  const durationSec = recording.left.length / SAMPLE_RATE;
  if (durationSec < MIN_RECORDING_SEC) {
    throw new Error(
      `Recording ${path} is too short: ${durationSec.toFixed(1)} s, expected at least ${MIN_RECORDING_SEC} s`,
    );
  }
  if (computeStereoRms(recording) === 0) throw new Error(`Recording ${path} is silent`);
  return recording;
}

function applyEqualPowerFades(segment: Float32Array): Float32Array {
  for (let index = 0; index < CROSSFADE_LENGTH; index++) {
    const gain = Math.sin((Math.PI / 2) * ((index + 0.5) / CROSSFADE_LENGTH));
    segment[index]! *= gain;
    segment[segment.length - 1 - index]! *= gain;
  }
  return segment;
}

/** Fills the loop with as few excerpts as possible, each crossfaded into the next. */
function spliceLoop({ length, random }: RenderContext, recording: Stereo): Stereo {
  const loop = createStereo(length);
  const segmentCount = Math.ceil(length / (recording.left.length - CROSSFADE_LENGTH));
  const stride = Math.ceil(length / segmentCount);
  const segmentLength = stride + CROSSFADE_LENGTH;
  for (let index = 0; index < segmentCount; index++) {
    const start = random.nextInteger(0, recording.left.length - segmentLength);
    for (const channel of ['left', 'right'] as const) {
      const segment = recording[channel].slice(start, start + segmentLength);
      addEvent(loop[channel], applyEqualPowerFades(segment), index * stride);
    }
  }
  return loop;
}

/** Turns down passages that are louder than the median, so that none startles a sleeper. */
function compressLevel(loop: Stereo): Stereo {
  const offset = -Math.floor(LEVEL_BLOCK_COUNT / 2);
  const powers = computeBlockPowers(loop, LEVEL_BLOCK_LENGTH);
  const levelsDb = averageCircularly(powers, offset, LEVEL_BLOCK_COUNT).map(convertPowerToDb);
  const medianDb = levelsDb.slice().sort()[Math.floor(levelsDb.length / 2)]!;
  const targetGains = levelsDb.map((levelDb) =>
    convertDbToGain(Math.min(0, medianDb - levelDb) * (1 - 1 / COMPRESSION_RATIO)),
  );
  const blockGains = averageCircularly(targetGains, offset, LEVEL_BLOCK_COUNT);
  const gain = new Float32Array(loop.left.length);
  blockGains.forEach((startGain, block) => {
    const slope = (blockGains[(block + 1) % blockGains.length]! - startGain) / LEVEL_BLOCK_LENGTH;
    for (let index = 0; index < LEVEL_BLOCK_LENGTH; index++) {
      gain[block * LEVEL_BLOCK_LENGTH + index] = startGain + slope * index;
    }
  });
  return applyStereoGain(loop, gain);
}

/** Makes a loop of `context.length` samples that is even in level and audible on a phone speaker. */
export function prepareRecordingLoop(context: RenderContext, recording: Stereo): Stereo {
  let loop = spliceLoop(context, recording);
  for (let cutCount = 0; cutCount < MAX_BASS_CUT_COUNT; cutCount++) {
    if (measureLoudness(loop).speakerLossLu <= TARGET_SPEAKER_LOSS_LU) break;
    loop = filterStereoLoop(loop, BASS_CUT);
  }
  return compressLevel(loop);
}
