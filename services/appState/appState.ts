export interface AppStateSource {
  isForeground(): boolean;
  /** Calls `listener` when `isForeground()` changes. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
