import { STARTER_MIXES } from '@/data/starterMixes';
import type { NamedMix } from '@/domain/mix';
import { useMixes, usePlayback } from '@/hooks/useStores';

interface LoadedMix {
  mix: NamedMix;
  /** True for a starter mix. */
  isReadOnly: boolean;
}

/** The saved or starter mix that the draft came from, unless it has been deleted since. */
export function useLoadedMix(): LoadedMix | null {
  const mixId = usePlayback(({ isDraftCleared, selection }) =>
    selection.kind === 'mix' && !isDraftCleared ? selection.refId : null,
  );
  const savedMix = useMixes((state) => state.mixes.find(({ id }) => id === mixId));
  const mix = savedMix ?? STARTER_MIXES.find(({ id }) => id === mixId);
  return mix ? { mix, isReadOnly: !savedMix } : null;
}
