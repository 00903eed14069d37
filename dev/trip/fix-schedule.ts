import type { Fix } from "@/domain/location/fix";
import { DAY_MS } from "@/domain/units/durations";

/** Longer than any gap in one recording. */
const MAX_INTERVAL_MS = 7 * DAY_MS;
/** A longer step back in time is a clock correction, not a late row. */
const MAX_REORDERING_MS = 60_000;
const DEFAULT_INTERVAL_MS = 1000;

interface ScheduledFix {
  fix: Fix;
  /** When the fix arrives, counted from the first row. */
  offsetMs: number;
  /** How far the device's clock is corrected just before that. */
  clockShiftMs: number;
}

/** Rows arrive as far apart as their times are. A row whose time is corrupt or out of order takes no time to arrive. */
export function scheduleFixes(fixes: readonly Fix[], startTimeMs: number): ScheduledFix[] {
  let clockMs = startTimeMs;
  let offsetMs = 0;
  return fixes.map((fix, index) => {
    const intervalMs = fix.ts - clockMs;
    const isClockJump = intervalMs < -MAX_REORDERING_MS || intervalMs > MAX_INTERVAL_MS;
    // A jump in the last row has no later row to confirm it.
    const nextTs = fixes[index + 1]?.ts ?? (isClockJump ? clockMs : fix.ts);
    const nearestNeighbourMs = Math.min(Math.abs(intervalMs), Math.abs(nextTs - fix.ts));
    const isOutlier = Number.isNaN(intervalMs) || Math.abs(nextTs - clockMs) < nearestNeighbourMs;
    const isLate = intervalMs < 0 && !isClockJump;
    if (isOutlier || isLate) return { fix, offsetMs, clockShiftMs: 0 };

    const elapsedMs = isClockJump ? DEFAULT_INTERVAL_MS : intervalMs;
    clockMs = fix.ts;
    offsetMs += elapsedMs;
    return { fix, offsetMs, clockShiftMs: intervalMs - elapsedMs };
  });
}

export function getStartTimeMs(fixes: readonly Fix[]): number {
  const firstFix = fixes.find((fix) => Number.isFinite(fix.ts));
  if (!firstFix) throw new Error(`fix log must have a row with a valid ts, received ${fixes.length} rows without one`);
  return firstFix.ts;
}
