import { spawnSync } from 'node:child_process';

import { AAC_FRAME_LENGTH } from '../analysis/limits';
import { createStereo, SAMPLE_RATE, type Stereo, wrapIndex } from '../dsp/signal';

const RAW_FORMAT = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2'];
/** The encoder's rate control takes about 20 s to settle; until then the treble is up to 2 dB lower. */
const PRE_ROLL_FRAME_COUNT = 1024;
const POST_ROLL_FRAME_COUNT = 4;
const MIN_CUTOFF_HZ = 2000;
/** For a wider signal the encoder chooses its own cutoff. */
const MAX_CUTOFF_HZ = 14_000;

/** Output options that keep version strings out of a file, so that builds are reproducible. */
export const BIT_EXACT_OPTIONS = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];

export function runFfmpeg(options: string[], input?: Float32Array): Buffer {
  const result = spawnSync('ffmpeg', ['-v', 'error', '-y', ...options], {
    input,
    maxBuffer: Infinity,
  });
  if (result.status !== 0) {
    const reason = result.stderr?.toString().trim() || result.error?.message;
    throw new Error(`ffmpeg failed: ${reason}`, { cause: result.error });
  }
  return result.stdout;
}

function getCoderOptions(bandwidthHz: number): string[] {
  // Temporal noise shaping adds broadband ticks to chirps and other tonal onsets.
  const options = ['-aac_tns', '0'];
  if (bandwidthHz > MAX_CUTOFF_HZ) return options;
  // Given nearly empty treble bands, the coder now and then distorts the loudest tone of a frame.
  return [...options, '-cutoff', `${Math.round(Math.max(MIN_CUTOFF_HZ, bandwidthHz))}`];
}

/**
 * Encodes `loop` as AAC-LC. An encoder treats the ends of its input as silence, which leaves a
 * coding error at the loop boundary. So the input is extended periodically on both sides, and the
 * extra packets are dropped, except for the one priming packet that the edit list skips.
 */
export function encodeLoop({ left, right }: Stereo, path: string, bandwidthHz: number): void {
  const preRollLength = PRE_ROLL_FRAME_COUNT * AAC_FRAME_LENGTH;
  const postRollLength = POST_ROLL_FRAME_COUNT * AAC_FRAME_LENGTH;
  const samples = new Float32Array(2 * (preRollLength + left.length + postRollLength));
  let position = wrapIndex(-preRollLength, left.length);
  for (let index = 0; index < samples.length; index += 2) {
    samples[index] = left[position]!;
    samples[index + 1] = right[position]!;
    if (++position === left.length) position = 0;
  }
  const lastPacket = PRE_ROLL_FRAME_COUNT + left.length / AAC_FRAME_LENGTH;
  const packetFilters = [
    `noise=amount=0:drop=not(between(n\\,${PRE_ROLL_FRAME_COUNT}\\,${lastPacket}))`,
    `setts=ts=TS-${preRollLength}`,
  ];
  runFfmpeg(
    [
      ...[...RAW_FORMAT, '-i', 'pipe:0'],
      ...['-c:a', 'aac', '-b:a', '96k', '-bsf:a', packetFilters.join(',')],
      ...getCoderOptions(bandwidthHz),
      ...['-movie_timescale', `${SAMPLE_RATE}`, '-movflags', '+faststart'],
      ...[...BIT_EXACT_OPTIONS, '-f', 'ipod', path],
    ],
    samples,
  );
}

/** Decodes any audio file to 48 kHz stereo. */
export function decodeAudio(path: string): Stereo {
  const bytes = runFfmpeg(['-i', path, ...RAW_FORMAT, 'pipe:1']);
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  const { left, right } = createStereo(samples.length / 2);
  for (let index = 0; index < left.length; index++) {
    left[index] = samples[2 * index]!;
    right[index] = samples[2 * index + 1]!;
  }
  return { left, right };
}
