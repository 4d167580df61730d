import type { AudioMode, AudioPlayerOptions } from 'expo-audio';

import type { NativeAudio } from '@/services/audio/nativeAudio';

import { FakeAudioPlayer, type FakeAudioSystem } from './audioPlayer.fake';

const MAX_EVENTS_PER_DELIVERY = 10_000;

/** Stands in for expo-audio and the operating system around it. Time passes only in `advance`. */
export class FakeNativeAudio implements NativeAudio, FakeAudioSystem {
  focusOwner: FakeAudioSystem['focusOwner'] = 'app';
  isPlayRefused = false;
  loadDelayMs = 0;
  remainingLoadFailures = new Map<unknown, number>();
  shouldDropTick = (): boolean => false;
  pendingEvents: (() => void)[] = [];
  deliveredEventCount = 0;
  volumeWriteCount = 0;
  audioMode: Partial<AudioMode> | null = null;
  /** Every player ever created. */
  readonly createdPlayers: FakeAudioPlayer[] = [];

  private focusOwnerBeforeCall = this.focusOwner;

  constructor(readonly platform: FakeAudioSystem['platform']) {}

  get players(): FakeAudioPlayer[] {
    return this.createdPlayers.filter((player) => !player.isReleased);
  }

  get lockScreenPlayer(): FakeAudioPlayer | undefined {
    return this.players.find((player) => player.lockScreenMetadata);
  }

  createAudioPlayer(source: number, options: AudioPlayerOptions): FakeAudioPlayer {
    const player = new FakeAudioPlayer(this, source, options);
    this.createdPlayers.push(player);
    return player;
  }

  async setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
    this.audioMode = mode;
  }

  advance(elapsedMs: number): void {
    this.players.forEach((player) => player.advance(elapsedMs));
    this.deliverEvents();
  }

  deliverEvents(): void {
    for (let eventCount = 0; this.pendingEvents.length > 0; eventCount += 1) {
      if (eventCount > MAX_EVENTS_PER_DELIVERY)
        throw new Error('Status events form an endless loop.');
      this.pendingEvents.shift()?.();
    }
  }

  /** Lock-screen buttons reach one player only. */
  pressLockScreenPause(): void {
    this.lockScreenPlayer?.setShouldPlay(false);
  }

  pressLockScreenPlay(): void {
    this.lockScreenPlayer?.play();
  }

  /** Android can send a headset button to the player that started last. */
  pressHeadsetPause(): void {
    this.players.findLast((player) => player.isPlaying)?.setShouldPlay(false);
  }

  /** The layers report first, which is the harder order. */
  removeHeadphones(): void {
    for (const player of this.players.reverse()) {
      player.setShouldPlay(false);
      if (this.platform !== 'unpatched') player.resumesAfterCall = false;
    }
  }

  beginCall(): void {
    if (this.focusOwner !== 'call') this.focusOwnerBeforeCall = this.focusOwner;
    this.loseFocus('call');
  }

  /** Without `shouldResume`, Android loses audio focus for good, and iOS reports the end. */
  endCall({ shouldResume }: { shouldResume: boolean }): void {
    if (this.focusOwner !== 'call') return;
    this.focusOwner =
      shouldResume || this.platform === 'ios' ? this.focusOwnerBeforeCall : 'otherApp';
    for (const player of this.players) {
      if (shouldResume && player.resumesAfterCall) player.play();
      player.resumesAfterCall = false;
      if (this.platform === 'ios' || this.focusOwner === 'app') player.emitStatus();
    }
  }

  playOtherApp(): void {
    this.loseFocus('otherApp');
  }

  /** The status events arrive first. Then each player that was playing resumes at its volume. */
  resetMediaServices(): void {
    const playingPlayers = this.players.filter((player) => player.isPlaying);
    this.players.forEach((player) => player.resetMediaServices());
    this.deliverEvents();
    playingPlayers
      .filter((player) => !player.isReleased)
      .forEach((player) => player.setShouldPlay(true));
  }

  private loseFocus(focusOwner: 'call' | 'otherApp'): void {
    this.focusOwner = focusOwner;
    for (const player of this.players) {
      player.resumesAfterCall =
        focusOwner === 'call' && (player.hasPlayIntent || player.resumesAfterCall);
      player.setShouldPlay(false);
      if (this.platform === 'ios') player.emitStatus();
    }
  }
}
