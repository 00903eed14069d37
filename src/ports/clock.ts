import type { Unsubscribe } from "./subscription";

export interface Clock {
  /** Unix time. It jumps when the user or the network corrects the device's clock. */
  getTimeMs: () => number;
  /** Time since an arbitrary origin. It never jumps, and it advances while the device sleeps. */
  getMonotonicMs: () => number;
  /** Ticks arrive at least once per second, also while JS timers are frozen. */
  subscribeToTicks: (listener: () => void) => Unsubscribe;
  /** Resolves after pending touches, native events and renders have had their turn on the JS thread. */
  yieldToEventLoop: () => Promise<void>;
}
