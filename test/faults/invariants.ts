import { isDeepStrictEqual } from "node:util";
import { pairs } from "d3-array";
import { MIN_TRACE_POINT_COUNT, type TracePoint } from "@/domain/traces/trace";
import { MAX_COMMIT_INTERVAL_MS } from "@/services/trip/trip-recorder";
import type { Observation, StoredTrace } from "./fault-runner";
import type { FixHistory } from "./faulty-receiver";

interface Transition {
  before: Observation;
  after: Observation;
  history: FixHistory;
}

const TICK_INTERVAL_MS = 1000;
const MEASURED_TOTALS = ["distanceM", "ascentM", "descentM"] as const;

function isNonDecreasing<Key extends string>(rows: Record<Key, number | null>[], keys: readonly Key[]): boolean {
  return pairs(rows).every(([earlier, later]) => keys.every((key) => (later[key] ?? NaN) >= (earlier[key] ?? NaN)));
}

function isFiniteThroughout(value: unknown): boolean {
  if (typeof value === "number") return Number.isFinite(value);
  return typeof value !== "object" || value === null || Object.values(value).every(isFiniteThroughout);
}

function findTrace({ traces }: Observation, traceId: string | null): StoredTrace | undefined {
  return traces.find((trace) => trace.id === traceId);
}

/** Each point that the step stored after another, with the ones before it in its trace. */
function getNewPoints({ before, after }: Transition) {
  return after.traces.flatMap(({ id, points }) =>
    pairs(points)
      .filter(([, point]) => point.seq >= (findTrace(before, id)?.pointCount ?? 0))
      .map(([previous, point]) => ({ point, previous, olderPoints: points.slice(0, previous.seq) })),
  );
}

/** Auto-resume begins a segment at the resting position and the time of departure, which keeps the first metres. */
function isDeparture({ before, after }: Transition, previous: TracePoint, point: TracePoint): boolean {
  // Points that waited for a retry may come from an earlier step's auto-resume.
  const canAutoResume = after.wasAutoPauseEnabled || before.hasWriteFailed;
  const pausedMs = (point.ts ?? NaN) - (previous.ts ?? NaN) - (point.movingMs - previous.movingMs);
  return canAutoResume && point.segment > previous.segment && pausedMs > 0;
}

function storesEachFixOnce(transition: Transition): boolean {
  return getNewPoints(transition).every(({ point, previous, olderPoints }) =>
    point.lat === previous.lat
      ? isDeparture(transition, previous, point)
      : olderPoints.every(({ lat }) => lat !== point.lat),
  );
}

function followsFixOrder(transition: Transition): boolean {
  const { measuredFixes, unorderableFixes } = transition.history;
  const findFixIndex = (point: TracePoint) => measuredFixes.findIndex(({ lat }) => lat === point.lat);
  return getNewPoints(transition).every(({ point, previous }) => {
    const fix = measuredFixes[findFixIndex(point)];
    return fix !== undefined && (findFixIndex(point) >= findFixIndex(previous) || unorderableFixes.has(fix));
  });
}

const INVARIANTS: Record<string, (transition: Transition) => boolean> = {
  "committed points are unchanged, unless their trace is too short to keep": ({ before, after }) =>
    before.traces.every(({ id, points }) => {
      const laterPoints = findTrace(after, id)?.points.slice(0, points.length);
      return laterPoints ? isDeepStrictEqual(laterPoints, points) : points.length < MIN_TRACE_POINT_COUNT;
    }),

  "seq has no gaps and ends at pointCount": ({ after }) =>
    after.traces.every(
      ({ points, pointCount }) => points.length === pointCount && points.every(({ seq }, index) => seq === index),
    ),

  "segment indexes count up from 0": ({ after }) =>
    after.traces.every(
      ({ points }) =>
        (points[0]?.segment ?? 0) === 0 && pairs(points).every(([a, b]) => [0, 1].includes(b.segment - a.segment)),
    ),

  "the trip's pointCount is the number of stored points": ({ after }) =>
    after.trip.pointCount === (findTrace(after, after.trip.activeTraceId)?.points.length ?? 0),

  "no fix is stored twice": storesEachFixOnce,

  "no fix is stored out of order": followsFixOrder,

  "every number is finite": ({ after }) => isFiniteThroughout(after),

  "a trip's totals never decrease within a process": ({ after }) =>
    pairs(after.publishedTrips)
      .filter(([earlier, later]) => earlier.startedAt === later.startedAt && earlier.state !== "idle")
      .every((trips) => isNonDecreasing(trips, [...MEASURED_TOTALS, "movingMs", "maxSpeedMps"])),

  "a relaunch loses no committed total, and at most the commit interval of duration": ({ before, after }) =>
    before.hasWriteFailed ||
    before.trip.startedAt !== after.trip.startedAt ||
    (isNonDecreasing([before.trip, after.trip], [...MEASURED_TOTALS, "maxSpeedMps"]) &&
      after.trip.movingMs >= before.trip.movingMs - MAX_COMMIT_INTERVAL_MS - TICK_INTERVAL_MS),

  "a stored trace's totals never decrease": ({ before, after }) =>
    before.traces.every((trace) =>
      isNonDecreasing([trace, findTrace(after, trace.id) ?? trace], [...MEASURED_TOTALS, "durationMs", "maxSpeedMps"]),
    ),

  "running totals rise along a trace, up to its own totals": ({ after }) =>
    after.traces.every(({ points, durationMs, ...totals }) =>
      isNonDecreasing([...points, { ...totals, movingMs: durationMs }], [...MEASURED_TOTALS, "movingMs"]),
    ),

  "only an active trip has a trace that is still recording": ({ after }) =>
    after.hasWriteFailed ||
    after.traces.filter(({ status }) => status === "recording").length <= (after.trip.state === "idle" ? 0 : 1),
};

export function findViolatedInvariants(transition: Transition): string[] {
  return Object.entries(INVARIANTS)
    .filter(([, isSatisfied]) => !isSatisfied(transition))
    .map(([description]) => description);
}
