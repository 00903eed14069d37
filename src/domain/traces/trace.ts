import type { Coordinates } from "@/domain/geo/coordinates";

/** Times are Unix milliseconds. */
export interface Trace {
  id: string;
  name: string;
  /** Only complete traces are listed. */
  status: "recording" | "importing" | "complete";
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

export interface TracePoint extends Coordinates {
  /** Ascending within a trace and never negative. */
  seq: number;
  /** A new segment starts after a pause. */
  segment: number;
  altM: number | null;
  ts: number | null;
  speedMps: number | null;
  hAccM: number | null;
  vAccM: number | null;
  /** The trace's running totals at this point, so that profiles, splits and trims agree with its final totals. */
  distanceM: number;
  movingMs: number;
  ascentM: number;
  descentM: number;
}
