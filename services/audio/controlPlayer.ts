import type { AudioMetadata } from 'expo-audio';

import { SILENCE_FILE } from '@/data/supportAudio';
import { SECOND_MS } from '@/utils/time';

import type { AudioEvent, ControlTarget } from './audioOutput';
import { LoopingPlayer, type PlayerEvent } from './loopingPlayer';
import type { NativeAudio } from './nativeAudio';

/** One tick a second gives 0.5 dB steps in the steepest fade. */
const TICK_INTERVAL_MS = SECOND_MS;
const PLAY_CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

interface ControlPlayerOptions {
  nativeAudio: NativeAudio;
  target: ControlTarget;
  onEvent: (event: AudioEvent) => void;
}

function createMetadata(target: ControlTarget): AudioMetadata {
  return { title: target.title, artist: target.subtitle };
}

/**
 * Loops silence for a whole session. It holds Android's foreground service and the lock-screen
 * controls, and its status events are the only clock that runs on a locked Android phone.
 */
export class ControlPlayer {
  private readonly player: LoopingPlayer;
  private readonly onEvent: (event: AudioEvent) => void;
  private target: ControlTarget;
  private confirmationTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor({ nativeAudio, target, onEvent }: ControlPlayerOptions) {
    this.target = target;
    this.onEvent = onEvent;
    this.player = new LoopingPlayer({
      nativeAudio,
      source: SILENCE_FILE,
      playerOptions: { updateInterval: TICK_INTERVAL_MS, keepAudioSessionActive: true },
      volume: 1,
      onCreate: (player) =>
        player.setActiveForLockScreen(true, createMetadata(this.target), { isLiveStream: true }),
      onEvent: (event) => this.handleEvent(event),
    });
  }

  apply(target: ControlTarget): void {
    if (target.title !== this.target.title || target.subtitle !== this.target.subtitle) {
      this.player.nativePlayer?.updateLockScreenMetadata(createMetadata(target));
    }
    this.target = target;

    // A track can report the refusal of `play()` first.
    if (target.state === 'interrupted' && this.player.state === 'starting')
      this.player.markRefused();
    if (target.state === 'paused') this.player.pause();
    // An unconfirmed `play()` may have been refused, so it is repeated.
    if (target.state === 'playing' && this.player.state !== 'playing') this.startPlayer();
  }

  release(): void {
    clearTimeout(this.confirmationTimeout);
    this.player.release();
  }

  /** A refused `play()` throws nothing and may emit nothing. */
  private startPlayer(): void {
    this.player.play();
    clearTimeout(this.confirmationTimeout);
    this.confirmationTimeout = setTimeout(() => {
      if (this.player.state !== 'starting') return;
      this.player.markRefused();
      this.onEvent({ type: 'interrupted' });
    }, PLAY_CONFIRMATION_TIMEOUT_MS);
  }

  private handleEvent(event: PlayerEvent): void {
    this.onEvent({ type: event === 'failed' ? 'controlFailed' : event });
  }
}
