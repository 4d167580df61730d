import type { Sound } from '@/domain/sound';

import catalog from './sound-catalog.json';
import { SOUND_FILES } from './soundFiles';

export const DEFAULT_SOUND_ID = 'steady-rain';

export const SOUNDS = catalog as Sound[];

const SOUNDS_BY_ID = new Map(SOUNDS.map((sound) => [sound.id, sound]));

/** For ids from storage, which may name a sound that this release no longer has. */
export function findSound(soundId: string): Sound | undefined {
  return SOUNDS_BY_ID.get(soundId);
}

export function getSound(soundId: string): Sound {
  const sound = findSound(soundId);
  if (!sound) throw new Error(`soundId "${soundId}" is not in the catalog`);
  return sound;
}

export function getSoundFile(soundId: string): number {
  const file = SOUND_FILES[soundId];
  if (file === undefined) throw new Error(`soundId "${soundId}" is not in SOUND_FILES`);
  return file;
}
