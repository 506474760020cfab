/** Synchronous string storage. Each write is atomic for its own key only. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be stored; the previous value is retained. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}
