import type { SoundPreset } from './preset';

export const RAIN_PRESETS: SoundPreset[] = [];
