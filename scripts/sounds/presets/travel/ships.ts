import { drawBeatOnsets } from '../../dsp/rhythm';
import { mixLayers } from '../../dsp/signal';
import { renderGurgles } from '../../generators/gurgle';
import { renderMotor } from '../../generators/motor';
import { renderPulsedFlow } from '../../generators/pulsedFlow';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';

export const SHIP_PRESETS: SoundPreset[] = [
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
];
