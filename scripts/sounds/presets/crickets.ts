import type { SoundPreset } from './preset';

export const CRICKET_PRESETS: SoundPreset[] = [];
