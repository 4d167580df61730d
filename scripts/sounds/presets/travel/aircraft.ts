import { mixLayers } from '../../dsp/signal';
import { renderMotor } from '../../generators/motor';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';

export const AIRCRAFT_PRESETS: SoundPreset[] = [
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
