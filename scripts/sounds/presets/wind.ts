import { renderChimeTube, renderTimberCreak } from '../generators/strikeEvents';
import { renderWind, type Wind } from '../generators/wind';
import type { SoundPreset } from './preset';

/** A whole canopy averages out the small eddies, which leaves long, smooth swells. */
const WIND_IN_THE_PINES: Wind = {
  gusts: { rateHz: 0.075, intensity: 0.22, cascadeRatio: 0.19, crossingSec: 1.6 },
  layers: [
    // Trunks and branches
    {
      turbulence: { spectrumDb: { 70: 0, 250: 0, 700: -7, 2000: -24 } },
      levelDb: -6,
      speedExponent: 1,
    },
    // Near needles
    {
      turbulence: {
        spectrumDb: { 250: -12, 600: -1, 950: 0, 1800: -6, 4000: -17, 10000: -30 },
        cutoffHz: [1200, 7000],
      },
      levelDb: 0,
      speedExponent: 1.8,
    },
    // Far needles
    {
      turbulence: { spectrumDb: { 200: -8, 520: 0, 1100: -5, 3500: -20 } },
      levelDb: -5,
      speedExponent: 1.5,
      delaySec: 2.5,
    },
    // Vortices behind the needles
    {
      tone: { frequencyHz: 1000, pitchExponent: 1, q: 2.6, pan: 0.2 },
      levelDb: -6,
      speedExponent: 1.8,
      delaySec: 0.6,
    },
    // Twigs
    {
      grains: { grain: 'rustle', frequencyHz: [1800, 7500], rateHz: 400, levelRangeDb: 10 },
      levelDb: -19,
      speedExponent: 2.5,
      delaySec: 0.6,
    },
  ],
};

/** A gale heard from indoors. */
const CABIN_WIND: Wind = {
  gusts: { rateHz: 0.12, intensity: 0.22, cascadeRatio: 0.52, crossingSec: 0.35 },
  resonances: [
    { frequencyHz: 135, q: 4, gainDb: 4 },
    { frequencyHz: 215, q: 5, gainDb: 5 },
    { frequencyHz: 410, q: 5, gainDb: 3 },
  ],
  reverb: { decaySec: 0.45, dampingHz: 1800, wetDb: -7 },
  layers: [
    // Through the walls
    {
      turbulence: {
        spectrumDb: { 50: 0, 200: 0, 500: -7, 1200: -17, 4000: -34 },
        cutoffHz: [400, 3000],
        flutter: { rateHz: [1.5, 12], depthDb: 1.3 },
      },
      levelDb: 0,
      speedExponent: 2,
    },
    // Chimney
    {
      tone: { frequencyHz: 290, pitchExponent: 0.45, q: 16, pan: -0.45 },
      levelDb: -6,
      speedExponent: 3,
      delaySec: 0.3,
    },
    // Eaves
    {
      tone: { frequencyHz: 560, pitchExponent: 0.65, q: 24, pan: 0.5 },
      levelDb: -7,
      speedExponent: 3.6,
    },
    // Gap in the door
    {
      tone: { frequencyHz: 930, pitchExponent: 0.35, q: 30, pan: 0.15 },
      levelDb: -19,
      speedExponent: 6,
      delaySec: 0.15,
    },
    // Roof beams
    {
      strikes: { renderEvent: renderTimberCreak, rateHz: 0.08, pan: [-0.7, 0.7] },
      levelDb: -22,
      speedExponent: 1.5,
    },
  ],
};

/** Gusts that sweep through tall, dry grass. */
const PRAIRIE_GRASS: Wind = {
  gusts: { rateHz: 0.17, intensity: 0.21, cascadeRatio: 0.52, crossingSec: 0.9 },
  layers: [
    // Open air
    {
      turbulence: { spectrumDb: { 60: 0, 250: -1, 700: -10, 2500: -28 }, cutoffHz: [400, 2500] },
      levelDb: 0,
      speedExponent: 1.8,
    },
    // Far grass
    {
      turbulence: {
        spectrumDb: { 500: -6, 1800: 0, 4500: -5, 11000: -19 },
        cutoffHz: [2200, 8000],
      },
      levelDb: -10,
      speedExponent: 1.8,
      delaySec: -1.1,
    },
    // Near stems
    {
      grains: { grain: 'rustle', frequencyHz: [1500, 8000], rateHz: 1000, levelRangeDb: 11 },
      clustering: { rateHz: [3, 10], depthDb: 2 },
      levelDb: -10,
      speedExponent: 2.2,
      delaySec: 0.3,
    },
  ],
};

/** A hollow, dry wind whose gusts lift the sand. */
const DESERT_WIND: Wind = {
  gusts: { rateHz: 0.1, intensity: 0.24, cascadeRatio: 0.52, crossingSec: 0.7 },
  layers: [
    // Open air
    {
      turbulence: {
        spectrumDb: { 60: -2, 220: 0, 480: -3, 1200: -16, 4000: -34 },
        cutoffHz: [400, 3000],
      },
      levelDb: 0,
      speedExponent: 1.6,
    },
    // Dune crest
    {
      tone: { frequencyHz: 420, pitchExponent: 0.9, q: 4.5, pan: 0.35 },
      levelDb: -4,
      speedExponent: 2.2,
      delaySec: 0.5,
    },
    // Rocks
    {
      tone: { frequencyHz: 760, pitchExponent: 0.9, q: 6, pan: -0.4 },
      levelDb: -12,
      speedExponent: 2.6,
      delaySec: -0.4,
    },
    // Sand
    {
      turbulence: {
        spectrumDb: { 1000: -6, 3500: 0, 7000: -5, 12000: -18 },
        flutter: { rateHz: [8, 90], depthDb: 2.5 },
      },
      levelDb: -19,
      speedExponent: 3.4,
      delaySec: 0.4,
    },
  ],
};

/** Fast gusts that howl at several pitches and drive snow before them. */
const SNOWSTORM: Wind = {
  gusts: { rateHz: 0.17, intensity: 0.2, cascadeRatio: 0.58, crossingSec: 0.3 },
  layers: [
    // Gale
    {
      turbulence: {
        spectrumDb: { 60: 0, 300: 0, 900: -4, 2200: -15, 8000: -32 },
        cutoffHz: [700, 5000],
        flutter: { rateHz: [2, 14], depthDb: 1.2 },
      },
      levelDb: 0,
      speedExponent: 2.2,
    },
    // Low howl
    {
      tone: { frequencyHz: 450, pitchExponent: 0.8, q: 14, pan: -0.55 },
      levelDb: -5,
      speedExponent: 2.5,
      delaySec: 0.5,
    },
    // Middle howl
    {
      tone: { frequencyHz: 680, pitchExponent: 0.75, q: 22, pan: 0.5 },
      levelDb: -5,
      speedExponent: 3.5,
    },
    // High howl
    {
      tone: { frequencyHz: 1050, pitchExponent: 0.55, q: 26, pan: -0.1 },
      levelDb: -11,
      speedExponent: 5,
      delaySec: 0.2,
    },
    // Snow
    {
      grains: { grain: 'rustle', frequencyHz: [2200, 9000], rateHz: 800, levelRangeDb: 8 },
      levelDb: -19,
      speedExponent: 3,
      delaySec: 0.2,
    },
  ],
};

/** Broad leaves that patter against each other in a steady breeze. */
const RUSTLING_ASPENS: Wind = {
  gusts: { rateHz: 0.075, intensity: 0.15, cascadeRatio: 0.2, crossingSec: 1.2 },
  layers: [
    // Breeze
    {
      turbulence: { spectrumDb: { 80: 0, 300: -3, 1000: -9, 3000: -22 } },
      levelDb: -2,
      speedExponent: 1,
    },
    // Far crowns
    {
      turbulence: { spectrumDb: { 500: -8, 1300: 0, 3200: -3, 7000: -10, 12000: -22 } },
      levelDb: -2,
      speedExponent: 1.4,
      delaySec: 2.5,
    },
    // Leaves that brush
    {
      grains: { grain: 'rustle', frequencyHz: [800, 8000], rateHz: 900, levelRangeDb: 11 },
      clustering: { rateHz: [4, 12], depthDb: 1.2 },
      levelDb: -1,
      speedExponent: 1.8,
    },
    // Leaves that tap
    {
      grains: { grain: 'pebble', frequencyHz: [700, 3200], rateHz: 100, levelRangeDb: 8 },
      clustering: { rateHz: [4, 12], depthDb: 3 },
      levelDb: -10,
      speedExponent: 2.2,
      delaySec: 0.4,
    },
  ],
};

/** A strong, even wind with a deep buffeting. */
const MOUNTAIN_RIDGE: Wind = {
  gusts: { rateHz: 0.11, intensity: 0.11, cascadeRatio: 0.68, crossingSec: 0.25 },
  layers: [
    // Buffeting
    {
      turbulence: {
        spectrumDb: { 40: 0, 150: 0, 300: -8, 800: -26 },
        flutter: { rateHz: [1.5, 14], depthDb: 2.4 },
      },
      levelDb: 0,
      speedExponent: 2,
    },
    // Roar
    {
      turbulence: {
        spectrumDb: { 100: -4, 260: 0, 600: -8, 1600: -20, 7000: -37 },
        flutter: { rateHz: [1, 6], depthDb: 0.6 },
      },
      levelDb: -1,
      speedExponent: 1.8,
    },
    // Rock edge
    {
      tone: { frequencyHz: 235, pitchExponent: 0.7, q: 9, pan: 0.3 },
      levelDb: -9,
      speedExponent: 2.5,
    },
    // Crevice
    {
      tone: { frequencyHz: 590, pitchExponent: 0.7, q: 10, pan: -0.4 },
      levelDb: -17,
      speedExponent: 3,
      delaySec: 0.4,
    },
  ],
};

/** Long, low wind chimes in a garden breeze. */
const PORCH_CHIMES: Wind = {
  gusts: { rateHz: 0.11, intensity: 0.2, cascadeRatio: 0.45, crossingSec: 0.8 },
  layers: [
    // Breeze
    {
      turbulence: { spectrumDb: { 70: 0, 280: 0, 800: -8, 3000: -24 }, cutoffHz: [500, 3500] },
      levelDb: 0,
      speedExponent: 1.9,
    },
    // Hedge
    {
      grains: { grain: 'rustle', frequencyHz: [1000, 7000], rateHz: 600, levelRangeDb: 10 },
      levelDb: -14,
      speedExponent: 2.2,
      delaySec: 0.5,
    },
    // Chimes
    {
      strikes: { renderEvent: renderChimeTube, rateHz: 1, pan: [-0.5, 0.3] },
      levelDb: -1,
      speedExponent: 3.2,
      delaySec: 0.4,
    },
  ],
};

/** Wind across the mouth of a gorge, whose cavities sound like a blown bottle. */
const CANYON_WIND: Wind = {
  gusts: { rateHz: 0.13, intensity: 0.24, cascadeRatio: 0.55, crossingSec: 1.3 },
  reverb: { decaySec: 2.4, dampingHz: 2000, wetDb: 0, preDelaySec: 0.09 },
  layers: [
    // Far wind
    {
      turbulence: {
        spectrumDb: { 70: 0, 300: 0, 900: -8, 3000: -22, 8000: -34 },
        cutoffHz: [600, 5000],
      },
      levelDb: -3,
      speedExponent: 2,
    },
    // Large cavity
    {
      tone: { frequencyHz: 172, pitchExponent: 0.2, q: 18, pan: -0.2, lockInSpeed: 0.9 },
      levelDb: -4,
      speedExponent: 1.5,
    },
    // Middle cavity
    {
      tone: { frequencyHz: 262, pitchExponent: 0.2, q: 30, pan: 0.45 },
      levelDb: -2,
      speedExponent: 2.6,
      delaySec: 1.2,
    },
    // Small cavity
    {
      tone: { frequencyHz: 436, pitchExponent: 0.2, q: 36, pan: -0.5 },
      levelDb: -7,
      speedExponent: 4,
      delaySec: 0.6,
    },
  ],
};

/** A long wire, on which the wind speed selects one harmonic of 110 Hz after another. */
const SINGING_WIRES: Wind = {
  gusts: { rateHz: 0.1, intensity: 0.22, cascadeRatio: 0.45, crossingSec: 0.6 },
  layers: [
    // Open air
    {
      turbulence: {
        spectrumDb: { 70: 0, 260: 0, 800: -8, 2500: -21, 10000: -38 },
        cutoffHz: [900, 7000],
      },
      levelDb: -2,
      speedExponent: 2,
    },
    // Harmonics 3 to 8
    {
      tone: { frequencyHz: 330, pitchExponent: 0.004, q: 100, pan: -0.3, lockInSpeed: 0.76 },
      levelDb: -8,
      speedExponent: 1,
    },
    {
      tone: { frequencyHz: 440, pitchExponent: 0.004, q: 130, pan: 0.4, lockInSpeed: 0.9 },
      levelDb: -6,
      speedExponent: 1,
    },
    {
      tone: { frequencyHz: 550, pitchExponent: 0.004, q: 160, pan: -0.5, lockInSpeed: 1.05 },
      levelDb: -7,
      speedExponent: 1,
    },
    {
      tone: { frequencyHz: 660, pitchExponent: 0.004, q: 190, pan: 0.2, lockInSpeed: 1.2 },
      levelDb: -8,
      speedExponent: 1,
    },
    {
      tone: { frequencyHz: 880, pitchExponent: 0.004, q: 250, pan: 0.55, lockInSpeed: 1.38 },
      levelDb: -13,
      speedExponent: 1,
    },
  ],
};

export const WIND_PRESETS: SoundPreset[] = [
  {
    id: 'wind-in-the-pines',
    name: 'Wind in the Pines',
    icon: 'pine-tree',
    durationSec: 77.3,
    hasEvents: true,
    render: (context) => renderWind(context, WIND_IN_THE_PINES),
  },
  {
    id: 'cabin-wind',
    name: 'Cabin Wind',
    icon: 'cabin-a-frame',
    durationSec: 81.3,
    hasEvents: true,
    render: (context) => renderWind(context, CABIN_WIND),
  },
  {
    id: 'prairie-grass',
    name: 'Prairie Grass',
    icon: 'grass',
    durationSec: 79.3,
    hasEvents: true,
    render: (context) => renderWind(context, PRAIRIE_GRASS),
  },
  {
    id: 'desert-wind',
    name: 'Desert Wind',
    icon: 'cactus',
    durationSec: 83.3,
    hasEvents: true,
    render: (context) => renderWind(context, DESERT_WIND),
  },
  {
    id: 'snowstorm',
    name: 'Snowstorm',
    icon: 'weather-snowy-heavy',
    durationSec: 78.3,
    hasEvents: true,
    render: (context) => renderWind(context, SNOWSTORM),
  },
  {
    id: 'rustling-aspens',
    name: 'Rustling Aspens',
    icon: 'tree',
    durationSec: 57.3,
    hasEvents: false,
    render: (context) => renderWind(context, RUSTLING_ASPENS),
  },
  {
    id: 'mountain-ridge',
    name: 'Mountain Ridge',
    icon: 'terrain',
    durationSec: 61.3,
    hasEvents: false,
    render: (context) => renderWind(context, MOUNTAIN_RIDGE),
  },
  {
    id: 'porch-chimes',
    name: 'Porch Chimes',
    icon: 'bell-outline',
    durationSec: 84.3,
    hasEvents: true,
    render: (context) => renderWind(context, PORCH_CHIMES),
  },
  {
    id: 'canyon-wind',
    name: 'Canyon Wind',
    icon: 'landslide-outline',
    durationSec: 80.3,
    hasEvents: true,
    render: (context) => renderWind(context, CANYON_WIND),
  },
  {
    id: 'singing-wires',
    name: 'Singing Wires',
    icon: 'transmission-tower',
    durationSec: 76.3,
    hasEvents: true,
    render: (context) => renderWind(context, SINGING_WIRES),
  },
];
