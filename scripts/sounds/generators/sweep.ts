import { createSineModulator, mapModulator } from '../dsp/modulator';
import { applyGain, convertDbToGain, mapChannels, type Stereo } from '../dsp/signal';
import { sweepFilter } from '../dsp/sweptFilter';

/** The movement of a source that turns or travels from side to side. */
export interface Sweep {
  /** Time from left to right and back. */
  periodSec: number;
  /** Largest pan, from 0 to 1. */
  width: number;
  /** Where in the sweep, from -1 to 1, the source faces the listener. */
  facingPosition: number;
  /** Level and low-pass cutoff while the source is turned farthest away. */
  awayDb: number;
  awayCutoffHz: number;
}

const FACING_CUTOFF_HZ = 11_000;

export function applySweep(loop: Stereo, sweep: Sweep): Stereo {
  const { periodSec, width, facingPosition, awayDb, awayCutoffHz } = sweep;
  const position = createSineModulator(loop.left.length, 1 / periodSec, (value) => value);
  const computeOffAxis = (value: number): number =>
    Math.sin((Math.PI / 2) * ((value - facingPosition) / (1 + Math.abs(facingPosition)))) ** 2;
  const cutoffHz = mapModulator(
    position,
    (value) => FACING_CUTOFF_HZ * (awayCutoffHz / FACING_CUTOFF_HZ) ** computeOffAxis(value),
  );
  const createChannelGain = (side: number): Float32Array =>
    mapModulator(
      position,
      (value) =>
        convertDbToGain(awayDb * computeOffAxis(value)) * Math.sqrt(1 + side * width * value),
    );
  const { left, right } = mapChannels(loop, (channel) =>
    sweepFilter(channel, 'lowPass', cutoffHz, 0.5),
  );
  return {
    left: applyGain(left, createChannelGain(-1)),
    right: applyGain(right, createChannelGain(1)),
  };
}
