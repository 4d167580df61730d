import type { StoreApi } from 'zustand/vanilla';

import type { MixLayer, NamedMix } from '@/domain/mix';
import type { Selection } from '@/domain/selection';
import type { Session, SessionPhase } from '@/domain/session/session';
import type { TimerSetting } from '@/domain/timer';

export interface PlaybackData {
  /** What plays, or what Play starts. Every layer's sound exists. */
  selection: Selection;
  /** The user removed the last layer. `selection` stays, for Play and for a pending wake. */
  isDraftCleared: boolean;
  /** As of its last state change. Ticks publish nothing. */
  session: Session | null;
  phase: Exclude<SessionPhase, 'ended'> | 'idle';
  /** The timer for the next session, if it differs from the default. */
  nextTimer: TimerSetting | null;
  previewSoundId: string | null;
  /** Layers whose player failed twice. Play tries them again. */
  failedSoundIds: string[];
  /** Set while the user must choose between keeping and skipping a pending wake. */
  stopRequest: { clearsDraft: boolean } | null;
  /** Increases each time an expired entitlement blocks playback. */
  blockedCount: number;
}

export interface TransportActions {
  /** Starts a session with the selection, or brings a silent session's sound back. */
  play(): void;
  playSound(soundId: string): void;
  playMix(mix: NamedMix): void;
  playLastSelection(): void;
  pause(): void;
  /** Stops, or sets `stopRequest` if a wake is pending and its window has not begun. */
  requestStop(options?: { clearsDraft: boolean }): void;
  resolveStopRequest(choice: 'keepWake' | 'skipWake' | 'cancel'): void;
  /** Applies to the current session, or else to the next one. */
  saveTimer(timer: TimerSetting): void;
}

export interface DraftActions {
  /** The draft is heard live, but adding a layer does not start playback. */
  addLayer(soundId: string): 'added' | 'alreadyAdded' | 'full' | 'blocked';
  /** Removing the last layer acts as `requestStop`. */
  removeLayer(soundId: string): void;
  setLayerVolume(soundId: string, volume: number): void;
  toggleLayerMuted(soundId: string): void;
  moveLayer(fromIndex: number, toIndex: number): void;
  /** Names the draft after `mix`: call it after saving the draft, or renaming the draft's mix. */
  linkDraftToMix(mix: NamedMix): void;
}

export interface PreviewActions {
  playPreview(soundId: string): void;
  endPreview(): void;
}

export interface PlaybackState
  extends PlaybackData, TransportActions, DraftActions, PreviewActions {
  /** Ends any session or preview, and selects the stored last selection or the default sound. */
  reset(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

const NO_LAYERS: MixLayer[] = [];

export function getDraftLayers(state: PlaybackData): MixLayer[] {
  return state.isDraftCleared ? NO_LAYERS : state.selection.layers;
}

export function isSounding({ phase }: PlaybackData): boolean {
  return phase === 'playing' || phase === 'fading' || phase === 'waking';
}
