import { getDistanceM } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { KMH_PER_MPS } from "@/domain/units/units";
import { MIN_STEP_M } from "./filters/minimum-step";
import type { AutoPausedPhase, Segment } from "./trip-state";

const AUTO_PAUSE_DELAY_MS = 10_000;
/** A speed that stays above the threshold this long resumes the trip, however inaccurate the positions are. */
const MAX_RESUME_DELAY_MS = 30_000;

/** False when auto-pause is off or the speed is unknown. */
export function isBelowAutoPauseSpeed({ speedMps }: Fix, autoPauseKmh: number | null): boolean {
  return autoPauseKmh !== null && speedMps !== null && speedMps < autoPauseKmh / KMH_PER_MPS;
}

/** Infinite while the speed is not below the threshold. */
export function getAutoPauseTimeMs(slowSinceMs: number | null): number {
  return slowSinceMs === null ? Infinity : slowSinceMs + AUTO_PAUSE_DELAY_MS;
}

/**
 * The time at which the user set off again, or null while that is uncertain.
 * `recentFixes` holds the last fix below the threshold and every fix since.
 */
export function findDepartureTimeMs(recentFixes: readonly AcceptedFix[]): number | null {
  const [origin, firstMoving] = recentFixes;
  const newest = recentFixes[recentFixes.length - 1];
  if (!origin || !firstMoving || !newest) return null;

  const hasLeftOrigin = getDistanceM(origin.fix, newest.fix) >= Math.max(MIN_STEP_M, newest.fix.hAccM);
  if (!hasLeftOrigin && newest.sample.timeMs - firstMoving.sample.timeMs < MAX_RESUME_DELAY_MS) return null;

  // iOS sends no fixes during a rest, so `origin` can be much older than the departure.
  const { speedMps } = firstMoving.fix;
  const travelMs = speedMps ? Math.round((1000 * getDistanceM(origin.fix, firstMoving.fix)) / speedMps) : 0;
  return Math.max(origin.sample.timeMs, firstMoving.sample.timeMs - travelMs);
}

/** True when the pause became due before `accepted`, and the user had not set off again by then. */
export function isAutoPauseOverdue(
  { slowSinceMs, lastFix }: Segment,
  accepted: AcceptedFix,
  autoPauseKmh: number | null,
): boolean {
  if (slowSinceMs === null) return false;
  const isMoving = lastFix && !accepted.relocatedFrom && !isBelowAutoPauseSpeed(accepted.fix, autoPauseKmh);
  const departureTimeMs = isMoving ? findDepartureTimeMs([lastFix, accepted]) : null;
  return (departureTimeMs ?? accepted.sample.timeMs) > getAutoPauseTimeMs(slowSinceMs);
}

/** True when the pause excludes neither time nor distance, so that a new segment would only repeat the last point. */
export function isEmptyPause({ sinceMs, lastPointMs, recentFixes }: AutoPausedPhase, departureTimeMs: number): boolean {
  return departureTimeMs <= sinceMs && recentFixes[0]?.sample.timeMs === lastPointMs;
}

/** The user was at `origin` until the departure. With its own time, an exported segment would include the whole rest. */
export function moveToDeparture(origin: AcceptedFix, departureTimeMs: number): AcceptedFix {
  const { fix, sample } = origin;
  const ts = fix.ts + departureTimeMs - sample.timeMs;
  return { ...origin, fix: { ...fix, ts }, sample: { ...sample, timeMs: departureTimeMs } };
}
