import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { Waypoint } from "@/domain/waypoints/waypoint";

/** What standard GPX says about a point. */
export type GpxPoint = Pick<TracePoint, "segment" | "lat" | "lon" | "altM" | "ts">;

/** What a backup adds to a point. */
export type PointDetails = Omit<TracePoint, keyof GpxPoint | "seq">;

/** What a backup adds to a track. */
export interface TraceDetails extends Omit<Trace, "id" | "name" | "status"> {
  /** True when the trace was still being recorded, so that it may have grown since. */
  isUnfinished: boolean;
}

export interface ParsedPoint extends GpxPoint {
  details: PointDetails | null;
}

export interface ParsedTrack {
  name: string;
  details: TraceDetails | null;
}

export type GpxWaypoint = Omit<Waypoint, "id">;

/** Receivers without a time report the epoch of Unix (1970), GPS (1980) or Garmin (the last day of 1989). */
const MIN_TIME_MS = Date.UTC(1990, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

/** Receivers without an altitude report values such as -9999, -32768 and 1e25. */
const MIN_ALTITUDE_M = -2000;
const MAX_ALTITUDE_M = 60_000;

export function isPlausibleTime(timeMs: number | null): timeMs is number {
  return timeMs !== null && timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS;
}

export function isPlausibleAltitude(altM: number | null): altM is number {
  return altM !== null && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M;
}
