import type { PlaybackData } from '@/stores/playback/playbackState';

export function isAudible({ phase }: PlaybackData): boolean {
  return phase === 'playing' || phase === 'fading' || phase === 'waking';
}
