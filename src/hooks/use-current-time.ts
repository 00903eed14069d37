import { useClockValue } from "./use-clock-value";

/** Unix milliseconds, rounded down to `resolutionMs`. */
export function useCurrentTime(resolutionMs: number): number {
  return useClockValue((clock) => Math.floor(clock.getTimeMs() / resolutionMs) * resolutionMs);
}
