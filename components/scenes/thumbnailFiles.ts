import type { SoundFamily } from '@/domain/sound';

/** Each family's `SceneThumbnail` as a bitmap, from `npm run thumbnails:build`. */
export const THUMBNAIL_FILES: Record<SoundFamily, number> = {
  rain: require('@/assets/thumbnails/rain.jpg'),
  wind: require('@/assets/thumbnails/wind.jpg'),
  ocean: require('@/assets/thumbnails/ocean.jpg'),
  streams: require('@/assets/thumbnails/streams.jpg'),
  crickets: require('@/assets/thumbnails/crickets.jpg'),
  household: require('@/assets/thumbnails/household.jpg'),
  travel: require('@/assets/thumbnails/travel.jpg'),
  noise: require('@/assets/thumbnails/noise.jpg'),
  womb: require('@/assets/thumbnails/womb.jpg'),
  lullabies: require('@/assets/thumbnails/lullabies.jpg'),
  space: require('@/assets/thumbnails/space.jpg'),
};
