import type { Random } from '../dsp/random';
import { type Syllable, transposeSyllable } from './birdSyllable';

/** Draws one song of a species. */
export type PhraseComposer = (random: Random) => Syllable[];

/** Repeats `syllable` while its pitch moves to `endPitchRatio` and its level by `levelChangeDb`. */
function repeatSyllable(
  syllable: Syllable,
  count: number,
  { endPitchRatio = 1, levelChangeDb = 0 } = {},
): Syllable[] {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / Math.max(1, count - 1);
    return {
      ...transposeSyllable(syllable, endPitchRatio ** progress),
      levelDb: (syllable.levelDb ?? 0) + levelChangeDb * progress,
    };
  });
}

/** A contour whose four control points lie within a factor of `spread` of `centerHz`. */
function drawContour(random: Random, centerHz: number, spread: number): number[] {
  return Array.from({ length: 4 }, () => centerHz * random.nextLogUniform(1 / spread, spread));
}

/** Slow, low whistles that differ in every song, then a quiet, high twitter. */
export function composeBlackbirdPhrase(random: Random): Syllable[] {
  const whistles = Array.from({ length: random.nextInteger(5, 8) }, () => ({
    contourHz: drawContour(random, random.nextLogUniform(1600, 2700), 1.25),
    durationSec: random.nextLogUniform(0.09, 0.34),
    gapSec: random.nextLogUniform(0.015, 0.09),
    levelDb: random.nextUniform(-5, 0),
    vibratoHz: random.nextBoolean(0.25) ? random.nextUniform(28, 70) : 0,
  }));
  const twitter = Array.from({ length: random.nextInteger(2, 6) }, () => ({
    contourHz: drawContour(random, random.nextLogUniform(3400, 5600), 1.35),
    durationSec: random.nextLogUniform(0.04, 0.12),
    gapSec: 0.03,
    levelDb: -13,
    vibratoHz: random.nextBoolean(0.5) ? random.nextUniform(70, 130) : 0,
  }));
  return [...whistles, ...twitter];
}

/** Three trills, each lower than the last, and a flourish. */
export function composeChaffinchPhrase(random: Random): Syllable[] {
  return [
    ...repeatSyllable(
      { contourHz: [6200, 4300, 4600, 3900], durationSec: 0.06, gapSec: 0.045, levelDb: -14 },
      random.nextInteger(5, 8),
      { endPitchRatio: 0.94, levelChangeDb: 11 },
    ),
    ...repeatSyllable(
      { contourHz: [5200, 3300, 2900], durationSec: 0.045, gapSec: 0.028 },
      random.nextInteger(6, 10),
      { endPitchRatio: 0.95 },
    ),
    ...repeatSyllable(
      { contourHz: [3900, 2200, 2500], durationSec: 0.08, gapSec: 0.06, vibratoHz: 95 },
      random.nextInteger(3, 4),
    ),
    { contourHz: [2600, 3400, 4900], durationSec: 0.08, gapSec: 0.025 },
    { contourHz: [3200, 5200, 2800, 2200], durationSec: 0.22, gapSec: 0, vibratoHz: 110 },
  ];
}

/** A cascade of slurred notes that swells, slows and falls by about an octave. */
export function composeWillowWarblerPhrase(random: Random): Syllable[] {
  return [
    ...repeatSyllable(
      { contourHz: [4700, 6300, 4700], durationSec: 0.065, gapSec: 0.07, levelDb: -16 },
      random.nextInteger(3, 6),
      { endPitchRatio: 0.93, levelChangeDb: 11 },
    ),
    ...repeatSyllable(
      { contourHz: [5500, 3700, 3900, 4500], durationSec: 0.11, gapSec: 0.055, levelDb: -2 },
      random.nextInteger(3, 5),
      { endPitchRatio: 0.86, levelChangeDb: 2 },
    ),
    ...repeatSyllable(
      { contourHz: [4400, 3100, 3200, 2800], durationSec: 0.15, gapSec: 0.055 },
      random.nextInteger(3, 5),
      { endPitchRatio: 0.84, levelChangeDb: -4 },
    ),
    { contourHz: [2400, 2500, 3900], durationSec: 0.13, gapSec: 0.04, levelDb: -6 },
    { contourHz: [3700, 2500, 2400], durationSec: 0.17, gapSec: 0, levelDb: -8 },
  ];
}

/** A high and a low note in alternation. */
export function composeGreatTitPhrase(random: Random): Syllable[] {
  return Array.from({ length: random.nextInteger(3, 6) }).flatMap(() => [
    { contourHz: [5000, 4500, 4600, 4400], durationSec: 0.1, gapSec: 0.05, levelDb: -4 },
    { contourHz: [3600, 3200, 3300, 3250], durationSec: 0.15, gapSec: 0.11 },
  ]);
}

/** Short motifs that alternate between a high and a low register. */
export function composeRobinPhrase(random: Random): Syllable[] {
  return Array.from({ length: random.nextInteger(3, 5) }).flatMap((_, motifIndex) => {
    const isHigh = motifIndex % 2 === 0;
    const centerHz = isHigh ? random.nextUniform(4400, 5800) : random.nextUniform(2400, 3500);
    const durationSec = random.nextLogUniform(0.04, 0.26);
    return repeatSyllable(
      {
        contourHz: drawContour(random, centerHz, 1.35),
        durationSec,
        gapSec: random.nextUniform(0.02, 0.06),
        levelDb: isHigh ? -6 : 0,
      },
      Math.ceil(random.nextUniform(0.1, 0.35) / durationSec),
      { endPitchRatio: random.nextUniform(0.8, 1.03) },
    );
  });
}

/** Five low coos, two or three times over. */
export function composeWoodPigeonPhrase(random: Random): Syllable[] {
  return Array.from({ length: random.nextInteger(2, 3) }).flatMap(() => [
    { contourHz: [400, 500, 450], durationSec: 0.28, gapSec: 0.1, levelDb: -4 },
    { contourHz: [420, 560, 520, 440], durationSec: 0.6, gapSec: 0.1 },
    { contourHz: [430, 520, 420], durationSec: 0.38, gapSec: 0.36, levelDb: -2 },
    { contourHz: [410, 490, 430], durationSec: 0.25, gapSec: 0.1, levelDb: -4 },
    { contourHz: [410, 480, 410], durationSec: 0.3, gapSec: 0.35, levelDb: -4 },
  ]);
}

/** A great horned owl: a stutter of short hoots, then two long ones. */
export function composeOwlPhrase(random: Random): Syllable[] {
  return [
    { contourHz: [300, 380, 345], durationSec: 0.26, gapSec: 0.22, levelDb: -4 },
    ...repeatSyllable(
      { contourHz: [320, 385, 350], durationSec: 0.11, gapSec: 0.04, levelDb: -3 },
      random.nextInteger(1, 2),
    ),
    { contourHz: [330, 390, 370, 340], durationSec: 0.42, gapSec: random.nextUniform(0.3, 0.45) },
    { contourHz: [320, 375, 360, 330], durationSec: 0.48, gapSec: random.nextUniform(0.3, 0.45) },
    { contourHz: [310, 365, 350, 315], durationSec: 0.45, gapSec: 0, levelDb: -3 },
  ];
}
