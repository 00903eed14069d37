import type { ClockReading } from "@/domain/location/fix-timeline";
import type { Clock } from "@/ports/clock";

/** In whole milliseconds, because durations are stored as integers. */
export function readClock(clock: Clock): ClockReading {
  return { timeMs: Math.round(clock.getTimeMs()), monotonicMs: Math.round(clock.getMonotonicMs()) };
}
