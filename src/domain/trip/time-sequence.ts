import { DAY_MS } from "@/domain/units/durations";

/** A longer interval between two consecutive points means that one of their dates is wrong. */
export const MAX_POINT_INTERVAL_MS = 366 * DAY_MS;

export type OptionalTime = number | null | undefined;

/**
 * True for a single time that lies over `toleranceMs` outside those of its neighbours. A clock correction is not out of
 * sequence, because it moves `nextMs` too.
 */
export function isOutOfSequence(
  previousMs: OptionalTime,
  timeMs: OptionalTime,
  nextMs: OptionalTime,
  toleranceMs = 0,
): boolean {
  if (typeof previousMs !== "number" || typeof timeMs !== "number" || typeof nextMs !== "number") return false;
  return previousMs <= nextMs && (timeMs < previousMs - toleranceMs || timeMs > nextMs + toleranceMs);
}
