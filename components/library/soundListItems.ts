import type { Sound } from '@/domain/sound';
import type { SoundGroup } from '@/domain/soundSearch';

export interface SoundListItem {
  key: string;
  sound: Sound;
  /** Set on the first sound of a group, which has the group's header above it. */
  firstOfGroup: SoundGroup | null;
}

/**
 * Family rows are keyed by position, so that a new search updates the mounted rows instead of
 * replacing them. Favorites are keyed by id, so that adding one changes no other key.
 */
export function createSoundListItems(groups: SoundGroup[]): SoundListItem[] {
  let familyRowCount = 0;
  return groups.flatMap((group) =>
    group.sounds.map((sound, index) => ({
      key: group.id === 'favorites' ? sound.id : String(familyRowCount++),
      sound,
      firstOfGroup: index === 0 ? group : null,
    })),
  );
}
