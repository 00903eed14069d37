import { range } from "d3-array";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { getBearingDeg } from "@/domain/geo/coordinates";
import { interpolateVertex } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import type { Turn } from "@/domain/routing/route";
import { clamp } from "@/utils/clamp";
import { type GuidancePlan, isOffPathStep } from "./guidance-plan";
import { getReliableCourseDeg } from "./motion";
import type { NavState } from "./nav-state";
import { getManeuverLengthM } from "./step-progress";

/** The user is departing until progress has passed this distance. */
const DEPARTURE_LENGTH_M = 20;
const BEND_SAMPLE_M = 5;

const MIN_OPPOSING_ANGLE_DEG = 120;
const MAX_FOLLOWING_ANGLE_DEG = 60;

/** The alarm begins at this count and ends at 0, so that a noisy course does neither. */
const MAX_OPPOSING_FIX_COUNT = 3;

/** A correct start takes the count below 0, so that a sharp turn that progress lags behind raises no alarm. */
const MIN_OPPOSING_FIX_COUNT = -15;

/** Drift at rest can show a steady course for several fixes, so a rest lowers the count to this. */
const RESTING_FIX_COUNT = -7;

/** The route's `startTurn`, until the user has completed it. */
export function findStartTurn(plan: GuidancePlan, { stepIndex, direction }: NavState): Turn | null {
  const turn = plan.kind === "route" && stepIndex === 0 ? plan.startTurn : null;
  return turn && direction.turningPointM < turn.distanceM + getManeuverLengthM(turn) ? turn : null;
}

function isOpposingCourse(plan: GuidancePlan, navState: NavState, courseDeg: number): boolean {
  function getAngleToLineDeg(startM: number, endM: number): number {
    const lineDeg = getBearingDeg(interpolateVertex(plan.vertices, startM), interpolateVertex(plan.vertices, endM));
    return Math.abs(normalizeSignedAngleDeg(lineDeg - courseDeg));
  }

  const lengthM = Math.max(BEND_SAMPLE_M, findStartTurn(plan, navState)?.distanceM ?? DEPARTURE_LENGTH_M);
  const isFollowingBend = range(0, lengthM, BEND_SAMPLE_M).some(
    (startM) => getAngleToLineDeg(startM, startM + BEND_SAMPLE_M) < MAX_FOLLOWING_ANGLE_DEG,
  );
  if (isFollowingBend) return false;
  // Only a course along the route ends the alarm. One across it does not.
  return navState.direction.isWrongWay || getAngleToLineDeg(0, lengthM) > MIN_OPPOSING_ANGLE_DEG;
}

/** It stays true when the user continues until they are off route. */
export function hasDepartedBackwards({ opposingFixCount }: NavState): boolean {
  return opposingFixCount === MAX_OPPOSING_FIX_COUNT;
}

/** Detects a route that starts behind the user. Progress cannot fall below 0, so only the course shows it. */
export function reduceDeparture(plan: GuidancePlan, navState: NavState, fix: Fix): NavState {
  const { state, stepIndex, direction } = navState;
  if (state !== "active") return navState;
  const isDeparting = stepIndex === 0 && !isOffPathStep(plan, 0) && direction.turningPointM < DEPARTURE_LENGTH_M;
  if (!isDeparting) return { ...navState, opposingFixCount: 0 };
  const courseDeg = getReliableCourseDeg(fix);
  if (courseDeg === null) {
    if (direction.isWrongWay) return navState;
    return { ...navState, opposingFixCount: Math.min(navState.opposingFixCount, RESTING_FIX_COUNT) };
  }

  const countChange = isOpposingCourse(plan, navState, courseDeg) ? 1 : -1;
  const opposingFixCount = clamp(
    navState.opposingFixCount + countChange,
    MIN_OPPOSING_FIX_COUNT,
    MAX_OPPOSING_FIX_COUNT,
  );
  const isWrongWay = direction.isWrongWay ? opposingFixCount > 0 : opposingFixCount === MAX_OPPOSING_FIX_COUNT;
  return { ...navState, opposingFixCount, direction: { ...direction, isWrongWay } };
}
