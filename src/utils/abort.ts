/** True for what `signal.throwIfAborted()` throws. */
export function isAbortError(error: unknown): boolean {
  return typeof error === "object" && error !== null && "name" in error && error.name === "AbortError";
}

/** `listener` is not called when `signal` has already aborted. The returned function unsubscribes. */
export function subscribeToAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  signal?.addEventListener("abort", listener);
  return () => signal?.removeEventListener("abort", listener);
}
