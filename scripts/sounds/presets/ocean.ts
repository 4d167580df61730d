import type { Flutter } from '../generators/drivenLayers';
import { renderBuoyBell, renderTimberCreak } from '../generators/strikeEvents';
import { renderSurf, type Surf } from '../generators/surf';
import type { SoundPreset } from './preset';

/** Many small grains, as in foam or shingle, arrive almost evenly. */
const LIGHT_CLUSTERING: Flutter = { rateHz: [5, 16], depthDb: 2.5 };
/** A few large grains, as in a gurgle or among cobbles, arrive in bursts. */
const STRONG_CLUSTERING: Flutter = { rateHz: [4, 14], depthDb: 4 };

/** Long, soft waves that spill over at about the pace of slow breathing. */
const SLOW_SWELL: Surf = {
  waves: {
    periodSec: 9.3,
    irregularity: 0.13,
    sizeRangeDb: 3.5,
    sectionCount: 4,
    peelSec: [1, 2.2],
  },
  layers: [
    // Rise
    {
      turbulence: { spectrumDb: { 55: -4, 180: 0, 450: -4, 1400: -20 } },
      levelDb: -4,
      envelope: { peakSec: 0, attackSec: 2.8, decaySec: 3.5, floorDb: -11 },
    },
    // Break
    {
      turbulence: {
        spectrumDb: { 120: -9, 350: 0, 750: -1, 2000: -9, 7000: -24 },
        cutoffHz: [700, 6000],
        flutter: { rateHz: [2, 60], depthDb: 2.2 },
      },
      levelDb: 0,
      envelope: { peakSec: 0.3, attackSec: 1.5, decaySec: 3.8, floorDb: -19 },
    },
    // Churn
    {
      grains: { grain: 'bubble', frequencyHz: [280, 2600], rateHz: 260, levelRangeDb: 14 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -8,
      envelope: { peakSec: 0.7, attackSec: 1.2, decaySec: 3.6, floorDb: -25 },
    },
    // Foam
    {
      turbulence: {
        spectrumDb: { 700: -12, 2000: 0, 4500: -3, 11000: -17 },
        cutoffHz: [2200, 9000],
        flutter: { rateHz: [2, 80], depthDb: 2 },
      },
      levelDb: -10,
      envelope: { peakSec: 1.8, attackSec: 2, decaySec: 5, floorDb: -22 },
    },
    // Backwash
    {
      grains: { grain: 'bubble', frequencyHz: [1100, 8000], rateHz: 600, levelRangeDb: 16 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -15,
      envelope: { peakSec: 3.8, attackSec: 3, decaySec: 5, floorDb: -20 },
    },
  ],
};

/** Water that slops against the planks of a boat at anchor, heard from the cabin. */
const UNDER_THE_HULL: Surf = {
  waves: {
    periodSec: 2.9,
    irregularity: 0.36,
    sizeRangeDb: 6,
    sectionCount: 3,
    peelSec: [0.3, 1.3],
  },
  resonances: [
    { frequencyHz: 165, q: 4, gainDb: 5 },
    { frequencyHz: 290, q: 5, gainDb: 4 },
    { frequencyHz: 520, q: 4, gainDb: 3 },
  ],
  reverb: { decaySec: 0.4, dampingHz: 1800, wetDb: -6 },
  layers: [
    // Swell
    {
      turbulence: { spectrumDb: { 50: 0, 220: 0, 600: -12, 2000: -32 } },
      levelDb: -4,
      envelope: { peakSec: 0.1, attackSec: 1.1, decaySec: 2, floorDb: -12 },
    },
    // Slop
    {
      turbulence: {
        spectrumDb: { 90: -4, 280: 0, 700: -6, 2000: -20, 6000: -38 },
        cutoffHz: [500, 3500],
        flutter: { rateHz: [5, 50], depthDb: 3.5 },
      },
      levelDb: -3,
      envelope: { peakSec: 0, attackSec: 0.22, decaySec: 0.7, floorDb: -28 },
    },
    // Gurgles
    {
      grains: { grain: 'bubble', frequencyHz: [140, 800], rateHz: 50, levelRangeDb: 10 },
      clustering: STRONG_CLUSTERING,
      levelDb: 0,
      envelope: { peakSec: 0.2, attackSec: 0.35, decaySec: 1.3, floorDb: -25 },
    },
    // Trickle
    {
      grains: { grain: 'bubble', frequencyHz: [450, 2600], rateHz: 70, levelRangeDb: 13 },
      clustering: STRONG_CLUSTERING,
      levelDb: -11,
      envelope: { peakSec: 0.6, attackSec: 0.6, decaySec: 1.6, floorDb: -24 },
    },
    // Timbers
    {
      strikes: { renderEvent: renderTimberCreak, rateHz: 0.13, pan: [-0.6, 0.6] },
      levelDb: -19,
      envelope: { peakSec: 1, attackSec: 1, decaySec: 1.5, floorDb: -30 },
    },
  ],
};

/** Short waves on a steep beach, whose backwash drags the stones down. */
const PEBBLE_BEACH: Surf = {
  waves: {
    periodSec: 6.9,
    irregularity: 0.17,
    sizeRangeDb: 6,
    sectionCount: 3,
    peelSec: [0.4, 1.2],
  },
  layers: [
    // Rise
    {
      turbulence: { spectrumDb: { 60: -4, 200: 0, 600: -7, 2000: -22 } },
      levelDb: -7,
      envelope: { peakSec: 0, attackSec: 1.5, decaySec: 1.8, floorDb: -18 },
    },
    // Break
    {
      turbulence: {
        spectrumDb: { 140: -9, 400: 0, 1000: -1, 3000: -9, 9000: -21 },
        cutoffHz: [1200, 9000],
        flutter: { rateHz: [3, 80], depthDb: 2.6 },
      },
      levelDb: 0,
      envelope: { peakSec: 0.1, attackSec: 0.75, decaySec: 1.9, floorDb: -24 },
    },
    // Churn
    {
      grains: { grain: 'bubble', frequencyHz: [300, 3500], rateHz: 350, levelRangeDb: 14 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -8,
      envelope: { peakSec: 0.4, attackSec: 0.6, decaySec: 2.2, floorDb: -25 },
    },
    // Cobbles
    {
      grains: { grain: 'pebble', frequencyHz: [600, 2200], rateHz: 130, levelRangeDb: 13 },
      clustering: STRONG_CLUSTERING,
      levelDb: -6,
      envelope: { peakSec: 2.6, attackSec: 1.7, decaySec: 2.8, floorDb: -32 },
    },
    // Shingle
    {
      grains: { grain: 'pebble', frequencyHz: [1300, 5000], rateHz: 500, levelRangeDb: 14 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -5,
      envelope: { peakSec: 3, attackSec: 2, decaySec: 3, floorDb: -30 },
    },
  ],
};

/** Ripples on a sheltered shore. */
const LAPPING_WATER: Surf = {
  waves: {
    periodSec: 2.1,
    irregularity: 0.3,
    sizeRangeDb: 8,
    sectionCount: 2,
    peelSec: [0.15, 0.7],
  },
  layers: [
    // Open water
    {
      turbulence: { spectrumDb: { 80: 0, 400: -2, 1500: -11, 6000: -27 } },
      levelDb: -8,
      envelope: { peakSec: 0, attackSec: 1.5, decaySec: 3, floorDb: -8 },
    },
    // Splash
    {
      turbulence: {
        spectrumDb: { 250: -12, 650: 0, 1500: -2, 4000: -10, 10000: -22 },
        cutoffHz: [1500, 8000],
        flutter: { rateHz: [6, 80], depthDb: 3.2 },
      },
      levelDb: -4,
      envelope: { peakSec: 0.1, attackSec: 0.35, decaySec: 0.8, floorDb: -28 },
    },
    // Gurgles
    {
      grains: { grain: 'bubble', frequencyHz: [260, 1500], rateHz: 70, levelRangeDb: 12 },
      clustering: STRONG_CLUSTERING,
      levelDb: -2,
      envelope: { peakSec: 0, attackSec: 0.35, decaySec: 1, floorDb: -24 },
    },
    // Droplets
    {
      grains: { grain: 'bubble', frequencyHz: [800, 6000], rateHz: 390, levelRangeDb: 15 },
      clustering: { rateHz: [4, 14], depthDb: 3 },
      levelDb: -5,
      envelope: { peakSec: 0.25, attackSec: 0.35, decaySec: 1.3, floorDb: -25 },
    },
  ],
};

/** A long beach heard from behind the dunes. */
const DISTANT_SURF: Surf = {
  waves: { periodSec: 5.8, irregularity: 0.35, sizeRangeDb: 5, sectionCount: 3, peelSec: [0.6, 2] },
  reverb: { decaySec: 1.3, dampingHz: 1200, wetDb: -7, preDelaySec: 0.06 },
  layers: [
    // Far shore
    {
      turbulence: { spectrumDb: { 50: -2, 180: 0, 500: -6, 1500: -22, 4000: -42 } },
      levelDb: -6,
      envelope: { peakSec: 1, attackSec: 2.5, decaySec: 5, floorDb: -11 },
    },
    // Break
    {
      turbulence: {
        spectrumDb: { 70: -6, 220: 0, 500: -2, 1200: -13, 4000: -36 },
        cutoffHz: [450, 2500],
        flutter: { rateHz: [2, 40], depthDb: 2.6 },
      },
      levelDb: 0,
      envelope: { peakSec: 0, attackSec: 0.8, decaySec: 2.6, floorDb: -22 },
    },
    // Wash
    {
      turbulence: {
        spectrumDb: { 300: -8, 750: 0, 1500: -5, 5000: -28 },
        flutter: { rateHz: [2, 50], depthDb: 2.2 },
      },
      levelDb: -8,
      envelope: { peakSec: 1, attackSec: 1.2, decaySec: 3.2, floorDb: -25 },
    },
  ],
};

/** Thin sheets of water that run up the sand and fizz away. */
const SEA_FOAM: Surf = {
  waves: {
    periodSec: 6.2,
    irregularity: 0.2,
    sizeRangeDb: 6,
    sectionCount: 3,
    peelSec: [0.6, 1.6],
  },
  layers: [
    // Far sea
    {
      turbulence: { spectrumDb: { 60: 0, 300: -2, 1000: -11, 3500: -28 } },
      levelDb: -7,
      envelope: { peakSec: -0.3, attackSec: 1.6, decaySec: 3, floorDb: -13 },
    },
    // Spill
    {
      grains: { grain: 'bubble', frequencyHz: [300, 3000], rateHz: 300, levelRangeDb: 14 },
      clustering: { rateHz: [5, 16], depthDb: 3.5 },
      levelDb: -2,
      envelope: { peakSec: 0, attackSec: 0.6, decaySec: 1.6, floorDb: -28 },
    },
    // Swash
    {
      turbulence: {
        spectrumDb: { 300: -8, 900: 0, 2500: -2, 6000: -9, 12000: -23 },
        cutoffHz: [1500, 9000],
        flutter: { rateHz: [3, 90], depthDb: 2.6 },
      },
      levelDb: 0,
      envelope: { peakSec: 0.7, attackSec: 1.1, decaySec: 2.6, floorDb: -25 },
    },
    // Fizz
    {
      grains: { grain: 'bubble', frequencyHz: [2000, 10000], rateHz: 1100, levelRangeDb: 18 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -5,
      envelope: { peakSec: 2.2, attackSec: 1.6, decaySec: 4.6, floorDb: -21 },
    },
  ],
};

/** Large waves that plunge with a thud and peel along the beach. */
const ROLLING_BREAKERS: Surf = {
  waves: {
    periodSec: 10.6,
    irregularity: 0.14,
    sizeRangeDb: 4,
    sectionCount: 6,
    peelSec: [2.2, 3.8],
  },
  layers: [
    // Rise
    {
      turbulence: { spectrumDb: { 70: -3, 250: 0, 700: -5, 3000: -22 }, cutoffHz: [400, 3500] },
      levelDb: -7,
      envelope: { peakSec: 0, attackSec: 3.2, decaySec: 2, floorDb: -20 },
    },
    // Thud
    {
      turbulence: {
        spectrumDb: { 40: 0, 110: 0, 260: -7, 800: -26 },
        flutter: { rateHz: [3, 30], depthDb: 3 },
      },
      levelDb: -3,
      envelope: { peakSec: 0, attackSec: 0.45, decaySec: 1.6, floorDb: -21 },
    },
    // Crash
    {
      turbulence: {
        spectrumDb: { 100: -6, 300: 0, 900: -1, 2800: -8, 9000: -21 },
        cutoffHz: [1200, 10000],
        flutter: { rateHz: [3, 90], depthDb: 2.6 },
      },
      levelDb: 0,
      envelope: { peakSec: 0.25, attackSec: 0.65, decaySec: 2, floorDb: -28 },
    },
    // Whitewater
    {
      turbulence: {
        spectrumDb: { 90: -4, 350: 0, 1000: -3, 3000: -12, 9000: -26 },
        cutoffHz: [900, 7000],
        flutter: { rateHz: [1.5, 60], depthDb: 2 },
      },
      levelDb: -3,
      envelope: { peakSec: 1.8, attackSec: 2, decaySec: 6, floorDb: -19 },
    },
    // Foam
    {
      grains: { grain: 'bubble', frequencyHz: [700, 9000], rateHz: 600, levelRangeDb: 15 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -11,
      envelope: { peakSec: 3.4, attackSec: 3, decaySec: 6, floorDb: -21 },
    },
  ],
};

/** Swell that surges into a cave and drips from its roof. */
const SEA_CAVE: Surf = {
  waves: {
    periodSec: 7.6,
    irregularity: 0.2,
    sizeRangeDb: 4,
    sectionCount: 3,
    peelSec: [0.4, 1.3],
  },
  resonances: [
    { frequencyHz: 118, q: 5, gainDb: 5 },
    { frequencyHz: 245, q: 6, gainDb: 5 },
    { frequencyHz: 395, q: 6, gainDb: 4 },
  ],
  reverb: { decaySec: 2.2, dampingHz: 2800, wetDb: -2, preDelaySec: 0.04 },
  layers: [
    // Boom
    {
      turbulence: {
        spectrumDb: { 45: 0, 140: 0, 350: -8, 1000: -28 },
        flutter: { rateHz: [2, 20], depthDb: 3 },
      },
      levelDb: -3,
      envelope: { peakSec: 0, attackSec: 0.9, decaySec: 2.6, floorDb: -16 },
    },
    // Surge
    {
      turbulence: {
        spectrumDb: { 130: -7, 380: 0, 900: -4, 2500: -15, 7000: -31 },
        cutoffHz: [700, 5000],
        flutter: { rateHz: [2, 50], depthDb: 3 },
      },
      levelDb: 0,
      envelope: { peakSec: 0.4, attackSec: 1.2, decaySec: 2.8, floorDb: -22 },
    },
    // Gurgles
    {
      grains: { grain: 'bubble', frequencyHz: [170, 1100], rateHz: 45, levelRangeDb: 13 },
      clustering: STRONG_CLUSTERING,
      levelDb: -3,
      envelope: { peakSec: 1.8, attackSec: 1.4, decaySec: 3.6, floorDb: -23 },
    },
    // Drips
    {
      grains: { grain: 'bubble', frequencyHz: [750, 3200], rateHz: 8, levelRangeDb: 9 },
      levelDb: -12,
      envelope: { peakSec: 3.2, attackSec: 2, decaySec: 6, floorDb: -20 },
    },
  ],
};

/** Waves that wash over rocks and trickle back between them. */
const TIDE_POOLS: Surf = {
  waves: { periodSec: 5.3, irregularity: 0.25, sizeRangeDb: 8, sectionCount: 2, peelSec: [0.3, 1] },
  layers: [
    // Far sea
    {
      turbulence: { spectrumDb: { 60: 0, 280: -1, 900: -10, 3500: -28 } },
      levelDb: -6,
      envelope: { peakSec: -0.3, attackSec: 1.6, decaySec: 3, floorDb: -12 },
    },
    // Wash
    {
      turbulence: {
        spectrumDb: { 180: -9, 520: 0, 1400: -3, 4000: -11, 10000: -24 },
        cutoffHz: [1200, 8000],
        flutter: { rateHz: [4, 80], depthDb: 3 },
      },
      levelDb: -2,
      envelope: { peakSec: 0, attackSec: 0.6, decaySec: 1.4, floorDb: -30 },
    },
    // Filling
    {
      grains: { grain: 'bubble', frequencyHz: [220, 1200], rateHz: 60, levelRangeDb: 12 },
      clustering: STRONG_CLUSTERING,
      levelDb: -3,
      envelope: { peakSec: 0.6, attackSec: 0.6, decaySec: 1.8, floorDb: -30 },
    },
    // Draining
    {
      grains: { grain: 'bubble', frequencyHz: [650, 4200], rateHz: 240, levelRangeDb: 13 },
      clustering: { rateHz: [4, 14], depthDb: 3 },
      levelDb: -3,
      envelope: { peakSec: 1.7, attackSec: 1.3, decaySec: 3.6, floorDb: -22 },
    },
  ],
};

/** A light chop against a quay, and a bell buoy out in the channel. */
const HARBOR_BELL: Surf = {
  waves: {
    periodSec: 3.5,
    irregularity: 0.33,
    sizeRangeDb: 6,
    sectionCount: 3,
    peelSec: [0.4, 1.4],
  },
  reverb: { decaySec: 1.1, dampingHz: 2500, wetDb: -9, preDelaySec: 0.07 },
  layers: [
    // Open water
    {
      turbulence: { spectrumDb: { 60: 0, 280: -1, 1000: -10, 4000: -28 } },
      levelDb: -7,
      envelope: { peakSec: 0, attackSec: 1.8, decaySec: 3.5, floorDb: -10 },
    },
    // Chop
    {
      turbulence: {
        spectrumDb: { 150: -8, 430: 0, 1100: -4, 3500: -15, 9000: -29 },
        cutoffHz: [900, 6000],
        flutter: { rateHz: [4, 70], depthDb: 3.2 },
      },
      levelDb: -2,
      envelope: { peakSec: 0, attackSec: 0.45, decaySec: 1.3, floorDb: -24 },
    },
    // Gurgles
    {
      grains: { grain: 'bubble', frequencyHz: [220, 2400], rateHz: 130, levelRangeDb: 15 },
      clustering: STRONG_CLUSTERING,
      levelDb: -2,
      envelope: { peakSec: 0.25, attackSec: 0.4, decaySec: 1.7, floorDb: -23 },
    },
    // Buoy
    {
      strikes: { renderEvent: renderBuoyBell, rateHz: 0.24, pan: [0.35, 0.45] },
      levelDb: -8,
      envelope: { peakSec: 1.5, attackSec: 0.8, decaySec: 1.2, floorDb: -30 },
    },
  ],
};

/** Whitecaps all around, in a fresh wind. */
const CHOPPY_SEA: Surf = {
  waves: {
    periodSec: 3.2,
    irregularity: 0.42,
    sizeRangeDb: 7,
    sectionCount: 2,
    peelSec: [0.3, 1.1],
  },
  layers: [
    // Wind
    {
      turbulence: {
        spectrumDb: { 60: 0, 240: 0, 520: -1, 750: -8, 2500: -24 },
        cutoffHz: [400, 2500],
        flutter: { rateHz: [0.12, 1.2], depthDb: 2.6 },
      },
      levelDb: -3,
      envelope: { peakSec: 0, attackSec: 3, decaySec: 5, floorDb: -8 },
    },
    // Whitecaps
    {
      turbulence: {
        spectrumDb: { 130: -9, 380: 0, 1000: -1, 3000: -8, 9000: -20 },
        cutoffHz: [1200, 9000],
        flutter: { rateHz: [3, 80], depthDb: 2.5 },
      },
      levelDb: 0,
      envelope: { peakSec: 0, attackSec: 0.6, decaySec: 1.7, floorDb: -21 },
    },
    // Churn
    {
      grains: { grain: 'bubble', frequencyHz: [280, 3500], rateHz: 350, levelRangeDb: 14 },
      clustering: LIGHT_CLUSTERING,
      levelDb: -7,
      envelope: { peakSec: 0.3, attackSec: 0.5, decaySec: 1.7, floorDb: -24 },
    },
    // Spray
    {
      grains: { grain: 'rustle', frequencyHz: [2200, 10000], rateHz: 500, levelRangeDb: 14 },
      levelDb: -12,
      envelope: { peakSec: 0.7, attackSec: 0.6, decaySec: 1.8, floorDb: -26 },
    },
  ],
};

export const OCEAN_PRESETS: SoundPreset[] = [
  {
    id: 'slow-swell',
    name: 'Slow Swell',
    icon: 'waves',
    durationSec: 84.4,
    hasEvents: true,
    render: (context) => renderSurf(context, SLOW_SWELL),
  },
  {
    id: 'under-the-hull',
    name: 'Under the Hull',
    icon: 'sail-boat',
    durationSec: 78.4,
    hasEvents: true,
    render: (context) => renderSurf(context, UNDER_THE_HULL),
  },
  {
    id: 'pebble-beach',
    name: 'Pebble Beach',
    icon: 'dots-triangle',
    durationSec: 82.4,
    hasEvents: true,
    render: (context) => renderSurf(context, PEBBLE_BEACH),
  },
  {
    id: 'lapping-water',
    name: 'Lapping Water',
    icon: 'wave',
    durationSec: 76.4,
    hasEvents: true,
    render: (context) => renderSurf(context, LAPPING_WATER),
  },
  {
    id: 'distant-surf',
    name: 'Distant Surf',
    icon: 'weather-hazy',
    durationSec: 75.4,
    hasEvents: true,
    render: (context) => renderSurf(context, DISTANT_SURF),
  },
  {
    id: 'sea-foam',
    name: 'Sea Foam',
    icon: 'beach',
    durationSec: 80.4,
    hasEvents: true,
    render: (context) => renderSurf(context, SEA_FOAM),
  },
  {
    id: 'rolling-breakers',
    name: 'Rolling Breakers',
    icon: 'surfing',
    durationSec: 85.4,
    hasEvents: true,
    render: (context) => renderSurf(context, ROLLING_BREAKERS),
  },
  {
    id: 'sea-cave',
    name: 'Sea Cave',
    icon: 'tunnel',
    durationSec: 83.4,
    hasEvents: true,
    render: (context) => renderSurf(context, SEA_CAVE),
  },
  {
    id: 'tide-pools',
    name: 'Tide Pools',
    icon: 'jellyfish-outline',
    durationSec: 79.4,
    hasEvents: true,
    render: (context) => renderSurf(context, TIDE_POOLS),
  },
  {
    id: 'harbor-bell',
    name: 'Harbor Bell',
    icon: 'lighthouse',
    durationSec: 81.4,
    hasEvents: true,
    render: (context) => renderSurf(context, HARBOR_BELL),
  },
  {
    id: 'choppy-sea',
    name: 'Choppy Sea',
    icon: 'waves-arrow-up',
    durationSec: 77.4,
    hasEvents: true,
    render: (context) => renderSurf(context, CHOPPY_SEA),
  },
];
