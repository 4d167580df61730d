import type { Range } from '../dsp/range';
import { type NightChorus, renderNightChorus } from '../generators/nightChorus';
import {
  renderBellCricket,
  renderFieldCricket,
  renderGroundCricket,
  renderHouseCricket,
  renderItalianTreeCricket,
  renderKatydid,
  renderOwl,
  renderPondFrog,
  renderSnowyTreeCricket,
  renderSpringPeeper,
  renderTreeFrog,
} from '../generators/nightSpecies';
import type { SoundPreset } from './preset';

const WIDE_PAN: Range = [-0.9, 0.9];

/** Ground crickets that never rest, which form a steady band behind the other callers. */
const GROUND_CRICKET_TRILL = {
  renderCall: renderGroundCricket,
  callRateHz: 0.5,
  drift: 0.1,
  restFraction: 0,
  pan: WIDE_PAN,
};

/** Field crickets close by, and tree crickets beyond them. */
const SUMMER_NIGHT: NightChorus = {
  airLevelDb: -8,
  reverb: { decaySec: 0.9, dampingHz: 5000, wetDb: 0 },
  near: [
    {
      renderCall: renderFieldCricket,
      count: 2,
      levelDb: 0,
      callRateHz: 2.2,
      drift: 0.25,
      restFraction: 0.1,
      pitchSpread: 0.04,
      pan: [-0.9, 0.8],
    },
  ],
  far: [
    {
      renderCall: renderFieldCricket,
      count: 8,
      levelDb: -14,
      callRateHz: 2.1,
      drift: 0.25,
      restFraction: 0.15,
      pitchSpread: 0.07,
      pan: WIDE_PAN,
    },
    {
      renderCall: renderSnowyTreeCricket,
      count: 5,
      levelDb: -16,
      callRateHz: 2.3,
      isSynchronized: true,
      drift: 0.1,
      restFraction: 0.1,
      pitchSpread: 0.04,
      pan: WIDE_PAN,
    },
  ],
};

/** Two slow house crickets in a still garden. */
const GARDEN_CRICKETS: NightChorus = {
  airLevelDb: -6,
  reverb: { decaySec: 0.6, dampingHz: 5000, wetDb: -2 },
  near: [
    {
      renderCall: renderHouseCricket,
      count: 2,
      levelDb: 0,
      callRateHz: 1.35,
      drift: 0.16,
      restFraction: 0.1,
      pitchSpread: 0.07,
      pan: [-0.8, 0.9],
    },
  ],
  far: [
    {
      renderCall: renderHouseCricket,
      count: 4,
      levelDb: -14,
      callRateHz: 1.4,
      drift: 0.2,
      restFraction: 0.3,
      pitchSpread: 0.09,
      pan: WIDE_PAN,
    },
  ],
};

/** Snowy tree crickets, which chirp in unison. */
const TREE_CRICKETS: NightChorus = {
  airLevelDb: -9,
  reverb: { decaySec: 1, dampingHz: 4500, wetDb: 0 },
  near: [
    {
      renderCall: renderSnowyTreeCricket,
      count: 3,
      levelDb: 0,
      callRateHz: 1.75,
      isSynchronized: true,
      drift: 0.05,
      restFraction: 0.12,
      pitchSpread: 0.035,
      pan: [-0.8, 0.8],
    },
  ],
  far: [
    {
      renderCall: renderSnowyTreeCricket,
      count: 12,
      levelDb: -9,
      callRateHz: 1.75,
      isSynchronized: true,
      drift: 0.1,
      restFraction: 0.05,
      pitchSpread: 0.06,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 3, levelDb: -15, pitchSpread: 0.06 },
  ],
};

/** A whole field of crickets, most of them too far away to be told apart. */
const DISTANT_CHORUS: NightChorus = {
  airLevelDb: -4,
  reverb: { decaySec: 1.3, dampingHz: 4500, wetDb: 3 },
  near: [
    {
      renderCall: renderSnowyTreeCricket,
      count: 2,
      levelDb: -3,
      callRateHz: 2.1,
      drift: 0.16,
      restFraction: 0.15,
      pitchSpread: 0.06,
      pan: WIDE_PAN,
    },
    {
      renderCall: renderFieldCricket,
      count: 3,
      levelDb: -5,
      callRateHz: 1.7,
      drift: 0.25,
      restFraction: 0.15,
      pitchSpread: 0.06,
      pan: WIDE_PAN,
    },
  ],
  far: [
    {
      renderCall: renderFieldCricket,
      count: 16,
      levelDb: -5,
      callRateHz: 2.4,
      drift: 0.3,
      restFraction: 0.1,
      pitchSpread: 0.1,
      pan: WIDE_PAN,
    },
    {
      renderCall: renderItalianTreeCricket,
      count: 6,
      levelDb: -12,
      callRateHz: 0.9,
      drift: 0.15,
      restFraction: 0.1,
      pitchSpread: 0.09,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 5, levelDb: -7, pitchSpread: 0.06 },
  ],
};

/** Crickets on the bank, and three kinds of frog across the water. */
const POND_AT_DUSK: NightChorus = {
  airLevelDb: -4,
  reverb: { decaySec: 1.2, dampingHz: 3500, wetDb: -2, preDelaySec: 0.04 },
  near: [
    {
      renderCall: renderHouseCricket,
      count: 2,
      levelDb: -5,
      callRateHz: 1.8,
      drift: 0.2,
      restFraction: 0.12,
      pitchSpread: 0.04,
      pan: [-0.9, 0.2],
    },
    {
      renderCall: renderTreeFrog,
      count: 2,
      levelDb: -5,
      callRateHz: 0.7,
      drift: 0.1,
      restFraction: 0.3,
      pitchSpread: 0.08,
      pan: [-0.2, 0.9],
    },
  ],
  far: [
    {
      renderCall: renderSpringPeeper,
      count: 3,
      levelDb: -8,
      callRateHz: 0.8,
      drift: 0.12,
      restFraction: 0.3,
      pitchSpread: 0.06,
      pan: WIDE_PAN,
    },
    {
      renderCall: renderPondFrog,
      count: 4,
      levelDb: -18,
      callRateHz: 0.22,
      drift: 0.15,
      restFraction: 0.2,
      pitchSpread: 0.12,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 4, levelDb: -5, pitchSpread: 0.06 },
  ],
};

/** The long, ringing chirps of Japanese bell crickets. */
const BELL_CRICKETS: NightChorus = {
  airLevelDb: -8,
  reverb: { decaySec: 1, dampingHz: 6000, wetDb: 0 },
  near: [
    {
      renderCall: renderBellCricket,
      count: 2,
      levelDb: 0,
      callRateHz: 0.95,
      drift: 0.1,
      restFraction: 0.08,
      pitchSpread: 0.05,
      pan: WIDE_PAN,
    },
  ],
  far: [
    {
      renderCall: renderBellCricket,
      count: 4,
      levelDb: -13,
      callRateHz: 0.9,
      drift: 0.15,
      restFraction: 0.25,
      pitchSpread: 0.08,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 3, levelDb: -12, pitchSpread: 0.05 },
  ],
};

/** Tree crickets at the edge of a wood, where two owls call. */
const OWL_WOODS: NightChorus = {
  airLevelDb: -4,
  reverb: { decaySec: 1.8, dampingHz: 3000, wetDb: 1, preDelaySec: 0.05 },
  near: [
    {
      renderCall: renderItalianTreeCricket,
      count: 1,
      levelDb: 0,
      callRateHz: 0.8,
      drift: 0.1,
      restFraction: 0,
      pitchSpread: 0.06,
      pan: [-0.5, -0.3],
    },
    {
      renderCall: renderHouseCricket,
      count: 1,
      levelDb: -3,
      callRateHz: 1.5,
      drift: 0.25,
      restFraction: 0.1,
      pitchSpread: 0.03,
      pan: [-0.3, 0.3],
    },
  ],
  far: [
    {
      renderCall: renderFieldCricket,
      count: 7,
      levelDb: -7,
      callRateHz: 1.7,
      drift: 0.25,
      restFraction: 0.15,
      pitchSpread: 0.06,
      pan: WIDE_PAN,
    },
    {
      renderCall: renderOwl,
      count: 2,
      levelDb: -18.5,
      callRateHz: 0.045,
      drift: 0.08,
      restFraction: 0,
      pitchSpread: 0.12,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 3, levelDb: -7, pitchSpread: 0.05 },
  ],
};

/** Katydids that rasp in the treetops over a steady trill. */
const KATYDID_NIGHT: NightChorus = {
  airLevelDb: -6,
  reverb: { decaySec: 1, dampingHz: 4500, wetDb: 0 },
  near: [
    {
      renderCall: renderKatydid,
      count: 2,
      levelDb: 0,
      callRateHz: 0.8,
      drift: 0.1,
      restFraction: 0.15,
      pitchSpread: 0.08,
      pan: WIDE_PAN,
    },
  ],
  far: [
    {
      renderCall: renderKatydid,
      count: 4,
      levelDb: -11,
      callRateHz: 0.9,
      isSynchronized: true,
      drift: 0.14,
      restFraction: 0.1,
      pitchSpread: 0.14,
      pan: WIDE_PAN,
    },
    { ...GROUND_CRICKET_TRILL, count: 4, levelDb: -7, pitchSpread: 0.05 },
    {
      renderCall: renderSnowyTreeCricket,
      count: 4,
      levelDb: -12,
      callRateHz: 2.6,
      isSynchronized: true,
      drift: 0.1,
      restFraction: 0.1,
      pitchSpread: 0.04,
      pan: WIDE_PAN,
    },
  ],
};

export const CRICKET_PRESETS: SoundPreset[] = [
  {
    id: 'summer-night',
    name: 'Summer Night',
    icon: 'weather-night',
    durationSec: 76.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, SUMMER_NIGHT),
  },
  {
    id: 'garden-crickets',
    name: 'Garden Crickets',
    icon: 'flower-tulip-outline',
    durationSec: 78.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, GARDEN_CRICKETS),
  },
  {
    id: 'tree-crickets',
    name: 'Tree Crickets',
    icon: 'tree-outline',
    durationSec: 55.5,
    hasEvents: false,
    render: (context) => renderNightChorus(context, TREE_CRICKETS),
  },
  {
    id: 'distant-chorus',
    name: 'Distant Chorus',
    icon: 'barley',
    durationSec: 59.5,
    hasEvents: false,
    render: (context) => renderNightChorus(context, DISTANT_CHORUS),
  },
  {
    id: 'pond-at-dusk',
    name: 'Pond at Dusk',
    icon: 'flower-outline',
    durationSec: 82.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, POND_AT_DUSK),
  },
  {
    id: 'bell-crickets',
    name: 'Bell Crickets',
    icon: 'sprout-outline',
    durationSec: 80.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, BELL_CRICKETS),
  },
  {
    id: 'owl-woods',
    name: 'Owl Woods',
    icon: 'owl',
    durationSec: 84.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, OWL_WOODS),
  },
  {
    id: 'katydid-night',
    name: 'Katydid Night',
    icon: 'leaf-maple',
    durationSec: 75.5,
    hasEvents: true,
    render: (context) => renderNightChorus(context, KATYDID_NIGHT),
  },
];
