import type { SoundPreset } from './preset';

export const STREAM_PRESETS: SoundPreset[] = [];
