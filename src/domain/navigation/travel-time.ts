import { sum } from "d3-array";
import { getLastVertex, getLineLengthM, interpolateVertex } from "@/domain/geo/line";
import { KMH_PER_MPS } from "@/domain/units/units";
import { findTurn, getStepEnd, getStepStart, type GuidancePlan } from "./guidance-plan";
import { MIN_MOVING_SPEED_MPS } from "./motion";
import type { NavState } from "./nav-state";

const DEFAULT_SPEED_MPS = { walk: 4.5 / KMH_PER_MPS, drive: 50 / KMH_PER_MPS };

/** Naismith's rule: an hour for every 600 m of ascent. */
const SEC_PER_ASCENT_M = 6;

/** The gradient is measured over this length, because the vertices of a trace can be metres apart. */
const GRADIENT_LENGTH_M = 50;

/** Faster than a run. */
const MIN_RIDE_SPEED_MPS = 25 / KMH_PER_MPS;

/** About 1,400 m an hour, which a slow lift reaches and a walker does not. */
const MIN_RIDE_CLIMB_MPS = 0.4;

/** About ten minutes of fixes. */
const SPEED_SMOOTHING_FIX_COUNT = 600;

interface TimedProgress {
  plan: GuidancePlan;
  navState: NavState;
  speedRatio: number;
}

/** The router's speed for the step, or else for the whole route, or else a default. */
function getPlannedSpeedMps(plan: GuidancePlan, stepIndex: number): number {
  const step = findTurn(plan, stepIndex);
  if (step && step.distanceM > 0 && step.durationMs > 0) return step.distanceM / (step.durationMs / 1000);
  const totalM = getLineLengthM(plan.vertices);
  const hasDuration = plan.kind === "route" && plan.durationMs > 0 && totalM > 0;
  return hasDuration ? totalM / (plan.durationMs / 1000) : DEFAULT_SPEED_MPS[plan.travelMode];
}

/** Zero on a descent. */
function getGradient({ vertices }: GuidancePlan, { progressM }: NavState): number {
  const startVertex = interpolateVertex(vertices, progressM - GRADIENT_LENGTH_M / 2);
  const endVertex = interpolateVertex(vertices, progressM + GRADIENT_LENGTH_M / 2);
  return (endVertex.ascentM - startVertex.ascentM) / GRADIENT_LENGTH_M;
}

/** Rests, rides and the way to the line say nothing about how fast the remaining way will go. */
export function smoothSpeedRatio({ plan, navState, speedRatio }: TimedProgress, fixSpeedMps: number | null): number {
  if (fixSpeedMps === null || fixSpeedMps < MIN_MOVING_SPEED_MPS) return speedRatio;
  const climbMps = fixSpeedMps * getGradient(plan, navState);
  const isRide = plan.travelMode === "walk" && (fixSpeedMps >= MIN_RIDE_SPEED_MPS || climbMps >= MIN_RIDE_CLIMB_MPS);
  if (isRide || !navState.hasJoined || navState.state === "offRoute") return speedRatio;
  // The planned seconds that one second of travel covers.
  const fixRatio = fixSpeedMps / getPlannedSpeedMps(plan, navState.stepIndex) + climbMps * SEC_PER_ASCENT_M;
  return speedRatio + (fixRatio - speedRatio) / SPEED_SMOOTHING_FIX_COUNT;
}

export function getRemainingAscentM({ vertices }: GuidancePlan, { progressM }: NavState): number {
  return getLastVertex(vertices).ascentM - interpolateVertex(vertices, progressM).ascentM;
}

function getPlannedRemainingSec(plan: GuidancePlan, { stepIndex, progressM, remainingM }: NavState): number {
  const alongLineSec = sum(plan.steps, (_step, index) => {
    const startM = Math.max(progressM, getStepStart(plan, index).progressM);
    return Math.max(0, getStepEnd(plan, index).progressM - startM) / getPlannedSpeedMps(plan, index);
  });
  const besideLineM = remainingM - (getLineLengthM(plan.vertices) - progressM);
  return alongLineSec + besideLineM / getPlannedSpeedMps(plan, stepIndex);
}

/** A walker's recent `speedRatio` predicts the rest of the way. A driver's does not, because traffic changes. */
export function estimateRemainingMs({ plan, navState, speedRatio }: TimedProgress): number {
  const isDrivingRoute = plan.kind === "route" && plan.travelMode === "drive";
  const plannedSec = getPlannedRemainingSec(plan, navState) + getRemainingAscentM(plan, navState) * SEC_PER_ASCENT_M;
  return (plannedSec * 1000) / (isDrivingRoute ? 1 : speedRatio);
}
