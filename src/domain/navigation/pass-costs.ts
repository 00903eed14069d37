/** The costs of the progress tracker's search. Only differences between costs have a meaning. */
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { clamp } from "@/utils/clamp";
import type { Projection } from "./line-index";
import type { Motion } from "./motion";

/** Each metre travelled in the line's direction lowers a cost by this much; each metre against it raises it. */
const DIRECTION_WEIGHT = 0.5;

/** The same for the reported course. It comes from Doppler shift, so it stays right while the position drifts. */
const COURSE_WEIGHT = 0.15;

/** A rest lowers a cost as fast as travel at this speed does, which is faster than smoothed positions drift. */
const REST_EQUIVALENT_SPEED_MPS = 0.7;

/** A skip costs as much per metre as moving backwards, and less beyond this length, so that shortcuts are found. */
const SKIP_SCALE_M = 80;

/**
 * Without a reported velocity, smoothed positions cut a hairpin short. At the full cost of that skip, travel back along
 * the previous leg would explain them better.
 */
const CORNER_CUT = { accuracyFactor: 2, discount: 0.5 };

/** Travelling this far beside a pass costs 1 per metre. */
const OFFSET_SCALE_M = 40;

/** An offset counts in full up to this `hAccM`, and proportionally less for a less accurate fix. */
const FULL_OFFSET_ACCURACY_M = 6;

/** One fix after a gap says no more about the offset and the course than this much travel does. */
const MAX_FIX_WEIGHT_M = 20;

export function getSkipCost(skippedM: number): number {
  return DIRECTION_WEIGHT * SKIP_SCALE_M * Math.log1p(Math.abs(skippedM) / SKIP_SCALE_M);
}

/** For a change of progress by `advanceM`. The part of it that `motion` cannot explain is a skip. */
export function getTransitionCost(advanceM: number, { fix, expectedTravelM, maxTravelM }: Motion): number {
  const travelledM = clamp(advanceM, -expectedTravelM, maxTravelM);
  const skippedM = advanceM - travelledM;
  const cornerCutM = fix.isSpeedDerived ? clamp(skippedM, 0, CORNER_CUT.accuracyFactor * fix.hAccM) : 0;
  const skipCost = getSkipCost(skippedM) - CORNER_CUT.discount * getSkipCost(cornerCutM);
  return skipCost - DIRECTION_WEIGHT * Math.min(travelledM, expectedTravelM);
}

export function getRestCost({ stationarySec }: Motion): number {
  return -DIRECTION_WEIGHT * REST_EQUIVALENT_SPEED_MPS * stationarySec;
}

export function discountOffsetM(offsetM: number, hAccM: number): number {
  return offsetM * Math.min(1, FULL_OFFSET_ACCURACY_M / hAccM);
}

/** Weighted by travel and not by time, so that a receiver's bias during a rest is no evidence. */
export function getOffsetCost({ offsetM }: Projection, { fix, expectedTravelM }: Motion): number {
  return Math.min(expectedTravelM, MAX_FIX_WEIGHT_M) * (discountOffsetM(offsetM, fix.hAccM) / OFFSET_SCALE_M) ** 2;
}

export function getCourseCost({ bearingDeg }: Projection, { courseDeg, reportedTravelM }: Motion): number {
  if (courseDeg === null) return 0;
  const alignment = Math.cos((courseDeg - bearingDeg) * RADIANS_PER_DEGREE);
  return -COURSE_WEIGHT * Math.min(reportedTravelM, MAX_FIX_WEIGHT_M) * alignment;
}
