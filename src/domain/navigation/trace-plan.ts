import {
  appendVertex,
  getLastVertex,
  getSegmentLengthM,
  type LineVertex,
  MAX_PLANAR_DISTANCE_M,
} from "@/domain/geo/line";
import { simplifySegments } from "@/domain/geo/simplify-segments";
import { LOG_INTERVAL_RANGE_SEC } from "@/domain/settings/settings";
import type { TracePoint } from "@/domain/traces/trace";
import { createPlan, type GuidancePlan, type Leg } from "./guidance-plan";
import { isLoopLine } from "./loop-ends";

/** Below a receiver's error, so no real bend is lost. */
const SIMPLIFICATION_TOLERANCE_M = 3;

/** A vertex is kept after this much climbing, so that remaining ascent is right on straight stretches too. */
const ASCENT_RESOLUTION_M = 10;

/** Nothing is known of the way across a break in the recording that is longer than this. */
const MIN_GAP_M = 100;

/** Twice the longest logging interval. */
const MIN_SIGNAL_LOSS_MS = 2 * LOG_INTERVAL_RANGE_SEC.max * 1000;

/** Walking about within this distance of the end, as in a car park, is left out of the line. */
const END_AREA_RADIUS_M = 30;

export type TraceDirection = "forward" | "reverse";

interface TracePlanBuilder {
  /** Takes the trace's points in recorded order, one page at a time. */
  addPoints: (points: readonly TracePoint[]) => void;
  /** Null when the trace does not leave its first point. */
  buildPlan: (label: string) => GuidancePlan | null;
}

/** A new segment or a loss of signal. Points from other programs have no `hAccM`, and can be minutes apart by design. */
function isRecordingBreak(from: TracePoint, to: TracePoint): boolean {
  if (from.segment !== to.segment) return true;
  return to.hAccM !== null && from.ts !== null && to.ts !== null && to.ts - from.ts > MIN_SIGNAL_LOSS_MS;
}

/** A trace's totals leave out the change of altitude between its segments. */
function getUncountedAscentM(from: TracePoint, to: TracePoint): number {
  if (from.segment === to.segment || from.altM === null || to.altM === null) return 0;
  return Math.max(to.altM - from.altM, 0);
}

function reverseVertices(vertices: readonly LineVertex[]): LineVertex[] {
  const end = getLastVertex(vertices);
  return vertices
    .map(({ lat, lon, progressM, ascentM }) => ({
      lat,
      lon,
      progressM: end.progressM - progressM,
      ascentM: end.ascentM - ascentM,
    }))
    .reverse();
}

/** The line leads straight to its end from where it enters the end's area for the last time. */
function straightenEnd(vertices: readonly LineVertex[]): LineVertex[] {
  const end = getLastVertex(vertices);
  const entryIndex = vertices.findLastIndex((vertex) => getSegmentLengthM(vertex, end) > END_AREA_RADIUS_M) + 1;
  const keptVertices = vertices.slice(0, entryIndex + 1);
  if (keptVertices.length < vertices.length) appendVertex(keptVertices, end, end.ascentM);
  return keptVertices;
}

/** A gap runs from the vertex before its end index to that index. */
export function createLegs(gapEndIndices: readonly number[], lastIndex: number): Leg[] {
  const legs = gapEndIndices.flatMap((endIndex) => [
    { endIndex: endIndex - 1, isOffPath: false },
    { endIndex, isOffPath: true },
  ]);
  legs.push({ endIndex: lastIndex, isOffPath: false });
  return legs.filter((leg, index) => leg.endIndex > (legs[index - 1]?.endIndex ?? 0));
}

/** Keeps only the simplified line in memory, so a trace of any size can be followed. */
export function createTracePlanBuilder(direction: TraceDirection): TracePlanBuilder {
  const isReversed = direction === "reverse";
  const vertices: LineVertex[] = [];
  const gapEndIndices: number[] = [];
  let run: TracePoint[] = [];
  let previousPoint: TracePoint | undefined;
  let gapClimbM = 0;
  const getClimbM = (point: TracePoint) => gapClimbM + (isReversed ? point.descentM : point.ascentM);

  function flushRun(): void {
    const keptPoints = simplifySegments([run], SIMPLIFICATION_TOLERANCE_M).flat();
    for (const point of keptPoints) appendVertex(vertices, point, getClimbM(point));
    run = [];
  }

  function addGap(earlierPoint: TracePoint, laterPoint: TracePoint): void {
    gapEndIndices.push(vertices.length);
    gapClimbM += isReversed
      ? getUncountedAscentM(laterPoint, earlierPoint)
      : getUncountedAscentM(earlierPoint, laterPoint);
  }

  function addPoint(point: TracePoint): void {
    if (previousPoint && isRecordingBreak(previousPoint, point)) {
      flushRun();
      if (getSegmentLengthM(previousPoint, point) > MIN_GAP_M) addGap(previousPoint, point);
    } else if (previousPoint?.distanceM === point.distanceM) {
      // The trace counted no distance for this point, so it is scatter during a rest.
      previousPoint = point;
      return;
    }
    previousPoint = point;
    run.push(point);
    const runStart = run[0] ?? point;
    const hasClimbed = getClimbM(point) - getClimbM(runStart) >= ASCENT_RESOLUTION_M;
    // Simplification is planar, so a longer run could become one segment whose great circle misses its points.
    if (hasClimbed || point.distanceM - runStart.distanceM >= MAX_PLANAR_DISTANCE_M) flushRun();
  }

  return {
    addPoints(points) {
      points.forEach(addPoint);
      flushRun();
    },
    buildPlan(label) {
      if (vertices.length < 2) return null;
      const planVertices = straightenEnd(isReversed ? reverseVertices(vertices) : vertices);
      const planGaps = isReversed ? gapEndIndices.map((index) => vertices.length - index).reverse() : gapEndIndices;
      const { lat, lon } = getLastVertex(planVertices);
      const steps = createLegs(planGaps, planVertices.length - 1);
      const isLoop = isLoopLine(planVertices);
      return createPlan(
        { kind: "trace", destination: { label, lat, lon, source: "trace" }, travelMode: "walk", steps, isLoop },
        planVertices,
      );
    },
  };
}
