import type { Fix } from "@/domain/location/fix";
import { type Totals, ZERO_TOTALS } from "./totals";

export const TRIP_ACTIONS = ["start", "stop", "pause", "resume", "reset"] as const;

export type TripAction = (typeof TRIP_ACTIONS)[number];

/** `movingMs` advances every second while the trip is running, with or without fixes. */
export interface Trip extends Totals {
  state: "idle" | "running" | "paused";
  isAutoPaused: boolean;
  /** Null until the first Start and after Reset. Stop leaves it, and the totals, in place. */
  startedAt: number | null;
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

export const IDLE_TRIP: Trip = {
  ...ZERO_TOTALS,
  state: "idle",
  isAutoPaused: false,
  startedAt: null,
  lastFix: null,
  activeTraceId: null,
  pointCount: 0,
  altitudeProfile: [],
};

export function getAverageSpeedMps(distanceM: number, movingMs: number | null): number | null {
  return movingMs ? distanceM / (movingMs / 1000) : null;
}

const MAX_SPEED_ERROR_FACTOR = 1.25;

/** Some receivers report too low a speed, so the average can exceed it. A larger excess comes from missing times. */
export function getMaxSpeedMps(measuredMaxMps: number, averageSpeedMps: number | null): number {
  const isAveragePlausible = averageSpeedMps !== null && averageSpeedMps <= MAX_SPEED_ERROR_FACTOR * measuredMaxMps;
  return isAveragePlausible ? Math.max(measuredMaxMps, averageSpeedMps) : measuredMaxMps;
}
