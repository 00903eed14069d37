import type { Fix } from "@/domain/location/fix";

export type TripAction = "start" | "stop" | "pause" | "resume" | "reset";

export interface Trip {
  state: "idle" | "running" | "paused";
  isAutoPaused: boolean;
  /** Null until the first Start and after Reset. Stop leaves it, and the totals, in place. */
  startedAt: number | null;
  /** Advances every second while running, with or without fixes. */
  movingMs: number;
  distanceM: number;
  maxSpeedMps: number;
  altMaxM: number | null;
  altMinM: number | null;
  ascentM: number;
  descentM: number;
  lastFix: Fix | null;
  /** Null when the trip is idle or logging is off. */
  activeTraceId: string | null;
  /** Committed points of the active trace. */
  pointCount: number;
  /** A bounded number of samples in ascending distance. Its identity changes only when a sample does. */
  altitudeProfile: [distanceM: number, altM: number][];
}

/** A period in which a running trip recorded nothing. It is shown until dismissed or until the trip ends. */
export interface TripInterruption {
  cause: "processDeath" | "foregroundOnly";
  gapMs: number;
}

/** A trace with fewer points is discarded. */
export const MIN_TRACE_POINT_COUNT = 2;

export const IDLE_TRIP: Trip = {
  state: "idle",
  isAutoPaused: false,
  startedAt: null,
  movingMs: 0,
  distanceM: 0,
  maxSpeedMps: 0,
  altMaxM: null,
  altMinM: null,
  ascentM: 0,
  descentM: 0,
  lastFix: null,
  activeTraceId: null,
  pointCount: 0,
  altitudeProfile: [],
};

export function getAverageSpeedMps(distanceM: number, movingMs: number | null): number | null {
  return movingMs ? distanceM / (movingMs / 1000) : null;
}
