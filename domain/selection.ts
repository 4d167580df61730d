import { MINUTE_MS } from '@/utils/time';

import { areLayersEqual, SINGLE_SOUND_VOLUME, type MixLayer, type NamedMix } from './mix';
import type { Sound } from './sound';

/** What plays. It is a snapshot, so renaming or deleting a mix does not change it. */
export interface Selection {
  kind: 'sound' | 'mix';
  /** The id of the sound or mix; null for an unsaved mix. */
  refId: string | null;
  /** Null for an unsaved mix. */
  name: string | null;
  /** Never empty. */
  layers: MixLayer[];
}

export interface LastSelection {
  selection: Selection;
  /** Whether it played for `ESTABLISHED_AFTER_MS`. */
  isEstablished: boolean;
}

const ESTABLISHED_AFTER_MS = 10 * MINUTE_MS;

export function createSoundSelection(sound: Sound): Selection {
  const layer = { soundId: sound.id, volume: SINGLE_SOUND_VOLUME, muted: false, order: 0 };
  return { kind: 'sound', refId: sound.id, name: sound.name, layers: [layer] };
}

export function createMixSelection(mix: NamedMix): Selection {
  return { kind: 'mix', refId: mix.id, name: mix.name, layers: mix.layers };
}

/** A sound that gains a layer becomes an unsaved mix. An edited mix keeps its id and name. */
export function replaceLayers(selection: Selection, layers: MixLayer[]): Selection {
  return selection.kind === 'sound' && layers.length > 1
    ? { kind: 'mix', refId: null, name: null, layers }
    : { ...selection, layers };
}

/** Whether both are the same sound or mix, whatever their layers. */
export function isSameItem(first: Selection, second: Selection): boolean {
  return first.kind === second.kind && first.refId === second.refId;
}

function areSelectionsEqual(first: Selection, second: Selection): boolean {
  return (
    isSameItem(first, second) &&
    first.name === second.name &&
    areLayersEqual(first.layers, second.layers)
  );
}

/**
 * Follows what plays, except that only an established selection replaces an established one.
 * Returns `previous` itself when nothing changes.
 */
export function updateLastSelection(
  previous: LastSelection | null,
  selection: Selection,
  playedMs: number,
): LastSelection {
  const isEstablished = playedMs >= ESTABLISHED_AFTER_MS;
  if (previous?.isEstablished && !isEstablished) return previous;
  if (
    previous?.isEstablished === isEstablished &&
    areSelectionsEqual(previous.selection, selection)
  )
    return previous;
  return { selection, isEstablished };
}
