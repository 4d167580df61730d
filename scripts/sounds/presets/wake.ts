import { applyReverb } from '../dsp/reverb';
import { mixLayers, type Stereo } from '../dsp/signal';
import { type Bird, renderBirds } from '../generators/birds';
import {
  composeBlackbirdPhrase,
  composeChaffinchPhrase,
  composeGreatTitPhrase,
  composeRobinPhrase,
  composeWillowWarblerPhrase,
  composeWoodPigeonPhrase,
} from '../generators/birdSpecies';
import { renderOutdoorAir } from '../generators/outdoorAir';
import type { RenderContext, SoundPreset } from './preset';

export const WAKE_BIRDSONG_ID = 'wake-birdsong';

const NEAR_BIRDS: Bird[] = [
  {
    composePhrase: composeBlackbirdPhrase,
    pauseSec: [2.5, 5.5],
    levelDb: 0,
    pan: -0.35,
    cutoffHz: 8000,
  },
  {
    composePhrase: composeWillowWarblerPhrase,
    pauseSec: [6, 11],
    levelDb: 0,
    pan: 0.5,
    cutoffHz: 7000,
  },
  { composePhrase: composeRobinPhrase, pauseSec: [5, 10], levelDb: -3, pan: 0.15, cutoffHz: 6500 },
  {
    composePhrase: composeChaffinchPhrase,
    pauseSec: [8, 14],
    levelDb: -2,
    pan: -0.7,
    cutoffHz: 6000,
  },
];

const FAR_BIRDS: Bird[] = [
  {
    composePhrase: composeBlackbirdPhrase,
    pauseSec: [2, 5],
    levelDb: -3,
    pan: 0.7,
    cutoffHz: 4000,
  },
  { composePhrase: composeChaffinchPhrase, pauseSec: [4, 8], levelDb: 0, pan: 0.4, cutoffHz: 4500 },
  {
    composePhrase: composeGreatTitPhrase,
    pauseSec: [5, 10],
    levelDb: -2,
    pan: -0.6,
    cutoffHz: 4500,
  },
  { composePhrase: composeRobinPhrase, pauseSec: [1.5, 4], levelDb: -2, pan: -0.8, cutoffHz: 4500 },
  {
    composePhrase: composeWillowWarblerPhrase,
    pauseSec: [4, 8],
    levelDb: -3,
    pan: -0.1,
    cutoffHz: 4000,
  },
  {
    composePhrase: composeWoodPigeonPhrase,
    pauseSec: [12, 20],
    levelDb: -7,
    pan: 0.3,
    cutoffHz: 1500,
  },
];

function renderDawnChorus(context: RenderContext): Stereo {
  const nearBirds = applyReverb(renderBirds(context, NEAR_BIRDS), context.random, {
    decaySec: 1.1,
    dampingHz: 6000,
    wetDb: -9,
    preDelaySec: 0.025,
  });
  const farBirds = applyReverb(renderBirds(context, FAR_BIRDS), context.random, {
    decaySec: 1.3,
    dampingHz: 5000,
    wetDb: 1,
  });
  return mixLayers([
    { signal: nearBirds, levelDb: 0 },
    { signal: farBirds, levelDb: -9 },
    { signal: renderOutdoorAir(context), levelDb: -17 },
  ]);
}

export const WAKE_PRESETS: SoundPreset[] = [
  {
    id: WAKE_BIRDSONG_ID,
    name: 'Birdsong',
    icon: 'bird',
    durationSec: 84.95,
    hasEvents: true,
    render: renderDawnChorus,
  },
];
