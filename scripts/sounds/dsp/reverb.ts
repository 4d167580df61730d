import FFT from 'fft.js';

import { designLowPass, filterEvent } from './filter';
import { createWhiteNoise } from './noise';
import type { Random } from './random';
import {
  convertSecToSamples,
  createStereo,
  mixLayers,
  computeStereoRms,
  applyStereoGain,
  type Stereo,
} from './signal';

export interface Reverb {
  /** Time to decay by 60 dB below `dampingHz`. */
  decaySec: number;
  /** Above this frequency the tail decays three times as fast. */
  dampingHz: number;
  /** RMS level of the reverberation relative to the dry signal. */
  wetDb: number;
  preDelaySec?: number;
}

function createImpulseResponse(random: Random, reverb: Reverb): Float32Array {
  const tailLength = convertSecToSamples(reverb.decaySec);
  const preDelayLength = convertSecToSamples(reverb.preDelaySec ?? 0.01);
  const noise = createWhiteNoise(tailLength, random);
  const lowBand = filterEvent(noise, [designLowPass(reverb.dampingHz, 0.5)]);
  const response = new Float32Array(preDelayLength + tailLength);
  for (let index = 0; index < tailLength; index++) {
    const envelope = 0.001 ** (index / tailLength);
    const highBand = noise[index]! - lowBand[index]!;
    response[preDelayLength + index] = lowBand[index]! * envelope + highBand * envelope ** 3;
  }
  return response;
}

/** Fills `frame` with zero-padded complex samples: left is the real part, right the imaginary. */
function interleaveBlock(frame: Float64Array, source: Stereo, start: number, end: number): void {
  const { left, right } = source;
  frame.fill(0);
  for (let index = start; index < end; index++) {
    frame[2 * (index - start)] = left[index]!;
    frame[2 * (index - start) + 1] = right[index]!;
  }
}

/** Circular complex convolution by overlap-add, which feeds each input channel to both outputs. */
function convolveLoop(loop: Stereo, response: Stereo): Stereo {
  const { length } = loop.left;
  const responseLength = response.left.length;
  const frameSize = 2 ** Math.ceil(Math.log2(2 * responseLength));
  const blockLength = frameSize - responseLength;
  const fft = new FFT(frameSize);
  const frame = new Float64Array(2 * frameSize);
  const bins = new Float64Array(2 * frameSize);
  const responseBins = new Float64Array(2 * frameSize);
  interleaveBlock(frame, response, 0, responseLength);
  fft.transform(responseBins, frame);

  const { left, right } = createStereo(length);
  for (let start = 0; start < length; start += blockLength) {
    interleaveBlock(frame, loop, start, Math.min(start + blockLength, length));
    fft.transform(bins, frame);
    for (let index = 0; index < bins.length; index += 2) {
      const real = bins[index]!;
      const imaginary = bins[index + 1]!;
      bins[index] = real * responseBins[index]! - imaginary * responseBins[index + 1]!;
      bins[index + 1] = real * responseBins[index + 1]! + imaginary * responseBins[index]!;
    }
    fft.inverseTransform(frame, bins);
    let position = start;
    for (let index = 0; index < frameSize; index++) {
      left[position]! += frame[2 * index]!;
      right[position]! += frame[2 * index + 1]!;
      if (++position === length) position = 0;
    }
  }
  return { left, right };
}

/** Returns `loop` plus its decorrelated reverberation, whose tail wraps around the end. */
export function applyReverb(loop: Stereo, random: Random, reverb: Reverb): Stereo {
  const wet = convolveLoop(loop, {
    left: createImpulseResponse(random, reverb),
    right: createImpulseResponse(random, reverb),
  });
  const mix = mixLayers([
    { signal: loop, levelDb: 0 },
    { signal: wet, levelDb: reverb.wetDb },
  ]);
  return applyStereoGain(mix, computeStereoRms(loop));
}
