/** React Native runs timers once a frame, so a shorter slice would idle for the rest of it. */
const SLICE_DURATION_MS = 12;

/**
 * Returns a `yieldControl` for `readOverlayText`. It lets touches and renders
 * run between slices, and rejects after timeoutMs or once `signal` aborts.
 */
export function createTimeSlicer(timeoutMs: number, signal: AbortSignal) {
  const startedAt = Date.now();
  let resumedAt = startedAt;
  return async function yieldControl(): Promise<void> {
    if (Date.now() - resumedAt < SLICE_DURATION_MS) {
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    resumedAt = Date.now();
    if (signal.aborted || resumedAt - startedAt > timeoutMs) {
      throw new Error(
        `Aborted after ${resumedAt - startedAt} ms, with timeoutMs ${timeoutMs}`,
      );
    }
  };
}
