import type { MotionState } from "./motion-detector";

/** Shorter steps are jitter. */
export const MIN_STEP_M = 3;
/** Even a slow walk round a hairpin completes a step sooner, so without a reported speed a longer time shows a rest. */
const MAX_STEP_DURATION_MS = 120_000;

/** The less evidence of motion there is, the farther a position must move before drift is ruled out. */
const STEP_LIMITS: Record<MotionState, { minimumM: number; accuracyFactor: number }> = {
  moving: { minimumM: MIN_STEP_M, accuracyFactor: 0.5 },
  slow: { minimumM: MIN_STEP_M, accuracyFactor: 1 },
  unknown: { minimumM: 10, accuracyFactor: 2 },
  // Finite, because some phones report a speed of 0 throughout a slow walk.
  stationary: { minimumM: 15, accuracyFactor: 4 },
};

export function getMinimumStepM(motion: MotionState, hAccM: number | null, sinceLastStepMs: number): number {
  const isAtRest = motion === "unknown" && sinceLastStepMs > MAX_STEP_DURATION_MS;
  const { minimumM, accuracyFactor } = STEP_LIMITS[isAtRest ? "stationary" : motion];
  return Math.max(minimumM, accuracyFactor * (hAccM ?? 0));
}
