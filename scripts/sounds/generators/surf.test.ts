import { Random } from '../dsp/random';
import { computeRms, SAMPLE_RATE } from '../dsp/signal';
import { renderSurf } from './surf';

/** One wave in a loop of 4 s; it breaks at 1.4 s. */
function renderWave(decaySec: number): Float32Array {
  return renderSurf(
    { length: 4 * SAMPLE_RATE, random: new Random('wave') },
    {
      waves: { periodSec: 4, irregularity: 0, sizeRangeDb: 0, sectionCount: 1, peelSec: [0, 0] },
      layers: [
        {
          turbulence: { spectrumDb: { 200: 0, 4000: 0 } },
          levelDb: 0,
          envelope: { peakSec: 0, attackSec: 0.3, decaySec, floorDb: -80 },
        },
      ],
    },
  ).left;
}

function measureLevelDb(signal: Float32Array, startSec: number): number {
  const start = startSec * SAMPLE_RATE;
  return 20 * Math.log10(computeRms(signal.subarray(start, start + SAMPLE_RATE / 10)));
}

test('a wave is at least 40 dB louder at its break than before its rise', () => {
  const wave = renderWave(0.5);

  expect(measureLevelDb(wave, 1.4) - measureLevelDb(wave, 0.5)).toBeGreaterThan(40);
});

test('the decay of the last wave continues across the loop boundary', () => {
  const wave = renderWave(4);

  expect(Math.abs(measureLevelDb(wave, 3.9) - measureLevelDb(wave, 0))).toBeLessThan(1.5);
});
