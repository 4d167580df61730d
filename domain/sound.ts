/** In Library order. */
export const SOUND_FAMILIES = [
  'rain',
  'wind',
  'ocean',
  'streams',
  'crickets',
  'household',
  'travel',
  'noise',
  'womb',
  'lullabies',
  'space',
] as const;

export type SoundFamily = (typeof SOUND_FAMILIES)[number];

export interface Sound {
  id: string;
  name: string;
  family: SoundFamily;
  /** A Material Community Icons glyph name. */
  icon: string;
  /** File name in assets/sounds/. */
  fileAsset: string;
  durationSec: number;
  /** Gain that brings the decoded file to the common loudness; at most 0. */
  gainDb: number;
  origin: 'synthesized' | 'recording';
  /** What a synthesized sound is modelled on, or the credit of a recording. */
  attribution?: string;
}
