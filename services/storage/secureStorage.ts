/** Encrypted key-value storage. Keys may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  /** Resolves to null for a missing key, and rejects when the storage is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
