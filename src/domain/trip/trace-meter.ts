import { getPlanarDistanceM } from "@/domain/geo/local-plane";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { CarriedClimb } from "./altimeter";
import { MAX_SPEED_MPS } from "./sample";
import {
  createSegmentMeter,
  getCarriedClimb,
  getSegmentTotals,
  measureSample,
  type SegmentMeter,
} from "./segment-meter";
import { isOutOfSequence, MAX_POINT_INTERVAL_MS } from "./time-sequence";
import { addTotals, ZERO_TOTALS } from "./totals";

/** The altitude filters work in time, so a step that has no duration is given that of a slow walk. */
const UNTIMED_SPEED_MPS = 0.5;
/** A point is an outlier when the track reaches it this fast, and the next point is most of the way back. */
const OUTLIER_SPEED_MPS = 50;
const OUTLIER_RETURN_RATIO = 0.25;

export type UnmeasuredPoint = Omit<TracePoint, "seq" | "distanceM" | "movingMs" | "ascentM" | "descentM">;
type TraceTotals = Omit<Trace, "id" | "name" | "status" | "createdAt" | "endedAt">;

export interface TraceMeter {
  addPoint: (point: UnmeasuredPoint) => void;
  /** Emits the last point. */
  finishTrace: () => TraceTotals;
}

/**
 * Measures points that were not recorded live, with the trip computer's filters and in constant memory.
 * `emitPoint` receives every point once, in order, with `seq` and running totals. It runs one point behind `addPoint`.
 */
export function createTraceMeter(emitPoint: (point: TracePoint) => void): TraceMeter {
  let closedTotals = ZERO_TOTALS;
  let totals = ZERO_TOTALS;
  let meter: SegmentMeter | null = null;
  let carriedClimb: CarriedClimb | null = null;
  let segmentMs = 0;
  let lastTs: number | null = null;
  let hasTimes = false;
  let pendingPoint: UnmeasuredPoint | null = null;
  let pointCount = 0;

  /** Returns the time since the previous point, or 0 when it is unknown. */
  function advanceTime(ts: number | null, nextTs: number | null): number {
    if (ts === null || isOutOfSequence(lastTs, ts, nextTs)) return 0;
    const elapsedMs = ts - (lastTs ?? ts);
    const intervalMs = elapsedMs > 0 && elapsedMs <= MAX_POINT_INTERVAL_MS ? elapsedMs : 0;
    hasTimes = true;
    lastTs = ts;
    segmentMs += intervalMs;
    return intervalMs;
  }

  function measurePoint(point: UnmeasuredPoint, next: UnmeasuredPoint | null): void {
    const intervalMs = advanceTime(point.ts, next?.ts ?? null);
    const previous = meter?.lastSample ?? { ...point, timeMs: 0 };
    const stepM = getPlanarDistanceM(previous, point);
    const stepSpeedMps = intervalMs > 0 ? (1000 * stepM) / intervalMs : null;
    const isTooFast = stepSpeedMps !== null && stepSpeedMps > OUTLIER_SPEED_MPS;
    if (isTooFast && next && getPlanarDistanceM(previous, next) < stepM * OUTLIER_RETURN_RATIO) return;

    // Some planners stamp each point with the time at which it was drawn.
    const isTimed = stepSpeedMps !== null && stepSpeedMps <= MAX_SPEED_MPS;
    const timeMs = previous.timeMs + (isTimed ? intervalMs : (1000 * stepM) / UNTIMED_SPEED_MPS);
    const { lat, lon, altM, speedMps, hAccM, vAccM } = point;
    const sample = { lat, lon, timeMs, altM, speedMps, courseDeg: null, hAccM, vAccM };
    meter = meter ? measureSample(meter, sample, !isTimed) : createSegmentMeter(sample, carriedClimb);
  }

  /** `next` is null at the end of a segment. */
  function flushPoint(point: UnmeasuredPoint, next: UnmeasuredPoint | null): void {
    measurePoint(point, next);
    totals = addTotals(closedTotals, getSegmentTotals(meter, segmentMs));
    const { segment, lat, lon, altM, ts, speedMps, hAccM, vAccM } = point;
    const { distanceM, movingMs, ascentM, descentM } = totals;
    const seq = pointCount++;
    emitPoint({ seq, segment, lat, lon, altM, ts, speedMps, hAccM, vAccM, distanceM, movingMs, ascentM, descentM });
    if (next) return;
    closedTotals = totals;
    carriedClimb = getCarriedClimb(meter);
    meter = null;
    segmentMs = 0;
    lastTs = null;
  }

  return {
    addPoint(point) {
      if (pendingPoint) flushPoint(pendingPoint, point.segment === pendingPoint.segment ? point : null);
      pendingPoint = point;
    },
    finishTrace() {
      if (pendingPoint) flushPoint(pendingPoint, null);
      pendingPoint = null;
      const { movingMs, ...otherTotals } = totals;
      return { ...otherTotals, durationMs: hasTimes ? movingMs : null, pointCount };
    },
  };
}
