import type { ClockReading } from "@/domain/location/fix-timeline";
import type { TracePoint } from "@/domain/traces/trace";
import type { TripInterruption } from "./trip";
import { closeSegment, openSegment } from "./trip-segment";
import type { TripPhase, TripState, TripUpdate } from "./trip-state";

/** After a longer gap the user may have finished, so the trip waits for them. */
const MAX_CONTINUATION_GAP_MS = 10 * 60_000;

/** The trip as if its open segment had just ended. It holds no `SegmentMeter`, so filters can change between releases. */
export interface TripSnapshot extends Omit<TripState, "phase"> {
  status: "idle" | "recording" | "paused";
  /** Unix time. */
  savedAt: number;
  /** The open segment's last point, when it is not logged yet. `trace.pointCount` includes it. */
  closingPoints: TracePoint[];
  interruption: TripInterruption | null;
}

const STATUS_BY_PHASE: Record<TripPhase["name"], TripSnapshot["status"]> = {
  idle: "idle",
  running: "recording",
  autoPaused: "recording",
  suspended: "recording",
  paused: "paused",
};

export function createTripSnapshot(
  state: TripState,
  interruption: TripInterruption | null,
  savedAt: number,
): TripSnapshot {
  const closed = closeSegment(state);
  const { phase, ...fields } = closed.state;
  return { ...fields, status: STATUS_BY_PHASE[state.phase.name], savedAt, closingPoints: closed.points, interruption };
}

export type RestoredTrip = TripUpdate & Pick<TripSnapshot, "interruption">;

/** `gapMs` is negative when the clock was set back, as it can be after a flat battery. */
export function canContinueAfter(gapMs: number): boolean {
  return Math.abs(gapMs) <= MAX_CONTINUATION_GAP_MS;
}

/** The trip after process death. Neither the time nor the distance of the gap is counted. */
export function restoreTrip(snapshot: TripSnapshot, now: ClockReading): RestoredTrip {
  const { status, savedAt, closingPoints: points, interruption, ...fields } = snapshot;
  if (status !== "recording") return { state: { ...fields, phase: { name: status } }, points, interruption };

  const pausedState: TripState = { ...fields, phase: { name: "paused" } };
  const gapMs = now.timeMs - savedAt;
  // The fix that woke this process is older than the launch.
  const earliestFixMs = now.monotonicMs - Math.max(gapMs, 0);
  return {
    state: canContinueAfter(gapMs) ? openSegment(pausedState, now.monotonicMs, earliestFixMs) : pausedState,
    points,
    interruption: { cause: "processDeath", gapMs: Math.max(gapMs, 0) + (interruption?.gapMs ?? 0) },
  };
}
