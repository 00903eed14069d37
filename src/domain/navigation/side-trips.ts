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

/** At the user's own position, a short return is more likely a turn back than a switchback. */
const MIN_TURN_BACK_M = 50;

/** The legs of so long a switchback are farther apart than this, while a receiver's error has had time to change. */
const LONG_SIDE_TRIP = { minLengthM: 600, samePathDistanceM: 20 };

/** Tortuosity is length ÷ greatest distance from the first point. It is about 2 for a switchback. */
const WANDERING = { minTortuosity: 3, maxRadiusM: 50 };

const VERTICES_PER_SLICE = 200;

/** A recorded line in reverse, so that its first vertex is the user's position. */
interface RecordedLine {
  vertices: readonly LineVertex[];
  /** The passes near `vertex` from `minProgressM` on, in order. A gap in the recording is no pass. */
  findPasses: (vertex: LineVertex, minProgressM: number) => Projection[];
}

function isSideTrip(start: LineVertex, { progressM, offsetM }: Projection): boolean {
  const lengthM = progressM - start.progressM;
  if (lengthM >= LONG_SIDE_TRIP.minLengthM) return offsetM <= LONG_SIDE_TRIP.samePathDistanceM;
  return lengthM >= MIN_SIDE_TRIP_M && offsetM <= SAME_PATH_DISTANCE_M;
}

/** True when the line stays in one spot up to `pass`, as it does when the user walks about during a rest. */
function isWandering(vertices: readonly LineVertex[], pass: Projection): boolean {
  const start = getVertex(vertices, 0);
  const radiusM = Math.min(pass.progressM / WANDERING.minTortuosity, WANDERING.maxRadiusM);
  const firstOutside = vertices.find((vertex) => getSegmentLengthM(start, vertex) > radiusM);
  return pass.offsetM <= radiusM && (!firstOutside || firstOutside.progressM > pass.progressM);
}

/** The progress at which the line leaves the user's position after a short turn back or a rest, or else 0. */
function findDepartureM({ vertices, findPasses }: RecordedLine): number {
  const passes = findPasses(getVertex(vertices, 0), MIN_TURN_BACK_M);
  return passes.findLast((pass) => pass.offsetM <= SAME_PATH_DISTANCE_M || isWandering(vertices, pass))?.progressM ?? 0;
}

/**
 * The progress of the pass that the user is already retracing, or else 0. A receiver's error can put that pass too far
 * away to end a side trip, but two passes that stay side by side up to a side trip are one path.
 */
async function findRetracedM(
  { vertices, findPasses }: RecordedLine,
  yieldToEventLoop: () => Promise<void>,
): Promise<number> {
  for (const [index, vertex] of vertices.entries()) {
    if (index % VERTICES_PER_SLICE === 0) await yieldToEventLoop();
    const passes = findPasses(vertex, vertex.progressM + MIN_SIDE_TRIP_M);
    if (passes.length === 0) break;
    const returnPass = passes.find((pass) => isSideTrip(vertex, pass));
    if (returnPass) {
      const retracedPasses = findPasses(getVertex(vertices, 0), returnPass.progressM);
      return least(retracedPasses, ({ offsetM }) => offsetM)?.progressM ?? 0;
    }
  }
  return 0;
}

/** Leaves out each part of a trace that returns to where it began, so that the way back does not repeat a summit. */
export async function removeSideTrips(
  plan: GuidancePlan,
  yieldToEventLoop: () => Promise<void>,
): Promise<GuidancePlan> {
  const { vertices, lineIndex, destination, travelMode } = plan;
  const gapEndIndices = new Set(plan.steps.filter((leg) => leg.isOffPath).map((leg) => leg.endIndex));
  const isInGap = (progressM: number) => gapEndIndices.has(findNextVertexIndex(vertices, progressM));
  const line: RecordedLine = {
    vertices,
    findPasses: (vertex, minProgressM) =>
      lineIndex
        .findProjections(vertex, OFF_ROUTE_DISTANCE_M)
        .filter(({ progressM }) => progressM >= minProgressM && !isInGap(progressM)),
  };

  const startM = Math.max(findDepartureM(line), await findRetracedM(line, yieldToEventLoop));
  const start = interpolateVertex(vertices, startM);
  const keptVertices = createVertices([start]);
  const keptGapEndIndices: number[] = [];
  let removedAscentM = start.ascentM;
  // The last vertex is kept even when `start` is at the end, because a plan needs two vertices.
  let index = Math.min(findNextVertexIndex(vertices, startM), vertices.length - 1);
  while (index < vertices.length) {
    if (index % VERTICES_PER_SLICE === 0) await yieldToEventLoop();
    const vertex = getVertex(vertices, index);
    if (gapEndIndices.has(index)) keptGapEndIndices.push(keptVertices.length);
    appendVertex(keptVertices, vertex, vertex.ascentM - removedAscentM);

    const returnPass = line.findPasses(vertex, vertex.progressM).findLast((pass) => isSideTrip(vertex, pass));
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
