import type { SoundPreset } from './preset';

export const HOUSEHOLD_PRESETS: SoundPreset[] = [];
