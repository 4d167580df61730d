import type { SoundPreset } from './preset';

export const SPACE_PRESETS: SoundPreset[] = [];
