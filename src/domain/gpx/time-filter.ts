import { isOutOfSequence, type OptionalTime } from "@/domain/trip/time-sequence";
import { DAY_MS } from "@/domain/units/durations";
import type { GpxPoint } from "./gpx-content";

/** Loggers that merge several location sources write times slightly out of order. */
const ORDER_TOLERANCE_MS = 60_000;
const MAX_EDGE_GAP_MS = 30 * DAY_MS;

/** A track's first or last time has one neighbour, so it is judged against the nearest two. */
function isEdgeOutlier(edgeMs: OptionalTime, nearestMs: OptionalTime, secondNearestMs: OptionalTime): boolean {
  if (!edgeMs || !nearestMs || !secondNearestMs) return false;
  return Math.abs(edgeMs - nearestMs) > MAX_EDGE_GAP_MS && Math.abs(nearestMs - secondNearestMs) <= MAX_EDGE_GAP_MS;
}

interface TimeFilter<Point> {
  addPoint: (point: Point) => void;
  endTrack: () => void;
}

/** Passes every point on, two points late, with `ts` set to null where a single time contradicts its neighbours. */
export function createTimeFilter<Point extends GpxPoint>(onPoint: (point: Point) => void): TimeFilter<Point> {
  let previous: Point | undefined;
  let current: Point | undefined;
  let lastEmitted: Point | undefined;

  return {
    addPoint(next) {
      if (previous && current) {
        if (!lastEmitted && isEdgeOutlier(previous.ts, current.ts, next.ts)) previous = { ...previous, ts: null };
        if (isOutOfSequence(previous.ts, current.ts, next.ts, ORDER_TOLERANCE_MS)) current = { ...current, ts: null };
        onPoint(previous);
      }
      lastEmitted = previous;
      previous = current;
      current = next;
    },
    endTrack() {
      if (previous) onPoint(previous);
      if (current) {
        onPoint(isEdgeOutlier(current.ts, previous?.ts, lastEmitted?.ts) ? { ...current, ts: null } : current);
      }
      previous = current = lastEmitted = undefined;
    },
  };
}
