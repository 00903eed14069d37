import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import type { Settings } from "@/domain/settings/settings";
import {
  findDepartureTimeMs,
  getAutoPauseTimeMs,
  isAutoPauseOverdue,
  isBelowAutoPauseSpeed,
  isEmptyPause,
  moveToDeparture,
} from "./auto-pause";
import { isAlreadyRecorded } from "./redelivery";
import { extendCarriedClimb } from "./segment-meter";
import { ZERO_TOTALS } from "./totals";
import { closeSegment, joinPreviousSegment, openSegment, recordFix } from "./trip-segment";
import {
  type AutoPausedPhase,
  INITIAL_TRIP_STATE,
  selectTrace,
  type TripPhase,
  type TripState,
  type TripUpdate,
} from "./trip-state";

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

/** Time stops where auto-pause is due, because a sleeping device delivers its next event much later. */
function advanceTime(state: TripState, timeMs: number): TripState {
  if (state.phase.name !== "running") return state;
  const { segment } = state.phase;
  const endMs = Math.min(timeMs, getAutoPauseTimeMs(segment.slowSinceMs));
  return endMs > segment.endMs ? { ...state, phase: { name: "running", segment: { ...segment, endMs } } } : state;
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

function stopTrip(activeState: TripState, timeMs: number, stoppedAt: number): TripUpdate {
  const { state, points } = enterPhase(activeState, { name: "idle" }, timeMs);
  const trace = selectTrace(state);
  const update = { state: { ...state, trace: null }, points };
  if (!trace) return update;
  // A paused trip can be stopped days after its last fix.
  const endedAt = activeState.phase.name === "paused" && state.lastFix ? state.lastFix.ts : stoppedAt;
  // The clock may have been set back during the trip.
  const earliestEnd = trace.createdAt + (trace.durationMs ?? 0);
  return { ...update, finishedTrace: { ...trace, status: "complete", endedAt: Math.max(endedAt, earliestEnd) } };
}

function reduceTick(previousState: TripState, timeMs: number): TripUpdate {
  const state = advanceTime(previousState, timeMs);
  const { phase } = state;
  if (phase.name !== "running" || timeMs < getAutoPauseTimeMs(phase.segment.slowSinceMs)) return createUpdate(state);
  const { lastFix, endMs } = phase.segment;
  const recentFixes = lastFix ? [lastFix] : [];
  const lastPointMs = state.isLogging && lastFix ? lastFix.sample.timeMs : null;
  return enterPhase(state, { name: "autoPaused", sinceMs: endMs, lastPointMs, recentFixes }, timeMs);
}

function setSlowSince(state: TripState, slowSinceMs: number | null): TripState {
  if (state.phase.name !== "running" || state.phase.segment.slowSinceMs === slowSinceMs) return state;
  return { ...state, phase: { name: "running", segment: { ...state.phase.segment, slowSinceMs } } };
}

function appendFix(update: TripUpdate, accepted: AcceptedFix, { logIntervalSec }: TripSettings): TripUpdate {
  return chainUpdate(update, (state) => recordFix(state, accepted, logIntervalSec));
}

function reduceAutoPausedFix(
  state: TripState,
  phase: AutoPausedPhase,
  accepted: AcceptedFix,
  settings: TripSettings,
): TripUpdate {
  if (accepted.relocatedFrom || isBelowAutoPauseSpeed(accepted.fix, settings.autoPauseKmh)) {
    const carriedClimb = accepted.relocatedFrom ? null : extendCarriedClimb(state.carriedClimb, accepted.sample);
    return createUpdate({ ...state, carriedClimb, phase: { ...phase, recentFixes: [accepted] } });
  }

  const recentFixes = [...phase.recentFixes, accepted];
  const departureTimeMs = findDepartureTimeMs(recentFixes);
  if (departureTimeMs === null) return createUpdate({ ...state, phase: { ...phase, recentFixes } });

  // Resuming from the departure keeps the first metres and their time.
  const openState = openSegment(state, Math.max(departureTimeMs, phase.sinceMs), departureTimeMs);
  const resumedState = isEmptyPause(phase, departureTimeMs)
    ? joinPreviousSegment(openState, departureTimeMs)
    : openState;
  return recentFixes
    .map((fix, index) => (index === 0 ? moveToDeparture(fix, departureTimeMs) : fix))
    .reduce((update, fix) => appendFix(update, fix, settings), createUpdate(resumedState));
}

function reduceFix(state: TripState, accepted: AcceptedFix, settings: TripSettings): TripUpdate {
  if (isAlreadyRecorded(state, accepted)) return createUpdate(state);

  const { phase } = state;
  const { timeMs } = accepted.sample;
  if (phase.name === "autoPaused") return reduceAutoPausedFix(state, phase, accepted, settings);
  if (phase.name !== "running" || timeMs < phase.segment.earliestFixMs) return createUpdate(state);

  if (isAutoPauseOverdue(phase.segment, accepted, settings.autoPauseKmh)) {
    return chainUpdate(reduceTick(state, timeMs), (pausedState) => reduceFix(pausedState, accepted, settings));
  }

  const update = accepted.relocatedFrom ? splitSegment(state, timeMs) : createUpdate(state);
  const isSlow = isBelowAutoPauseSpeed(accepted.fix, settings.autoPauseKmh);
  const slowSinceMs = isSlow ? (phase.segment.slowSinceMs ?? timeMs) : null;
  const recorded = appendFix(update, accepted, settings);
  return chainUpdate(recorded, (current) => reduceTick(setSlowSince(current, slowSinceMs), timeMs));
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
      return reduceTick(state, event.timeMs);
    case "settingsChanged":
      return phaseName === "idle" ? unchanged : applySettings(state, event.timeMs, settings);
    case "fix":
      return reduceFix(state, event.accepted, settings);
  }
}
