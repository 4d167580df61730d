import { Random } from './random';
import { createPulseEnvelope, drawBeatOnsets } from './rhythm';
import { SAMPLE_RATE } from './signal';

const LENGTH = 20 * SAMPLE_RATE;

test('a loop holds a whole number of beat groups', () => {
  const rhythm = { rateHz: 1.1, drift: 0, startSec: 0, beatsPerGroup: 5 };

  expect(drawBeatOnsets(LENGTH, new Random('test'), rhythm)).toHaveLength(20);
});

test('a drifting rhythm keeps its tempo across the loop boundary', () => {
  const rhythm = { rateHz: 5, drift: 0.1, startSec: 0.1 };

  const onsets = drawBeatOnsets(LENGTH, new Random('test'), rhythm);

  const boundaryInterval = onsets[0]! + LENGTH - onsets.at(-1)!;
  const firstInterval = onsets[1]! - onsets[0]!;
  expect(boundaryInterval / firstInterval).toBeCloseTo(1, 1);
});

test('a pulse wraps around the loop boundary', () => {
  const envelope = createPulseEnvelope(LENGTH, new Random('test'), {
    onsets: [LENGTH - SAMPLE_RATE],
    pulses: [{ delaySec: 0, riseSec: 2, fallSec: 1, levelDb: 0 }],
    variationDb: 0,
  });

  expect(envelope[SAMPLE_RATE]).toBe(1);
});
