import { usePlayback } from '@/hooks/useStores';

export function useIsSounding(): boolean {
  return usePlayback(
    ({ phase }) => phase === 'playing' || phase === 'fading' || phase === 'waking',
  );
}
