import { computeRampVolume } from '@/domain/gain';
import { MINUTE_MS } from '@/utils/time';

import type { AudioTrack } from './audioOutput';
import { LoopingPlayer, type PlayerEvent } from './loopingPlayer';
import type { NativeAudio } from './nativeAudio';

export const RAMP_STEP_MS = 25;
const RAMP_STEP_COUNT = 20;

interface TrackPlayerOptions {
  nativeAudio: NativeAudio;
  source: AudioTrack['source'];
  volume: number;
  onEvent: (event: PlayerEvent) => void;
}

/** The player of one audible track, with its volume ramp. */
export class TrackPlayer {
  private readonly player: LoopingPlayer;
  private startVolume: number;
  private endVolume: number;
  private rampStep = RAMP_STEP_COUNT;

  constructor(options: TrackPlayerOptions) {
    this.startVolume = options.volume;
    this.endVolume = options.volume;
    // Ticks come from the control player, so a track's own periodic events are only overhead.
    this.player = new LoopingPlayer({ ...options, playerOptions: { updateInterval: MINUTE_MS } });
    this.player.play();
  }

  get isRamping(): boolean {
    return this.rampStep < RAMP_STEP_COUNT;
  }

  startRamp(endVolume: number): void {
    if (endVolume === this.endVolume) return;
    this.startVolume = this.computeVolume();
    this.endVolume = endVolume;
    this.rampStep = 0;
  }

  /** Applies `volume` at once, or makes it the end of the ramp in progress. */
  setVolume(volume: number): void {
    this.endVolume = volume;
    if (!this.isRamping) this.player.setVolume(volume);
  }

  stepRamp(): void {
    // A fade-in waits for a slow load, which would otherwise start at full volume.
    const isWaitingForLoad = !this.player.isLoaded && this.endVolume > this.startVolume;
    if (!this.isRamping || isWaitingForLoad) return;
    this.rampStep += 1;
    this.player.setVolume(this.computeVolume());
  }

  finishRamp(): void {
    this.rampStep = RAMP_STEP_COUNT;
    this.player.setVolume(this.endVolume);
  }

  release(): void {
    this.player.release();
  }

  private computeVolume(): number {
    return computeRampVolume(this.startVolume, this.endVolume, this.rampStep / RAMP_STEP_COUNT);
  }
}
