import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import type { Settings } from "@/domain/settings/settings";
import { findDepartureTimeMs, isAutoPauseDue, isBelowAutoPauseSpeed } from "./auto-pause";
import { ZERO_TOTALS } from "./totals";
import { closeSegment, openSegment, recordFix } from "./trip-segment";
import { INITIAL_TRIP_STATE, selectTrace, type TripPhase, type TripState, type TripUpdate } from "./trip-state";

/** `timeMs` is on the monotonic clock. `startedAt` and `endedAt` are Unix times. */
export type TripEvent =
  | { type: "start"; timeMs: number; startedAt: number; traceId: string; traceName: string }
  | { type: "stop" | "reset"; timeMs: number; endedAt: number }
  | { type: "pause" | "resume" | "suspend" | "unsuspend" | "tick" | "settingsChanged"; timeMs: number }
  | { type: "fix"; accepted: AcceptedFix };

export type TripSettings = Pick<Settings, "autoPauseKmh" | "loggingEnabled" | "logIntervalSec">;

function createUpdate(state: TripState): TripUpdate {
  return { state, points: [] };
}

function chainUpdate(first: TripUpdate, getNextUpdate: (state: TripState) => TripUpdate): TripUpdate {
  const next = getNextUpdate(first.state);
  return { state: next.state, points: [...first.points, ...next.points] };
}

function advanceTime(state: TripState, timeMs: number): TripState {
  if (state.phase.name !== "running" || timeMs <= state.phase.segment.endMs) return state;
  return { ...state, phase: { name: "running", segment: { ...state.phase.segment, endMs: timeMs } } };
}

/** Ends the open segment, if there is one, at `timeMs`. */
function enterPhase(state: TripState, phase: TripPhase, timeMs: number): TripUpdate {
  const closed = closeSegment(advanceTime(state, timeMs));
  return { state: { ...closed.state, phase }, points: closed.points };
}

function splitSegment(state: TripState, timeMs: number): TripUpdate {
  if (state.phase.name !== "running") return createUpdate(state);
  const closed = closeSegment(advanceTime(state, timeMs));
  const { endMs, earliestFixMs } = state.phase.segment;
  return { state: openSegment(closed.state, Math.max(timeMs, endMs), earliestFixMs), points: closed.points };
}

function stopTrip(activeState: TripState, timeMs: number, endedAt: number): TripUpdate {
  const { state, points } = enterPhase(activeState, { name: "idle" }, timeMs);
  const trace = selectTrace(state);
  const update = { state: { ...state, trace: null }, points };
  if (!trace) return update;
  // The clock may have been set back during the trip.
  const earliestEnd = trace.createdAt + (trace.durationMs ?? 0);
  return { ...update, finishedTrace: { ...trace, status: "complete", endedAt: Math.max(endedAt, earliestEnd) } };
}

function pauseIfDue(state: TripState, timeMs: number): TripUpdate {
  const { phase } = state;
  if (phase.name !== "running" || !isAutoPauseDue(phase.segment.slowSinceMs, timeMs)) return createUpdate(state);
  const { lastFix, endMs } = phase.segment;
  return enterPhase(state, { name: "autoPaused", sinceMs: endMs, recentFixes: lastFix ? [lastFix] : [] }, timeMs);
}

function setSlowSince(state: TripState, slowSinceMs: number | null): TripState {
  if (state.phase.name !== "running" || state.phase.segment.slowSinceMs === slowSinceMs) return state;
  return { ...state, phase: { name: "running", segment: { ...state.phase.segment, slowSinceMs } } };
}

function reduceFix(state: TripState, accepted: AcceptedFix, settings: TripSettings): TripUpdate {
  // After process death, the background task can deliver a fix that the previous process recorded.
  if (accepted.fix.ts === state.lastFix?.ts) return createUpdate(state);

  const { phase } = state;
  const { timeMs } = accepted.sample;
  const isSlow = isBelowAutoPauseSpeed(accepted.fix, settings.autoPauseKmh);
  const appendFix = (update: TripUpdate, nextFix: AcceptedFix) =>
    chainUpdate(update, (current) => recordFix(current, nextFix, settings.logIntervalSec));

  if (phase.name === "running" && timeMs >= phase.segment.earliestFixMs) {
    const recorded = appendFix(accepted.relocatedFrom ? splitSegment(state, timeMs) : createUpdate(state), accepted);
    const slowSinceMs = isSlow ? (phase.segment.slowSinceMs ?? timeMs) : null;
    return chainUpdate(recorded, (current) => pauseIfDue(setSlowSince(current, slowSinceMs), timeMs));
  }
  if (phase.name !== "autoPaused") return createUpdate(state);

  const recentFixes = isSlow || accepted.relocatedFrom ? [accepted] : [...phase.recentFixes, accepted];
  const departureTimeMs = findDepartureTimeMs(recentFixes);
  if (departureTimeMs === null) return createUpdate({ ...state, phase: { ...phase, recentFixes } });
  // Resuming from the departure keeps the first metres and their time.
  const resumedState = openSegment(state, Math.max(departureTimeMs, phase.sinceMs), departureTimeMs);
  return recentFixes.reduce(appendFix, createUpdate(resumedState));
}

function applySettings(state: TripState, timeMs: number, { autoPauseKmh, loggingEnabled }: TripSettings): TripUpdate {
  let current = state;
  if (autoPauseKmh === null) {
    current = state.phase.name === "autoPaused" ? openSegment(state, timeMs) : setSlowSince(state, null);
  }
  if (loggingEnabled === state.isLogging) return createUpdate(current);
  // A segment is logged entirely or not at all, so that the trace's totals describe its points.
  const split = splitSegment(current, timeMs);
  return { state: { ...split.state, isLogging: loggingEnabled }, points: split.points };
}

/** Returns `state` itself for an event that does not apply to it. */
export function reduceTrip(state: TripState, event: TripEvent, settings: TripSettings): TripUpdate {
  const phaseName = state.phase.name;
  const unchanged = createUpdate(state);

  switch (event.type) {
    case "start": {
      if (phaseName !== "idle") return unchanged;
      const { startedAt, traceId: id, traceName: name } = event;
      const trace = { id, name, createdAt: startedAt, closedTotals: ZERO_TOTALS, pointCount: 0, segmentIndex: 0 };
      const isLogging = settings.loggingEnabled;
      return createUpdate(openSegment({ ...INITIAL_TRIP_STATE, startedAt, trace, isLogging }, event.timeMs));
    }
    case "pause":
      if (phaseName === "idle" || phaseName === "paused") return unchanged;
      return enterPhase(state, { name: "paused" }, event.timeMs);
    case "resume":
      if (phaseName !== "paused" && phaseName !== "autoPaused") return unchanged;
      return createUpdate(openSegment(state, event.timeMs));
    case "stop":
      return phaseName === "idle" ? unchanged : stopTrip(state, event.timeMs, event.endedAt);
    case "reset":
      if (state.startedAt === null) return unchanged;
      return { ...stopTrip(state, event.timeMs, event.endedAt), state: INITIAL_TRIP_STATE };
    case "suspend":
      if (phaseName !== "running" && phaseName !== "autoPaused") return unchanged;
      return enterPhase(state, { name: "suspended", sinceMs: event.timeMs }, event.timeMs);
    case "unsuspend":
      return phaseName === "suspended" ? createUpdate(openSegment(state, event.timeMs)) : unchanged;
    case "tick":
      return pauseIfDue(advanceTime(state, event.timeMs), event.timeMs);
    case "settingsChanged":
      return phaseName === "idle" ? unchanged : applySettings(state, event.timeMs, settings);
    case "fix":
      return reduceFix(state, event.accepted, settings);
  }
}
