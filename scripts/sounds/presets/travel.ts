import type { SoundPreset } from './preset';

export const TRAVEL_PRESETS: SoundPreset[] = [];
