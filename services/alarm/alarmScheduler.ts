/** The identifier of every backstop, so that at most one exists. AlarmKit requires a UUID. */
export const BACKSTOP_ALARM_ID = '6f1d3c52-8a47-4e0b-9b35-d27c41e8a960';

/** A system alarm that rings even when the app is not running. */
export interface AlarmScheduler {
  isSupported(): boolean;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /**
   * Replaces any earlier backstop and returns its id.
   * Rejects when the system would not ring at `timeMs` (epoch milliseconds).
   */
  schedule(timeMs: number): Promise<string>;
  /** Also silences a ringing alarm. An unknown `id` is not an error. */
  cancel(id: string): Promise<void>;
}
