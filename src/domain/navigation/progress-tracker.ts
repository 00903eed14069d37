import { least } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import { getSegmentLengthM } from "./line";
import type { Projection } from "./line-index";

const MAX_HYPOTHESIS_COUNT = 8;

/** Each metre travelled in the line's direction lowers a cost by this much; each metre against it raises it. */
const DIRECTION_WEIGHT = 0.5;

/** A skip costs as much per metre as moving backwards, and less beyond this length, so that shortcuts are found. */
const SKIP_SCALE_M = 80;

/** Travelling this far beside a pass costs as much as travelling against its direction. */
const OFFSET_SCALE_M = 40;

/** One fix after a gap says no more about the offset than this much travel does. */
const MAX_OFFSET_WEIGHT_M = 20;

/** A position is averaged over about five fixes. One that is this far from the last is travel, and is taken as it is. */
const MIN_SMOOTHING_GAIN = 0.2;
const MAX_SMOOTHED_DISTANCE_M = 80;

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

function getTransitionCost(advanceM: number, movedM: number): number {
  const travelledM = Math.max(-movedM, Math.min(movedM, advanceM));
  const skippedM = Math.abs(advanceM - travelledM);
  return DIRECTION_WEIGHT * (SKIP_SCALE_M * Math.log1p(skippedM / SKIP_SCALE_M) - travelledM);
}

/** Weighted by travel and not by time, so that a receiver's bias during a rest is no evidence. */
function getOffsetCost(offsetM: number, movedM: number): number {
  return Math.min(movedM, MAX_OFFSET_WEIGHT_M) * (offsetM / OFFSET_SCALE_M) ** 2;
}

/** Scatter between fixes would otherwise count as travel. */
function smoothPosition(lastPosition: Coordinates | null, position: Coordinates): Coordinates {
  if (!lastPosition) return position;
  const { x, y } = projectToPlane(lastPosition, position);
  const gain = Math.max(MIN_SMOOTHING_GAIN, Math.hypot(x, y) / MAX_SMOOTHED_DISTANCE_M);
  return gain >= 1 ? position : unprojectFromPlane(lastPosition, { x: gain * x, y: gain * y });
}

function extendHypotheses(hypotheses: Hypothesis[], projections: Projection[], movedM: number): Hypothesis[] {
  return projections.map(({ progressM, offsetM }) => {
    const pathCosts = hypotheses.map(
      (hypothesis) => hypothesis.cost + getTransitionCost(progressM - hypothesis.progressM, movedM),
    );
    return { progressM, offsetM, cost: Math.min(...pathCosts) + getOffsetCost(offsetM, movedM) };
  });
}

/** Decides which pass `position` is on. Null when `findProjections` finds none for it. */
export function trackProgress(
  tracker: ProgressTracker,
  position: Coordinates,
  findProjections: (position: Coordinates) => Projection[],
): { tracker: ProgressTracker; progressM: number } | null {
  const projections = findProjections(position);
  if (projections.length === 0) return null;

  const smoothedPosition = smoothPosition(tracker.lastPosition, position);
  const smoothedProjections = findProjections(smoothedPosition);
  const candidates = extendHypotheses(
    tracker.hypotheses,
    smoothedProjections.length > 0 ? smoothedProjections : projections,
    getSegmentLengthM(tracker.lastPosition ?? smoothedPosition, smoothedPosition),
  );
  // The smoothed position selects the pass. It lags, so progress is that of `position` itself on the same pass.
  const pass = least(candidates, ({ cost, offsetM }) => cost + offsetM);
  const match =
    pass && least(projections, ({ progressM, offsetM }) => getTransitionCost(progressM - pass.progressM, 0) + offsetM);
  if (!match) return null;

  // The cheapest earlier hypothesis is kept, so that a brush with another part of the line can be undone.
  const hypotheses = [...candidates, ...tracker.hypotheses.slice(0, 1)]
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  return { tracker: { hypotheses, lastPosition: smoothedPosition }, progressM: match.progressM };
}
