import { designLowPass, filterStereoLoop } from '../../dsp/filter';
import { applyReverb } from '../../dsp/reverb';
import { mixLayers } from '../../dsp/signal';
import { renderRattle } from '../../generators/impact';
import { renderMotor } from '../../generators/motor';
import { renderTraffic, renderVehicleSource, type Vehicle } from '../../generators/traffic';
import { applyFluctuation, renderTurbulence } from '../../generators/turbulence';
import { renderWheelJoints } from '../../generators/wheelJoints';
import type { SoundPreset } from '../preset';
import { CUSHIONED_WHEEL } from './wheels';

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

export const ROAD_PRESETS: SoundPreset[] = [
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
];
