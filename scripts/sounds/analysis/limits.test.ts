import { createWhiteNoise } from '../dsp/noise';
import { addTone } from '../dsp/oscillator';
import { Random } from '../dsp/random';
import { applyGain, applyStereoGain, createStereo, type Stereo } from '../dsp/signal';
import { findFormatViolations, findLoopViolations, PLAYBACK_LUFS } from './limits';
import { measureLoop } from './measurements';
import type { Mp4Layout } from './mp4';

const LENGTH = 64 * 1024;

function createNoiseLoop(): Stereo {
  const random = new Random('noise');
  const left = createWhiteNoise(LENGTH, random);
  const right = createWhiteNoise(LENGTH, random);
  return applyStereoGain({ left, right }, 0.05);
}

function createToneLoop(frequencyHz: number): Stereo {
  const loop = createStereo(LENGTH);
  addTone(loop.left, frequencyHz, 0.2);
  addTone(loop.right, frequencyHz, 0.2);
  return loop;
}

/** Names of the violated limits. The loop counts as 60 s long, so that test signals can be short. */
function findViolatedLimits(loop: Stereo, { gainErrorDb = 0, hasEvents = false } = {}): string[] {
  const measurements = { ...measureLoop(loop), durationSec: 60 };
  const gainDb = PLAYBACK_LUFS - measurements.integratedLufs + gainErrorDb;
  return findLoopViolations(measurements, gainDb, { group: 'rain', hasEvents }).map(
    (violation) => violation.split(' ')[0]!,
  );
}

describe('findLoopViolations', () => {
  test('accepts a seamless loop at the right gain', () => {
    expect(findViolatedLimits(createNoiseLoop())).toEqual([]);
  });

  test('rejects a click at the loop boundary', () => {
    const loop = createNoiseLoop();
    loop.left[0] = 0.6;
    loop.right[0] = 0.6;
    expect(findViolatedLimits(loop)).toEqual(['clickDb']);
  });

  test('rejects a tone whose phase jumps at the loop boundary', () => {
    const tone = Float32Array.from({ length: LENGTH }, (_, index) => 0.2 * Math.sin(index / 10));
    expect(findViolatedLimits({ left: tone, right: tone })).toEqual(['clickDb']);
  });

  test('rejects a gap of 5 ms at the loop boundary', () => {
    const loop = createNoiseLoop();
    loop.left.fill(0, -240);
    loop.right.fill(0, -240);
    expect(findViolatedLimits(loop)).toContain('gapDb');
  });

  test('rejects a level step of 6 dB at the loop boundary', () => {
    const ramp = Float32Array.from({ length: LENGTH }, (_, index) => 2 ** (index / LENGTH));
    expect(findViolatedLimits(applyStereoGain(createNoiseLoop(), ramp))).toContain('stepDb');
  });

  test.each([-0.6, 0.6])('rejects a gain that is off by %d dB', (gainErrorDb) => {
    expect(findViolatedLimits(createNoiseLoop(), { gainErrorDb })).toEqual(['playbackLufs']);
  });

  test('rejects a file that needs a gain above 0 dB', () => {
    expect(findViolatedLimits(applyStereoGain(createNoiseLoop(), 0.1))).toEqual(['gainDb']);
  });

  test('rejects a peak above -3 dBTP', () => {
    const loop = createNoiseLoop();
    loop.left[LENGTH / 2] = 0.9;
    expect(findViolatedLimits(loop)).toEqual(['truePeakDb']);
  });

  test('rejects a hum that a phone speaker cannot play', () => {
    expect(findViolatedLimits(createToneLoop(100))).toEqual(['speakerLossLu']);
  });

  test('rejects channels that cancel in mono', () => {
    const loop = createToneLoop(1000);
    applyGain(loop.right, -1);
    expect(findViolatedLimits(loop)).toEqual(['monoLossLu']);
  });

  test('rejects a loop of 60 s that has recognizable events', () => {
    expect(findViolatedLimits(createNoiseLoop(), { hasEvents: true })).toEqual(['durationSec']);
  });
});

describe('findFormatViolations', () => {
  const layout: Mp4Layout = {
    movieTimescale: 48_000,
    edits: [{ duration: 10_240, mediaTime: 1024 }],
    packetCount: 11,
    channelCount: 2,
    sampleRate: 48_000,
    objectType: 2,
  };

  test('accepts an edit that skips only the priming packet', () => {
    expect(findFormatViolations(layout, 10_240)).toEqual([]);
  });

  test('rejects the default movie timescale', () => {
    expect(findFormatViolations({ ...layout, movieTimescale: 1000 }, 10_240)).toEqual([
      'movieTimescale is 1000, expected 48000',
    ]);
  });

  test('rejects an edit that ends inside the last packet', () => {
    const edits = [{ duration: 10_000, mediaTime: 1024 }];
    expect(findFormatViolations({ ...layout, edits }, 10_240)).toEqual([
      'editDuration is 10000, expected 10240',
    ]);
  });

  test('rejects a sample count that is not a multiple of 1024', () => {
    expect(findFormatViolations(layout, 10_000)).toContain('sampleCount % 1024 is 784, expected 0');
  });
});
