import type { AppStateSource } from '@/services/appState/appState';
import type { AudioOutput } from '@/services/audio/audioOutput';
import type { Clock } from '@/services/clock/clock';

import type { EntitlementStore } from '../entitlementStore';
import type { MessageStore } from '../messageStore';
import type { MixesStore } from '../mixesStore';
import type { PreferencesStore } from '../preferencesStore';
import type { SessionLogStore } from '../sessionLogStore';
import type { WakeStore } from '../wake/wakeStore';
import type { PlaybackData, PlaybackState } from './playbackState';

export interface PlaybackDependencies {
  appState: AppStateSource;
  audioOutput: AudioOutput;
  clock: Clock;
  entitlementStore: EntitlementStore;
  messageStore: MessageStore;
  mixesStore: MixesStore;
  preferencesStore: PreferencesStore;
  sessionLogStore: SessionLogStore;
  wakeStore: WakeStore;
}

export interface PlaybackContext extends PlaybackDependencies {
  getState(): PlaybackState;
  setState(changes: Partial<PlaybackData>): void;
}

/** The one guard for every way to start a new sound. A refusal opens the paywall. */
export function authorizePlayback(context: PlaybackContext): boolean {
  if (context.entitlementStore.getState().canStartPlayback()) return true;
  context.setState({ blockedCount: context.getState().blockedCount + 1 });
  return false;
}
