import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { getBearingDeg } from "@/domain/geo/coordinates";
import { getSegmentLengthM } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import type { Route } from "@/domain/routing/route";
import { type GuidancePlan, isOffPathStep, OFF_ROUTE_DISTANCE_M } from "./guidance-plan";
import { getMovingSpeedMps, getReliableCourseDeg } from "./motion";
import type { NavState } from "./nav-state";

const MAX_AHEAD_ANGLE_DEG = 60;

/** A wrong way at the route's start needs none yet, because that route was requested from there. */
export function isRerouteNeeded(plan: GuidancePlan, navState: NavState): boolean {
  if (plan.kind !== "route") return false;
  const { state, direction, stepIndex, opposingFixCount } = navState;
  return state === "offRoute" || (direction.isWrongWay && opposingFixCount <= 0 && !isOffPathStep(plan, stepIndex));
}

function doesRouteStartAhead({ polyline }: Route, fix: Fix): boolean {
  const courseDeg = getReliableCourseDeg(fix);
  const pointAhead = polyline.find((point) => getSegmentLengthM(fix, point) > OFF_ROUTE_DISTANCE_M);
  if (courseDeg === null || !pointAhead) return false;
  return Math.abs(normalizeSignedAngleDeg(getBearingDeg(fix, pointAhead) - courseDeg)) < MAX_AHEAD_ANGLE_DEG;
}

/** True when the user travels against the old route, and `route` is that one again by its length and direction. */
export function isDeclinedRoute(
  route: Route,
  { direction, opposingFixCount, remainingM }: NavState,
  fix: Fix,
): boolean {
  const isAgainstRoute = direction.isWrongWay || (opposingFixCount > 0 && getMovingSpeedMps(fix) > 0);
  return (
    isAgainstRoute && Math.abs(route.totalM - remainingM) < OFF_ROUTE_DISTANCE_M && !doesRouteStartAhead(route, fix)
  );
}
