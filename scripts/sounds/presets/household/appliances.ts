import { mixLayers } from '../../dsp/signal';
import { renderMotor } from '../../generators/motor';
import { applySweep } from '../../generators/sweep';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';
import { MAINS_HUM } from './mainsHum';

export const APPLIANCE_PRESETS: SoundPreset[] = [
  {
    id: 'air-conditioner',
    name: 'Air Conditioner',
    icon: 'air-conditioner',
    durationSec: 54.6,
    hasEvents: false,
    // A window unit: air hisses through the louvers, and the compressor shakes the casing.
    render: (context) => {
      const air = renderTurbulence(context, {
        bandLevelsDb: {
          40: -8,
          120: -4,
          300: -5,
          700: -2,
          1500: 0,
          3000: -3,
          6000: -9,
          12000: -20,
        },
        resonancesDb: { 780: 4, 2300: 2 },
        rippleDb: 1.5,
        fluctuation: [{ rateHz: 0.4, depthDb: 0.25 }],
        correlation: 0.25,
      });
      const compressor = renderMotor(context, {
        fundamentalHz: 58.3,
        harmonicLevelsDb: { 1: 0, 2: -2, 3: -4, 4: -10, 5: -8, 7: -13, 9: -16, 11: -20, 13: -22 },
        speedDeviation: 0.0008,
        flutter: { rateHz: 3, depth: 0.2 },
      });
      return mixLayers([
        { levelDb: 0, signal: air },
        { levelDb: 0, signal: compressor },
        { levelDb: -9, signal: renderMotor(context, MAINS_HUM) },
      ]);
    },
  },
  {
    id: 'warm-furnace',
    name: 'Warm Furnace',
    icon: 'hvac',
    durationSec: 59.6,
    hasEvents: false,
    // The flutter of a gas burner, and a blower heard through hollow ducts.
    render: (context) => {
      const burner = renderTurbulence(context, {
        bandLevelsDb: { 30: -4, 65: 0, 130: -1, 260: -6, 520: -14, 1500: -30 },
        fluctuation: [
          { rateHz: 2, depthDb: 1 },
          { rateHz: 11, depthDb: 2.4 },
        ],
        correlation: 0.7,
      });
      const ducts = renderTurbulence(context, {
        bandLevelsDb: { 70: -5, 160: 0, 330: 0, 660: -7, 1300: -16, 2600: -24, 7000: -36 },
        resonancesDb: { 148: 9, 292: 11, 445: 9, 610: 7, 905: 5 },
        rippleDb: 1.5,
        fluctuation: [{ rateHz: 0.25, depthDb: 0.5 }],
      });
      return mixLayers([
        { levelDb: 0, signal: burner },
        { levelDb: -1, signal: ducts },
      ]);
    },
  },
  {
    id: 'hair-dryer',
    name: 'Hair Dryer',
    icon: 'hair-dryer',
    durationSec: 49.6,
    hasEvents: false,
    // On its low setting, at 12,300 rpm. The impeller has seven blades.
    render: (context) => {
      const jet = renderTurbulence(context, {
        bandLevelsDb: {
          60: -16,
          200: -6,
          450: -1,
          900: 0,
          1800: -1,
          3600: -4,
          7000: -10,
          13000: -22,
        },
        resonancesDb: { 520: 5, 1150: 5, 2600: 4 },
        rippleDb: 2,
        fluctuation: [{ rateHz: 6, depthDb: 0.25 }],
        correlation: 0.7,
      });
      const motor = renderMotor(context, {
        fundamentalHz: 205,
        harmonicLevelsDb: {
          1: 0,
          2: -2,
          3: -8,
          4: -11,
          5: -15,
          6: -14,
          7: -7,
          8: -19,
          10: -22,
          14: -17,
          21: -27,
        },
        speedDeviation: 0.002,
        flutter: { rateHz: 12, depth: 0.2 },
      });
      return applySweep(
        mixLayers([
          { levelDb: 0, signal: jet },
          { levelDb: -4, signal: motor },
        ]),
        { periodSec: 7, width: 0.12, facingPosition: 1, awayDb: -0.7, awayCutoffHz: 6500 },
      );
    },
  },
  {
    id: 'refrigerator-hum',
    name: 'Refrigerator Hum',
    icon: 'fridge',
    durationSec: 52.6,
    hasEvents: false,
    // The compressor slips just behind the mains, so their harmonics beat.
    render: (context) => {
      const compressor = renderMotor(context, {
        fundamentalHz: 59.2,
        harmonicLevelsDb: {
          1: -3,
          2: -10,
          3: -4,
          4: -11,
          5: -6,
          6: -15,
          7: -10,
          8: -14,
          9: -15,
          11: -19,
          13: -23,
          17: -28,
          19: -31,
        },
        speedDeviation: 0.0005,
        flutter: { rateHz: 1.5, depth: 0.15 },
      });
      const evaporatorFan = renderTurbulence(context, {
        bandLevelsDb: { 50: -5, 150: -1, 400: 0, 900: -5, 2000: -11, 4500: -16, 10000: -28 },
        resonancesDb: { 470: 6, 1280: 5 },
        rippleDb: 3,
        rotation: { rateHz: 59.2, depthDb: 2.5 },
        fluctuation: [{ rateHz: 0.5, depthDb: 0.4 }],
      });
      return mixLayers([
        { levelDb: 0, signal: compressor },
        { levelDb: -1, signal: renderMotor(context, MAINS_HUM) },
        { levelDb: -9, signal: evaporatorFan },
      ]);
    },
  },
  {
    id: 'distant-vacuum',
    name: 'Distant Vacuum',
    icon: 'vacuum',
    durationSec: 58.6,
    hasEvents: false,
    // Pushed back and forth over a carpet in the next room.
    render: (context) => {
      const suction = renderTurbulence(context, {
        bandLevelsDb: { 60: -9, 160: -3, 400: 0, 800: 0, 1600: -5, 3200: -14, 7000: -29 },
        resonancesDb: { 640: 6, 1380: 6 },
        rippleDb: 3,
        fluctuation: [{ rateHz: 0.5, depthDb: 0.6 }],
      });
      const motor = renderMotor(context, {
        fundamentalHz: 318,
        harmonicLevelsDb: { 1: 0, 2: -4, 3: -9, 4: -14, 5: -19, 7: -20 },
        speedDeviation: 0.007,
        flutter: { rateHz: 3, depth: 0.4 },
      });
      const brushRoll = renderMotor(context, {
        fundamentalHz: 52,
        harmonicLevelsDb: { 1: -6, 2: 0, 3: -6, 4: -4, 6: -10, 8: -15 },
        speedDeviation: 0.015,
        flutter: { rateHz: 14, depth: 0.5 },
      });
      const vacuum = mixLayers([
        { levelDb: 0, signal: suction },
        { levelDb: -4, signal: motor },
        { levelDb: -7, signal: brushRoll },
      ]);
      return applySweep(vacuum, {
        periodSec: 3.9,
        width: 0.25,
        facingPosition: 1,
        awayDb: -2.5,
        awayCutoffHz: 2200,
      });
    },
  },
];
