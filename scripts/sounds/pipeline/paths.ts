import { join } from 'node:path';

import type { RegisteredPreset } from '../presets/registry';

const PROJECT_DIRECTORY = join(__dirname, '..', '..', '..');

export const SOUNDS_DIRECTORY = join(PROJECT_DIRECTORY, 'assets', 'sounds');
export const AUDIO_DIRECTORY = join(PROJECT_DIRECTORY, 'assets', 'audio');
export const DATA_DIRECTORY = join(PROJECT_DIRECTORY, 'data');
export const RECORDINGS_DIRECTORY = join(__dirname, '..', 'recordings');

export function getAssetPath(preset: RegisteredPreset, outputDirectory?: string): string {
  const assetDirectory = preset.group === 'wake' ? AUDIO_DIRECTORY : SOUNDS_DIRECTORY;
  return join(outputDirectory ?? assetDirectory, `${preset.id}.m4a`);
}
