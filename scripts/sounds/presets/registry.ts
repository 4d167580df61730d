import { SOUND_FAMILIES } from '@/domain/sound';

import { CRICKET_PRESETS } from './crickets';
import { APPLIANCE_PRESETS } from './household/appliances';
import { FAN_PRESETS } from './household/fans';
import { FURNISHING_PRESETS } from './household/furnishings';
import { WASHING_PRESETS } from './household/washing';
import { LULLABY_PRESETS } from './lullabies';
import { NOISE_PRESETS } from './noise';
import { OCEAN_PRESETS } from './ocean';
import type { SoundPreset } from './preset';
import { RAIN_PRESETS } from './rain';
import { SPACE_PRESETS } from './space';
import { STREAM_PRESETS } from './streams';
import { AIRCRAFT_PRESETS } from './travel/aircraft';
import { ROAD_PRESETS } from './travel/roads';
import { SHIP_PRESETS } from './travel/ships';
import { TRAIN_PRESETS } from './travel/trains';
import { WAKE_PRESETS } from './wake';
import { WIND_PRESETS } from './wind';
import { WOMB_PRESETS } from './womb';

/** The Library's families, and the wake birdsong, which is a loop outside the catalog. */
export const PRESET_GROUPS = [...SOUND_FAMILIES, 'wake'] as const;

export type PresetGroup = (typeof PRESET_GROUPS)[number];

export interface RegisteredPreset extends SoundPreset {
  group: PresetGroup;
}

/** The catalog lists the sounds of a family in this order. */
const PRESETS_BY_GROUP: Record<PresetGroup, SoundPreset[]> = {
  rain: RAIN_PRESETS,
  wind: WIND_PRESETS,
  ocean: OCEAN_PRESETS,
  streams: STREAM_PRESETS,
  crickets: CRICKET_PRESETS,
  household: [...FAN_PRESETS, ...APPLIANCE_PRESETS, ...WASHING_PRESETS, ...FURNISHING_PRESETS],
  travel: [...TRAIN_PRESETS, ...SHIP_PRESETS, ...ROAD_PRESETS, ...AIRCRAFT_PRESETS],
  noise: NOISE_PRESETS,
  womb: WOMB_PRESETS,
  lullabies: LULLABY_PRESETS,
  space: SPACE_PRESETS,
  wake: WAKE_PRESETS,
};

export const PRESETS: RegisteredPreset[] = PRESET_GROUPS.flatMap((group) =>
  PRESETS_BY_GROUP[group].map((preset) => ({ ...preset, group })),
);

export function getPreset(id: string): RegisteredPreset {
  const preset = PRESETS.find((candidate) => candidate.id === id);
  if (!preset) throw new Error(`No preset has the id "${id}"`);
  return preset;
}
