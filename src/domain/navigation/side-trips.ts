import { least } from "d3-array";
import {
  appendVertex,
  createVertices,
  findNextVertexIndex,
  getSegmentLengthM,
  getVertex,
  interpolateVertex,
  type LineVertex,
} from "@/domain/geo/line";
import { createPlan, type GuidancePlan, OFF_ROUTE_DISTANCE_M } from "./guidance-plan";
import type { Projection } from "./line-index";
import { createLegs } from "./trace-plan";

/** Two passes this close are the same path, as far as a receiver can tell. */
const SAME_PATH_DISTANCE_M = 10;

/** A shorter return to the same spot can be a switchback, which must not be cut. */
const MIN_SIDE_TRIP_M = 300;

/** The legs of so long a switchback are farther apart than this, while a receiver's error has had time to change. */
const LONG_SIDE_TRIP = { minLengthM: 600, samePathDistanceM: 20 };

/**
 * At the user's own position, a shorter return counts too. The legs of a switchback spread by more than this fraction
 * of their combined length, and the two passes of a turn back by less.
 */
const TURN_BACK = { minLengthM: 20, maxSpread: 1 / 12 };

/** Two recordings of one path can each be as far from it as a user who is still on route. */
const MAX_DRIFT_M = 2 * OFF_ROUTE_DISTANCE_M;

/** Tortuosity is length ÷ greatest distance from the first point. It is about 2 for a switchback. */
const DWELL_LIMITS = { minTortuosity: 3, maxRadiusM: 50 };

interface Pass extends Projection {
  /** False in a gap, whose straight line was not travelled. */
  isRecorded: boolean;
}

/** A recorded line in reverse, so that its first vertex is the user's position. */
interface RecordedLine {
  vertices: readonly LineVertex[];
  /** The passes within `radiusM` of `vertex` and at least `minLengthM` after it, in order. */
  findPasses: (vertex: LineVertex, minLengthM: number, radiusM: number) => Pass[];
}

function isSideTrip(start: LineVertex, { progressM, offsetM, isRecorded }: Pass): boolean {
  if (!isRecorded) return false;
  const lengthM = progressM - start.progressM;
  if (lengthM >= LONG_SIDE_TRIP.minLengthM) return offsetM <= LONG_SIDE_TRIP.samePathDistanceM;
  return lengthM >= MIN_SIDE_TRIP_M && offsetM <= SAME_PATH_DISTANCE_M;
}

function isTurnBack({ progressM, offsetM, isRecorded }: Pass): boolean {
  return isRecorded && offsetM <= Math.min(TURN_BACK.maxSpread * progressM, LONG_SIDE_TRIP.samePathDistanceM);
}

/** True when the line stays in one spot up to `pass`, as it does when the user walks about during a rest. */
function isDwell(vertices: readonly LineVertex[], pass: Projection): boolean {
  const start = getVertex(vertices, 0);
  const radiusM = Math.min(pass.progressM / DWELL_LIMITS.minTortuosity, DWELL_LIMITS.maxRadiusM);
  const firstOutside = vertices.find((vertex) => getSegmentLengthM(start, vertex) > radiusM);
  return pass.offsetM <= radiusM && (!firstOutside || firstOutside.progressM > pass.progressM);
}

/**
 * The progress from which the user is already retracing the line, or else infinity. A receiver's error can put that part
 * too far away to end a side trip, but two passes that stay side by side up to a side trip are one path.
 */
async function findRetracedFromM(
  { vertices, findPasses }: RecordedLine,
  yieldIfDue: () => Promise<void>,
): Promise<number> {
  for (const vertex of vertices) {
    await yieldIfDue();
    const passes = findPasses(vertex, MIN_SIDE_TRIP_M, MAX_DRIFT_M);
    if (passes.length === 0) break;
    const returnPass = passes.find((pass) => isSideTrip(vertex, pass));
    if (returnPass) return returnPass.progressM;
  }
  return Infinity;
}

/** The progress at which the way back begins. It is 0 unless the user has been at the same spot before. */
async function findStartM(line: RecordedLine, yieldIfDue: () => Promise<void>): Promise<number> {
  const passes = line.findPasses(getVertex(line.vertices, 0), TURN_BACK.minLengthM, OFF_ROUTE_DISTANCE_M);
  const retracedFromM = await findRetracedFromM(line, yieldIfDue);
  const retracedPasses = passes.filter((pass) => pass.progressM >= retracedFromM || isTurnBack(pass));
  const retracedPass =
    retracedPasses.findLast(({ offsetM }) => offsetM <= SAME_PATH_DISTANCE_M) ??
    least(retracedPasses, ({ offsetM }) => offsetM);
  const restPass = passes.findLast((pass) => isDwell(line.vertices, pass));
  return Math.max(retracedPass?.progressM ?? 0, restPass?.progressM ?? 0);
}

/** Leaves out each part of a trace that returns to where it began, so that the way back does not repeat a summit. */
export async function removeSideTrips(plan: GuidancePlan, yieldIfDue: () => Promise<void>): Promise<GuidancePlan> {
  const { vertices, lineIndex, destination, travelMode } = plan;
  const gapEndIndices = new Set(plan.steps.filter((leg) => leg.isOffPath).map((leg) => leg.endIndex));
  const isInGap = (progressM: number) => gapEndIndices.has(findNextVertexIndex(vertices, progressM));
  const line: RecordedLine = {
    vertices,
    findPasses: (vertex, minLengthM, radiusM) =>
      lineIndex
        .findProjections(vertex, radiusM)
        .filter(({ progressM }) => progressM - vertex.progressM >= minLengthM)
        .map((pass) => ({ ...pass, isRecorded: !isInGap(pass.progressM) })),
  };

  const startM = await findStartM(line, yieldIfDue);
  const start = interpolateVertex(vertices, startM);
  const keptVertices = createVertices([start]);
  const keptGapEndIndices: number[] = [];
  let removedAscentM = start.ascentM;
  // The last vertex is kept even when `start` is at the end, because a plan needs two vertices.
  let index = Math.min(findNextVertexIndex(vertices, startM), vertices.length - 1);
  while (index < vertices.length) {
    await yieldIfDue();
    const vertex = getVertex(vertices, index);
    if (gapEndIndices.has(index)) keptGapEndIndices.push(keptVertices.length);
    appendVertex(keptVertices, vertex, vertex.ascentM - removedAscentM);

    const returnPass = line
      .findPasses(vertex, MIN_SIDE_TRIP_M, OFF_ROUTE_DISTANCE_M)
      .findLast((pass) => isSideTrip(vertex, pass));
    if (returnPass) {
      const returnPoint = interpolateVertex(vertices, returnPass.progressM);
      removedAscentM += returnPoint.ascentM - vertex.ascentM;
      appendVertex(keptVertices, returnPoint, returnPoint.ascentM - removedAscentM);
    }
    index = returnPass ? findNextVertexIndex(vertices, returnPass.progressM) : index + 1;
  }

  const steps = createLegs(keptGapEndIndices, keptVertices.length - 1);
  return createPlan({ kind: "trace", destination, travelMode, steps }, keptVertices);
}
