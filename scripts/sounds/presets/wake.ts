import type { SoundPreset } from './preset';

export const WAKE_PRESETS: SoundPreset[] = [];
