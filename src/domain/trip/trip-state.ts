import type { Fix } from "@/domain/location/fix";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { CarriedClimb } from "./altimeter";
import type { AltitudeProfile } from "./altitude-profile";
import { getSegmentTotals, type SegmentMeter } from "./segment-meter";
import { addTotals, type Totals, ZERO_TOTALS } from "./totals";
import type { Trip } from "./trip";

/** An unbroken period of recording. Its times are on the monotonic clock. */
export interface Segment {
  startMs: number;
  endMs: number;
  /** An older fix comes from the platform's cache, and is ignored. */
  earliestFixMs: number;
  meter: SegmentMeter | null;
  lastFix: AcceptedFix | null;
  /** Null until the segment's first point has been logged. */
  lastPointMs: number | null;
  /** Since when the speed has been below the auto-pause threshold. */
  slowSinceMs: number | null;
}

export interface AutoPausedPhase {
  name: "autoPaused";
  sinceMs: number;
  /** When the last point before the pause was measured. Null if that segment logged none. */
  lastPointMs: number | null;
  /** The last fix below the threshold, and every fix since. */
  recentFixes: AcceptedFix[];
}

export type TripPhase =
  | { name: "idle" }
  | { name: "running"; segment: Segment }
  | { name: "paused" }
  | AutoPausedPhase
  /** In the background without background permission. */
  | { name: "suspended"; sinceMs: number };

/** The logged parts of a trip. */
interface TraceDraft {
  id: string;
  name: string;
  createdAt: number;
  closedTotals: Totals;
  pointCount: number;
  /** The `segment` of the next point. */
  segmentIndex: number;
}

export interface TripState {
  phase: TripPhase;
  startedAt: number | null;
  /** The totals of the segments that have ended. */
  closedTotals: Totals;
  carriedClimb: CarriedClimb | null;
  isLogging: boolean;
  /** Null while idle. */
  trace: TraceDraft | null;
  lastFix: Fix | null;
  altitudeProfile: AltitudeProfile;
}

/** A new state, and what must be committed with it. */
export interface TripUpdate {
  state: TripState;
  points: TracePoint[];
  /** The trace that Stop or Reset ended. */
  finishedTrace?: Trace;
}

export const INITIAL_TRIP_STATE: TripState = {
  phase: { name: "idle" },
  startedAt: null,
  closedTotals: ZERO_TOTALS,
  carriedClimb: null,
  isLogging: false,
  trace: null,
  lastFix: null,
  altitudeProfile: [],
};

const STATE_BY_PHASE: Record<TripPhase["name"], Trip["state"]> = {
  idle: "idle",
  running: "running",
  suspended: "running",
  paused: "paused",
  autoPaused: "paused",
};

export function getOpenTotals({ phase }: TripState): Totals {
  if (phase.name !== "running") return ZERO_TOTALS;
  return getSegmentTotals(phase.segment.meter, phase.segment.endMs - phase.segment.startMs);
}

export function selectTrip(state: TripState, committedPointCount: number): Trip {
  const activeTraceId = state.isLogging && state.trace ? state.trace.id : null;
  return {
    ...addTotals(state.closedTotals, getOpenTotals(state)),
    state: STATE_BY_PHASE[state.phase.name],
    isAutoPaused: state.phase.name === "autoPaused",
    startedAt: state.startedAt,
    lastFix: state.lastFix,
    activeTraceId,
    pointCount: activeTraceId ? committedPointCount : 0,
    altitudeProfile: state.altitudeProfile,
  };
}

/** Null when the trip is idle, or when logging is off and nothing has been logged. */
export function selectTrace(state: TripState): Trace | null {
  if (!state.trace || (!state.isLogging && state.trace.pointCount === 0)) return null;
  const { id, name, createdAt, closedTotals, pointCount } = state.trace;
  const { movingMs, ...totals } = state.isLogging ? addTotals(closedTotals, getOpenTotals(state)) : closedTotals;
  return { id, name, status: "recording", createdAt, endedAt: null, durationMs: movingMs, pointCount, ...totals };
}
