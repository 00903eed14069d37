import type { Clock } from "@/ports/clock";
import { subscribeToAbort } from "@/utils/abort";
import { logError } from "@/utils/log-error";

export class TimeoutError extends Error {}

type CancelTask = () => void;

/** Holds at most one task. */
interface Timer {
  restart: (delayMs: number, run: () => void) => void;
  cancel: () => void;
}

/** Replaces `setTimeout`, which does not fire while an Android app is in the background. */
export interface Scheduler {
  scheduleTask: (delayMs: number, run: () => void) => CancelTask;
  createTimer: () => Timer;
  /** Clock ticks call this. So should every native event handler, because ticks can be late during deep sleep. */
  runDueTasks: () => void;
  /**
   * Rejects with `TimeoutError` when `work` has not settled within `timeoutMs`. The signal that `work` receives aborts
   * then, or as soon as `parentSignal` does. Rejects without calling `work` when `parentSignal` has already aborted.
   */
  runWithTimeout: <Result>(
    timeoutMs: number,
    work: (signal: AbortSignal) => Promise<Result>,
    parentSignal?: AbortSignal,
  ) => Promise<Result>;
}

export function createScheduler(clock: Clock): Scheduler {
  const tasks = new Set<{ deadlineMs: number; run: () => void }>();

  function scheduleTask(delayMs: number, run: () => void): CancelTask {
    const task = { deadlineMs: clock.getMonotonicMs() + delayMs, run };
    tasks.add(task);
    return () => void tasks.delete(task);
  }

  function createTimer(): Timer {
    let cancelTask: CancelTask = () => {};
    return {
      restart(delayMs, run) {
        cancelTask();
        cancelTask = scheduleTask(delayMs, run);
      },
      cancel: () => cancelTask(),
    };
  }

  function runDueTasks(): void {
    const nowMs = clock.getMonotonicMs();
    const dueTasks = [...tasks].filter((task) => task.deadlineMs <= nowMs).sort((a, b) => a.deadlineMs - b.deadlineMs);
    for (const task of dueTasks) {
      // An earlier task may have cancelled this one.
      if (!tasks.delete(task)) continue;
      try {
        task.run();
      } catch (error) {
        // The caller may be recording a fix, which another feature's failure must not interrupt.
        logError(error);
      }
    }
  }

  async function runWithTimeout<Result>(
    timeoutMs: number,
    work: (signal: AbortSignal) => Promise<Result>,
    parentSignal?: AbortSignal,
  ): Promise<Result> {
    parentSignal?.throwIfAborted();
    const controller = new AbortController();
    const unsubscribe = subscribeToAbort(parentSignal, () => controller.abort());

    return new Promise<Result>((resolve, reject) => {
      const cancelTimeout = scheduleTask(timeoutMs, () => {
        reject(new TimeoutError(`work did not settle within timeoutMs ${timeoutMs}`));
        controller.abort();
      });
      work(controller.signal).finally(cancelTimeout).then(resolve, reject);
    }).finally(unsubscribe);
  }

  clock.subscribeToTicks(runDueTasks);
  return { scheduleTask, createTimer, runDueTasks, runWithTimeout };
}
