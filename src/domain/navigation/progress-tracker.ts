import { least } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";
import { getSegmentLengthM } from "./line";
import type { Projection } from "./line-index";

const MAX_HYPOTHESIS_COUNT = 8;

/** Each metre travelled in the line's direction lowers a cost by this much; each metre against it raises it. */
const DIRECTION_WEIGHT = 0.5;

/** A skip costs as much per metre as moving backwards, and less beyond this length, so that shortcuts are found. */
const SKIP_SCALE_M = 80;

/** Travelling this far beside a pass costs as much as travelling against its direction. */
const OFFSET_SCALE_M = 40;

/** An offset counts in full up to this `hAccM`, and proportionally less for a less accurate fix. */
const FULL_OFFSET_ACCURACY_M = 7;

/** One fix after a gap says no more about the offset than this much travel does. */
const MAX_OFFSET_WEIGHT_M = 20;

/** A position is averaged over about five fixes. One that is this far from the last is travel, and is taken as it is. */
const MIN_SMOOTHING_GAIN = 0.2;
const MAX_SMOOTHED_DISTANCE_M = 80;

/** From this speed on, travel outweighs scatter, and an average would cut across a roundabout. */
const MAX_SMOOTHED_SPEED_MPS = 7;

/** A pass that costs less than this above the best one can overtake it within about 100 m of travel. */
const AMBIGUITY_COST_MARGIN = 60;

/** Joining at the line's end costs this much more than joining at its start. A few tens of metres outweigh it. */
const LATE_JOIN_COST = 40;

/** One explanation of the fixes so far. Only differences between costs have a meaning. */
interface Hypothesis extends Projection {
  cost: number;
}

/**
 * A Viterbi search over the passes of a line. Where the line runs beside itself, the nearest pass is often the wrong
 * one, so passes are judged by continuity and direction of travel as well as by distance.
 */
export interface ProgressTracker {
  /** Cheapest first. */
  hypotheses: Hypothesis[];
  lastPosition: Coordinates | null;
}

export function createProgressTracker(progressM: number): ProgressTracker {
  return { hypotheses: [{ progressM, offsetM: 0, cost: 0 }], lastPosition: null };
}

/** For a user who may be on any of `projections`. The earliest is assumed until travel shows otherwise. */
export function createJoiningTracker(projections: Projection[], lineLengthM: number): ProgressTracker {
  const hypotheses = projections.map((pass) => ({ ...pass, cost: (LATE_JOIN_COST * pass.progressM) / lineLengthM }));
  return { hypotheses, lastPosition: null };
}

function getTransitionCost(advanceM: number, movedM: number): number {
  const travelledM = Math.max(-movedM, Math.min(movedM, advanceM));
  const skippedM = Math.abs(advanceM - travelledM);
  return DIRECTION_WEIGHT * (SKIP_SCALE_M * Math.log1p(skippedM / SKIP_SCALE_M) - travelledM);
}

/** Weighted by travel and not by time, so that a receiver's bias during a rest is no evidence. */
function getOffsetCost(offsetM: number, movedM: number): number {
  return Math.min(movedM, MAX_OFFSET_WEIGHT_M) * (offsetM / OFFSET_SCALE_M) ** 2;
}

function discountOffsets(projections: Projection[], hAccM: number): Projection[] {
  const weight = Math.min(1, FULL_OFFSET_ACCURACY_M / hAccM);
  return projections.map(({ progressM, offsetM }) => ({ progressM, offsetM: weight * offsetM }));
}

/** Scatter between fixes would otherwise count as travel. */
function smoothPosition(lastPosition: Coordinates | null, fix: Fix): Coordinates {
  if (!lastPosition) return fix;
  const { x, y } = projectToPlane(lastPosition, fix);
  const gain = Math.max(
    MIN_SMOOTHING_GAIN,
    Math.hypot(x, y) / MAX_SMOOTHED_DISTANCE_M,
    (fix.speedMps ?? 0) / MAX_SMOOTHED_SPEED_MPS,
  );
  return gain >= 1 ? fix : unprojectFromPlane(lastPosition, { x: gain * x, y: gain * y });
}

function extendHypotheses(hypotheses: Hypothesis[], projections: Projection[], movedM: number): Hypothesis[] {
  return projections.map(({ progressM, offsetM }) => {
    const pathCosts = hypotheses.map(
      (hypothesis) => hypothesis.cost + getTransitionCost(progressM - hypothesis.progressM, movedM),
    );
    return { progressM, offsetM, cost: Math.min(...pathCosts) + getOffsetCost(offsetM, movedM) };
  });
}

export interface ProgressMatch {
  tracker: ProgressTracker;
  progressM: number;
  /** True when a later pass explains the fixes almost as well. */
  isAmbiguous: boolean;
}

/** Decides which pass `fix` is on. Null when `findProjections` finds none for it. */
export function trackProgress(
  tracker: ProgressTracker,
  fix: Fix,
  findProjections: (position: Coordinates) => Projection[],
): ProgressMatch | null {
  const projections = findProjections(fix);
  if (projections.length === 0) return null;

  const smoothedPosition = smoothPosition(tracker.lastPosition, fix);
  const smoothedProjections = findProjections(smoothedPosition);
  const candidates = extendHypotheses(
    tracker.hypotheses,
    discountOffsets(smoothedProjections.length > 0 ? smoothedProjections : projections, fix.hAccM),
    getSegmentLengthM(tracker.lastPosition ?? smoothedPosition, smoothedPosition),
  );
  // The smoothed position selects the pass. It lags, so progress is that of `fix` itself on the same pass.
  const pass = least(candidates, ({ cost, offsetM }) => cost + offsetM);
  const match =
    pass && least(projections, ({ progressM, offsetM }) => getTransitionCost(progressM - pass.progressM, 0) + offsetM);
  if (!match) return null;

  // The cheapest earlier hypothesis is kept, so that a brush with another part of the line can be undone.
  const hypotheses = [...candidates, ...tracker.hypotheses.slice(0, 1)]
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const isAmbiguous = candidates.some(
    ({ progressM, cost }) => progressM > pass.progressM && cost < pass.cost + AMBIGUITY_COST_MARGIN,
  );
  return { tracker: { hypotheses, lastPosition: smoothedPosition }, progressM: match.progressM, isAmbiguous };
}
