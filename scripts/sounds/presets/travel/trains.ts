import { applyReverb } from '../../dsp/reverb';
import { drawBeatOnsets } from '../../dsp/rhythm';
import { mixLayers } from '../../dsp/signal';
import { renderRattle } from '../../generators/impact';
import { renderPulsedFlow } from '../../generators/pulsedFlow';
import { applyFluctuation, renderTurbulence } from '../../generators/turbulence';
import { renderWheelJoints } from '../../generators/wheelJoints';
import type { SoundPreset } from '../preset';
import { CUSHIONED_WHEEL, LEADING_WHEEL, TRAILING_WHEEL, WAGON_WHEEL } from './wheels';

const CARRIAGE_REVERB = { decaySec: 0.45, dampingHz: 1500, wetDb: -6 };
const COUNTRYSIDE_REVERB = { decaySec: 1.3, dampingHz: 1400, wetDb: -7, preDelaySec: 0.05 };

export const TRAIN_PRESETS: SoundPreset[] = [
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
];
