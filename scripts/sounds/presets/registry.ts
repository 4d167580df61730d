import { SOUND_FAMILIES } from '@/domain/sound';

import type { SoundPreset } from './preset';

/** The Library's families, and the wake birdsong, which is a loop outside the catalog. */
export const PRESET_GROUPS = [...SOUND_FAMILIES, 'wake'] as const;

export type PresetGroup = (typeof PRESET_GROUPS)[number];

export interface RegisteredPreset extends SoundPreset {
  group: PresetGroup;
}

const PRESET_LOADERS: Record<PresetGroup, () => Promise<SoundPreset[]>> = {
  rain: async () => (await import('./rain')).RAIN_PRESETS,
  wind: async () => (await import('./wind')).WIND_PRESETS,
  ocean: async () => (await import('./ocean')).OCEAN_PRESETS,
  streams: async () => (await import('./streams')).STREAM_PRESETS,
  crickets: async () => (await import('./crickets')).CRICKET_PRESETS,
  household: async () => (await import('./household')).HOUSEHOLD_PRESETS,
  travel: async () => (await import('./travel')).TRAVEL_PRESETS,
  noise: async () => (await import('./noise')).NOISE_PRESETS,
  womb: async () => (await import('./womb')).WOMB_PRESETS,
  lullabies: async () => (await import('./lullabies')).LULLABY_PRESETS,
  space: async () => (await import('./space')).SPACE_PRESETS,
  wake: async () => (await import('./wake')).WAKE_PRESETS,
};

export async function loadPresets(groups: readonly PresetGroup[]): Promise<RegisteredPreset[]> {
  const presetsByGroup = await Promise.all(
    groups.map(async (group) =>
      (await PRESET_LOADERS[group]()).map((preset) => ({ ...preset, group })),
    ),
  );
  return presetsByGroup.flat();
}

export async function loadPreset(group: PresetGroup, id: string): Promise<RegisteredPreset> {
  const preset = (await loadPresets([group])).find((candidate) => candidate.id === id);
  if (!preset) throw new Error(`Family "${group}" has no preset with id "${id}"`);
  return preset;
}
