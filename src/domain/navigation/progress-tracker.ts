import { least } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getSegmentLengthM } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import { getOffRouteDistanceM } from "./guidance-plan";
import type { Projection } from "./line-index";
import { measureMotion, type Motion } from "./motion";
import {
  discountOffsetM,
  getCourseCost,
  getOffsetCost,
  getRestCost,
  getSkipCost,
  getTransitionCost,
} from "./pass-costs";

const MAX_HYPOTHESIS_COUNT = 8;

/** Joining at the line's end costs this much more than joining at its start. A few tens of metres outweigh it. */
const LATE_JOIN_COST = 40;

/** A slow walk can report a speed of 0, and take almost this long to give a cheaper hypothesis around a hairpin. */
const MIN_REST_MS = 75_000;

/** During a rest, progress mostly drifts by less than this many times `hAccM`. */
const REST_DRIFT_ACCURACY_FACTOR = 2;

/** One explanation of the fixes so far. */
interface Hypothesis {
  progressM: number;
  cost: number;
  /** Of the fix that was matched at `progressM`. Infinite for an initial hypothesis. */
  ts: number;
}

/**
 * A Viterbi search over the passes of a line. Where the line runs beside itself, the nearest pass is often the wrong
 * one, so passes are judged by continuity and direction of travel as well as by distance.
 */
export interface ProgressTracker {
  /** Cheapest first. */
  hypotheses: Hypothesis[];
  lastSmoothedFix: Fix | null;
}

export interface ProgressMatch {
  tracker: ProgressTracker;
  progressM: number;
  /** The passes beyond the matched one. Each `cost` is relative to that of the matched pass. */
  laterPasses: Hypothesis[];
}

export function createProgressTracker(progressM: number): ProgressTracker {
  return { hypotheses: [{ progressM, cost: 0, ts: Infinity }], lastSmoothedFix: null };
}

/** For a user who may be on any of `projections`. The earliest is assumed until travel shows otherwise. */
export function createJoiningTracker(projections: Projection[], lineLengthM: number): ProgressTracker {
  const hypotheses = projections.map(({ progressM }) => ({
    progressM,
    cost: (LATE_JOIN_COST * progressM) / lineLengthM,
    ts: Infinity,
  }));
  return { hypotheses, lastSmoothedFix: null };
}

function extendHypotheses(hypotheses: Hypothesis[], projections: Projection[], motion: Motion) {
  return projections.map((projection) => {
    const { progressM, offsetM } = projection;
    const pathCosts = hypotheses.map(
      (hypothesis) => hypothesis.cost + getTransitionCost(progressM - hypothesis.progressM, motion),
    );
    const cost = Math.min(...pathCosts) + getOffsetCost(projection, motion) + getCourseCost(projection, motion);
    return { progressM, offsetM, cost, ts: motion.fix.ts };
  });
}

/**
 * The cheapest earlier hypothesis is kept, so that a brief match with another part of the line can be undone. When none
 * is cheaper for long, the user is resting, and all from before the rest are kept at a falling cost. Drift back and
 * forth would otherwise add up to travel along one switchback leg after another.
 */
function keepHypotheses(hypotheses: Hypothesis[], candidates: Hypothesis[], motion: Motion): Hypothesis[] {
  const [cheapest] = hypotheses;
  if (!cheapest) return [];
  const restStartTs = cheapest.ts + MIN_REST_MS;
  const maxDriftM = REST_DRIFT_ACCURACY_FACTOR * motion.fix.hAccM;
  const isResting =
    motion.fix.ts > restStartTs &&
    candidates.some(({ progressM }) => Math.abs(progressM - cheapest.progressM) < maxDriftM);
  if (!isResting) return [cheapest];
  return hypotheses
    .filter(({ ts }) => ts <= restStartTs)
    .map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost + getRestCost(motion) }));
}

/**
 * The smoothed position selects `pass`. It can lag, so progress is that of `fix` itself. When `fix` may be out of range
 * of `pass`, its `projections` may all be on other passes, so `pass` competes with them.
 */
function findProgressOnPassM(
  pass: Pick<Projection, "progressM" | "offsetM">,
  projections: Projection[],
  fix: Fix,
  smoothedPosition: Coordinates,
): number {
  const maxOffsetM = pass.offsetM + getSegmentLengthM(smoothedPosition, fix);
  const isInRange = maxOffsetM <= getOffRouteDistanceM(fix.hAccM);
  const match = least(
    isInRange ? projections : [...projections, { ...pass, offsetM: maxOffsetM }],
    ({ progressM, offsetM }) => getSkipCost(progressM - pass.progressM) + discountOffsetM(offsetM, fix.hAccM),
  );
  return (match ?? pass).progressM;
}

/** Decides which pass `fix` is on. Null when `findProjections` finds none for it. */
export function trackProgress(
  tracker: ProgressTracker,
  fix: Fix,
  findProjections: (position: Coordinates) => Projection[],
): ProgressMatch | null {
  const projections = findProjections(fix);
  if (projections.length === 0) return null;

  const motion = measureMotion(tracker.lastSmoothedFix, fix);
  const smoothedProjections = findProjections(motion.fix);
  const candidates = extendHypotheses(
    tracker.hypotheses,
    smoothedProjections.length > 0 ? smoothedProjections : projections,
    motion,
  );
  const pass = least(candidates, ({ cost, offsetM }) => cost + discountOffsetM(offsetM, fix.hAccM));
  if (!pass) return null;

  const hypotheses = [...candidates, ...keepHypotheses(tracker.hypotheses, candidates, motion)]
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const laterPasses = candidates
    .filter(({ progressM }) => progressM > pass.progressM)
    .map(({ progressM, cost, ts }) => ({ progressM, cost: cost - pass.cost, ts }));
  return {
    tracker: { hypotheses, lastSmoothedFix: motion.fix },
    progressM: findProgressOnPassM(pass, projections, fix, motion.fix),
    laterPasses,
  };
}
