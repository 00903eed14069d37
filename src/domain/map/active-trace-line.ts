import { groups } from "d3-array";
import { type Bounds, extendBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { LOG_INTERVAL_RANGE_SEC } from "@/domain/settings/settings";
import { createOverviewBuilder } from "@/domain/traces/overview";
import type { TracePoint } from "@/domain/traces/trace";

export const MAX_TAIL_POINT_COUNT = 200;

/** A renderer parses the whole of a source at each change, so a new point changes only the short `tail`. */
interface ActiveTraceLine {
  /** Simplified segments of bounded size. Its identity changes only when `tail` overflows. */
  history: Coordinates[][];
  /** The newest segments, unsimplified. They start at the last point of `history`. */
  tail: TracePoint[][];
  bounds: Bounds | null;
}

export const EMPTY_ACTIVE_TRACE_LINE: ActiveTraceLine = { history: [], tail: [], bounds: null };

export function createActiveTraceLineBuilder() {
  const overviewBuilder = createOverviewBuilder();
  let { history, bounds } = EMPTY_ACTIVE_TRACE_LINE;
  let tailPoints: TracePoint[] = [];

  return {
    addPoints(points: TracePoint[]): void {
      bounds = points.reduce(extendBounds, bounds);
      tailPoints = tailPoints.concat(points);
      if (tailPoints.length <= MAX_TAIL_POINT_COUNT) return;
      overviewBuilder.addPoints(tailPoints);
      history = overviewBuilder.getSegments().map((segment) => [...segment]);
      tailPoints = tailPoints.slice(-1);
    },
    getLastSeq: (): number | undefined => tailPoints.at(-1)?.seq,
    getLine: (): ActiveTraceLine => ({
      history,
      tail: groups(tailPoints, (point) => point.segment).map(([, points]) => points),
      bounds,
    }),
  };
}

/** Joins the line to the position between logged points. After a longer gap, a new segment may be about to start. */
export function extendTail(tail: TracePoint[][], fix: Fix): Coordinates[][] {
  const lastSegment = tail.at(-1) ?? [];
  const gapMs = fix.ts - (lastSegment.at(-1)?.ts ?? -Infinity);
  return gapMs <= LOG_INTERVAL_RANGE_SEC.max * 1000 ? [...tail.slice(0, -1), [...lastSegment, fix]] : tail;
}
