import { MAX_MASTER_LEVEL } from './gain';
import type { MixLayer } from './mix';
import type { WakeSetting } from './wake';

/** A master gain of -40 dB. */
const MAX_INAUDIBLE_LEVEL = 10;

export type WakeWarning = 'noWakeSound' | 'volumeTooLow' | 'layersMuted' | 'noHeadroom';

export interface WakeConditions {
  wake: WakeSetting;
  /** Whether a timer or a pause lowers the sleep sound before the wake window. */
  isQuietBeforeWake: boolean;
  masterLevel: number;
  layers: MixLayer[];
}

/** Returns why these conditions could not wake anyone, or null if they can. */
export function findWakeWarning(conditions: WakeConditions): WakeWarning | null {
  const { wake, isQuietBeforeWake, masterLevel, layers } = conditions;
  if (!wake.enabled) return null;
  if (wake.style === 'none') {
    return isQuietBeforeWake && !wake.backstopEnabled ? 'noWakeSound' : null;
  }
  if (masterLevel <= MAX_INAUDIBLE_LEVEL) return 'volumeTooLow';
  if (wake.style === 'birdsong') return null;

  if (layers.every(({ muted, volume }) => muted || volume === 0)) return 'layersMuted';
  return masterLevel === MAX_MASTER_LEVEL && !isQuietBeforeWake ? 'noHeadroom' : null;
}
