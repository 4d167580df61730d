import { useStore } from 'zustand';

import type { EntitlementState } from '@/stores/entitlementState';
import type { MessageState } from '@/stores/messageStore';
import type { MixesState } from '@/stores/mixesStore';
import type { PlaybackState } from '@/stores/playback/playbackState';
import type { PreferencesState } from '@/stores/preferencesStore';
import type { SessionLogState } from '@/stores/sessionLogStore';
import type { WakeState } from '@/stores/wake/wakeStore';

import { useAppContext } from './appContext';

export function useEntitlement<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useAppContext().stores.entitlementStore, selector);
}

export function useMessages<Value>(selector: (state: MessageState) => Value): Value {
  return useStore(useAppContext().stores.messageStore, selector);
}

export function useMixes<Value>(selector: (state: MixesState) => Value): Value {
  return useStore(useAppContext().stores.mixesStore, selector);
}

export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useAppContext().stores.playbackStore, selector);
}

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useAppContext().stores.preferencesStore, selector);
}

export function useSessionLog<Value>(selector: (state: SessionLogState) => Value): Value {
  return useStore(useAppContext().stores.sessionLogStore, selector);
}

export function useWake<Value>(selector: (state: WakeState) => Value): Value {
  return useStore(useAppContext().stores.wakeStore, selector);
}
