import type { Coordinates } from "@/domain/geo/coordinates";
import { getLineLengthM, getSegmentLengthM } from "@/domain/geo/line";
import type { Turn } from "@/domain/routing/route";
import { ARRIVAL_DISTANCE_M } from "./arrival";
import { findTurn, getStepEnd, getStepStart, type GuidancePlan, isOffPathStep } from "./guidance-plan";

const STEP_ADVANCE_DISTANCE_M = 15;

/** A point can be near in a straight line and still far along the line, as on the next leg of a switchback. */
const MAX_STEP_ADVANCE_ALONG_LINE_M = 30;

/** Progress must fall this far short of a step's start before an earlier step returns. */
const STEP_RETURN_DISTANCE_M = 50;

/** Farther than a position drifts while the user waits on the quay. */
const FERRY_DEPARTURE_M = 30;

/** How far beyond its beginning a maneuver is complete. It is 0 except for a roundabout and a ferry. */
export function getManeuverLengthM(turn: Turn | null): number {
  return turn?.maneuver === "ferry" ? FERRY_DEPARTURE_M : (turn?.roundaboutLengthM ?? 0);
}

export function getManeuverEndM(plan: GuidancePlan, stepIndex: number): number {
  return getStepEnd(plan, stepIndex).progressM + getManeuverLengthM(findTurn(plan, stepIndex));
}

/** `aheadM` is negative once the maneuver has begun. Inside a roundabout, the result is the distance to its exit. */
export function getDistanceToTurnM(turn: Turn | null, aheadM: number): number {
  return aheadM >= 0 ? aheadM : Math.max(0, aheadM + (turn?.roundaboutLengthM ?? 0));
}

function isStepComplete(plan: GuidancePlan, stepIndex: number, progressM: number, position: Coordinates): boolean {
  const stepEnd = getStepEnd(plan, stepIndex);
  const maneuverEndM = getManeuverEndM(plan, stepIndex);
  // Arrival needs the last step, so no step is prolonged near the destination.
  if (maneuverEndM > stepEnd.progressM && getSegmentLengthM(position, plan.destination) > ARRIVAL_DISTANCE_M) {
    return progressM >= maneuverEndM;
  }
  const alongLineM = stepEnd.progressM - progressM;
  if (alongLineM <= 0) return true;
  return alongLineM <= MAX_STEP_ADVANCE_ALONG_LINE_M && getSegmentLengthM(position, stepEnd) <= STEP_ADVANCE_DISTANCE_M;
}

function findStepIndex(plan: GuidancePlan, previousIndex: number, progressM: number, position: Coordinates): number {
  let stepIndex = previousIndex;
  while (progressM < getStepStart(plan, stepIndex).progressM - STEP_RETURN_DISTANCE_M) stepIndex -= 1;

  for (; stepIndex < plan.steps.length - 1; stepIndex += 1) {
    const alongLineM = getStepEnd(plan, stepIndex).progressM - progressM;
    // Seen from the far pavement, two close turns can be passed by one fix. The second is still shown.
    const isStepNotYetShown = stepIndex === previousIndex + 1 && alongLineM > -MAX_STEP_ADVANCE_ALONG_LINE_M;
    if (isStepNotYetShown || !isStepComplete(plan, stepIndex, progressM, position)) break;
  }
  return stepIndex;
}

/** Inside a roundabout, `distToStepM` is the distance to its exit. */
export function measureProgress(
  plan: GuidancePlan,
  previousStepIndex: number,
  progressM: number,
  position: Coordinates,
) {
  const stepIndex = findStepIndex(plan, previousStepIndex, progressM, position);
  const stepEnd = getStepEnd(plan, stepIndex);
  const isOffPath = isOffPathStep(plan, stepIndex) && progressM <= stepEnd.progressM;
  const toStepEndM = isOffPath ? getSegmentLengthM(position, stepEnd) : stepEnd.progressM - progressM;
  const distToStepM = getDistanceToTurnM(findTurn(plan, stepIndex), toStepEndM);
  const alongLineM = toStepEndM + getLineLengthM(plan.vertices) - stepEnd.progressM;
  // Beside the line's end, nothing is left along the line, but the destination is still some way off.
  const remainingM = Math.max(alongLineM, getSegmentLengthM(position, plan.destination));
  return { stepIndex, distToStepM, remainingM, progressM };
}
