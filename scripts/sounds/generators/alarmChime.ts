import { addEvent } from '../dsp/events';
import { fadeEvent } from '../dsp/fade';
import type { Random } from '../dsp/random';
import { applyGain, convertDbToGain, convertSecToSamples } from '../dsp/signal';
import { parseScore } from '../music/score';
import { renderTine } from './musicBox';

const CHIME_SCORE = 'C5 E5 G5 C6:4 | D5 G5 A5 D6:4 | E5 G5 C6 E6:2 D6 C6:6';
const CHIME_EIGHTH_SEC = 0.42;
const CHIME_DURATION_SEC = 12;
/** The chime starts this far below its final level. */
const CHIME_START_DB = -7;
const CHIME_PEAK_DB = -4;

/** Three rising arpeggios on music-box tines, in mono. It is not a loop. */
export function renderAlarmChime(random: Random): Float32Array {
  const chime = new Float32Array(convertSecToSamples(CHIME_DURATION_SEC));
  const notes = parseScore(CHIME_SCORE);
  notes.forEach(({ pitch, onset }, index) => {
    const tine = renderTine(random, pitch, { decaySec: 4, brightnessDb: -6, caseHz: 300 });
    const gain = convertDbToGain(CHIME_START_DB * (1 - index / notes.length));
    addEvent(chime, fadeEvent(tine, 0.008, 0), convertSecToSamples(onset * CHIME_EIGHTH_SEC), gain);
  });
  const peak = chime.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return applyGain(fadeEvent(chime, 0, 0.5), convertDbToGain(CHIME_PEAK_DB) / peak);
}
