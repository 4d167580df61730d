import {
  CAR_ROOF,
  DEEP_POOL,
  GRASS,
  LEAF,
  PAVING,
  POND,
  PUDDLE,
  TENT_FABRIC,
  TIN_SHEET,
  UMBRELLA_CANOPY,
  WET_GROUND,
  WINDOW_PANE,
  WINDOW_SILL,
} from '../generators/dropSurfaces';
import { createWaterRenderer } from '../generators/waterScene';
import type { SoundPreset } from './preset';

export const RAIN_PRESETS: SoundPreset[] = [
  // Even rain on a garden: soil, leaves and a few puddles.
  {
    id: 'steady-rain',
    name: 'Steady Rain',
    icon: 'weather-rainy',
    durationSec: 65.1,
    hasEvents: false,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.1, depthDb: 0.3 },
        { rateHz: 0.8, depthDb: 0.2 },
      ],
      layers: [
        {
          kind: 'farField',
          levelDb: -3,
          octaveLevelsDb: { 60: -12, 250: -6, 1000: -1, 3000: -1, 7000: -4, 14000: -15 },
        },
        { kind: 'drops', levelDb: -1, surface: WET_GROUND, rateHz: 900, levelRangeDb: 23 },
        { kind: 'drops', levelDb: -5, surface: LEAF, rateHz: 130, levelRangeDb: 18 },
        { kind: 'drops', levelDb: -9, surface: PUDDLE, rateHz: 45, levelRangeDb: 14 },
      ],
      reverb: { decaySec: 0.5, dampingHz: 4000, wetDb: -9 },
    }),
  },
  // Very small drops on grass, with almost no low end.
  {
    id: 'soft-drizzle',
    name: 'Soft Drizzle',
    icon: 'weather-partly-rainy',
    durationSec: 52.1,
    hasEvents: false,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.12, depthDb: 0.5 },
        { rateHz: 1, depthDb: 0.2 },
      ],
      layers: [
        {
          kind: 'farField',
          levelDb: -4,
          octaveLevelsDb: { 150: -20, 500: -11, 1500: -2, 4000: 0, 8000: -5, 14000: -17 },
        },
        { kind: 'drops', levelDb: 0, surface: GRASS, rateHz: 1000, levelRangeDb: 21 },
        { kind: 'drops', levelDb: -10, surface: LEAF, rateHz: 35, levelRangeDb: 12 },
      ],
      reverb: { decaySec: 0.4, dampingHz: 5000, wetDb: -10 },
    }),
  },
  // A downpour on paving, with water running off.
  {
    id: 'heavy-rain',
    name: 'Heavy Rain',
    icon: 'weather-pouring',
    durationSec: 56.1,
    hasEvents: false,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.12, depthDb: 0.2 },
        { rateHz: 1.2, depthDb: 0.12 },
      ],
      layers: [
        {
          kind: 'farField',
          levelDb: 0,
          octaveLevelsDb: { 50: -13, 125: -5, 400: 0, 900: 0, 2500: -6, 7000: -10, 14000: -20 },
          fluctuation: { rateHz: 12, depthDb: 0.6 },
        },
        { kind: 'drops', levelDb: -3, surface: PAVING, rateHz: 900, levelRangeDb: 24 },
        {
          kind: 'drops',
          levelDb: -6,
          surface: { ...LEAF, cutoffHz: 1800 },
          rateHz: 300,
          levelRangeDb: 18,
        },
        {
          kind: 'bubbles',
          levelDb: -11,
          octaveLevelsDb: { 450: -4, 900: 0, 3500: -4 },
          clusterRateHz: 70,
          bubblesPerCluster: 5,
          clusterSec: 0.04,
          distanceRangeDb: 10,
          riseOctaves: 0.4,
          panRange: [-0.9, 0.9],
        },
      ],
      reverb: { decaySec: 0.7, dampingHz: 3000, wetDb: -8 },
    }),
  },
  // Long, soft rolls from far away, over quiet rain.
  {
    id: 'distant-thunder',
    name: 'Distant Thunder',
    icon: 'weather-lightning',
    durationSec: 85.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.1, depthDb: 1.3 },
        { rateHz: 0.7, depthDb: 0.7 },
      ],
      layers: [
        { kind: 'thunder', levelDb: 0, rollCount: 6, rollSec: [9, 15], cutoffHz: 750 },
        {
          kind: 'farField',
          levelDb: -11,
          octaveLevelsDb: { 80: -6, 300: -1, 900: 0, 2500: -3, 6000: -10, 12000: -22 },
        },
        {
          kind: 'drops',
          levelDb: -10,
          surface: { ...LEAF, cutoffHz: 3200 },
          rateHz: 140,
          levelRangeDb: 22,
        },
      ],
      reverb: { decaySec: 1.1, dampingHz: 1500, wetDb: -7 },
    }),
  },
  // Soft thuds on slack fabric, heard from inside, with larger drops from a tree.
  {
    id: 'rain-on-a-tent',
    name: 'Rain on a Tent',
    icon: 'tent',
    durationSec: 79.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.15, depthDb: 0.8 },
        { rateHz: 1, depthDb: 0.5 },
      ],
      layers: [
        {
          kind: 'drops',
          levelDb: 0,
          surface: TENT_FABRIC,
          rateHz: 70,
          levelRangeDb: 19,
          panRange: [-0.8, 0.8],
        },
        {
          kind: 'drops',
          levelDb: -7,
          surface: TENT_FABRIC,
          rateHz: 2.5,
          levelRangeDb: 4,
          burst: { dropCount: 3, meanDelaySec: 0.06 },
          panRange: [-0.6, 0.6],
        },
        { kind: 'drops', levelDb: -10, surface: WET_GROUND, rateHz: 400, levelRangeDb: 18 },
        {
          kind: 'farField',
          levelDb: -10,
          octaveLevelsDb: { 50: -4, 200: -5, 1000: 0, 4000: -2, 12000: -13 },
        },
      ],
      reverb: { decaySec: 0.15, dampingHz: 3000, wetDb: -11 },
    }),
  },
  // Broad leaves nearby, under a canopy that sheds its water in bursts.
  {
    id: 'rain-on-leaves',
    name: 'Rain on Leaves',
    icon: 'leaf',
    durationSec: 77.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.1, depthDb: 0.8 },
        { rateHz: 0.8, depthDb: 0.4 },
      ],
      layers: [
        { kind: 'drops', levelDb: 0, surface: LEAF, rateHz: 65, levelRangeDb: 21 },
        {
          kind: 'drops',
          levelDb: -6,
          surface: LEAF,
          rateHz: 3,
          levelRangeDb: 6,
          burst: { dropCount: 4, meanDelaySec: 0.07 },
        },
        {
          kind: 'drops',
          levelDb: -8,
          surface: { ...LEAF, cutoffHz: 4000 },
          rateHz: 600,
          levelRangeDb: 14,
        },
        {
          kind: 'farField',
          levelDb: -7,
          octaveLevelsDb: { 60: -8, 250: -7, 800: 0, 3500: -1, 12000: -13 },
        },
      ],
      reverb: { decaySec: 0.8, dampingHz: 3500, wetDb: -10 },
    }),
  },
  // Gusts tap drops against the pane; the glass muffles the rain outside.
  {
    id: 'rain-on-a-window',
    name: 'Rain on a Window',
    icon: 'window-closed-variant',
    durationSec: 61.1,
    hasEvents: false,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.2, depthDb: 0.6 },
        { rateHz: 1.2, depthDb: 0.3 },
      ],
      layers: [
        {
          kind: 'farField',
          levelDb: 0,
          octaveLevelsDb: { 60: -15, 130: -4, 500: 0, 1000: -2, 2200: -10, 6000: -17, 12000: -29 },
        },
        {
          kind: 'drops',
          levelDb: -8,
          surface: WINDOW_PANE,
          rateHz: 50,
          levelRangeDb: 17,
          burst: { dropCount: 3, meanDelaySec: 0.09 },
          panRange: [-0.6, 0.6],
        },
        { kind: 'drops', levelDb: -7, surface: WINDOW_SILL, rateHz: 170, levelRangeDb: 16 },
        {
          kind: 'drips',
          levelDb: -15,
          surface: WINDOW_SILL,
          sourceCount: 3,
          intervalSec: [0.4, 1.1],
        },
      ],
      reverb: { decaySec: 0.35, dampingHz: 3000, wetDb: -8 },
    }),
  },
  // Sheet metal rings overhead, and water drips from its edge.
  {
    id: 'rain-on-a-tin-roof',
    name: 'Rain on a Tin Roof',
    icon: 'home-roof',
    durationSec: 75.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.14, depthDb: 1.2 },
        { rateHz: 1, depthDb: 0.6 },
      ],
      layers: [
        { kind: 'drops', levelDb: 0, surface: TIN_SHEET, rateHz: 190, levelRangeDb: 20 },
        {
          kind: 'drops',
          levelDb: -10,
          surface: { ...CAR_ROOF, cutoffHz: 1200 },
          rateHz: 60,
          levelRangeDb: 16,
        },
        { kind: 'drips', levelDb: -14, surface: PUDDLE, sourceCount: 5, intervalSec: [0.3, 0.9] },
        {
          kind: 'farField',
          levelDb: -10,
          octaveLevelsDb: { 80: -9, 400: -1, 1500: 0, 5000: -5, 12000: -16 },
        },
      ],
      reverb: { decaySec: 0.5, dampingHz: 3500, wetDb: -8 },
    }),
  },
  // Dull drumming on a lined roof, and lighter taps on the windshield.
  {
    id: 'rain-on-a-car',
    name: 'Rain on a Car',
    icon: 'car-hatchback',
    durationSec: 76.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.25, depthDb: 0.9 },
        { rateHz: 1.5, depthDb: 0.7 },
      ],
      layers: [
        { kind: 'drops', levelDb: 0, surface: CAR_ROOF, rateHz: 120, levelRangeDb: 18 },
        {
          kind: 'drops',
          levelDb: -5,
          surface: CAR_ROOF,
          rateHz: 3,
          levelRangeDb: 5,
          burst: { dropCount: 5, meanDelaySec: 0.04 },
        },
        {
          kind: 'drops',
          levelDb: -14,
          surface: WINDOW_PANE,
          rateHz: 12,
          levelRangeDb: 14,
          burst: { dropCount: 4, meanDelaySec: 0.03 },
        },
        {
          kind: 'farField',
          levelDb: -11,
          octaveLevelsDb: { 50: -8, 200: 0, 600: -1, 2000: -7, 8000: -16 },
        },
      ],
      reverb: { decaySec: 0.1, dampingHz: 2500, wetDb: -8 },
    }),
  },
  // Crisp, close pops on taut fabric, with a wet street around.
  {
    id: 'under-an-umbrella',
    name: 'Under an Umbrella',
    icon: 'umbrella',
    durationSec: 78.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.3, depthDb: 1.2 },
        { rateHz: 1.5, depthDb: 0.5 },
      ],
      layers: [
        {
          kind: 'drops',
          levelDb: 0,
          surface: UMBRELLA_CANOPY,
          rateHz: 110,
          levelRangeDb: 18,
          panRange: [-0.7, 0.7],
        },
        { kind: 'drips', levelDb: -17, surface: PUDDLE, sourceCount: 4, intervalSec: [0.5, 1.3] },
        {
          kind: 'farField',
          levelDb: -10,
          octaveLevelsDb: { 130: -12, 400: -3, 1200: 0, 4000: -1, 12000: -11 },
        },
      ],
      reverb: { decaySec: 0.12, dampingHz: 5000, wetDb: -13 },
    }),
  },
  // Each drop on open water may leave a small ringing bubble.
  {
    id: 'rain-on-a-pond',
    name: 'Rain on a Pond',
    icon: 'water-circle',
    durationSec: 80.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.1, depthDb: 0.6 },
        { rateHz: 0.9, depthDb: 0.3 },
      ],
      layers: [
        { kind: 'drops', levelDb: 0, surface: POND, rateHz: 65, levelRangeDb: 17 },
        {
          kind: 'bubbles',
          levelDb: -10,
          octaveLevelsDb: { 4500: 0, 8000: -1, 10000: -5 },
          clusterRateHz: 500,
          bubblesPerCluster: 2,
          clusterSec: 0.01,
          distanceRangeDb: 10,
          riseOctaves: 0.2,
          panRange: [-1, 1],
        },
        { kind: 'drops', levelDb: -12, surface: DEEP_POOL, rateHz: 6, levelRangeDb: 9 },
        {
          kind: 'farField',
          levelDb: -5,
          octaveLevelsDb: { 100: -11, 400: -3, 1200: 0, 5000: -3, 13000: -14 },
        },
      ],
      reverb: { decaySec: 0.7, dampingHz: 4000, wetDb: -11 },
    }),
  },
  // Rain on a porch roof gurgles down a drainpipe on the left.
  {
    id: 'rain-in-the-gutter',
    name: 'Rain in the Gutter',
    icon: 'pipe',
    durationSec: 54.1,
    hasEvents: false,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.1, depthDb: 0.5 },
        { rateHz: 1, depthDb: 0.25 },
      ],
      layers: [
        {
          kind: 'bubbles',
          levelDb: 0,
          octaveLevelsDb: { 400: -7, 800: 0, 1600: -1, 4000: -9 },
          clusterRateHz: 75,
          bubblesPerCluster: 4,
          clusterSec: 0.03,
          distanceRangeDb: 7,
          riseOctaves: 0.9,
          panRange: [-0.6, -0.1],
          cavityModesHz: [470, 940, 1410, 1880],
        },
        {
          kind: 'drops',
          levelDb: -4,
          surface: PAVING,
          rateHz: 70,
          levelRangeDb: 16,
          burst: { dropCount: 3, meanDelaySec: 0.02 },
          panRange: [0, 0.9],
        },
        { kind: 'drops', levelDb: -4, surface: WET_GROUND, rateHz: 600, levelRangeDb: 20 },
        {
          kind: 'farField',
          levelDb: -3,
          octaveLevelsDb: { 80: -12, 300: -4, 1200: 0, 4000: -2, 13000: -14 },
        },
      ],
      reverb: { decaySec: 0.45, dampingHz: 3000, wetDb: -9 },
    }),
  },
  // Wind drives sheets of rain through trees, with thunder behind them.
  {
    id: 'summer-storm',
    name: 'Summer Storm',
    icon: 'weather-lightning-rainy',
    durationSec: 83.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [
        { rateHz: 0.13, depthDb: 1.3 },
        { rateHz: 0.6, depthDb: 0.5 },
      ],
      layers: [
        {
          kind: 'farField',
          levelDb: 0,
          octaveLevelsDb: { 50: -6, 200: -3, 900: -1, 3500: 0, 8000: -4, 14000: -14 },
          fluctuation: { rateHz: 0.4, depthDb: 0.7 },
        },
        { kind: 'drops', levelDb: -2, surface: WET_GROUND, rateHz: 1000, levelRangeDb: 25 },
        {
          kind: 'drops',
          levelDb: -6,
          surface: LEAF,
          rateHz: 14,
          levelRangeDb: 12,
          burst: { dropCount: 10, meanDelaySec: 0.14 },
        },
        { kind: 'thunder', levelDb: -3, rollCount: 4, rollSec: [7, 11], cutoffHz: 380 },
      ],
      reverb: { decaySec: 0.9, dampingHz: 3000, wetDb: -8 },
    }),
  },
  // The last drips fall from eaves and branches into puddles.
  {
    id: 'after-the-rain',
    name: 'After the Rain',
    icon: 'water-outline',
    durationSec: 81.1,
    hasEvents: true,
    render: createWaterRenderer({
      drift: [{ rateHz: 0.1, depthDb: 0.7 }],
      layers: [
        { kind: 'drips', levelDb: -2, surface: PUDDLE, sourceCount: 6, intervalSec: [0.45, 1.5] },
        { kind: 'drips', levelDb: -5, surface: DEEP_POOL, sourceCount: 2, intervalSec: [0.9, 1.8] },
        { kind: 'drips', levelDb: -7, surface: LEAF, sourceCount: 5, intervalSec: [0.4, 1.4] },
        {
          kind: 'drips',
          levelDb: -6,
          surface: WINDOW_SILL,
          sourceCount: 2,
          intervalSec: [0.7, 1.3],
        },
        {
          kind: 'drops',
          levelDb: -1,
          surface: { ...LEAF, cutoffHz: 2500 },
          rateHz: 80,
          levelRangeDb: 13,
        },
        {
          kind: 'farField',
          levelDb: -1,
          octaveLevelsDb: { 60: -5, 250: -1, 700: 0, 2500: -6, 12000: -19 },
        },
      ],
      reverb: { decaySec: 0.8, dampingHz: 3500, wetDb: -6 },
    }),
  },
];
