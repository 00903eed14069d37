import type { Clock } from "@/ports/clock";
import type { Device } from "@/ports/device";

const MAX_SLICE_MS = 16;

export interface Job {
  completion: Promise<void>;
  /** Resolves when the work has stopped. */
  abort: () => Promise<void>;
}

/** Runs an import or a download. The screen stays on meanwhile, because a locked phone suspends the app. */
export function startJob(device: Device, work: (signal: AbortSignal) => Promise<void>): Job {
  const controller = new AbortController();
  const completion = work(controller.signal).finally(device.keepScreenAwake());
  return {
    completion,
    abort() {
      controller.abort();
      return completion;
    },
  };
}

export function checkSignal(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("signal was aborted");
}

/** Returns a function for long computations to call often. It yields to the event loop about once per frame. */
export function createYielder(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs < MAX_SLICE_MS) return;
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicMs();
  };
}
