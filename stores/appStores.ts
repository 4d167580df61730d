import type { EntitlementStore } from './entitlementStore';
import type { MessageStore } from './messageStore';
import type { MixesStore } from './mixesStore';
import type { PlaybackStore } from './playback/playbackState';
import type { PreferencesStore } from './preferencesStore';
import type { SessionLogStore } from './sessionLogStore';
import type { WakeStore } from './wake/wakeStore';

export interface AppStores {
  entitlementStore: EntitlementStore;
  messageStore: MessageStore;
  mixesStore: MixesStore;
  playbackStore: PlaybackStore;
  preferencesStore: PreferencesStore;
  sessionLogStore: SessionLogStore;
  wakeStore: WakeStore;
}
