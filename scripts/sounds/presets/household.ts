import { applyReverb } from '../dsp/reverb';
import { drawBeatOnsets } from '../dsp/rhythm';
import { convertSecToSamples, mixLayers } from '../dsp/signal';
import { renderGurgles } from '../generators/gurgle';
import { drawStrikes, type Impact, renderImpacts, renderRattle } from '../generators/impact';
import { type Motor, renderMotor } from '../generators/motor';
import { applySweep } from '../generators/sweep';
import { renderPulsedFlow, renderTurbulence } from '../generators/turbulence';
import type { SoundPreset } from './preset';

const SMALL_ROOM_REVERB = { decaySec: 0.5, dampingHz: 2500, wetDb: -6 };

/** An induction motor on 60 Hz mains vibrates at twice that frequency. */
const MAINS_HUM: Motor = {
  fundamentalHz: 60,
  harmonicLevelsDb: { 1: -10, 2: 0, 3: -15, 4: -7, 6: -12, 8: -20, 10: -25, 12: -29 },
  speedDeviation: 0,
  flutter: { rateHz: 0.8, depth: 0.12 },
};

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

export const HOUSEHOLD_PRESETS: SoundPreset[] = [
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
