import type { Sound } from '@/domain/sound';

import type { PreviewControls } from './usePreview';

/** Must keep its identity between renders, or every row renders again. */
export interface SoundActions {
  preview: PreviewControls;
  onAdd(sound: Sound): void;
  /** Without it, pressing the row calls `onAdd`. */
  onPlay?(sound: Sound): void;
  onOpenMenu?(sound: Sound): void;
  onToggleFavorite?(sound: Sound): void;
}
