import { type MusicBox, renderMusicBox } from '../generators/musicBox';
import { arrangeVerses } from '../music/arrangement';
import {
  ALL_THROUGH_THE_NIGHT,
  AU_CLAIR_DE_LA_LUNE,
  AWAY_IN_A_MANGER,
  BRAHMS_WIEGENLIED,
  SCHUBERT_WIEGENLIED,
  SILENT_NIGHT,
  SLUMBER_MY_DARLING,
  TWINKLE_TWINKLE,
} from '../music/melodies';
import { parseScore } from '../music/score';
import type { SoundPreset } from './preset';

const JEWELRY_BOX: MusicBox = { decaySec: 4.2, brightnessDb: 0, caseHz: 410 };
const WALNUT_BOX: MusicBox = { decaySec: 5.2, brightnessDb: -3, caseHz: 290 };
const MELLOW_BOX: MusicBox = { decaySec: 6, brightnessDb: -7, caseHz: 220 };

function defineLullaby(options: {
  melody: string;
  transposeSemitones: number;
  /** One accompaniment pattern per verse; see `arrangeVerses`. */
  verses: string[];
  box: MusicBox;
}): Pick<SoundPreset, 'hasEvents' | 'render'> {
  const { melody, transposeSemitones, verses, box } = options;
  return {
    hasEvents: true,
    render: (context) =>
      renderMusicBox(context, arrangeVerses(parseScore(melody, transposeSemitones), verses), box),
  };
}

export const LULLABY_PRESETS: SoundPreset[] = [
  {
    id: 'brahms-lullaby',
    name: 'Brahms’ Lullaby',
    icon: 'teddy-bear',
    durationSec: 90.9,
    ...defineLullaby({
      melody: BRAHMS_WIEGENLIED,
      transposeSemitones: 10,
      verses: ['0.1.2.', '01232.'],
      box: WALNUT_BOX,
    }),
  },
  {
    id: 'schubert-cradle-song',
    name: 'Cradle Song',
    icon: 'cradle',
    durationSec: 80.9,
    ...defineLullaby({
      melody: SCHUBERT_WIEGENLIED,
      transposeSemitones: 9,
      verses: ['0.2.1.2.', '01210121'],
      box: MELLOW_BOX,
    }),
  },
  {
    id: 'twinkle-twinkle',
    name: 'Twinkle, Twinkle',
    icon: 'star-four-points',
    durationSec: 84.9,
    ...defineLullaby({
      melody: TWINKLE_TWINKLE,
      transposeSemitones: 14,
      verses: ['0.2.', '0121'],
      box: JEWELRY_BOX,
    }),
  },
  {
    id: 'au-clair-de-la-lune',
    name: 'Au Clair de la Lune',
    icon: 'moon-waning-crescent',
    durationSec: 78.9,
    ...defineLullaby({
      melody: AU_CLAIR_DE_LA_LUNE,
      transposeSemitones: 7,
      verses: ['0.2.', '0213'],
      box: JEWELRY_BOX,
    }),
  },
  {
    id: 'silent-night',
    name: 'Silent Night',
    icon: 'candle',
    durationSec: 95.9,
    ...defineLullaby({
      melody: SILENT_NIGHT,
      transposeSemitones: 13,
      verses: ['0..2..', '012321'],
      box: MELLOW_BOX,
    }),
  },
  {
    id: 'slumber-my-darling',
    name: 'Slumber, My Darling',
    icon: 'baby-carriage',
    durationSec: 87.9,
    ...defineLullaby({
      melody: SLUMBER_MY_DARLING,
      transposeSemitones: 12,
      verses: ['0.12.1'],
      box: WALNUT_BOX,
    }),
  },
  {
    id: 'away-in-a-manger',
    name: 'Away in a Manger',
    icon: 'sheep',
    durationSec: 86.9,
    ...defineLullaby({
      melody: AWAY_IN_A_MANGER,
      transposeSemitones: 14,
      verses: ['0...2.', '0.123.'],
      box: JEWELRY_BOX,
    }),
  },
  {
    id: 'all-through-the-night',
    name: 'All Through the Night',
    icon: 'music-clef-treble',
    durationSec: 103.9,
    ...defineLullaby({
      melody: ALL_THROUGH_THE_NIGHT,
      transposeSemitones: 6,
      verses: ['0.1.2.1.', '01232.1.'],
      box: MELLOW_BOX,
    }),
  },
];
