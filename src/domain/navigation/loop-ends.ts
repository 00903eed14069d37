import type { Coordinates } from "@/domain/geo/coordinates";
import { getLastVertex, getLineLengthM, getSegmentLengthM, getVertex, type LineVertex } from "@/domain/geo/line";
import { ARRIVAL_DISTANCE_M } from "./arrival";
import { type GuidancePlan, OFF_ROUTE_DISTANCE_M } from "./guidance-plan";

/** A recording of a loop often ends on the other side of the car park. */
const MAX_END_GAP_M = 200;
const FIRST_SECTION_M = 200;
const LAST_SECTION_M = 1000;

/** On a short loop, each of these lengths is a quarter of the line. */
function limitToQuarterM(vertices: readonly LineVertex[], lengthM: number): number {
  return Math.min(lengthM, getLineLengthM(vertices) / 4);
}

export function isLoopLine(vertices: readonly LineVertex[]): boolean {
  return getSegmentLengthM(getVertex(vertices, 0), getLastVertex(vertices)) <= limitToQuarterM(vertices, MAX_END_GAP_M);
}

export function getDistanceToStartM({ vertices }: GuidancePlan, position: Coordinates): number {
  return getSegmentLengthM(position, getVertex(vertices, 0));
}

export function isOnFirstSection({ vertices }: GuidancePlan, progressM: number): boolean {
  return progressM < limitToQuarterM(vertices, FIRST_SECTION_M);
}

export function isOnLastSection({ vertices }: GuidancePlan, progressM: number): boolean {
  return progressM > getLineLengthM(vertices) - limitToQuarterM(vertices, LAST_SECTION_M);
}

/** For a user on the line, that is at either end. One who is off it may be anywhere on the way from the end to the start. */
export function isBetweenLoopEnds(plan: GuidancePlan, position: Coordinates, hasJoined: boolean): boolean {
  const toStartM = getDistanceToStartM(plan, position);
  if (hasJoined) return Math.min(toStartM, getSegmentLengthM(position, plan.destination)) <= ARRIVAL_DISTANCE_M;
  return toStartM <= getDistanceToStartM(plan, plan.destination) + ARRIVAL_DISTANCE_M + OFF_ROUTE_DISTANCE_M;
}
