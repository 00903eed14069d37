import { KMH_PER_MPS } from "@/domain/units/units";
import type { GuidancePlan } from "./guidance-plan";
import { getLastVertex, getLineLengthM, interpolateVertex } from "./line";
import type { NavState } from "./nav-state";

const DEFAULT_SPEED_MPS = { walk: 4.5 / KMH_PER_MPS, drive: 50 / KMH_PER_MPS };

/** Naismith's rule: an hour for every 600 m of ascent. */
const MS_PER_ASCENT_M = 6000;

/** Slower fixes are rests, which say nothing about how fast the rest of the way will go. */
const MIN_MOVING_SPEED_MPS = 0.3;

/** About ten minutes of fixes. */
const SPEED_SMOOTHING_FIX_COUNT = 600;

export function getPlannedSpeedMps(plan: GuidancePlan): number {
  const totalM = getLineLengthM(plan.vertices);
  const hasDuration = plan.kind === "route" && plan.durationMs > 0 && totalM > 0;
  return hasDuration ? totalM / (plan.durationMs / 1000) : DEFAULT_SPEED_MPS[plan.travelMode];
}

export function smoothMovingSpeedMps(movingSpeedMps: number, fixSpeedMps: number | null): number {
  if (fixSpeedMps === null || fixSpeedMps < MIN_MOVING_SPEED_MPS) return movingSpeedMps;
  return movingSpeedMps + (fixSpeedMps - movingSpeedMps) / SPEED_SMOOTHING_FIX_COUNT;
}

export function getRemainingAscentM({ vertices }: GuidancePlan, { progressM }: NavState): number {
  return getLastVertex(vertices).ascentM - interpolateVertex(vertices, progressM).ascentM;
}

/** A walker's own recent speed predicts the rest of the way. A driver's does not, because the roads change. */
export function estimateRemainingMs(plan: GuidancePlan, navState: NavState, movingSpeedMps: number): number {
  const speedMps = plan.kind === "route" && plan.travelMode === "drive" ? getPlannedSpeedMps(plan) : movingSpeedMps;
  return (navState.remainingM / speedMps) * 1000 + getRemainingAscentM(plan, navState) * MS_PER_ASCENT_M;
}
