import { useState, type ReactElement } from 'react';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useShallow } from 'zustand/react/shallow';

import { FadeIn } from '@/components/ui/FadeIn';
import { usePlayback } from '@/hooks/useStores';
import { getDraftLayers } from '@/stores/playback/playbackState';

import { LayerRow } from './LayerRow';
import { HANDLE_WIDTH } from './ReorderHandle';

/** Outside the handles, the list's pan gesture would take touches from the faders. */
const DRAG_AREA = { left: 0, width: HANDLE_WIDTH };
/** Shorter than the distance at which the enclosing scroll view takes the touch. */
const DRAG_ACTIVATION_DISTANCE = 2;

function renderLayer({ item, drag, isActive }: RenderItemParams<string>): ReactElement {
  return (
    <FadeIn>
      <LayerRow soundId={item} isDragging={isActive} onDragStart={drag} />
    </FadeIn>
  );
}

export function LayerList(): ReactElement {
  const soundIds = usePlayback(
    useShallow((state) => getDraftLayers(state).map((layer) => layer.soundId)),
  );
  const moveLayer = usePlayback((state) => state.moveLayer);
  const [contentHeight, setContentHeight] = useState(0);
  const rowHeight = contentHeight / soundIds.length;

  return (
    <DraggableFlatList
      data={soundIds}
      keyExtractor={(soundId) => soundId}
      renderItem={renderLayer}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      // Only rows that the list considers visible accept a drop, and its own measurements of a
      // row can be stale after a reorder.
      getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      onDragEnd={({ from, to }) => {
        if (from !== to) moveLayer(from, to);
      }}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      dragHitSlop={DRAG_AREA}
      scrollEnabled={false}
    />
  );
}
