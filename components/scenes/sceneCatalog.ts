import { CRICKETS_SCENE } from './artwork/crickets';
import { DAWN_SCENE } from './artwork/dawn';
import { HOUSEHOLD_SCENE } from './artwork/household';
import { LULLABIES_SCENE } from './artwork/lullabies';
import { NOISE_SCENE } from './artwork/noise';
import { OCEAN_SCENE } from './artwork/ocean';
import { RAIN_SCENE } from './artwork/rain';
import { SPACE_SCENE } from './artwork/space';
import { STREAMS_SCENE } from './artwork/streams';
import { TRAVEL_SCENE } from './artwork/travel';
import { WIND_SCENE } from './artwork/wind';
import { WOMB_SCENE } from './artwork/womb';
import type { Scene } from './scene';
import type { SceneId } from './sceneId';

export const SCENES: Record<SceneId, Scene> = {
  rain: RAIN_SCENE,
  wind: WIND_SCENE,
  ocean: OCEAN_SCENE,
  streams: STREAMS_SCENE,
  crickets: CRICKETS_SCENE,
  household: HOUSEHOLD_SCENE,
  travel: TRAVEL_SCENE,
  noise: NOISE_SCENE,
  womb: WOMB_SCENE,
  lullabies: LULLABIES_SCENE,
  space: SPACE_SCENE,
  dawn: DAWN_SCENE,
};
