import { addEvent } from './events';
import { designLowPass, filterLoop } from './filter';
import { limitPeaks } from './limiter';
import { createModulator } from './modulator';
import { createWhiteNoise } from './noise';
import { Random } from './random';
import { applyReverb } from './reverb';
import { sweepFilter } from './sweptFilter';

const LENGTH = 16 * 1024;
const SHIFT = 5 * 1024;

function rotateSamples(loop: Float32Array): Float32Array {
  return loop.map((_, index) => loop[(index + SHIFT) % loop.length]!);
}

const PROCESSORS: Record<string, (loop: Float32Array) => Float32Array> = {
  filterLoop: (loop) => filterLoop(loop, [designLowPass(200)]),
  sweepFilter: (loop) => sweepFilter(loop, 'bandPass', new Float32Array(LENGTH).fill(500), 5),
  limitPeaks: (loop) => limitPeaks({ left: loop.slice(), right: loop.slice() }, 1.7).left,
  applyReverb: (loop) =>
    applyReverb({ left: loop, right: loop }, new Random('room'), {
      decaySec: 0.05,
      dampingHz: 3000,
      wetDb: 0,
    }).left,
};

// A processor that commutes with rotation treats the loop boundary like any other position.
test.each(Object.entries(PROCESSORS))('%s commutes with rotation', (_, processLoop) => {
  const loop = createWhiteNoise(LENGTH, new Random('input'));
  const expected = rotateSamples(processLoop(loop));
  const errors = processLoop(rotateSamples(loop)).map((sample, index) =>
    Math.abs(sample - expected[index]!),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-4);
});

test('an event wraps around the end of the loop', () => {
  const loop = new Float32Array(4);
  addEvent(loop, Float32Array.of(1, 2, 3), 3);
  expect([...loop]).toEqual([2, 3, 0, 1]);
});

test('a modulator is continuous at the loop boundary', () => {
  const modulator = createModulator(LENGTH, new Random('modulator'), 10);
  expect(modulator.at(-1)).toBeCloseTo(modulator[0]!, 2);
});
