import { useClockValue } from "./use-clock-value";

/** Whole seconds until `deadlineMs` on the monotonic clock. */
export function useCountdown(deadlineMs: number): number {
  return useClockValue((clock) => Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicMs()) / 1000)));
}
