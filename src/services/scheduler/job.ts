import type { Device } from "@/ports/device";

export interface Job<Result = void> {
  completion: Promise<Result>;
  /** Resolves when the work has stopped. Never rejects. */
  abort: () => Promise<void>;
}

/** Runs an import, export or download. The screen stays on meanwhile, because a locked phone suspends the app. */
export function startJob<Result>(device: Device, work: (signal: AbortSignal) => Promise<Result>): Job<Result> {
  const controller = new AbortController();
  const releaseScreen = device.keepScreenAwake();
  const completion = work(controller.signal).finally(releaseScreen);

  return {
    completion,
    async abort() {
      controller.abort();
      await completion.catch(() => undefined);
    },
  };
}
