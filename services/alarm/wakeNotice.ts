/** A silent local notification at the wake time. */
export interface WakeNotice {
  requestPermission(): Promise<void>;
  /** Replaces the earlier notice. Does nothing without the notification permission. */
  schedule(timeMs: number): Promise<void>;
  cancel(): Promise<void>;
  /**
   * Calls `listener` when the user taps the notice or the backstop notification.
   * Returns a function that unsubscribes.
   */
  onOpen(listener: () => void): () => void;
}
