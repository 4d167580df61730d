import { addPannedEvent, drawPoissonOnsets } from '../dsp/events';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { computeRms, createStereo, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';

/** Separate events from an object that the wind or the water moves. */
export interface Strikes {
  renderEvent: (random: Random) => Float32Array;
  /** Events per second when the intensity is at its RMS. */
  rateHz: number;
  pan: Range;
}

/** Waiting for several random impulses avoids the clumps and long gaps of a Poisson process. */
const IMPULSES_PER_STRIKE = 3;
const MIN_STRIKE_GAIN = 0.4;

/** `intensity` scales the rate of the events. */
export function renderStrikes(
  { length, random }: RenderContext,
  strikes: Strikes,
  intensity: Float32Array,
): Stereo {
  const loop = createStereo(length);
  const rateHz = (IMPULSES_PER_STRIKE * strikes.rateHz) / computeRms(intensity);
  const onsets = drawPoissonOnsets(length, random, rateHz, intensity).filter(
    (_, index) => index % IMPULSES_PER_STRIKE === 0,
  );
  for (const onset of onsets) {
    addPannedEvent(loop, strikes.renderEvent(random), {
      onset,
      gain: random.nextLogUniform(MIN_STRIKE_GAIN, 1),
      pan: random.nextUniform(...strikes.pan),
    });
  }
  return loop;
}
