import type { SoundPreset } from './preset';

export const OCEAN_PRESETS: SoundPreset[] = [];
