import type { Coordinates } from "@/domain/geo/coordinates";
import { getLineLengthM, getSegmentLengthM, interpolateVertex, type LineVertex } from "@/domain/geo/line";

/** Far enough that a few metres of position error do not swing the arrow. */
const MIN_LOOK_AHEAD_M = 30;

/** From far beside the line, a nearer point would show the way to the line more than the way along it. */
const LOOK_AHEAD_PER_OFFSET = 2.5;

/**
 * Where the line doubles back, the point ahead reaches the user before progress passes the bend. It must then move on
 * and not return while the user follows it, or the arrow would lead back and forth around one spot.
 */
const REACHED_RADIUS_M = 5;
const FOLLOWED_RADIUS_M = 20;

/** The progress of the point that an arrow along the line leads to. */
export function advanceLookAheadM(
  vertices: readonly LineVertex[],
  previousLookAheadM: number,
  progressM: number,
  position: Coordinates,
): number {
  const getDistanceToM = (pointProgressM: number) =>
    getSegmentLengthM(position, interpolateVertex(vertices, pointProgressM));

  let lookAheadM = progressM + Math.max(MIN_LOOK_AHEAD_M, LOOK_AHEAD_PER_OFFSET * getDistanceToM(progressM));
  if (previousLookAheadM > lookAheadM && getDistanceToM(previousLookAheadM) <= FOLLOWED_RADIUS_M) {
    lookAheadM = previousLookAheadM;
  }
  while (lookAheadM < getLineLengthM(vertices) && getDistanceToM(lookAheadM) < REACHED_RADIUS_M) {
    lookAheadM += REACHED_RADIUS_M;
  }
  return lookAheadM;
}
