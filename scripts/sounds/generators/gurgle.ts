import { addPannedEvent } from '../dsp/events';
import type { Range } from '../dsp/range';
import { convertDbToGain, convertSecToSamples, createStereo, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import { renderWaterBubble } from './waterBubbles';

/** A burst of bubbles that follows each stroke of a pump or an agitator. */
export interface Gurgle {
  meanBubbleCount: number;
  /** The bubbles are densest in the middle of this time after the stroke. */
  spreadSec: number;
  frequencyRangeHz: Range;
  /** Largest pitch rise of a bubble. */
  riseOctaves: number;
  /** Level change per octave of bubble frequency. */
  slopeDbPerOctave: number;
}

const BANK_SIZE = 600;
const LEVEL_RANGE_DB = 18;

export function renderGurgles(
  { length, random }: RenderContext,
  onsets: readonly number[],
  gurgle: Gurgle,
): Stereo {
  const bank = Array.from({ length: BANK_SIZE }, () => {
    const frequencyHz = random.nextLogUniform(...gurgle.frequencyRangeHz);
    return {
      bubble: renderWaterBubble(random, frequencyHz, gurgle.riseOctaves * random.next()),
      levelDb: gurgle.slopeDbPerOctave * Math.log2(frequencyHz),
    };
  });
  const loop = createStereo(length);
  for (const onset of onsets) {
    const bubbleCount = Math.round(gurgle.meanBubbleCount * random.nextUniform(0.4, 1.6));
    for (let index = 0; index < bubbleCount; index++) {
      const { bubble, levelDb } = random.pickItem(bank);
      const delaySec = (gurgle.spreadSec * (random.next() + random.next())) / 2;
      addPannedEvent(loop, bubble, {
        onset: onset + convertSecToSamples(delaySec),
        gain: convertDbToGain(levelDb - LEVEL_RANGE_DB * Math.sqrt(random.next())),
        pan: random.nextUniform(-0.6, 0.6),
      });
    }
  }
  return loop;
}
