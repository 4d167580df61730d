import { RAIN_SCENE } from './artwork/rain';
import type { Scene } from './scene';
import type { SceneId } from './sceneId';

export const SCENES: Record<SceneId, Scene> = {
  rain: RAIN_SCENE,
  wind: RAIN_SCENE,
  ocean: RAIN_SCENE,
  streams: RAIN_SCENE,
  crickets: RAIN_SCENE,
  household: RAIN_SCENE,
  travel: RAIN_SCENE,
  noise: RAIN_SCENE,
  womb: RAIN_SCENE,
  lullabies: RAIN_SCENE,
  space: RAIN_SCENE,
  dawn: RAIN_SCENE,
};
