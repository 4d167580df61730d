import { SOUND_FAMILIES } from '@/domain/sound';

import { CRICKET_PRESETS } from './crickets';
import { HOUSEHOLD_PRESETS } from './household';
import { LULLABY_PRESETS } from './lullabies';
import { NOISE_PRESETS } from './noise';
import { OCEAN_PRESETS } from './ocean';
import type { SoundPreset } from './preset';
import { RAIN_PRESETS } from './rain';
import { SPACE_PRESETS } from './space';
import { STREAM_PRESETS } from './streams';
import { TRAVEL_PRESETS } from './travel';
import { WAKE_PRESETS } from './wake';
import { WIND_PRESETS } from './wind';
import { WOMB_PRESETS } from './womb';

/** The Library's families, and the wake birdsong, which is a loop outside the catalog. */
export const PRESET_GROUPS = [...SOUND_FAMILIES, 'wake'] as const;

export type PresetGroup = (typeof PRESET_GROUPS)[number];

export interface RegisteredPreset extends SoundPreset {
  group: PresetGroup;
}

const PRESETS_BY_GROUP: Record<PresetGroup, SoundPreset[]> = {
  rain: RAIN_PRESETS,
  wind: WIND_PRESETS,
  ocean: OCEAN_PRESETS,
  streams: STREAM_PRESETS,
  crickets: CRICKET_PRESETS,
  household: HOUSEHOLD_PRESETS,
  travel: TRAVEL_PRESETS,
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
