import type { Random } from '../dsp/random';
import type { Stereo } from '../dsp/signal';
import type { Spectrum } from '../dsp/spectrum';

export interface RenderContext {
  /** Loop length in samples, a multiple of 1024. */
  length: number;
  /** Seeded with the preset's id. */
  random: Random;
}

export interface SoundPreset {
  /** Kebab-case; also the file name and the random seed. */
  id: string;
  name: string;
  /** A Material Community Icons glyph that no other sound uses. */
  icon: string;
  /** Rounded to whole AAC frames. No two sounds may have the same length. */
  durationSec: number;
  /** Whether a listener could recognize single events, which requires a longer loop. */
  hasEvents: boolean;
  /** Shown with the synthesized sound: what it is modelled on. */
  attribution?: string;
  /** Lets `recordings/ID.wav` replace the synthesis, and is then shown instead of `attribution`. */
  recordingCredit?: string;
  /** For a colored noise: the spectrum that the decoded file must match. */
  definedSpectrum?: Spectrum;
  /** Returns one period of the sound, `length` samples long, at any level. */
  render: (context: RenderContext) => Stereo;
}
