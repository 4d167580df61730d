import type { SoundFamily } from '@/domain/sound';

import type { IconName } from './icons';

export const familyColors: Record<SoundFamily, string> = {
  rain: '#7db4f0',
  wind: '#9fd6e8',
  ocean: '#7f9cff',
  streams: '#5fd0c5',
  crickets: '#8ed69a',
  household: '#e0b583',
  travel: '#a9b1d1',
  noise: '#d5c8e6',
  womb: '#f0a3bd',
  lullabies: '#f0d98c',
  space: '#b99cf5',
};

export const familyIcons: Record<SoundFamily, IconName> = {
  rain: 'weather-pouring',
  wind: 'weather-windy',
  ocean: 'waves',
  streams: 'waterfall',
  crickets: 'grass',
  household: 'fan',
  travel: 'train',
  noise: 'blur',
  womb: 'heart-pulse',
  lullabies: 'music-note',
  space: 'orbit',
};
