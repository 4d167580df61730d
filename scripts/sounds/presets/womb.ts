import { mixLayers } from '../dsp/signal';
import { renderGurgles } from '../generators/gurgle';
import { drawHeartbeatOnsets, type Heart, renderHeart } from '../generators/heart';
import { type PulsedFlow, renderPulsedFlow } from '../generators/pulsedFlow';
import { renderTurbulence, type Turbulence } from '../generators/turbulence';
import type { SoundPreset } from './preset';

/** The modes from 190 Hz up carry the beat on a phone speaker. */
const RESTING_HEART: Heart = {
  firstSound: {
    modeLevelsDb: { 52: -2, 74: 0, 108: -2, 150: -6, 195: -8, 262: -9, 345: -12 },
    noiseLevelsDb: { 130: -9, 300: -11, 520: -22 },
    attackSec: 0.016,
    decaySec: 0.19,
    variationDb: 1.2,
  },
  secondSound: {
    modeLevelsDb: { 68: -4, 96: 0, 138: -2, 215: -6, 295: -8, 388: -11 },
    noiseLevelsDb: { 160: -9, 340: -10, 600: -21 },
    attackSec: 0.011,
    decaySec: 0.14,
    variationDb: 1.2,
  },
  secondSoundDb: -3.5,
  systoleSec: 0.32,
};

/** Heard through tissue and fluid: softer onsets and a longer decay. */
const MUFFLED_HEART: Heart = {
  firstSound: {
    modeLevelsDb: { 46: -1, 64: 0, 92: -2, 134: -6, 190: -9, 255: -12 },
    noiseLevelsDb: { 110: -7, 280: -11 },
    attackSec: 0.028,
    decaySec: 0.25,
    variationDb: 1.5,
  },
  secondSound: {
    modeLevelsDb: { 58: -2, 84: 0, 122: -3, 205: -8, 285: -11 },
    noiseLevelsDb: { 140: -8, 310: -11 },
    attackSec: 0.02,
    decaySec: 0.19,
    variationDb: 1.5,
  },
  secondSoundDb: -5,
  systoleSec: 0.3,
};

const FETAL_HEART: Heart = {
  firstSound: {
    modeLevelsDb: { 112: -2, 158: 0, 224: -2, 305: -6, 390: -10 },
    noiseLevelsDb: { 260: -7, 520: -16 },
    attackSec: 0.012,
    decaySec: 0.11,
    variationDb: 1.5,
  },
  secondSound: {
    modeLevelsDb: { 138: -2, 192: 0, 268: -3, 360: -7 },
    noiseLevelsDb: { 320: -7, 600: -16 },
    attackSec: 0.009,
    decaySec: 0.09,
    variationDb: 1.5,
  },
  secondSoundDb: -3,
  systoleSec: 0.18,
};

/** The faint treble masks the coding noise that a beat would leave in an empty band. */
const BODY_RUMBLE: Turbulence = {
  bandLevelsDb: { 35: -3, 70: 0, 140: -2, 280: -7, 560: -16, 1100: -24, 5000: -30 },
  fluctuation: [{ rateHz: 0.2, depthDb: 1 }],
  correlation: 0.6,
};

/** The uterine artery: a fast rise with each beat, then a second, smaller wave. */
const ARTERIAL_FLOW: PulsedFlow = {
  bandLevelsDb: { 45: -5, 90: -1, 180: 0, 360: 0, 700: -5, 1400: -15, 2800: -30 },
  rippleDb: 1.5,
  fluctuation: [{ rateHz: 22, depthDb: 1.3 }],
  correlation: 0.65,
  pulses: [
    { delaySec: 0.04, riseSec: 0.15, fallSec: 0.46, levelDb: 0 },
    { delaySec: 0.36, riseSec: 0.13, fallSec: 0.48, levelDb: -9 },
  ],
  variationDb: 0.8,
  cutoffHz: { rest: 200, peak: 680 },
  restDb: -15,
};

export const WOMB_PRESETS: SoundPreset[] = [
  {
    id: 'heartbeat',
    name: 'Heartbeat',
    icon: 'heart-pulse',
    durationSec: 75.8,
    hasEvents: true,
    render: (context) => {
      const beats = drawHeartbeatOnsets(context, { beatsPerMinute: 60, beatsPerBreath: 5 });
      return mixLayers([
        { levelDb: 0, signal: renderHeart(context, beats, RESTING_HEART) },
        { levelDb: -21, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
  {
    id: 'womb',
    name: 'Womb',
    icon: 'human-pregnant',
    durationSec: 76.8,
    hasEvents: true,
    render: (context) => {
      const beats = drawHeartbeatOnsets(context, { beatsPerMinute: 72, beatsPerBreath: 4 });
      const fluid = renderGurgles(context, beats, {
        meanBubbleCount: 7,
        spreadSec: 3,
        frequencyRangeHz: [130, 420],
        riseOctaves: 0.5,
        slopeDbPerOctave: -4,
      });
      return mixLayers([
        { levelDb: 0, signal: renderPulsedFlow(context, beats, ARTERIAL_FLOW) },
        { levelDb: -2, signal: renderHeart(context, beats, MUFFLED_HEART) },
        { levelDb: -18, signal: fluid },
        { levelDb: -8, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
  {
    id: 'baby-heartbeat',
    name: 'Baby Heartbeat',
    icon: 'baby-face-outline',
    durationSec: 77.8,
    hasEvents: true,
    // As a Doppler monitor plays it: the pitch of the noise follows the speed of the blood.
    render: (context) => {
      const beats = drawHeartbeatOnsets(context, { beatsPerMinute: 136, beatsPerBreath: 8 });
      const cordFlow = renderPulsedFlow(context, beats, {
        bandLevelsDb: { 90: -10, 180: -3, 360: 0, 700: 0, 1400: -8, 2800: -26 },
        fluctuation: [{ rateHz: 0.15, depthDb: 0.8 }],
        correlation: 0.85,
        pulses: [
          { delaySec: 0, riseSec: 0.06, fallSec: 0.17, levelDb: 0 },
          { delaySec: 0.17, riseSec: 0.045, fallSec: 0.17, levelDb: -5 },
        ],
        variationDb: 0.8,
        cutoffHz: { rest: 220, peak: 950 },
        restDb: -17,
      });
      return mixLayers([
        { levelDb: 0, signal: cordFlow },
        { levelDb: -5, signal: renderHeart(context, beats, FETAL_HEART) },
        { levelDb: -14, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
  {
    id: 'two-hearts',
    name: 'Two Hearts',
    icon: 'heart-multiple',
    durationSec: 78.8,
    hasEvents: true,
    render: (context) => {
      const motherBeats = drawHeartbeatOnsets(context, { beatsPerMinute: 66, beatsPerBreath: 4 });
      const babyBeats = drawHeartbeatOnsets(context, { beatsPerMinute: 124, beatsPerBreath: 6 });
      return mixLayers([
        { levelDb: 0, signal: renderHeart(context, motherBeats, MUFFLED_HEART) },
        { levelDb: -10, signal: renderHeart(context, babyBeats, FETAL_HEART) },
        { levelDb: -11, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
  {
    id: 'held-close',
    name: 'Held Close',
    icon: 'mother-heart',
    durationSec: 80.8,
    hasEvents: true,
    // An ear on the chest of someone asleep: a slow heart under slow breaths.
    render: (context) => {
      const beatsPerBreath = 5;
      const beats = drawHeartbeatOnsets(context, { beatsPerMinute: 52, beatsPerBreath });
      const breaths = beats.filter((_, index) => index % beatsPerBreath === 0);
      const inhalation = renderPulsedFlow(context, breaths, {
        bandLevelsDb: { 120: -8, 250: -2, 500: 0, 1000: -3, 2000: -9, 4000: -22 },
        resonancesDb: { 620: 4, 1450: 5 },
        fluctuation: [{ rateHz: 6, depthDb: 0.5 }],
        correlation: 0.7,
        pulses: [{ delaySec: 0, riseSec: 1.3, fallSec: 1, levelDb: 0 }],
        variationDb: 1.2,
        cutoffHz: { rest: 700, peak: 1900 },
        restDb: -40,
      });
      const exhalation = renderPulsedFlow(context, breaths, {
        bandLevelsDb: { 90: -5, 180: 0, 360: 0, 700: -4, 1400: -12, 2800: -26 },
        resonancesDb: { 430: 4, 1050: 4 },
        fluctuation: [{ rateHz: 6, depthDb: 0.5 }],
        correlation: 0.7,
        pulses: [{ delaySec: 2.2, riseSec: 0.55, fallSec: 3, levelDb: 0 }],
        variationDb: 1.2,
        cutoffHz: { rest: 450, peak: 1300 },
        restDb: -40,
      });
      return mixLayers([
        { levelDb: 0, signal: renderHeart(context, beats, { ...MUFFLED_HEART, systoleSec: 0.35 }) },
        { levelDb: -14, signal: inhalation },
        { levelDb: -10, signal: exhalation },
        { levelDb: -17, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
  {
    id: 'womb-shush',
    name: 'Womb Shush',
    icon: 'baby',
    durationSec: 79.8,
    hasEvents: true,
    // A parent's long "shh", one for every three beats, over the flow of the womb.
    render: (context) => {
      const beatsPerBreath = 3;
      const beats = drawHeartbeatOnsets(context, { beatsPerMinute: 68, beatsPerBreath });
      const breaths = beats.filter((_, index) => index % beatsPerBreath === 0);
      const shush = renderPulsedFlow(context, breaths, {
        bandLevelsDb: { 400: -20, 1000: -13, 1600: -5, 2400: 0, 3600: -4, 6000: -13, 10000: -27 },
        resonancesDb: { 1850: 4, 2700: 4 },
        rippleDb: 1,
        fluctuation: [{ rateHz: 5, depthDb: 0.4 }],
        correlation: 0.7,
        pulses: [
          { delaySec: 0, riseSec: 0.4, fallSec: 1.5, levelDb: -1 },
          { delaySec: 0.45, riseSec: 0.9, fallSec: 0.95, levelDb: -3 },
        ],
        variationDb: 1,
        cutoffHz: { rest: 1900, peak: 4200 },
        restDb: -34,
      });
      return mixLayers([
        { levelDb: -6, signal: shush },
        { levelDb: -2, signal: renderPulsedFlow(context, beats, ARTERIAL_FLOW) },
        { levelDb: -3, signal: renderTurbulence(context, BODY_RUMBLE) },
      ]);
    },
  },
];
