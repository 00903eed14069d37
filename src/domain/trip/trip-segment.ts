import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { extendAltitudeProfile } from "./altitude-profile";
import type { Sample } from "./sample";
import {
  createSegmentMeter,
  getCarriedClimb,
  getSegmentTotals,
  measureSample,
  type SegmentMeter,
} from "./segment-meter";
import { addTotals } from "./totals";
import { getOpenTotals, type TripState, type TripUpdate } from "./trip-state";

/** Fix times jitter. Without a tolerance, a fix at 4.999 s would stretch a 5 s interval to 6 s. */
const LOG_INTERVAL_TOLERANCE_MS = 100;
const MAX_EXTRAPOLATION_MS = 2000;

export function openSegment(state: TripState, startMs: number, earliestFixMs = startMs): TripState {
  // A steep climb can be slower than the threshold, so the change of altitude during an auto-pause counts.
  const carriedClimb = state.carriedClimb && {
    ...state.carriedClimb,
    isGapCounted: state.phase.name === "autoPaused" && state.carriedClimb.isReliable,
  };
  const segment = {
    startMs,
    endMs: startMs,
    earliestFixMs,
    meter: null,
    lastFix: null,
    lastPointMs: null,
    slowSinceMs: null,
  };
  return { ...state, carriedClimb, phase: { name: "running", segment } };
}

/** Makes a segment that has just been opened continue the trace's previous one, which ended with a point at `lastPointMs`. */
export function joinPreviousSegment(state: TripState, lastPointMs: number): TripState {
  const { phase, trace } = state;
  if (phase.name !== "running" || !state.isLogging || !trace) return state;
  return {
    ...state,
    phase: { name: "running", segment: { ...phase.segment, lastPointMs } },
    trace: { ...trace, segmentIndex: trace.segmentIndex - 1 },
  };
}

/** Logs the open segment's newest fix, unless logging is off or that fix is logged already. */
function logLastFix(state: TripState): TripUpdate {
  const { phase, trace } = state;
  if (phase.name !== "running" || !state.isLogging || !trace) return { state, points: [] };
  const { segment } = phase;
  if (!segment.lastFix || segment.lastFix.sample.timeMs === segment.lastPointMs) return { state, points: [] };

  const { timeMs } = segment.lastFix.sample;
  const { courseDeg, ...fixValues } = segment.lastFix.fix;
  const segmentTotals = getSegmentTotals(segment.meter, Math.max(0, timeMs - segment.startMs));
  const { distanceM, movingMs, ascentM, descentM } = addTotals(trace.closedTotals, segmentTotals);
  return {
    state: {
      ...state,
      phase: { name: "running", segment: { ...segment, lastPointMs: timeMs } },
      trace: { ...trace, pointCount: trace.pointCount + 1 },
    },
    points: [
      { ...fixValues, seq: trace.pointCount, segment: trace.segmentIndex, distanceM, movingMs, ascentM, descentM },
    ],
  };
}

/** Logs the open segment's last point, adds its totals to the trip's and the trace's, and leaves the trip paused. */
export function closeSegment(openState: TripState): TripUpdate {
  const { state, points } = logLastFix(openState);
  const segmentTotals = getOpenTotals(state);
  const { phase } = state;
  let { trace } = state;
  if (trace && state.isLogging) {
    const hasPoints = phase.name === "running" && phase.segment.lastPointMs !== null;
    const segmentIndex = trace.segmentIndex + (hasPoints ? 1 : 0);
    trace = { ...trace, closedTotals: addTotals(trace.closedTotals, segmentTotals), segmentIndex };
  }
  const closedTotals = addTotals(state.closedTotals, segmentTotals);
  const meter = phase.name === "running" ? phase.segment.meter : null;
  const carriedClimb = meter ? getCarriedClimb(meter) : state.carriedClimb;
  return { state: { ...state, phase: { name: "paused" }, closedTotals, carriedClimb, trace }, points };
}

/** A segment starts between two fixes. Measuring from the position at `startMs` makes distance and time agree. */
function findStartSample(startMs: number, { sample, relocatedFrom }: AcceptedFix): Sample | null {
  if (relocatedFrom) return relocatedFrom;
  const { timeMs, speedMps, courseDeg } = sample;
  const elapsedMs = timeMs - startMs;
  if (!speedMps || courseDeg === null || elapsedMs <= 0 || elapsedMs > MAX_EXTRAPOLATION_MS) return null;
  const startPosition = offsetCoordinates(sample, (speedMps * elapsedMs) / 1000, courseDeg + 180);
  return { ...sample, ...startPosition, altM: null, timeMs: startMs };
}

function measureFirstFix({ carriedClimb }: TripState, startMs: number, accepted: AcceptedFix): SegmentMeter {
  const startSample = findStartSample(startMs, accepted);
  if (!startSample) return createSegmentMeter(accepted.sample, carriedClimb);
  return measureSample(createSegmentMeter(startSample, carriedClimb), accepted.sample);
}

/** Measures `accepted` in the open segment, and logs it when `logIntervalSec` has passed since the last point. */
export function recordFix(state: TripState, accepted: AcceptedFix, logIntervalSec: number): TripUpdate {
  if (state.phase.name !== "running") return { state, points: [] };

  const { segment } = state.phase;
  const { sample } = accepted;
  const meter = segment.meter
    ? measureSample(segment.meter, sample)
    : measureFirstFix(state, segment.startMs, accepted);
  const endMs = Math.max(segment.endMs, sample.timeMs);
  const distanceM = state.closedTotals.distanceM + meter.odometer.distanceM;
  const measuredState: TripState = {
    ...state,
    phase: { name: "running", segment: { ...segment, endMs, meter, lastFix: accepted } },
    lastFix: accepted.fix,
    altitudeProfile: meter.altimeter
      ? extendAltitudeProfile(state.altitudeProfile, distanceM, meter.altimeter.altitude.smoothedM)
      : state.altitudeProfile,
  };

  const sinceLastPointMs = sample.timeMs - (segment.lastPointMs ?? -Infinity);
  const isPointDue = sinceLastPointMs >= logIntervalSec * 1000 - LOG_INTERVAL_TOLERANCE_MS;
  return isPointDue ? logLastFix(measuredState) : { state: measuredState, points: [] };
}
