import type { SoundPreset } from './preset';

export const LULLABY_PRESETS: SoundPreset[] = [];
