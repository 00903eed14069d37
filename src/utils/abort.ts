export class AbortError extends Error {}

/** React Native's AbortSignal may lack `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError("signal was aborted");
}

/** `listener` is not called when `signal` has already aborted. The returned function unsubscribes. */
export function subscribeToAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  signal?.addEventListener("abort", listener);
  return () => signal?.removeEventListener("abort", listener);
}
