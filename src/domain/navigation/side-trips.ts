import { max } from "d3-array";
import { createPlan, type GuidancePlan } from "./guidance-plan";
import { appendVertex, findNextVertexIndex, getVertex, interpolateVertex, type LineVertex } from "./line";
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

const VERTICES_PER_SLICE = 200;

function isSideTrip(start: LineVertex, { progressM, offsetM }: Projection): boolean {
  const lengthM = progressM - start.progressM;
  if (lengthM >= LONG_SIDE_TRIP.minLengthM) return offsetM <= LONG_SIDE_TRIP.samePathDistanceM;
  return offsetM <= SAME_PATH_DISTANCE_M && lengthM >= (start.progressM === 0 ? MIN_TURN_BACK_M : MIN_SIDE_TRIP_M);
}

/** Leaves out each part of a trace that returns to where it began, so that the way back does not repeat a summit. */
export async function removeSideTrips(
  plan: GuidancePlan,
  yieldToEventLoop: () => Promise<void>,
): Promise<GuidancePlan> {
  const { vertices, lineIndex, destination, travelMode } = plan;
  const gapEndIndices = new Set(plan.steps.filter((leg) => leg.isOffPath).map((leg) => leg.endIndex));

  /** The last point at which the recorded line comes back to `vertex`. */
  function findReturnPoint(vertex: LineVertex): LineVertex | null {
    const returnsM = lineIndex
      .findProjections(vertex, LONG_SIDE_TRIP.samePathDistanceM)
      .filter((projection) => isSideTrip(vertex, projection))
      .map(({ progressM }) => progressM)
      .filter((progressM) => !gapEndIndices.has(findNextVertexIndex(vertices, progressM)));
    const lastReturnM = max(returnsM);
    return lastReturnM === undefined ? null : interpolateVertex(vertices, lastReturnM);
  }

  const keptVertices: LineVertex[] = [];
  const keptGapEndIndices: number[] = [];
  let removedAscentM = 0;
  let index = 0;
  while (index < vertices.length) {
    if (index % VERTICES_PER_SLICE === 0) await yieldToEventLoop();
    const vertex = getVertex(vertices, index);
    if (gapEndIndices.has(index)) keptGapEndIndices.push(keptVertices.length);
    appendVertex(keptVertices, vertex, vertex.ascentM - removedAscentM);

    const returnPoint = findReturnPoint(vertex);
    if (returnPoint) {
      removedAscentM += returnPoint.ascentM - vertex.ascentM;
      appendVertex(keptVertices, returnPoint, returnPoint.ascentM - removedAscentM);
    }
    index = returnPoint ? findNextVertexIndex(vertices, returnPoint.progressM) : index + 1;
  }

  const steps = createLegs(keptGapEndIndices, keptVertices.length - 1);
  return createPlan({ kind: "trace", destination, travelMode, steps }, keptVertices);
}
