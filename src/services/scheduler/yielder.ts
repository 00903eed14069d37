import type { Clock } from "@/ports/clock";

const MAX_SLICE_MS = 16;

/** Returns a function for long computations to call often. It yields to the event loop about once per frame. */
export function createYielder(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs < MAX_SLICE_MS) return;
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicMs();
  };
}
