import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { getDistanceM } from "@/domain/geo/coordinates";
import { hasMovingSpeed, MOVING_SPEED_MPS } from "@/domain/trip/filters/motion-detector";
import { HOUR_MS } from "@/domain/units/durations";
import { clamp } from "@/utils/clamp";
import type { Fix } from "./fix";
import { STALE_FIX_MS } from "./fix-timeline";

const FIX_INTERVAL_MS = 1000;
/** Position noise lengthens the step between two consecutive fixes. */
const MAX_CONSECUTIVE_TRAVEL_MS = 3 * FIX_INTERVAL_MS;
/** The speeds at the ends of a long gap, such as a flight, do not describe it. */
const MAX_TRAVEL_MS = HOUR_MS;
/** A user who leaves a building where they entered it has turned by more. */
const MAX_TURN_DEG = 90;

/** True when `timeMs` is that of the very next fix after `previousMs`. */
export function isRegularInterval(previousMs: number, timeMs: number): boolean {
  return Math.abs(timeMs - previousMs - FIX_INTERVAL_MS) < FIX_INTERVAL_MS / 2;
}

/** True when at most a few fixes are missing between the two times. */
export function isShortInterval(previousMs: number, timeMs: number): boolean {
  return timeMs > previousMs && timeMs - previousMs < STALE_FIX_MS;
}

function estimateTravelMs(previous: Fix, fix: Fix): number {
  const speedMps = Math.max(previous.speedMps ?? 0, fix.speedMps ?? 0, MOVING_SPEED_MPS);
  return clamp(Math.round((1000 * getDistanceM(previous, fix)) / speedMps), FIX_INTERVAL_MS, MAX_TRAVEL_MS);
}

function isSameMotion(previous: Fix, fix: Fix): boolean {
  if (previous.courseDeg === null || fix.courseDeg === null) return false;
  const turnDeg = Math.abs(normalizeSignedAngleDeg(fix.courseDeg - previous.courseDeg));
  return hasMovingSpeed(previous) && hasMovingSpeed(fix) && turnDeg <= MAX_TURN_DEG;
}

/**
 * How far the clock was set forward between two fixes that are known to be in order, or a negative value for a step
 * back. A step forward differs from a real gap only when the user kept moving and yet covered no ground.
 */
export function estimateClockStepMs(previous: Fix, fix: Fix): number {
  if (isShortInterval(previous.ts, fix.ts)) return 0;

  const intervalMs = fix.ts - previous.ts;
  const travelMs = estimateTravelMs(previous, fix);
  const isConsecutive = travelMs <= MAX_CONSECUTIVE_TRAVEL_MS && isSameMotion(previous, fix);
  return intervalMs <= 0 || isConsecutive ? intervalMs - travelMs : 0;
}

/** True when `fix` can directly follow `previous`, in both time and position. */
export function canFollow(previous: Fix, fix: Fix): boolean {
  const travelMs = fix.ts - previous.ts + MAX_CONSECUTIVE_TRAVEL_MS;
  const reachM = ((fix.speedMps ?? 0) * travelMs) / 1000 + previous.hAccM + fix.hAccM;
  return isShortInterval(previous.ts, fix.ts) && getDistanceM(previous, fix) <= reachM;
}
