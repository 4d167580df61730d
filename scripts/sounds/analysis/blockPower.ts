import type { Stereo } from '../dsp/signal';

/** Mean power of consecutive blocks of `blockLength` samples, summed over both channels. */
export function computeBlockPowers({ left, right }: Stereo, blockLength: number): Float64Array {
  const powers = new Float64Array(Math.floor(left.length / blockLength));
  for (let block = 0; block < powers.length; block++) {
    let energy = 0;
    for (let index = block * blockLength; index < (block + 1) * blockLength; index++) {
      energy += left[index]! * left[index]! + right[index]! * right[index]!;
    }
    powers[block] = energy / blockLength;
  }
  return powers;
}

/** Element i is the mean of the `count` values from index i + `offset`, wrapping around the ends. */
export function averageCircularly(
  values: Float64Array,
  offset: number,
  count: number,
): Float64Array {
  const { length } = values;
  const means = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    let sum = 0;
    for (let step = 0; step < count; step++) {
      sum += values[(index + offset + step + length) % length]!;
    }
    means[index] = sum / count;
  }
  return means;
}

/** Digital silence reads as -120 dB. */
export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + 1e-12);
}
