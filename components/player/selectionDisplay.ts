import { getSound } from '@/data/soundCatalog';
import type { Selection } from '@/domain/selection';
import type { Sound } from '@/domain/sound';
import { i18n } from '@/i18n';

export function getSelectionName(selection: Selection): string {
  return selection.name ?? i18n.t('messages.unsavedMixName');
}

/** The first layer gives a selection its artwork and icon. */
export function getFirstSound({ layers: [firstLayer] }: Selection): Sound {
  if (!firstLayer) throw new Error('selection.layers must not be empty');
  return getSound(firstLayer.soundId);
}

/** A sound's family, or a mix's layers as "Heavy Rain + 2 more". */
export function describeContents(selection: Selection): string {
  const { family, name } = getFirstSound(selection);
  if (selection.kind === 'sound') return i18n.t(`common.families.${family}`);
  const count = selection.layers.length - 1;
  return count === 0 ? name : i18n.t('player.moreLayers', { name, count });
}
