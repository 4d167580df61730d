import { addPannedEvent } from '../dsp/events';
import { designLowPass, filterEvent } from '../dsp/filter';
import type { Range } from '../dsp/range';
import { convertDbToGain, convertSecToSamples, createStereo, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';
import type { PhraseComposer } from './birdSpecies';
import { renderPhrase } from './birdSyllable';

export interface Bird {
  composePhrase: PhraseComposer;
  /** Silence between two phrases. */
  pauseSec: Range;
  levelDb: number;
  pan: number;
  /** Low-pass cutoff that models the absorption by air and foliage. */
  cutoffHz: number;
}

/** A bird turns its head between phrases, which changes the level. */
const PHRASE_LEVEL_RANGE_DB: Range = [-4, 0];

function addBird(loop: Stereo, { length, random }: RenderContext, bird: Bird): void {
  const absorptionFilter = [designLowPass(bird.cutoffHz, 0.5)];
  const firstOnset = random.nextUniform(0, length);
  const lastEnd = firstOnset + length - convertSecToSamples(bird.pauseSec[0]);
  let onset = firstOnset;
  let phrase = renderPhrase(random, bird.composePhrase(random));
  while (onset + phrase.length < lastEnd) {
    const gain = convertDbToGain(bird.levelDb + random.nextUniform(...PHRASE_LEVEL_RANGE_DB));
    addPannedEvent(loop, filterEvent(phrase, absorptionFilter), { onset, gain, pan: bird.pan });
    onset += phrase.length + convertSecToSamples(random.nextUniform(...bird.pauseSec));
    phrase = renderPhrase(random, bird.composePhrase(random));
  }
}

/** Birds that sing independently of each other, without reverberation. */
export function renderBirds(context: RenderContext, birds: Bird[]): Stereo {
  const loop = createStereo(context.length);
  for (const bird of birds) addBird(loop, context, bird);
  return loop;
}
