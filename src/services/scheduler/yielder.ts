import type { Clock } from "@/ports/clock";

const MAX_SLICE_MS = 16;
/** An await and a native clock reading for every item would take a large share of the time. */
const ITEMS_PER_CHECK = 20;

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

/** Calls `handleItem`, which must take well under a millisecond, for each item in order, and yields between slices. */
export async function forEachInSlices<Item>(
  clock: Clock,
  items: readonly Item[],
  handleItem: (item: Item) => void,
): Promise<void> {
  const yieldIfDue = createYielder(clock);
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_CHECK) {
    items.slice(offset, offset + ITEMS_PER_CHECK).forEach((item) => handleItem(item));
    await yieldIfDue();
  }
}
