import type { Clock } from "@/ports/clock";
import { systemModule } from "./system-module";

const TIMER_INTERVAL_MS = 250;

export function createClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    // performance.now() stands still while the device sleeps.
    getMonotonicMs: () => systemModule.getElapsedRealtimeMs(),
    yieldToEventLoop: () => systemModule.roundTripAsync(),
    subscribeToTicks(listener) {
      const intervalId = setInterval(listener, TIMER_INTERVAL_MS);
      // Android freezes JS timers in the background, but still delivers native events.
      const subscription = systemModule.addListener("onTick", listener);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    },
  };
}
