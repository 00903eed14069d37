import { pairs } from "d3-array";
import { type RunningTotals, subtractTotals } from "./trace";

const MAX_SPLIT_COUNT = 100;

/** A shorter remainder joins the split before it, because its pace would be noise. */
const MIN_LAST_SPLIT_M = 10;

/** The totals of one stretch of a trace. */
export type Split = RunningTotals;

/** One unit, or on a long trace the smallest of 2, 5, 10, 20… units that gives at most `MAX_SPLIT_COUNT` splits. */
function getSplitLengthM(distanceM: number, unitM: number): number {
  const lengthM = [unitM, 2 * unitM, 5 * unitM].find((candidateM) => distanceM / candidateM <= MAX_SPLIT_COUNT);
  return lengthM ?? getSplitLengthM(distanceM, 10 * unitM);
}

function interpolateTotals(from: RunningTotals, to: RunningTotals, distanceM: number): RunningTotals {
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const interpolate = (key: keyof RunningTotals) => from[key] + fraction * (to[key] - from[key]);
  return {
    distanceM,
    movingMs: Math.round(interpolate("movingMs")),
    ascentM: interpolate("ascentM"),
    descentM: interpolate("descentM"),
  };
}

/** The splits add up to the difference between `end` and `start`. */
export function createSplitBuilder(start: RunningTotals, end: RunningTotals, unitM: number) {
  const splitLengthM = getSplitLengthM(end.distanceM - start.distanceM, unitM);
  const maxBoundaryM = end.distanceM - MIN_LAST_SPLIT_M;
  const boundaries = [start];
  let nextBoundaryM = start.distanceM + splitLengthM;
  let previous = start;

  function addPoint(point: RunningTotals): void {
    // The count ends the loop when a corrupt `start` is so large that adding `splitLengthM` does not change it.
    while (nextBoundaryM <= point.distanceM && nextBoundaryM <= maxBoundaryM && boundaries.length < MAX_SPLIT_COUNT) {
      boundaries.push(interpolateTotals(previous, point, nextBoundaryM));
      nextBoundaryM += splitLengthM;
    }
    previous = point;
  }

  function getSplits(): Split[] {
    return pairs([...boundaries, end], (from, to) => subtractTotals(to, from));
  }

  return { addPoint, getSplits };
}
