import type { Coordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import type { EndGaps } from "./end-gaps";

/** Where a route starts, and how the user is moving there if that is known. */
export type RouteOrigin = Coordinates & Partial<Pick<Fix, "speedMps" | "courseDeg">>;

export type Maneuver =
  | "continue"
  | "slightLeft"
  | "left"
  | "sharpLeft"
  | "slightRight"
  | "right"
  | "sharpRight"
  | "uTurn"
  | "keepLeft"
  | "keepRight"
  | "exitLeft"
  | "exitRight"
  | "merge"
  | "roundabout"
  | "ferry"
  | "stairs"
  | "leavePath"
  | "arrive";

/** A leg and the maneuver at its END: `instruction` is what the user is shown while travelling the leg. */
export interface Step {
  instruction: string;
  maneuver: Maneuver;
  /** The street or trail that follows the maneuver. */
  name: string | null;
  exitNumber: number | null;
  /** From a roundabout's entry, where the step ends, to its exit. It is 0 for other maneuvers. */
  roundaboutLengthM: number;
  distanceM: number;
  durationMs: number;
  /** The change of direction at the step's end, in [-180, 180). Right turns are positive. */
  maneuverBearingDeg: number;
  /** The index of the step's end in `Route.polyline`. */
  endIndex: number;
  endLat: number;
  endLon: number;
  /** True for a straight leg that follows no mapped path. */
  isOffPath: boolean;
}

/** What an instruction shows of a maneuver. */
export type Turn = Omit<Step, "durationMs" | "endIndex" | "endLat" | "endLon">;

/** `polyline` ends at the destination, and the last step's maneuver is `arrive`. */
export interface Route {
  steps: Step[];
  /** The street or trail on which the first step begins. */
  startName: string | null;
  /** A maneuver too near the start to end a step. Its `distanceM` is part of the first step's. */
  startTurn: Turn | null;
  totalM: number;
  /** The straight part of `polyline` from the last way to the destination. */
  endGapM: number;
  durationMs: number;
  polyline: Coordinates[];
  /** The hardest SAC grade on the route, 1 to 6, or null when unknown. */
  hardestGrade: number | null;
  fetchedAt: number;
  isFromServer?: boolean;
}

export type RoutingFailure = "noConnection" | "noRoute" | "tooFar" | "tooDifficult" | "notConfigured" | "invalidReply";

export class RoutingError extends Error {
  constructor(
    readonly failure: RoutingFailure,
    message: string,
    /** For `tooDifficult`: the SAC grade that a route would need. */
    readonly requiredGrade: number | null = null,
    /** For `tooDifficult`: how near a route of `requiredGrade` would get to the ends. */
    readonly endGaps: EndGaps | null = null,
  ) {
    super(message);
  }
}
