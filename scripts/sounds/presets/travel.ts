import { designLowPass, filterStereoLoop } from '../dsp/filter';
import { applyReverb } from '../dsp/reverb';
import { drawBeatOnsets } from '../dsp/rhythm';
import { mixLayers } from '../dsp/signal';
import { renderGurgles } from '../generators/gurgle';
import { type Impact, renderRattle } from '../generators/impact';
import { renderMotor } from '../generators/motor';
import { renderWheelJoints } from '../generators/wheelJoints';
import { renderTraffic, renderVehicleSource, type Vehicle } from '../generators/traffic';
import { applyFluctuation, renderPulsedFlow, renderTurbulence } from '../generators/turbulence';
import type { SoundPreset } from './preset';

const CARRIAGE_REVERB = { decaySec: 0.45, dampingHz: 1500, wetDb: -6 };
const COUNTRYSIDE_REVERB = { decaySec: 1.3, dampingHz: 1400, wetDb: -7, preDelaySec: 0.05 };

const LEADING_WHEEL: Impact = {
  modeLevelsDb: { 88: -7, 132: -3, 178: -1, 247: -3, 335: -8 },
  noiseLevelsDb: { 140: -3, 280: -1, 560: -6, 1100: -9, 2200: -13, 4400: -21 },
  attackSec: 0.004,
  decaySec: 0.27,
  variationDb: 2.5,
};

const TRAILING_WHEEL: Impact = {
  modeLevelsDb: { 104: -9, 156: -4, 214: -2, 292: 0, 410: -8 },
  noiseLevelsDb: { 170: -4, 330: -1, 660: -5, 1300: -8, 2600: -13, 5000: -22 },
  attackSec: 0.003,
  decaySec: 0.25,
  variationDb: 2.5,
};

/** A wheel heard through the suspension and a carpeted floor. */
const CUSHIONED_WHEEL: Impact = {
  modeLevelsDb: { 58: -2, 86: -1, 124: -3, 205: -5, 290: -6 },
  noiseLevelsDb: { 110: -2, 300: -1, 600: -10, 1200: -19, 2400: -27 },
  attackSec: 0.012,
  decaySec: 0.32,
  variationDb: 3,
};

const WAGON_WHEEL: Impact = {
  modeLevelsDb: { 96: -7, 240: -6, 385: -5, 570: -5, 835: -8, 1240: -13 },
  noiseLevelsDb: { 150: -2, 320: -1, 640: 0, 1300: -4, 2600: -9, 5000: -18 },
  attackSec: 0.003,
  decaySec: 0.3,
  variationDb: 4,
};

const CAR: Vehicle = {
  tires: {
    bandLevelsDb: { 50: -10, 100: -8, 250: -9, 500: -6, 900: 0, 1800: -4, 3600: -13, 8000: -25 },
    rippleDb: 1.5,
    fluctuation: [
      { rateHz: 3, depthDb: 0.8 },
      { rateHz: 14, depthDb: 0.8 },
    ],
  },
  engine: {
    fundamentalHz: 74,
    harmonicLevelsDb: { 1: 0, 2: -5, 3: -10, 4: -13, 6: -19 },
    speedDeviation: 0.006,
    flutter: { rateHz: 4, depth: 0.4 },
  },
  engineDb: -10,
};

const TRUCK: Vehicle = {
  tires: {
    bandLevelsDb: { 40: -5, 100: -2, 250: -2, 600: 0, 1200: -3, 2400: -10, 6000: -24 },
    resonancesDb: { 410: 7 },
    rippleDb: 2,
    fluctuation: [
      { rateHz: 2, depthDb: 1.2 },
      { rateHz: 9, depthDb: 1.4 },
    ],
  },
  engine: {
    fundamentalHz: 58,
    harmonicLevelsDb: { 1: 0, 2: -1, 3: -4, 4: -8, 5: -9, 7: -14 },
    speedDeviation: 0.005,
    flutter: { rateHz: 6, depth: 0.5 },
  },
  engineDb: -3,
};

/** Tires that throw up spray. */
const WET_CAR: Vehicle = {
  ...CAR,
  tires: {
    bandLevelsDb: {
      50: -10,
      100: -7,
      250: -8,
      500: -4,
      1000: 0,
      2000: -1,
      4000: -3,
      8000: -9,
      13000: -20,
    },
    rippleDb: 1,
    fluctuation: [
      { rateHz: 2, depthDb: 0.9 },
      { rateHz: 12, depthDb: 0.9 },
      { rateHz: 90, depthDb: 1.8 },
    ],
  },
};

export const TRAVEL_PRESETS: SoundPreset[] = [
  {
    id: 'night-train',
    name: 'Night Train',
    icon: 'train',
    durationSec: 79.7,
    hasEvents: true,
    // A seat at the end of a carriage, between its own bogie and the next carriage's.
    render: (context) => {
      const joints = renderWheelJoints(context, {
        speedMPerSec: 16.5,
        repeatDistanceM: 25,
        wheels: [
          {
            impact: LEADING_WHEEL,
            axles: [
              { positionM: 0, levelDb: 0, pan: -0.2 },
              { positionM: 7.4, levelDb: -0.5, pan: 0.15 },
            ],
          },
          {
            impact: TRAILING_WHEEL,
            axles: [
              { positionM: 2.5, levelDb: -1, pan: -0.15 },
              { positionM: 9.9, levelDb: -0.5, pan: 0.2 },
            ],
          },
        ],
        jointVariationDb: 1.5,
        trackVariationDb: 1,
      });
      const rolling = renderTurbulence(context, {
        bandLevelsDb: { 35: -9, 80: -4, 180: 0, 360: -2, 700: -3, 1400: -7, 2800: -13, 8000: -27 },
        resonancesDb: { 235: 4, 690: 4 },
        rippleDb: 2,
        rotation: { rateHz: 5.7, depthDb: 0.9 },
        fluctuation: [
          { rateHz: 0.15, depthDb: 0.9 },
          { rateHz: 1.5, depthDb: 0.8 },
          { rateHz: 12, depthDb: 1 },
        ],
      });
      return mixLayers([
        { levelDb: 0, signal: applyReverb(joints, context.random, CARRIAGE_REVERB) },
        { levelDb: -3, signal: rolling },
      ]);
    },
  },
  {
    id: 'sleeper-car',
    name: 'Sleeper Car',
    icon: 'bunk-bed',
    durationSec: 82.7,
    hasEvents: true,
    render: (context) => {
      const joints = renderWheelJoints(context, {
        speedMPerSec: 12,
        repeatDistanceM: 30,
        wheels: [
          {
            impact: CUSHIONED_WHEEL,
            axles: [
              { positionM: 0, levelDb: -1, pan: -0.2 },
              { positionM: 2.6, levelDb: 0, pan: -0.1 },
              { positionM: 17, levelDb: -6, pan: 0.4 },
              { positionM: 19.6, levelDb: -5, pan: 0.4 },
            ],
          },
        ],
        jointVariationDb: 1.5,
        trackVariationDb: 0.8,
      });
      const fittings = renderRattle(context, {
        modeLevelsDb: { 540: -3, 910: -2, 1480: -5, 2350: -9 },
        noiseLevelsDb: { 700: -2, 1500: -2, 3000: -4, 5500: -10 },
        attackSec: 0.002,
        decaySec: 0.14,
        variationDb: 6,
        rateHz: 4,
        burstDepthDb: 7,
        levelRangeDb: 16,
      });
      const knocks = mixLayers([
        { levelDb: 0, signal: joints },
        { levelDb: -22, signal: fittings },
      ]);
      const rolling = renderTurbulence(context, {
        bandLevelsDb: {
          35: -1,
          70: 0,
          150: -3,
          320: -2,
          640: -10,
          1300: -18,
          2600: -24,
          8000: -34,
        },
        resonancesDb: { 98: 5, 275: 6 },
        rippleDb: 2,
        rotation: { rateHz: 0.62, depthDb: 1.2 },
        fluctuation: [
          { rateHz: 0.2, depthDb: 1.5 },
          { rateHz: 2, depthDb: 1.2 },
          { rateHz: 10, depthDb: 1.2 },
        ],
      });
      return mixLayers([
        { levelDb: -2, signal: applyReverb(knocks, context.random, CARRIAGE_REVERB) },
        { levelDb: 0, signal: rolling },
      ]);
    },
  },
  {
    id: 'freight-train',
    name: 'Freight Train',
    icon: 'train-car-container',
    durationSec: 77.7,
    hasEvents: true,
    // Heard from a field: wagon after wagon crosses a joint on the left, then one on the right.
    render: (context) => {
      const joints = renderWheelJoints(context, {
        speedMPerSec: 14,
        repeatDistanceM: 15,
        wheels: [
          {
            impact: WAGON_WHEEL,
            axles: [
              { positionM: 0, levelDb: -2, pan: -0.5 },
              { positionM: 1.8, levelDb: 0, pan: -0.5 },
              { positionM: 4.6, levelDb: -2, pan: -0.5 },
              { positionM: 6.4, levelDb: 0, pan: -0.5 },
            ],
          },
          {
            impact: LEADING_WHEEL,
            axles: [
              { positionM: 8.2, levelDb: -8, pan: 0.7 },
              { positionM: 10, levelDb: -6, pan: 0.7 },
              { positionM: 12.8, levelDb: -8, pan: 0.7 },
              { positionM: 14.6, levelDb: -6, pan: 0.7 },
            ],
          },
        ],
        jointVariationDb: 2.5,
        trackVariationDb: 1.2,
      });
      const couplings = renderRattle(context, {
        modeLevelsDb: { 470: -4, 760: -1, 1130: 0, 1710: -4, 2480: -9 },
        noiseLevelsDb: { 900: -3, 2200: -5, 4500: -12 },
        attackSec: 0.002,
        decaySec: 0.45,
        variationDb: 7,
        rateHz: 1.5,
        burstDepthDb: 6,
        levelRangeDb: 14,
      });
      const rolling = renderTurbulence(context, {
        bandLevelsDb: { 35: -6, 80: -2, 200: -3, 450: -1, 800: 0, 1600: -7, 3200: -15, 8000: -30 },
        resonancesDb: { 520: 5, 1060: 5, 1640: 5 },
        rippleDb: 2.5,
        rotation: { rateHz: 4.8, depthDb: 1.3 },
        fluctuation: [
          { rateHz: 0.2, depthDb: 1.3 },
          { rateHz: 1, depthDb: 1.5 },
          { rateHz: 14, depthDb: 1.3 },
        ],
      });
      const train = mixLayers([
        { levelDb: 0, signal: joints },
        { levelDb: -15, signal: couplings },
        { levelDb: -3, signal: rolling },
      ]);
      return applyReverb(train, context.random, COUNTRYSIDE_REVERB);
    },
  },
  {
    id: 'steam-train',
    name: 'Steam Train',
    icon: 'train-variant',
    durationSec: 75.7,
    hasEvents: true,
    render: (context) => {
      // Two double-acting cylinders exhaust four times for each turn of the driving wheels.
      const turns = drawBeatOnsets(context.length, context.random, {
        rateHz: 1 / 1.28,
        drift: 0.02,
        startSec: 0.08,
      });
      const exhaust = renderPulsedFlow(context, turns, {
        bandLevelsDb: {
          60: -5,
          130: -2,
          280: -1,
          600: 0,
          1200: -3,
          2400: -6,
          5000: -11,
          10000: -24,
        },
        resonancesDb: { 165: 6, 480: 5, 820: 4 },
        rippleDb: 2,
        fluctuation: [{ rateHz: 40, depthDb: 2.2 }],
        correlation: 0.8,
        pulses: [
          { delaySec: 0, riseSec: 0.016, fallSec: 0.29, levelDb: 0 },
          { delaySec: 0.325, riseSec: 0.02, fallSec: 0.23, levelDb: -5 },
          { delaySec: 0.64, riseSec: 0.018, fallSec: 0.26, levelDb: -2.5 },
          { delaySec: 0.955, riseSec: 0.02, fallSec: 0.23, levelDb: -5.5 },
        ],
        variationDb: 1,
        cutoffHz: { rest: 900, peak: 4600 },
        restDb: -24,
      });
      const joints = renderWheelJoints(context, {
        speedMPerSec: 7,
        repeatDistanceM: 18,
        wheels: [
          {
            impact: TRAILING_WHEEL,
            axles: [
              { positionM: 0, levelDb: 0, pan: 0.4 },
              { positionM: 2.2, levelDb: 0, pan: 0.4 },
            ],
          },
        ],
        jointVariationDb: 2,
        trackVariationDb: 1,
      });
      const rollingAndHiss = renderTurbulence(context, {
        bandLevelsDb: { 35: -3, 90: 0, 250: -2, 700: -7, 2000: -15, 5000: -17, 10000: -26 },
        rippleDb: 2,
        fluctuation: [
          { rateHz: 0.3, depthDb: 1.2 },
          { rateHz: 8, depthDb: 1.2 },
        ],
      });
      const train = mixLayers([
        { levelDb: 0, signal: exhaust },
        { levelDb: -10, signal: joints },
        { levelDb: -9, signal: rollingAndHiss },
      ]);
      // The wind carries the sound towards the listener and away again.
      applyFluctuation(train, context.random, [{ rateHz: 0.25, depthDb: 1.6 }]);
      return applyReverb(train, context.random, { ...COUNTRYSIDE_REVERB, wetDb: -11 });
    },
  },
  {
    id: 'night-ferry',
    name: 'Night Ferry',
    icon: 'ferry',
    durationSec: 80.7,
    hasEvents: true,
    render: (context) => {
      // The two diesels run at slightly different speeds, so their tones beat.
      const engines = [29.2, 29.55].map((fundamentalHz) => ({
        levelDb: -3,
        signal: renderMotor(context, {
          fundamentalHz,
          harmonicLevelsDb: {
            1: -8,
            2: 0,
            3: -2,
            4: -3,
            5: -9,
            6: -6,
            7: -13,
            8: -10,
            9: -14,
            10: -14,
            12: -16,
            14: -21,
          },
          speedDeviation: 0.001,
          flutter: { rateHz: 3, depth: 0.18 },
        }),
      }));
      const propellerThrob = renderTurbulence(context, {
        bandLevelsDb: { 35: -3, 80: 0, 180: -1, 360: -4, 700: -11, 1500: -20, 4000: -34 },
        resonancesDb: { 142: 5, 318: 6 },
        rippleDb: 2.5,
        rotation: { rateHz: 4.9, depthDb: 5.5 },
        fluctuation: [{ rateHz: 0.15, depthDb: 0.8 }],
      });
      const waves = drawBeatOnsets(context.length, context.random, {
        rateHz: 0.16,
        drift: 0.2,
        startSec: 1,
        jitterSec: 0.6,
      });
      const bowWash = renderPulsedFlow(context, waves, {
        bandLevelsDb: { 120: -8, 300: -2, 700: 0, 1500: -2, 3000: -6, 6000: -12, 11000: -23 },
        fluctuation: [
          { rateHz: 1.2, depthDb: 1.4 },
          { rateHz: 7, depthDb: 1.5 },
          { rateHz: 45, depthDb: 1.8 },
        ],
        correlation: 0.1,
        pulses: [
          { delaySec: 0, riseSec: 1.6, fallSec: 4.5, levelDb: -2 },
          { delaySec: 2.2, riseSec: 1.2, fallSec: 4, levelDb: -10 },
        ],
        variationDb: 3,
        cutoffHz: { rest: 1500, peak: 5500 },
        restDb: -11,
      });
      const foam = renderGurgles(context, waves, {
        meanBubbleCount: 1500,
        spreadSec: 7,
        frequencyRangeHz: [350, 4000],
        riseOctaves: 0.4,
        slopeDbPerOctave: -2.5,
      });
      return mixLayers([
        ...engines,
        { levelDb: -3, signal: propellerThrob },
        { levelDb: -9, signal: bowWash },
        { levelDb: -18, signal: foam },
      ]);
    },
  },
  {
    id: 'highway-drive',
    name: 'Highway Drive',
    icon: 'car-side',
    durationSec: 78.7,
    hasEvents: true,
    render: (context) => {
      const road = renderTurbulence(context, {
        bandLevelsDb: {
          30: -2,
          60: 0,
          120: 0,
          250: -3,
          500: -8,
          900: -8,
          1800: -17,
          4000: -28,
          8000: -40,
        },
        // The air inside the tires resonates near 215 Hz.
        resonancesDb: { 112: 4, 215: 7 },
        rippleDb: 2,
        rotation: { rateHz: 13.5, depthDb: 0.7 },
        fluctuation: [
          { rateHz: 0.15, depthDb: 1.1 },
          { rateHz: 1.5, depthDb: 0.8 },
          { rateHz: 7, depthDb: 0.9 },
        ],
      });
      const engine = renderMotor(context, {
        ...CAR.engine,
        fundamentalHz: 71,
        speedDeviation: 0.012,
      });
      const seams = renderWheelJoints(context, {
        speedMPerSec: 27,
        repeatDistanceM: 118,
        wheels: [
          {
            impact: { ...CUSHIONED_WHEEL, decaySec: 0.17 },
            axles: [
              { positionM: 0, levelDb: 0, pan: 0 },
              { positionM: 2.9, levelDb: -1, pan: 0 },
            ],
          },
        ],
        jointVariationDb: 3,
        trackVariationDb: 1.5,
      });
      const source = renderVehicleSource(context, CAR);
      const traffic = renderTraffic(context, [
        { source, distanceM: 4, speedMPerSec: 3, meanIntervalSec: 26, levelDb: 0, cutoffHz: 3000 },
        {
          source,
          distanceM: 16,
          speedMPerSec: -52,
          meanIntervalSec: 9,
          levelDb: 0,
          cutoffHz: 2500,
        },
      ]);
      return mixLayers([
        { levelDb: 0, signal: road },
        { levelDb: -6, signal: engine },
        { levelDb: -13, signal: seams },
        { levelDb: -12, signal: filterStereoLoop(traffic, [designLowPass(2200)]) },
      ]);
    },
  },
  {
    id: 'distant-highway',
    name: 'Distant Highway',
    icon: 'highway',
    durationSec: 76.7,
    hasEvents: true,
    render: (context) => {
      const car = renderVehicleSource(context, CAR);
      const truck = renderVehicleSource(context, TRUCK);
      const traffic = renderTraffic(context, [
        {
          source: car,
          distanceM: 34,
          speedMPerSec: 30,
          meanIntervalSec: 5.5,
          levelDb: 0,
          cutoffHz: 3400,
        },
        {
          source: car,
          distanceM: 50,
          speedMPerSec: -31,
          meanIntervalSec: 6.5,
          levelDb: -3,
          cutoffHz: 2000,
        },
        {
          source: truck,
          distanceM: 42,
          speedMPerSec: 24,
          meanIntervalSec: 19,
          levelDb: 2.5,
          cutoffHz: 2200,
        },
      ]);
      const farTraffic = renderTurbulence(context, {
        bandLevelsDb: { 40: -3, 100: -3, 300: -4, 750: 0, 1500: -7, 3000: -20, 6000: -36 },
        correlation: 0.1,
      });
      const highway = mixLayers([
        { levelDb: 0, signal: traffic },
        { levelDb: -8, signal: farTraffic },
      ]);
      return applyFluctuation(highway, context.random, [
        { rateHz: 0.4, depthDb: 0.9 },
        { rateHz: 2, depthDb: 0.5 },
      ]);
    },
  },
  {
    id: 'wet-road',
    name: 'Wet Road',
    icon: 'road-variant',
    durationSec: 81.7,
    hasEvents: true,
    render: (context) => {
      const source = renderVehicleSource(context, WET_CAR);
      const traffic = renderTraffic(context, [
        {
          source,
          distanceM: 15,
          speedMPerSec: 14,
          meanIntervalSec: 13.5,
          levelDb: 0,
          cutoffHz: 6500,
        },
        {
          source,
          distanceM: 19,
          speedMPerSec: -15,
          meanIntervalSec: 20,
          levelDb: -3,
          cutoffHz: 5000,
        },
      ]);
      const drizzle = renderRattle(context, {
        modeLevelsDb: {},
        noiseLevelsDb: { 900: -6, 1800: -2, 3600: 0, 7000: -4 },
        attackSec: 0.0005,
        decaySec: 0.035,
        variationDb: 9,
        rateHz: 160,
        burstDepthDb: 1,
        levelRangeDb: 24,
      });
      const town = renderTurbulence(context, {
        bandLevelsDb: { 40: -2, 100: 0, 300: -3, 800: -1, 2000: -6, 5000: -12, 11000: -24 },
        fluctuation: [{ rateHz: 0.2, depthDb: 1 }],
        correlation: 0.1,
      });
      const street = mixLayers([
        { levelDb: 0, signal: traffic },
        { levelDb: -17, signal: drizzle },
        { levelDb: -8, signal: town },
      ]);
      return applyReverb(street, context.random, { decaySec: 0.6, dampingHz: 3000, wetDb: -9 });
    },
  },
  {
    id: 'airplane-cabin',
    name: 'Airplane Cabin',
    icon: 'airplane',
    durationSec: 57.7,
    hasEvents: false,
    render: (context) => {
      const boundaryLayer = renderTurbulence(context, {
        bandLevelsDb: {
          30: -13,
          60: -6,
          110: -1,
          190: 0,
          350: -3,
          700: -9,
          1400: -16,
          2800: -26,
          6000: -36,
        },
        rippleDb: 1.3,
        fluctuation: [
          { rateHz: 0.2, depthDb: 0.25 },
          { rateHz: 3, depthDb: 0.35 },
        ],
        correlation: 0.3,
      });
      const airVents = renderTurbulence(context, {
        bandLevelsDb: { 800: -6, 2000: -1, 4000: 0, 7000: -4, 12000: -14 },
        rippleDb: 1.5,
        correlation: 0,
      });
      const engines = [82.4, 82.75].map((fundamentalHz) => ({
        levelDb: -12,
        signal: renderMotor(context, {
          fundamentalHz,
          harmonicLevelsDb: { 1: 0, 2: -5, 3: -13, 5: -16 },
          speedDeviation: 0.0006,
          flutter: { rateHz: 2, depth: 0.3 },
        }),
      }));
      return mixLayers([
        { levelDb: 0, signal: boundaryLayer },
        { levelDb: -27, signal: airVents },
        ...engines,
      ]);
    },
  },
  {
    id: 'propeller-plane',
    name: 'Propeller Plane',
    icon: 'airplane-takeoff',
    durationSec: 53.7,
    hasEvents: false,
    render: (context) => {
      // Propellers that are not quite synchronized give the slow beat of a twin-engine plane.
      const propellers = [
        { fundamentalHz: 88, levelDb: 0 },
        { fundamentalHz: 88.42, levelDb: -6 },
      ].map(({ fundamentalHz, levelDb }) => ({
        levelDb,
        signal: renderMotor(context, {
          fundamentalHz,
          harmonicLevelsDb: {
            1: 0,
            2: -1,
            3: -4,
            4: -7,
            5: -11,
            6: -13,
            7: -17,
            8: -19,
            9: -23,
            10: -25,
            12: -29,
          },
          speedDeviation: 0.0008,
          flutter: { rateHz: 9, depth: 0.22 },
        }),
      }));
      const slipstream = renderTurbulence(context, {
        bandLevelsDb: { 40: -6, 120: -1, 300: 0, 700: -3, 1500: -9, 3000: -17, 8000: -32 },
        rippleDb: 2,
        rotation: { rateHz: 22, depthDb: 1.8 },
        fluctuation: [{ rateHz: 0.3, depthDb: 0.5 }],
      });
      return mixLayers([...propellers, { levelDb: -2, signal: slipstream }]);
    },
  },
];
