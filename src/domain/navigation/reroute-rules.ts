import type { Route } from "@/domain/routing/route";
import { type GuidancePlan, isOffPathStep, OFF_ROUTE_DISTANCE_M } from "./guidance-plan";
import type { NavState } from "./nav-state";

/** A wrong way at the route's start needs none yet, because that route was requested from there. */
export function isRerouteNeeded(plan: GuidancePlan, navState: NavState): boolean {
  if (plan.kind !== "route") return false;
  const { state, direction, stepIndex, opposingFixCount } = navState;
  return state === "offRoute" || (direction.isWrongWay && opposingFixCount <= 0 && !isOffPathStep(plan, stepIndex));
}

/** True when the user is travelling against the old route, and `route` is that one again, judged by its length. */
export function isDeclinedRoute(route: Route, { direction, opposingFixCount, remainingM }: NavState): boolean {
  const isAgainstRoute = direction.isWrongWay || opposingFixCount > 0;
  return isAgainstRoute && Math.abs(route.totalM - remainingM) < OFF_ROUTE_DISTANCE_M;
}
