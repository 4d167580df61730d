import { STARTER_MIXES } from '@/data/starterMixes';
import { createMixSelection } from '@/domain/selection';
import type { AppStores } from '@/stores/appStores';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

const MIX_NAMES = ['Storm fan', 'Night ferry', 'Cabin porch'];

const NIGHTS = [
  { daysAgo: 1, playedMin: 464, endReason: 'wake' },
  { daysAgo: 2, playedMin: 65, endReason: 'timer' },
  { daysAgo: 3, playedMin: 410, endReason: 'user' },
  { daysAgo: 4, playedMin: 488, endReason: 'wake' },
  { daysAgo: 6, playedMin: 95, endReason: 'interrupted' },
] as const;

/** Adds three saved mixes and five logged nights. */
export async function addSampleData(stores: AppStores, now: number): Promise<void> {
  for (const [index, { layers }] of STARTER_MIXES.entries()) {
    const name = MIX_NAMES[index];
    if (name) await stores.mixesStore.getState().saveMix({ name, layers });
  }

  const mixes = [...stores.mixesStore.getState().mixes, ...STARTER_MIXES.slice(MIX_NAMES.length)];
  for (const [index, { daysAgo, playedMin, endReason }] of NIGHTS.entries()) {
    const startedAt = new Date(now - daysAgo * DAY_MS).setHours(22, 40 + 13 * index, 0, 0);
    stores.sessionLogStore.getState().saveEntry({
      id: `sample-${daysAgo}`,
      selections: mixes.slice(index, index + 1).map(createMixSelection),
      startedAt,
      endedAt: startedAt + playedMin * MINUTE_MS,
      playedSec: playedMin * 60,
      endReason,
    });
  }
}
