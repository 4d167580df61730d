import type { AudioPlayerOptions, AudioStatus } from 'expo-audio';

import type { NativeAudio, NativePlayer } from './nativeAudio';

/** After playing this far, a replacement has recovered, and may itself be replaced once. */
const RECOVERY_POSITION_SEC = 5;

export type PlayerEvent = 'ticked' | 'paused' | 'interrupted' | 'resumed' | 'failed';

interface LoopingPlayerOptions {
  nativeAudio: NativeAudio;
  source: number;
  playerOptions: AudioPlayerOptions;
  volume: number;
  /** Runs for each native player, including a replacement, before it plays. */
  onCreate?: (player: NativePlayer) => void;
  onEvent: (event: PlayerEvent) => void;
}

/** A looping native player that reports unrequested changes, and replaces itself once on failure. */
export class LoopingPlayer {
  /** `starting` lasts from `play()` until a status event confirms it. */
  state: 'starting' | 'playing' | 'paused' | 'interrupted' | 'released' = 'paused';
  nativePlayer: NativePlayer | null = null;
  isLoaded = false;

  private readonly options: LoopingPlayerOptions;
  private subscription: { remove(): void } | null = null;
  private volume: number;
  private hasFailedBefore = false;

  constructor(options: LoopingPlayerOptions) {
    this.options = options;
    this.volume = options.volume;
    this.createNativePlayer();
  }

  private get isRunning(): boolean {
    return this.state === 'starting' || this.state === 'playing';
  }

  setVolume(volume: number): void {
    if (volume === this.volume) return;
    this.volume = volume;
    if (this.nativePlayer) this.nativePlayer.volume = volume;
  }

  play(): void {
    this.state = 'starting';
    this.nativePlayer?.play();
  }

  /** Leaves a player that the system paused alone: on Android, `pause()` cancels its resume. */
  pause(): void {
    if (!this.isRunning) return;
    this.state = 'paused';
    this.nativePlayer?.pause();
  }

  /** Records that `play()` had no effect, so that a later start counts as a resume. */
  markRefused(): void {
    this.state = 'interrupted';
  }

  release(): void {
    this.state = 'released';
    this.releaseNativePlayer();
  }

  private createNativePlayer(): void {
    const { nativeAudio, source, playerOptions, onCreate } = this.options;
    try {
      // AirPlay's external playback breaks looping.
      const player = nativeAudio.createAudioPlayer(source, {
        ...playerOptions,
        allowsExternalPlayback: false,
      });
      this.nativePlayer = player;
      player.volume = this.volume;
      player.loop = true;
      this.subscription = player.addListener('playbackStatusUpdate', (status) =>
        this.handleStatus(player, status),
      );
      onCreate?.(player);
    } catch {
      // Handled like a load error, which also arrives after the caller has returned.
      void Promise.resolve().then(() => this.handleFailure());
    }
  }

  private releaseNativePlayer(): void {
    const player = this.nativePlayer;
    this.nativePlayer = null;
    this.isLoaded = false;
    this.subscription?.remove();
    this.subscription = null;
    if (!player) return;
    player.volume = 0;
    player.pause();
    player.release();
  }

  private replaceNativePlayer(): void {
    this.releaseNativePlayer();
    this.createNativePlayer();
    if (this.isRunning) this.play();
  }

  private handleFailure(): void {
    if (this.state === 'released') return;
    if (this.hasFailedBefore) {
      this.options.onEvent('failed');
      return;
    }
    this.hasFailedBefore = true;
    this.replaceNativePlayer();
  }

  private handleStatus(player: NativePlayer, status: AudioStatus): void {
    if (status.error) return this.handleFailure();
    // The reset player may resume by itself even if it was paused, so it is not kept.
    if (status.mediaServicesDidReset) return this.replaceNativePlayer();
    // An iOS media services reset sets the volume to 1, and only the patch marks its first event.
    if (this.volume < 1) player.volume = this.volume;

    this.isLoaded ||= status.isLoaded;
    if (status.currentTime >= RECOVERY_POSITION_SEC) this.hasFailedBefore = false;
    if (status.playing) this.handlePlayingStatus(player);
    else if (this.isPausedStatus(player, status)) this.handlePausedStatus(status);
  }

  private handlePlayingStatus(player: NativePlayer): void {
    const wasPaused = !this.isRunning;
    // The event was emitted before `pause()`.
    if (wasPaused && player.paused) return;

    this.state = 'playing';
    this.options.onEvent(wasPaused ? 'resumed' : 'ticked');
  }

  /** `playing` is also false at a loop boundary, while loading, and in events that are out of date. */
  private isPausedStatus(player: NativePlayer, status: AudioStatus): boolean {
    return status.timeControlStatus === 'paused' && status.isLoaded && player.paused;
  }

  private handlePausedStatus(status: AudioStatus): void {
    // `isInterrupted` comes from patches/expo-audio. Without it, assume that audio focus is lost.
    const isInterrupted = status.isInterrupted ?? this.state !== 'paused';
    const nextState = isInterrupted ? 'interrupted' : 'paused';
    if (nextState === this.state) return;
    this.state = nextState;
    this.options.onEvent(nextState);
  }
}
