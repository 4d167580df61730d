import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/scenes/SceneThumbnail';
import { SOUND_FAMILIES } from '@/domain/sound';

/** Sharp on a phone's card at 3x, in the aspect ratio of `Scene.thumbnailBounds`. */
const SIZE_PX = { width: 660, height: 600 };

function ThumbnailPage(): ReactElement[] {
  return SOUND_FAMILIES.map((family) => (
    <View key={family} id={family} style={SIZE_PX}>
      <SceneThumbnail sceneId={family} />
    </View>
  ));
}

registerRootComponent(ThumbnailPage);
