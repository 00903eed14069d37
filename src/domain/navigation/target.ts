import { normalizeBearingDeg, normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { getLineLengthM, interpolateVertex } from "@/domain/geo/line";
import { findJoinTurn, getStepEnd, type GuidancePlan, isOffPathStep } from "./guidance-plan";
import type { NavState } from "./nav-state";

const LINE_END_TOLERANCE_M = 1;

/** This near the path, the turn onto it replaces the arrow. Even the shortest off-path first leg starts farther off. */
const JOIN_TURN_DISTANCE_M = 25;

const CARDINAL_DIRECTIONS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

/** A point that an arrow leads to where no turn instruction applies. */
export interface Target {
  reason: "offRoute" | "straightLine" | "offPath" | "wrongWay" | "followLine";
  bearingDeg: number;
  distanceM: number;
}

export function getTarget(plan: GuidancePlan, navState: NavState, position: Coordinates): Target {
  const { stepIndex, progressM, distToStepM, direction } = navState;

  function createTarget(reason: Target["reason"], point: Coordinates): Target {
    return { reason, bearingDeg: getBearingDeg(position, point), distanceM: getDistanceM(position, point) };
  }

  if (navState.state === "offRoute") return createTarget("offRoute", interpolateVertex(plan.vertices, progressM));
  const hasReachedLineEnd = getLineLengthM(plan.vertices) - direction.turningPointM < LINE_END_TOLERANCE_M;
  if (plan.kind === "straightLine" || hasReachedLineEnd) return createTarget("straightLine", plan.destination);
  const isNearPath = distToStepM <= JOIN_TURN_DISTANCE_M || progressM > getStepEnd(plan, stepIndex).progressM;
  const isJoiningPath = findJoinTurn(plan, stepIndex) !== null && isNearPath;
  if (isOffPathStep(plan, stepIndex) && !isJoiningPath) return createTarget("offPath", getStepEnd(plan, stepIndex));

  const pointAhead = interpolateVertex(plan.vertices, navState.lookAheadM);
  return { ...createTarget(direction.isWrongWay ? "wrongWay" : "followLine", pointAhead), distanceM: distToStepM };
}

/** `bearingDeg` relative to `headingDeg`; right is positive. */
export function getArrowDeg(bearingDeg: number, headingDeg: number | null): number | null {
  return headingDeg === null ? null : normalizeSignedAngleDeg(bearingDeg - headingDeg);
}

export function classifyCorrectiveTurn(arrowDeg: number): "ahead" | "left" | "right" | "around" {
  if (Math.abs(arrowDeg) < 30) return "ahead";
  if (Math.abs(arrowDeg) > 150) return "around";
  return arrowDeg < 0 ? "left" : "right";
}

export function getCardinalDirection(bearingDeg: number): (typeof CARDINAL_DIRECTIONS)[number] {
  return CARDINAL_DIRECTIONS[Math.round(normalizeBearingDeg(bearingDeg) / 45)] ?? "n";
}
