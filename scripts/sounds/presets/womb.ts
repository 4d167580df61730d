import type { SoundPreset } from './preset';

export const WOMB_PRESETS: SoundPreset[] = [];
