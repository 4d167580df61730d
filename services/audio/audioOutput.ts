export interface AudioTrack {
  id: string;
  /** A bundled asset, as `require` returns it. */
  source: number;
  /** Linear, from 0 to 1. */
  volume: number;
}

/** The silent player that owns the lock screen, keeps the process alive and supplies ticks. */
export interface ControlTarget {
  /** `interrupted` leaves the player alone, so that the system can resume it. */
  state: 'playing' | 'paused' | 'interrupted';
  title: string;
  subtitle: string;
}

/** Everything that must play. A track that is not listed is released. */
export interface AudioTarget {
  control: ControlTarget | null;
  tracks: AudioTrack[];
}

/**
 * - `ramp`: volume changes take half a second, in the foreground.
 * - `follow`: they apply at once, but ramps in progress continue.
 * - `cut`: they apply at once, and ramps in progress finish.
 */
export type AudioTransition = 'ramp' | 'follow' | 'cut';

export type AudioEvent =
  | { type: 'ticked' }
  /** A lock-screen or headset pause, or lost headphones. */
  | { type: 'paused' }
  /** A call or another app holds audio focus. */
  | { type: 'interrupted' }
  | { type: 'resumed' }
  | { type: 'trackFailed'; trackId: string }
  | { type: 'controlFailed' };

export interface AudioOutput {
  /** Sets the audio mode. Call it once, before `apply`. */
  initialize(): Promise<void>;
  /** Makes the players match `target`. It emits no event synchronously. */
  apply(target: AudioTarget, transition: AudioTransition): void;
  subscribe(listener: (event: AudioEvent) => void): void;
}
