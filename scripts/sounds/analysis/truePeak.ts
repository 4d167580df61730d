import { type Stereo, wrapIndex } from '../dsp/signal';

const HALF_TAP_COUNT = 12;

/** Hann-windowed sinc kernels for the three points that 4x oversampling adds between two samples. */
const KERNELS = [0.25, 0.5, 0.75].map((fraction) =>
  Float64Array.from({ length: 2 * HALF_TAP_COUNT }, (_, tap) => {
    const angle = Math.PI * (tap - HALF_TAP_COUNT + 1 - fraction);
    return ((Math.sin(angle) / angle) * (1 + Math.cos(angle / HALF_TAP_COUNT))) / 2;
  }),
);

function interpolateSample(loop: Float32Array, index: number, kernel: Float64Array): number {
  let sum = 0;
  for (let tap = 0; tap < kernel.length; tap++) {
    sum += kernel[tap]! * loop[wrapIndex(index + tap - HALF_TAP_COUNT + 1, loop.length)]!;
  }
  return sum;
}

function findTruePeak(loop: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < loop.length; index++) peak = Math.max(peak, Math.abs(loop[index]!));
  // Below 16 kHz, one of the two samples around a peak has at least half of its amplitude.
  const threshold = peak / 2;
  for (let index = 0; index < loop.length; index++) {
    const next = loop[index + 1] ?? loop[0]!;
    if (Math.abs(loop[index]!) <= threshold && Math.abs(next) <= threshold) continue;
    for (const kernel of KERNELS) {
      peak = Math.max(peak, Math.abs(interpolateSample(loop, index, kernel)));
    }
  }
  return peak;
}

export function measureTruePeakDb({ left, right }: Stereo): number {
  return 20 * Math.log10(Math.max(findTruePeak(left), findTruePeak(right)));
}
