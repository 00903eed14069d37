import type { Coordinates } from "@/domain/geo/coordinates";
import { clamp } from "@/utils/clamp";

/** A trace with fewer points is discarded. */
export const MIN_TRACE_POINT_COUNT = 2;

/** Times are Unix milliseconds. */
export interface Trace {
  id: string;
  name: string;
  /** Only complete traces are listed. A deleted trace is `deleting` until all its points have been purged. */
  status: "recording" | "importing" | "complete" | "deleting";
  createdAt: number;
  endedAt: number | null;
  distanceM: number;
  /** Paused time is excluded. Null when the points have no times. */
  durationMs: number | null;
  ascentM: number;
  descentM: number;
  maxSpeedMps: number;
  altMaxM: number | null;
  altMinM: number | null;
  pointCount: number;
}

/**
 * A trace's totals up to one of its points, so that profiles, splits and trims agree with its final totals.
 * A trim does not rewrite them, so they need not be zero at the first point.
 */
export interface RunningTotals {
  distanceM: number;
  movingMs: number;
  ascentM: number;
  descentM: number;
}

export interface TracePoint extends Coordinates, RunningTotals {
  /** Ascending within a trace and never negative. */
  seq: number;
  /** A new segment starts after a pause. */
  segment: number;
  altM: number | null;
  ts: number | null;
  speedMps: number | null;
  hAccM: number | null;
  vAccM: number | null;
}

/** Both ends are inclusive. */
export interface SeqRange {
  firstSeq: number;
  lastSeq: number;
}

/** The ends of a trace, or of the part of it that a trim keeps. */
export interface Endpoints {
  firstPoint: TracePoint;
  lastPoint: TracePoint;
}

export interface TraceListItem extends Trace {
  /** Null until the trace's summary has been built. */
  thumbnailPath: string | null;
}

/** Sums over all complete traces. */
export interface TraceListTotals {
  traceCount: number;
  distanceM: number;
  /** Null when no trace has times. */
  durationMs: number | null;
  /** Null when no trace has altitudes. */
  ascentM: number | null;
}

export function clampAltitudeM(altM: number, { altMinM, altMaxM }: Trace): number {
  return clamp(altM, altMinM ?? altM, altMaxM ?? altM);
}

export function getSeqRange({ firstPoint, lastPoint }: Endpoints): SeqRange {
  return { firstSeq: firstPoint.seq, lastSeq: lastPoint.seq };
}

export function subtractTotals(end: RunningTotals, start: RunningTotals): RunningTotals {
  return {
    distanceM: end.distanceM - start.distanceM,
    movingMs: end.movingMs - start.movingMs,
    ascentM: end.ascentM - start.ascentM,
    descentM: end.descentM - start.descentM,
  };
}
