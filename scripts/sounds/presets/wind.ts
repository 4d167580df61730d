import type { SoundPreset } from './preset';

export const WIND_PRESETS: SoundPreset[] = [];
