import { type MotionState, SLOW_MEAN_SPEED_MPS } from "./motion-detector";

/** Shorter steps are jitter. */
export const MIN_STEP_M = 3;
/** Without a reported speed, a step shows a rest when it takes longer than a hairpin and is slower than any walk. */
const MAX_HAIRPIN_DURATION_MS = 120_000;

/** The less evidence of motion there is, the farther a position must move before drift is ruled out. */
const STEP_LIMITS: Record<MotionState, { minimumM: number; accuracyFactor: number }> = {
  moving: { minimumM: MIN_STEP_M, accuracyFactor: 0.5 },
  slow: { minimumM: MIN_STEP_M, accuracyFactor: 1 },
  unknown: { minimumM: 10, accuracyFactor: 2 },
  // Finite, because some phones report a speed of 0 throughout a slow walk.
  stationary: { minimumM: 15, accuracyFactor: 4 },
};

function getStepLimitM(motion: MotionState, hAccM: number | null): number {
  const { minimumM, accuracyFactor } = STEP_LIMITS[motion];
  return Math.max(minimumM, accuracyFactor * (hAccM ?? 0));
}

export function getMinimumStepM(motion: MotionState, hAccM: number | null, sinceLastStepMs: number): number {
  const stepM = getStepLimitM(motion, hAccM);
  const maxDurationMs = Math.max(MAX_HAIRPIN_DURATION_MS, (stepM / SLOW_MEAN_SPEED_MPS.fromRest) * 1000);
  return motion === "unknown" && sinceLastStepMs > maxDurationMs ? getStepLimitM("stationary", hAccM) : stepM;
}
