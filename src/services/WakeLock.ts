/** Keeps the screen on. Not reference counted. */
export interface WakeLock {
  acquireLock(): void;
  releaseLock(): void;
}
