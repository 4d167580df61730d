import { drawBeatOnsets } from '../../dsp/rhythm';
import { mixLayers } from '../../dsp/signal';
import { renderMotor } from '../../generators/motor';
import { renderPulsedFlow } from '../../generators/pulsedFlow';
import { applySweep } from '../../generators/sweep';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';
import { MAINS_HUM } from './mainsHum';

export const FAN_PRESETS: SoundPreset[] = [
  {
    id: 'box-fan',
    name: 'Box Fan',
    icon: 'fan',
    durationSec: 56.6,
    hasEvents: false,
    // Five blades at 1,030 rpm.
    render: (context) => {
      const air = renderTurbulence(context, {
        bandLevelsDb: {
          35: -7,
          80: -2,
          170: -2,
          340: 0,
          700: -3,
          1200: -4,
          2400: -12,
          5000: -20,
          11000: -33,
        },
        resonancesDb: { 345: 5, 1020: 3 },
        rippleDb: 2,
        rotation: { rateHz: 17.2, depthDb: 1.1 },
        fluctuation: [
          { rateHz: 0.5, depthDb: 0.2 },
          { rateHz: 5, depthDb: 0.3 },
        ],
      });
      const blades = renderMotor(context, {
        fundamentalHz: 86,
        harmonicLevelsDb: { 1: 0, 2: -4, 3: -7, 4: -8, 5: -14, 6: -15, 7: -19, 8: -21, 10: -25 },
        speedDeviation: 0.0015,
        flutter: { rateHz: 6, depth: 0.35 },
      });
      return mixLayers([
        { levelDb: 0, signal: air },
        { levelDb: -2, signal: blades },
        { levelDb: -13, signal: renderMotor(context, MAINS_HUM) },
      ]);
    },
  },
  {
    id: 'ceiling-fan',
    name: 'Ceiling Fan',
    icon: 'ceiling-fan',
    durationSec: 51.6,
    hasEvents: false,
    // Three blades at 84 rpm, slow enough to hear each one pass.
    render: (context) => {
      const turns = drawBeatOnsets(context.length, context.random, {
        rateHz: 1.4,
        drift: 0.004,
        startSec: 0,
      });
      const blades = renderPulsedFlow(context, turns, {
        bandLevelsDb: {
          60: -12,
          150: -5,
          380: 0,
          800: -4,
          1600: -8,
          3200: -12,
          7000: -18,
          12000: -28,
        },
        resonancesDb: { 375: 6, 960: 4 },
        rippleDb: 2.5,
        pulses: [
          { delaySec: 0, riseSec: 0.11, fallSec: 0.19, levelDb: 0 },
          { delaySec: 0.238, riseSec: 0.11, fallSec: 0.19, levelDb: -3 },
          { delaySec: 0.476, riseSec: 0.11, fallSec: 0.19, levelDb: -2 },
        ],
        variationDb: 0.5,
        cutoffHz: { rest: 4200, peak: 6000 },
        restDb: -6.5,
      });
      const hum = renderMotor(context, {
        ...MAINS_HUM,
        harmonicLevelsDb: { 2: -2, 4: -6, 6: 0, 8: -12, 12: -17, 16: -19 },
        flutter: { rateHz: 1.4, depth: 0.25 },
      });
      return mixLayers([
        { levelDb: 0, signal: blades },
        { levelDb: -8, signal: hum },
      ]);
    },
  },
  {
    id: 'oscillating-fan',
    name: 'Oscillating Fan',
    icon: 'fan-auto',
    durationSec: 61.6,
    hasEvents: false,
    // Three blades at 1,260 rpm, in a head that turns from side to side.
    render: (context) => {
      const air = renderTurbulence(context, {
        bandLevelsDb: {
          50: -12,
          130: -5,
          300: -2,
          700: 0,
          1500: -2,
          3000: -7,
          6000: -14,
          12000: -26,
        },
        resonancesDb: { 560: 4, 1750: 3 },
        rippleDb: 2,
        rotation: { rateHz: 21, depthDb: 1.4 },
        fluctuation: [{ rateHz: 4, depthDb: 0.4 }],
        correlation: 0.6,
      });
      const blades = renderMotor(context, {
        fundamentalHz: 63,
        harmonicLevelsDb: { 1: -5, 2: -3, 3: 0, 4: -6, 5: -6, 6: -11, 7: -12, 9: -15, 11: -20 },
        speedDeviation: 0.003,
        flutter: { rateHz: 7, depth: 0.3 },
      });
      const head = applySweep(
        mixLayers([
          { levelDb: 0, signal: air },
          { levelDb: -3, signal: blades },
        ]),
        { periodSec: 15.4, width: 0.55, facingPosition: 0.1, awayDb: -3, awayCutoffHz: 3200 },
      );
      return mixLayers([
        { levelDb: 0, signal: head },
        { levelDb: -14, signal: renderMotor(context, MAINS_HUM) },
      ]);
    },
  },
];
