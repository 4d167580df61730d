export const MAX_LAYER_COUNT = 5;
export const MAX_MIX_NAME_LENGTH = 40;
export const SINGLE_SOUND_VOLUME = 100;
const ADDED_LAYER_VOLUME = 50;

export interface MixLayer {
  soundId: string;
  /** Fader position, an integer from 0 to 100. */
  volume: number;
  muted: boolean;
  /** The layer's index in its mix. */
  order: number;
}

export interface NamedMix {
  id: string;
  name: string;
  layers: MixLayer[];
}

export interface SavedMix extends NamedMix {
  createdAt: number;
  updatedAt: number;
}

export type MixNameError = 'empty' | 'tooLong' | 'taken';

/** Sets each `order` to its index. Unchanged layers keep their identity, so their rows do not render. */
export function renumberLayers(layers: MixLayer[]): MixLayer[] {
  return layers.map((layer, order) => (layer.order === order ? layer : { ...layer, order }));
}

export function appendLayer(layers: MixLayer[], soundId: string): MixLayer[] {
  return [...layers, { soundId, volume: ADDED_LAYER_VOLUME, muted: false, order: layers.length }];
}

export function updateLayer(
  layers: MixLayer[],
  soundId: string,
  changes: Partial<Pick<MixLayer, 'volume' | 'muted'>>,
): MixLayer[] {
  return layers.map((layer) => (layer.soundId === soundId ? { ...layer, ...changes } : layer));
}

export function removeLayer(layers: MixLayer[], soundId: string): MixLayer[] {
  return renumberLayers(layers.filter((layer) => layer.soundId !== soundId));
}

export function moveLayer(layers: MixLayer[], fromIndex: number, toIndex: number): MixLayer[] {
  const reordered = [...layers];
  reordered.splice(Math.max(0, toIndex), 0, ...reordered.splice(fromIndex, 1));
  return renumberLayers(reordered);
}

export function areLayersEqual(first: MixLayer[], second: MixLayer[]): boolean {
  return (
    first.length === second.length &&
    first.every((layer, index) => {
      const other = second[index];
      return (
        layer.soundId === other?.soundId &&
        layer.volume === other.volume &&
        layer.muted === other.muted
      );
    })
  );
}

/** The round trip through upper case also folds "ß" with "ss" and the two forms of sigma. */
function foldMixName(name: string): string {
  return name.trim().toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

/** Counts Unicode code points, after trimming and NFC normalization. */
export function getMixNameLength(name: string): number {
  return [...name.trim().normalize('NFC')].length;
}

export function findMixNameError(name: string, otherMixes: NamedMix[]): MixNameError | null {
  const length = getMixNameLength(name);
  if (length === 0) return 'empty';
  if (length > MAX_MIX_NAME_LENGTH) return 'tooLong';

  const foldedName = foldMixName(name);
  return otherMixes.some((mix) => foldMixName(mix.name) === foldedName) ? 'taken' : null;
}
