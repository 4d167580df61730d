import { addEvent } from '../dsp/events';
import { designHighPass, designLowPass, filterEvent } from '../dsp/filter';
import type { Random } from '../dsp/random';
import type { Range } from '../dsp/range';
import { type Mode, renderModes, transposeModes } from '../dsp/resonator';
import { convertSecToSamples, SAMPLE_RATE } from '../dsp/signal';

/** Impulses that excite a resonant body: the stick-slip of a creak, or the croak of a frog. */
export interface PulseTrain {
  durationSec: Range;
  /** The rate glides between two values that are drawn from this range. */
  pulseRateHz: Range;
  /** Relative standard deviation of the interval between pulses. */
  jitter: number;
  modes: Mode[];
}

export function renderPulseTrain(random: Random, train: PulseTrain): Float32Array {
  const modes = transposeModes(train.modes, random.nextUniform(0.93, 1.07));
  const response = renderModes(modes);
  const length = convertSecToSamples(random.nextUniform(...train.durationSec));
  const startRateHz = random.nextLogUniform(...train.pulseRateHz);
  const endRateHz = random.nextLogUniform(...train.pulseRateHz);
  const event = new Float32Array(length + response.length);
  let onset = 0;
  while (onset < length) {
    const progress = onset / length;
    addEvent(event, response, onset, Math.sin(Math.PI * progress) * random.nextUniform(0.6, 1));
    const rateHz = startRateHz + (endRateHz - startRateHz) * progress;
    onset += (SAMPLE_RATE / rateHz) * Math.exp(random.nextGaussian(0, train.jitter));
  }
  // A real pulse has a finite width, and a body radiates little below its lowest mode.
  const frequenciesHz = modes.map((mode) => mode.frequencyHz);
  const highPass = designHighPass(0.85 * Math.min(...frequenciesHz));
  return filterEvent(event, [highPass, highPass, designLowPass(1.2 * Math.max(...frequenciesHz))]);
}
