import { Random } from '../dsp/random';
import { computeRms, computeStereoRms, SAMPLE_RATE, type Stereo } from '../dsp/signal';
import { renderGrainCloud } from './grainCloud';

const LENGTH = 4 * SAMPLE_RATE;

function renderBubbles(intensity: Stereo): Stereo {
  return renderGrainCloud(
    { length: LENGTH, random: new Random('bubbles') },
    { grain: 'bubble', frequencyHz: [1000, 4000], rateHz: 2000, levelRangeDb: 6 },
    intensity,
  );
}

test('the amplitude of a cloud is proportional to its intensity', () => {
  const envelope = new Float32Array(LENGTH).fill(1).fill(0.25, LENGTH / 2);
  const { left, right } = renderBubbles({ left: envelope, right: envelope });
  const measureRms = (start: number, end: number): number =>
    computeStereoRms({ left: left.subarray(start, end), right: right.subarray(start, end) });

  expect(measureRms(LENGTH / 2, LENGTH) / measureRms(0, LENGTH / 2)).toBeCloseTo(0.25, 1);
});

test('a cloud is louder in the channel with the higher intensity', () => {
  const { left, right } = renderBubbles({
    left: new Float32Array(LENGTH).fill(1),
    right: new Float32Array(LENGTH).fill(0.01),
  });

  expect(computeRms(left)).toBeGreaterThan(1.4 * computeRms(right));
});
