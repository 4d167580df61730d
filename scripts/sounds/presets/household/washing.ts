import { applyReverb } from '../../dsp/reverb';
import { drawBeatOnsets } from '../../dsp/rhythm';
import { mixLayers } from '../../dsp/signal';
import { renderGurgles } from '../../generators/gurgle';
import { drawStrikes, renderImpacts, renderRattle } from '../../generators/impact';
import { renderMotor } from '../../generators/motor';
import { renderPulsedFlow } from '../../generators/pulsedFlow';
import { renderTurbulence } from '../../generators/turbulence';
import type { SoundPreset } from '../preset';
import { MAINS_HUM } from './mainsHum';

const SMALL_ROOM_REVERB = { decaySec: 0.5, dampingHz: 2500, wetDb: -6 };

export const WASHING_PRESETS: SoundPreset[] = [
  {
    id: 'tumble-dryer',
    name: 'Tumble Dryer',
    icon: 'tumble-dryer',
    durationSec: 76.6,
    hasEvents: true,
    render: (context) => {
      const { length, random } = context;
      // Three baffles in a drum at 48 rpm each lift the laundry and drop it.
      const drops = drawBeatOnsets(length, random, {
        rateHz: 2.4,
        drift: 0.01,
        startSec: 0.2,
        jitterSec: 0.045,
      });
      const laundry = renderImpacts(
        context,
        {
          modeLevelsDb: { 82: -3, 128: 0, 196: -3, 275: -4 },
          noiseLevelsDb: { 140: 0, 300: 0, 600: -9, 1500: -19, 3500: -25 },
          attackSec: 0.025,
          decaySec: 0.32,
          variationDb: 4,
        },
        drawStrikes(random, drops, { pan: 0, variationDb: 5 }),
      );
      const buttons = renderRattle(context, {
        modeLevelsDb: { 880: -5, 1390: -2, 2140: -2, 3260: -6 },
        noiseLevelsDb: { 1200: -3, 2600: -1, 5200: -5 },
        attackSec: 0.001,
        decaySec: 0.13,
        variationDb: 6,
        rateHz: 2,
        burstDepthDb: 6,
        levelRangeDb: 14,
      });
      const drum = renderTurbulence(context, {
        bandLevelsDb: {
          45: -12,
          120: -2,
          250: 0,
          500: -9,
          1000: -16,
          2000: -18,
          5000: -19,
          10000: -27,
        },
        resonancesDb: { 245: 6 },
        rippleDb: 2.5,
        rotation: { rateHz: 0.8, depthDb: 1.3 },
        fluctuation: [{ rateHz: 6, depthDb: 0.7 }],
      });
      const tumbling = mixLayers([
        { levelDb: 0, signal: laundry },
        { levelDb: -16, signal: buttons },
      ]);
      return mixLayers([
        { levelDb: -3, signal: applyReverb(tumbling, random, SMALL_ROOM_REVERB) },
        { levelDb: 0, signal: drum },
        { levelDb: -5, signal: renderMotor(context, MAINS_HUM) },
      ]);
    },
  },
  {
    id: 'washing-machine',
    name: 'Washing Machine',
    icon: 'washing-machine',
    durationSec: 77.6,
    hasEvents: true,
    // A top loader, whose agitator pushes the water one way and then the other.
    render: (context) => {
      const { length, random } = context;
      const strokes = drawBeatOnsets(length, random, {
        rateHz: 0.92,
        drift: 0.01,
        startSec: 0.25,
        jitterSec: 0.012,
        beatsPerGroup: 2,
      });
      const slosh = renderPulsedFlow(context, strokes, {
        bandLevelsDb: { 90: -7, 220: 0, 450: 0, 900: -2, 1800: -5, 3600: -11, 8000: -22 },
        resonancesDb: { 255: 5, 590: 4 },
        rippleDb: 2.5,
        fluctuation: [
          { rateHz: 9, depthDb: 2 },
          { rateHz: 45, depthDb: 2.2 },
        ],
        pulses: [
          { delaySec: 0, riseSec: 0.26, fallSec: 0.6, levelDb: 0 },
          { delaySec: 0.42, riseSec: 0.16, fallSec: 0.6, levelDb: -7 },
        ],
        variationDb: 2.2,
        cutoffHz: { rest: 1100, peak: 3600 },
        restDb: -11,
      });
      const bubbles = renderGurgles(context, strokes, {
        meanBubbleCount: 70,
        spreadSec: 1.05,
        frequencyRangeHz: [260, 2400],
        riseOctaves: 0.5,
        slopeDbPerOctave: -3,
      });
      const gearbox = renderImpacts(
        context,
        {
          modeLevelsDb: { 66: -2, 112: 0, 238: -3 },
          noiseLevelsDb: { 130: -2, 300: -4, 700: -15 },
          attackSec: 0.015,
          decaySec: 0.22,
          variationDb: 2,
        },
        drawStrikes(random, strokes, { pan: 0, variationDb: 2 }),
      );
      const motor = renderMotor(context, {
        fundamentalHz: 28.7,
        harmonicLevelsDb: { 2: -7, 4: 0, 6: -7, 7: -9, 8: -5, 10: -12, 12: -12, 17: -16, 24: -21 },
        speedDeviation: 0.006,
        flutter: { rateHz: 5, depth: 0.4 },
      });
      const water = mixLayers([
        { levelDb: 0, signal: slosh },
        { levelDb: -5, signal: bubbles },
        { levelDb: -8, signal: gearbox },
      ]);
      return mixLayers([
        { levelDb: 0, signal: applyReverb(water, random, SMALL_ROOM_REVERB) },
        { levelDb: -1, signal: motor },
      ]);
    },
  },
  {
    id: 'dishwasher',
    name: 'Dishwasher',
    icon: 'dishwasher',
    durationSec: 75.6,
    hasEvents: true,
    // The jets at the two ends of the spray arm drum on the door in turn.
    render: (context) => {
      const { length, random } = context;
      const turns = drawBeatOnsets(length, random, { rateHz: 0.36, drift: 0.04, startSec: 0.1 });
      const spray = renderPulsedFlow(context, turns, {
        bandLevelsDb: { 80: -6, 200: -1, 450: 0, 1000: -1, 2200: -4, 4500: -11, 9000: -23 },
        resonancesDb: { 185: 7, 410: 6, 730: 5 },
        rippleDb: 3,
        rotation: { rateHz: 11.5, depthDb: 1.5 },
        fluctuation: [
          { rateHz: 20, depthDb: 1.5 },
          { rateHz: 110, depthDb: 2.8 },
        ],
        pulses: [
          { delaySec: 0, riseSec: 0.55, fallSec: 1, levelDb: 0 },
          { delaySec: 1.39, riseSec: 0.55, fallSec: 1, levelDb: -4 },
        ],
        variationDb: 1,
        cutoffHz: { rest: 1300, peak: 3400 },
        restDb: -8,
      });
      const drips = renderRattle(context, {
        modeLevelsDb: { 310: -3, 520: -2, 870: -4, 1340: -8 },
        noiseLevelsDb: { 500: -2, 1200: -2, 2600: -7 },
        attackSec: 0.001,
        decaySec: 0.07,
        variationDb: 8,
        rateHz: 70,
        burstDepthDb: 2,
        levelRangeDb: 16,
      });
      const sump = renderGurgles(context, turns, {
        meanBubbleCount: 110,
        spreadSec: 4.5,
        frequencyRangeHz: [220, 1200],
        riseOctaves: 0.4,
        slopeDbPerOctave: -3,
      });
      const pump = renderMotor(context, {
        fundamentalHz: 47.5,
        harmonicLevelsDb: { 1: -6, 2: -1, 3: -9, 5: 0, 10: -11, 15: -20 },
        speedDeviation: 0.003,
        flutter: { rateHz: 7, depth: 0.3 },
      });
      return mixLayers([
        { levelDb: 0, signal: spray },
        { levelDb: -7, signal: drips },
        { levelDb: -11, signal: sump },
        { levelDb: -4, signal: pump },
      ]);
    },
  },
];
