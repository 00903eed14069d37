import type { Clock } from "@/ports/clock";

const MAX_SLICE_MS = 16;

/**
 * Returns a function for long computations to call often. It yields to the event loop about once per frame, and rejects
 * with an `AbortError` once `signal` has aborted.
 */
export function createYielder(clock: Clock, signal?: AbortSignal): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs >= MAX_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicMs();
    }
    signal?.throwIfAborted();
  };
}
