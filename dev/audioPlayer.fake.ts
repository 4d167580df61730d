import type { AudioMetadata, AudioPlayerOptions, AudioStatus } from 'expo-audio';

import type { NativePlayer } from '@/services/audio/nativeAudio';
import { SECOND_MS } from '@/utils/time';

/** The state that all players of a device share. */
export interface FakeAudioSystem {
  /** `unpatched` lacks the status fields that patches/ adds. */
  platform: 'android' | 'ios' | 'unpatched';
  focusOwner: 'app' | 'call' | 'otherApp';
  /** `play()` has no effect and emits nothing. */
  isPlayRefused: boolean;
  loadDelayMs: number;
  /** How many more loads of each source fail. */
  remainingLoadFailures: Map<unknown, number>;
  shouldDropTick: () => boolean;
  /** Status events reach JS asynchronously, so they wait here. */
  pendingEvents: (() => void)[];
  deliveredEventCount: number;
  volumeWriteCount: number;
}

/** One native expo-audio player. docs/platform-behavior.md lists the behaviors that it reproduces. */
export class FakeAudioPlayer implements NativePlayer {
  loop = false;
  isReleased = false;
  lockScreenMetadata: AudioMetadata | null = null;
  /** The system starts this player when a call ends. */
  resumesAfterCall = false;
  readonly listeners = new Set<(status: AudioStatus) => void>();

  private currentVolume = 1;
  private shouldPlay = false;
  private loadState: 'loading' | 'loaded' | 'failed' = 'loading';
  private remainingLoadMs: number;
  private positionMs = 0;
  private msSinceTick = 0;

  constructor(
    private readonly system: FakeAudioSystem,
    readonly source: unknown,
    readonly options: AudioPlayerOptions,
  ) {
    this.remainingLoadMs = system.loadDelayMs;
    this.emitStatus();
  }

  get isPlaying(): boolean {
    return this.shouldPlay && this.loadState === 'loaded';
  }

  get isLoading(): boolean {
    return this.loadState === 'loading';
  }

  get paused(): boolean {
    this.assertNotReleased();
    return this.system.platform === 'ios' ? !this.shouldPlay : !this.isPlaying;
  }

  get volume(): number {
    return this.currentVolume;
  }

  set volume(volume: number) {
    this.assertNotReleased();
    this.system.volumeWriteCount += 1;
    this.currentVolume = volume;
  }

  play(): void {
    this.assertNotReleased();
    if (this.system.isPlayRefused) return;
    if (this.system.focusOwner === 'call') {
      // Android grants audio focus when the call ends. iOS ignores the request.
      this.resumesAfterCall ||= this.system.platform !== 'ios';
      return;
    }
    this.system.focusOwner = 'app';
    this.setShouldPlay(true);
  }

  pause(): void {
    this.assertNotReleased();
    if (this.system.platform !== 'ios') this.resumesAfterCall = false;
    this.setShouldPlay(false);
  }

  /** Leaves the sound on, so that a missing `pause()` shows as sound after Stop. */
  release(): void {
    this.assertNotReleased();
    this.isReleased = true;
    this.resumesAfterCall = false;
    this.lockScreenMetadata = null;
  }

  setActiveForLockScreen(isActive: boolean, metadata: AudioMetadata = {}): void {
    this.lockScreenMetadata = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    this.lockScreenMetadata &&= metadata;
  }

  addListener(_eventName: string, listener: (status: AudioStatus) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  // The methods below are the operating system's side.

  get hasPlayIntent(): boolean {
    return this.shouldPlay;
  }

  setShouldPlay(shouldPlay: boolean): void {
    const wasPlaying = this.isPlaying;
    this.shouldPlay = shouldPlay;
    if (this.isPlaying !== wasPlaying) this.emitStatus();
  }

  /** Emits at most one tick, and none while paused. */
  advance(elapsedMs: number): void {
    if (this.isLoading) return this.advanceLoad(elapsedMs);
    if (!this.isPlaying) return;
    this.positionMs += elapsedMs;
    this.msSinceTick += elapsedMs;
    if (this.msSinceTick < (this.options.updateInterval ?? 500)) return;
    this.msSinceTick = 0;
    if (!this.system.shouldDropTick()) this.emitStatus();
  }

  /** iOS replaces the player with a paused one at position 0 and volume 1, and reports twice. */
  resetMediaServices(): void {
    this.currentVolume = 1;
    this.shouldPlay = false;
    this.positionMs = 0;
    this.emitStatus({ mediaServicesDidReset: this.system.platform !== 'unpatched' });
    this.emitStatus({ mediaServicesDidReset: true });
  }

  emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const { focusOwner, platform } = this.system;
    const status = {
      currentTime: this.positionMs / SECOND_MS,
      playing: this.isPlaying,
      timeControlStatus: this.isPlaying ? 'playing' : 'paused',
      isLoaded: this.loadState === 'loaded',
      isInterrupted: platform === 'unpatched' ? undefined : focusOwner !== 'app',
      error: null,
      ...overrides,
    } as AudioStatus;
    this.system.pendingEvents.push(() => {
      this.system.deliveredEventCount += this.listeners.size;
      this.listeners.forEach((listener) => listener(status));
    });
  }

  fail(): void {
    this.loadState = 'failed';
    this.emitStatus({ error: 'Source error' });
  }

  private advanceLoad(elapsedMs: number): void {
    this.remainingLoadMs -= elapsedMs;
    if (this.remainingLoadMs > 0) return;

    const failureCount = this.system.remainingLoadFailures.get(this.source) ?? 0;
    if (failureCount > 0) {
      this.system.remainingLoadFailures.set(this.source, failureCount - 1);
      return this.fail();
    }
    this.loadState = 'loaded';
    this.emitStatus();
  }

  private assertNotReleased(): void {
    if (this.isReleased)
      throw new Error(`The player of source=${this.source} was already released.`);
  }
}
