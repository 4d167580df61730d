import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import type { Sound } from '@/domain/sound';

import { findLoopViolations, PLAYBACK_LUFS } from '../analysis/limits';
import { measureLoop } from '../analysis/measurements';
import { createWhiteNoise } from '../dsp/noise';
import { Random } from '../dsp/random';
import { SAMPLE_RATE } from '../dsp/signal';
import type { RegisteredPreset } from '../presets/registry';
import { SPACE_PRESETS } from '../presets/space';
import { buildSound } from './buildSound';
import { readRecording } from './recording';
import { renderSource, selectSource } from './source';

const preset: RegisteredPreset = { ...SPACE_PRESETS[0]!, group: 'space', durationSec: 16 };

let directory: string;
let path: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'duskwell-recording-'));
  path = join(directory, `${preset.id}.wav`);
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Writes 16-bit noise whose level rises by 12 dB, so that its two ends do not match. */
function writeWav(durationSec: number, sampleRate: number, channelCount: number): void {
  const length = durationSec * sampleRate * channelCount;
  const samples = Int16Array.from(
    createWhiteNoise(length, new Random('wav')),
    (sample, index) => sample * 1500 * 4 ** (index / length),
  );
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRate, '16', samples);
  writeFileSync(path, wav.toBuffer());
}

describe('readRecording', () => {
  test('a missing file gets an error with its path', () => {
    expect(() => readRecording(path)).toThrow(`Recording ${path} is missing`);
  });

  test('an unreadable file gets an error with its path', () => {
    writeFileSync(path, 'not audio');
    expect(() => readRecording(path)).toThrow(`Recording ${path} is not a readable WAV file`);
  });

  test('a short file gets an error with its duration, whatever its sample rate', () => {
    writeWav(0.5, 8000, 2);
    expect(() => readRecording(path)).toThrow(
      `Recording ${path} is too short: 0.5 s, expected at least 15 s`,
    );
  });
});

describe('selectSource', () => {
  test('selects synthesis while there is no recording', () => {
    expect(selectSource(preset, [], directory)).toEqual({ origin: 'synthesized' });
  });

  test('selects the recording once its file exists', () => {
    writeFileSync(path, '');
    expect(selectSource(preset, [], directory)).toEqual({ origin: 'recording', path });
  });

  test('keeps selecting a listed recording whose file is missing', () => {
    const catalog = [{ id: preset.id, origin: 'recording' } as Sound];
    expect(selectSource(preset, catalog, directory)).toEqual({ origin: 'recording', path });
  });
});

test('a recording shorter than the loop becomes a loop within the limits', () => {
  writeWav(15, SAMPLE_RATE, 1);
  const measurements = measureLoop(renderSource(preset, { origin: 'recording', path }));
  const gainDb = PLAYBACK_LUFS - measurements.integratedLufs;
  expect(findLoopViolations(measurements, gainDb, preset)).toEqual([
    'durationSec is 16.00, expected at least 45',
  ]);
});

test('an unreadable recording leaves the existing asset intact', () => {
  const assetPath = join(directory, `${preset.id}.m4a`);
  writeFileSync(assetPath, 'existing asset');
  writeFileSync(path, 'not audio');
  expect(() => buildSound(preset, { origin: 'recording', path }, directory)).toThrow(path);
  expect(readFileSync(assetPath, 'utf8')).toBe('existing asset');
});
