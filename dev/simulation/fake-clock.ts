import "setimmediate";
import type { Clock } from "@/ports/clock";
import { createEventEmitter } from "@/utils/event-emitter";

/** Captured at load, so that it keeps working in tests that freeze the global timers. */
const scheduleMacrotask = setImmediate;

interface FakeClock extends Clock {
  /** Moves both clocks without a tick. */
  advanceTime: (durationMs: number) => void;
  emitTick: () => void;
  /** Moves Unix time alone, as a clock correction does. */
  shiftWallClock: (offsetMs: number) => void;
}

export function createFakeClock(startTimeMs: number): FakeClock {
  const ticks = createEventEmitter();
  let originMs = startTimeMs;
  let monotonicMs = 0;
  return {
    getTimeMs: () => originMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    subscribeToTicks: ticks.subscribe,
    yieldToEventLoop: () => new Promise((resolve) => scheduleMacrotask(resolve)),
    emitTick: ticks.emit,
    advanceTime(durationMs) {
      monotonicMs += durationMs;
    },
    shiftWallClock(offsetMs) {
      originMs += offsetMs;
    },
  };
}
