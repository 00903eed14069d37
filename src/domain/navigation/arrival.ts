import { getLineLengthM, getSegmentLengthM, interpolateVertex } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import type { GuidancePlan } from "./guidance-plan";
import { getMovingSpeedMps } from "./motion";
import type { ProgressMatch } from "./progress-tracker";

export const ARRIVAL_DISTANCE_M = 20;

/** The destination can be near in a straight line and still far along the line, as on a switchback. */
const MAX_ARRIVAL_ALONG_LINE_M = 40;

/** Costs that differ by less than this are a tie. A skip of 13 m costs as much. */
const TIE_COST_MARGIN = 6;

/** A trace that stays within this distance of its end has reached it. The rest is walking about, as in a car park. */
const TRACE_END_RADIUS_M = 60;

/** A destination farther than this from the road is a walk away, and guidance continues on foot. */
const MAX_ROADSIDE_GAP_M = 50;

function isOnFinalApproach({ kind, vertices, destination }: GuidancePlan, progressM: number): boolean {
  if (getLineLengthM(vertices) - progressM <= MAX_ARRIVAL_ALONG_LINE_M) return true;
  if (kind !== "trace") return false;
  const lastOutside = vertices.findLast((vertex) => getSegmentLengthM(vertex, destination) > TRACE_END_RADIUS_M);
  return lastOutside !== undefined && progressM > lastOutside.progressM;
}

export function isAtDestination(plan: GuidancePlan, progressM: number, fix: Fix): boolean {
  return getSegmentLengthM(fix, plan.destination) <= ARRIVAL_DISTANCE_M && isOnFinalApproach(plan, progressM);
}

/** A car may never come within `ARRIVAL_DISTANCE_M` of an address, so a drive also arrives where its road ends. */
export function isAtRoadEnd(plan: GuidancePlan, progressM: number, fix: Fix): boolean {
  if (plan.kind !== "route" || plan.travelMode !== "drive" || plan.endGapM > MAX_ROADSIDE_GAP_M) return false;
  const roadEndM = getLineLengthM(plan.vertices) - plan.endGapM;
  const startsAtRoadEnd = roadEndM <= ARRIVAL_DISTANCE_M;
  if (startsAtRoadEnd || roadEndM - progressM > MAX_ARRIVAL_ALONG_LINE_M) return false;
  return (
    progressM > roadEndM || getSegmentLengthM(fix, interpolateVertex(plan.vertices, roadEndM)) <= ARRIVAL_DISTANCE_M
  );
}

/**
 * A route can pass so near its destination that cutting across never leaves the route.
 * A trace is exempt, because a loop's end is that near its start.
 */
export function isShortcutToDestination(plan: GuidancePlan, { progressM }: ProgressMatch, fix: Fix): boolean {
  if (plan.kind !== "route") return false;
  const toDestinationM = getSegmentLengthM(fix, plan.destination);
  if (toDestinationM > ARRIVAL_DISTANCE_M) return false;
  const toLineM = getSegmentLengthM(fix, interpolateVertex(plan.vertices, progressM));
  return toLineM - toDestinationM > Math.max(ARRIVAL_DISTANCE_M, 2 * fix.hAccM);
}

/** Only travel breaks a tie between the last pass and an earlier one, and a user who has arrived travels no farther. */
export function isStopAtDestination(plan: GuidancePlan, { laterPasses }: ProgressMatch, fix: Fix): boolean {
  if (getMovingSpeedMps(fix) > 0) return false;
  return laterPasses.some(({ progressM, cost }) => cost < TIE_COST_MARGIN && isAtDestination(plan, progressM, fix));
}
