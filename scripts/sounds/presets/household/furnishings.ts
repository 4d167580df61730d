import { applyReverb } from '../../dsp/reverb';
import { drawBeatOnsets } from '../../dsp/rhythm';
import { convertSecToSamples, mixLayers } from '../../dsp/signal';
import { renderGurgles } from '../../generators/gurgle';
import { drawStrikes, type Impact, renderImpacts } from '../../generators/impact';
import { renderMotor } from '../../generators/motor';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';
import { MAINS_HUM } from './mainsHum';

/** A tooth slips off one pallet with a faint click, this long before the other pallet stops it. */
const PALLET_RELEASE_SEC = 0.045;

const TICK: Impact = {
  modeLevelsDb: { 235: -11, 485: -8, 790: -6, 1210: -7, 1830: -8, 2760: -12 },
  noiseLevelsDb: { 300: -8, 700: -2, 1400: 0, 3000: -4, 5500: -13 },
  attackSec: 0.002,
  decaySec: 0.22,
  variationDb: 1.2,
};

const TOCK: Impact = {
  modeLevelsDb: { 185: -9, 365: -6, 590: -5, 935: -7, 1420: -10, 2210: -14 },
  noiseLevelsDb: { 220: -6, 500: 0, 1050: -1, 2400: -7, 4800: -17 },
  attackSec: 0.002,
  decaySec: 0.24,
  variationDb: 1.2,
};

export const FURNISHING_PRESETS: SoundPreset[] = [
  {
    id: 'aquarium',
    name: 'Aquarium',
    icon: 'fishbowl-outline',
    durationSec: 60.6,
    hasEvents: false,
    // An air pump feeds a stream of large bubbles, which burst in a fine fizz at the surface.
    render: (context) => {
      const { length, random } = context;
      const releases = drawBeatOnsets(length, random, {
        rateHz: 7.5,
        drift: 0.08,
        startSec: 0,
        jitterSec: 0.025,
      });
      const water = mixLayers([
        {
          levelDb: 0,
          signal: renderGurgles(context, releases, {
            meanBubbleCount: 4,
            spreadSec: 0.1,
            frequencyRangeHz: [310, 1150],
            riseOctaves: 0.7,
            slopeDbPerOctave: -2,
          }),
        },
        {
          levelDb: -10,
          signal: renderGurgles(context, releases, {
            meanBubbleCount: 28,
            spreadSec: 0.4,
            frequencyRangeHz: [1100, 5500],
            riseOctaves: 0.4,
            slopeDbPerOctave: -4,
          }),
        },
      ]);
      const filterFlow = renderTurbulence(context, {
        bandLevelsDb: { 60: -3, 200: 0, 600: -1, 1500: -6, 4000: -14, 9000: -25 },
        rippleDb: 3,
        fluctuation: [{ rateHz: 12, depthDb: 2 }],
      });
      return mixLayers([
        {
          levelDb: 0,
          signal: applyReverb(water, random, { decaySec: 0.25, dampingHz: 2500, wetDb: -5 }),
        },
        { levelDb: -12, signal: filterFlow },
        { levelDb: -5, signal: renderMotor(context, MAINS_HUM) },
      ]);
    },
  },
  {
    id: 'hallway-clock',
    name: 'Hallway Clock',
    icon: 'clock-outline',
    durationSec: 79.6,
    hasEvents: true,
    render: (context) => {
      const { length, random } = context;
      const swings = drawBeatOnsets(length, random, {
        rateHz: 1,
        drift: 0,
        startSec: 0.3,
        jitterSec: 0.001,
        beatsPerGroup: 2,
      });
      // The two pallets of the escapement ring differently: tick, tock.
      const escapement = [TICK, TOCK].map((impact, palletIndex) => {
        const onsets = swings.filter((_, index) => index % 2 === palletIndex);
        const strikes = drawStrikes(random, onsets, { pan: 0.1, variationDb: 0.7 });
        const releases = strikes.map((strike) => ({
          ...strike,
          onset: strike.onset - convertSecToSamples(PALLET_RELEASE_SEC),
          levelDb: -13,
        }));
        return { levelDb: 0, signal: renderImpacts(context, impact, [...releases, ...strikes]) };
      });
      const hallway = renderTurbulence(context, {
        bandLevelsDb: { 40: -2, 100: 0, 300: -4, 1000: -12, 4000: -24, 9000: -34 },
        rippleDb: 2,
      });
      return mixLayers([
        {
          levelDb: 0,
          signal: applyReverb(mixLayers(escapement), random, {
            decaySec: 0.9,
            dampingHz: 2000,
            wetDb: -2,
          }),
        },
        { levelDb: -11, signal: hallway },
      ]);
    },
  },
];
