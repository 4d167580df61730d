import type { AudioMode, AudioPlayer, AudioPlayerOptions, AudioStatus } from 'expo-audio';

export interface NativePlayer extends Pick<
  AudioPlayer,
  | 'loop'
  | 'volume'
  | 'paused'
  | 'play'
  | 'pause'
  | 'release'
  | 'setActiveForLockScreen'
  | 'updateLockScreenMetadata'
> {
  addListener(
    eventName: 'playbackStatusUpdate',
    listener: (status: AudioStatus) => void,
  ): { remove(): void };
}

/** The part of expo-audio that the app uses. */
export interface NativeAudio {
  createAudioPlayer(source: number, options: AudioPlayerOptions): NativePlayer;
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
}
