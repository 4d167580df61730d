import { getSound } from '@/data/soundCatalog';
import {
  appendLayer,
  MAX_LAYER_COUNT,
  moveLayer,
  removeLayer,
  updateLayer,
  type MixLayer,
} from '@/domain/mix';
import {
  createMixSelection,
  createSoundSelection,
  replaceLayers,
  type Selection,
} from '@/domain/selection';

import { retryLayersIfAllFailed } from './failedLayers';
import { authorizePlayback, type PlaybackContext } from './playbackContext';
import { getDraftLayers, type DraftActions } from './playbackState';
import type { SessionRunner } from './sessionRunner';

export function createDraftActions(context: PlaybackContext, runner: SessionRunner): DraftActions {
  const { getState, setState } = context;

  function getLayers(): MixLayer[] {
    return getDraftLayers(getState());
  }

  function changeSelection(selection: Selection, isNewItem = false): void {
    const failedSoundIds = getState().failedSoundIds.filter((failedId) =>
      selection.layers.some(({ soundId }) => soundId === failedId),
    );
    setState({ selection, failedSoundIds, isDraftCleared: false });
    retryLayersIfAllFailed(context);
    runner.syncAudio('ramp');
    runner.recordSelection(selection, isNewItem);
  }

  function changeLayers(layers: MixLayer[]): void {
    if (layers.length > 0) changeSelection(replaceLayers(getState().selection, layers));
  }

  return {
    addLayer(soundId) {
      const layers = getLayers();
      if (layers.some((layer) => layer.soundId === soundId)) return 'alreadyAdded';
      if (layers.length >= MAX_LAYER_COUNT) return 'full';
      if (runner.getCurrentSession() && !authorizePlayback(context)) return 'blocked';

      if (layers.length === 0) changeSelection(createSoundSelection(getSound(soundId)), true);
      else changeLayers(appendLayer(layers, soundId));
      return 'added';
    },

    removeLayer(soundId) {
      const layers = removeLayer(getLayers(), soundId);
      if (layers.length === 0) getState().requestStop({ clearsDraft: true });
      else changeLayers(layers);
    },

    // The next heartbeat stores the position, so a moving fader writes nothing.
    setLayerVolume(soundId, volume) {
      const layers = updateLayer(getState().selection.layers, soundId, { volume });
      const selection = replaceLayers(getState().selection, layers);
      setState({ selection });
      runner.syncAudio('follow');
      runner.updateSelection(selection);
    },

    toggleLayerMuted(soundId) {
      const muted = !getLayers().find((layer) => layer.soundId === soundId)?.muted;
      changeLayers(updateLayer(getLayers(), soundId, { muted }));
    },

    moveLayer: (fromIndex, toIndex) => changeLayers(moveLayer(getLayers(), fromIndex, toIndex)),

    linkDraftToMix(mix) {
      if (getState().isDraftCleared) return;
      changeSelection(createMixSelection({ ...mix, layers: getLayers() }));
    },
  };
}
