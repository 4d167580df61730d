import { findSound } from '@/data/soundCatalog';
import { renumberLayers } from '@/domain/mix';
import type { Selection } from '@/domain/selection';
import { i18n } from '@/i18n';

import type { MessageStore } from '../messageStore';

/** Skips layers whose sound no longer exists, with a message. Returns null if none is left. */
export function removeMissingSounds(
  selection: Selection,
  messageStore: MessageStore,
): Selection | null {
  const layers = selection.layers.filter(({ soundId }) => findSound(soundId));
  const missingCount = selection.layers.length - layers.length;
  if (missingCount === 0) return selection;

  const { showError } = messageStore.getState();
  if (layers.length === 0) {
    showError(i18n.t('messages.allSoundsMissing'));
    return null;
  }
  showError(i18n.t('messages.soundsMissing', { count: missingCount }));
  return { ...selection, layers: renumberLayers(layers) };
}
