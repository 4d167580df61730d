import type { AppStateSource } from '@/services/appState/appState';

import type {
  AudioEvent,
  AudioOutput,
  AudioTarget,
  AudioTrack,
  AudioTransition,
  ControlTarget,
} from './audioOutput';
import { ControlPlayer } from './controlPlayer';
import type { PlayerEvent } from './loopingPlayer';
import type { NativeAudio } from './nativeAudio';
import { RAMP_STEP_MS, TrackPlayer } from './trackPlayer';

interface ExpoAudioOutputOptions {
  nativeAudio: NativeAudio;
  appState: AppStateSource;
}

export function createExpoAudioOutput(options: ExpoAudioOutputOptions): AudioOutput {
  const { nativeAudio, appState } = options;
  const listeners: ((event: AudioEvent) => void)[] = [];
  const trackPlayers = new Map<string, TrackPlayer>();
  let controlPlayer: ControlPlayer | null = null;
  let target: AudioTarget = { control: null, tracks: [] };
  let rampInterval: ReturnType<typeof setInterval> | undefined;

  function emitEvent(event: AudioEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function releaseControlPlayer(): void {
    controlPlayer?.release();
    controlPlayer = null;
  }

  function releaseTrackPlayer(trackId: string): void {
    trackPlayers.get(trackId)?.release();
    trackPlayers.delete(trackId);
  }

  function handleControlEvent(event: AudioEvent): void {
    if (event.type === 'controlFailed') releaseControlPlayer();
    emitEvent(event);
  }

  /** A headset button can reach one track alone, so a track's pause applies to the session. */
  function handleTrackEvent(trackId: string, event: PlayerEvent): void {
    if (event === 'ticked' || event === 'resumed') return;
    releaseTrackPlayer(trackId);
    emitEvent(event === 'failed' ? { type: 'trackFailed', trackId } : { type: event });
    reconcilePlayers();
  }

  function applyControl(control: ControlTarget): void {
    if (!controlPlayer && control.state === 'playing') {
      controlPlayer = new ControlPlayer({
        nativeAudio,
        target: control,
        onEvent: handleControlEvent,
      });
    }
    controlPlayer?.apply(control);
  }

  function createTrackPlayer(track: AudioTrack, volume: number): TrackPlayer {
    const onEvent = (event: PlayerEvent): void => handleTrackEvent(track.id, event);
    return new TrackPlayer({ nativeAudio, source: track.source, volume, onEvent });
  }

  function findTrack(trackId: string): AudioTrack | undefined {
    return target.tracks.find((track) => track.id === trackId);
  }

  /**
   * Releases unlisted players whose ramps are done, and runs the ramp interval only while needed.
   * The control player goes last: releasing it ends Android's foreground service.
   */
  function reconcilePlayers(): void {
    for (const [trackId, player] of trackPlayers) {
      if (!findTrack(trackId) && !player.isRamping) releaseTrackPlayer(trackId);
    }
    const isRamping = [...trackPlayers.values()].some((player) => player.isRamping);
    if (!isRamping && !target.control) releaseControlPlayer();

    if (isRamping) {
      rampInterval ??= setInterval(stepRamps, RAMP_STEP_MS);
    } else {
      clearInterval(rampInterval);
      rampInterval = undefined;
    }
  }

  function stepRamps(): void {
    trackPlayers.forEach((player) => player.stepRamp());
    reconcilePlayers();
  }

  function applyTarget(nextTarget: AudioTarget, transition: AudioTransition): void {
    target = nextTarget;
    if (target.control) applyControl(target.control);

    const isRamped = transition === 'ramp' && appState.isForeground();
    for (const track of target.tracks) {
      if (trackPlayers.has(track.id)) continue;
      trackPlayers.set(track.id, createTrackPlayer(track, isRamped ? 0 : track.volume));
    }
    for (const [trackId, player] of trackPlayers) {
      const volume = findTrack(trackId)?.volume ?? 0;
      if (isRamped) player.startRamp(volume);
      else player.setVolume(volume);
      if (transition === 'cut') player.finishRamp();
    }
    reconcilePlayers();
  }

  // Android stops JS timers in the background, which would leave a ramp half finished.
  appState.subscribe((isForeground) => {
    if (isForeground) return;
    trackPlayers.forEach((player) => player.finishRamp());
    reconcilePlayers();
  });

  return {
    initialize: () =>
      nativeAudio.setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // Plain `doNotMix` would let a paused podcast resume when the timer ends.
        interruptionMode: 'doNotMixPersistent',
      }),
    apply: applyTarget,
    subscribe: (listener) => void listeners.push(listener),
  };
}
