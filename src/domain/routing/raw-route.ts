import type { Coordinates } from "@/domain/geo/coordinates";
import type { Maneuver } from "./route";

/** How far an end of a route may be from the nearest way. The gap becomes an off-path leg. */
export const MAX_SNAP_DISTANCE_M = { walk: 2000, drive: 5000 };

export interface RawManeuver {
  maneuver: Maneuver;
  /** Where the maneuver begins, in the polyline. */
  startIndex: number;
  /** Where it is complete: a roundabout's exit, or `startIndex` for a turn. */
  endIndex: number;
  /** The travel time from the start of the polyline to `startIndex`. */
  elapsedMs: number;
  /** The street or trail that follows. */
  name: string | null;
  exitNumber: number | null;
}

/** A router's result before condensing and wording. It runs between the points where its ends snapped to ways. */
export interface RawRoute {
  polyline: Coordinates[];
  /** The street or trail on which the route begins. */
  startName: string | null;
  /** In route order, without departure and arrival. */
  maneuvers: RawManeuver[];
  durationMs: number;
  hardestGrade: number | null;
}
