import { getDistanceM } from "@/domain/geo/coordinates";
import type { Sample } from "../sample";

const ACCURACY_RATIO = 2;

/** A receiver that has just started converges on its position. True when that explains the step from `first`. */
export function isConvergence(first: Sample, sample: Sample): boolean {
  if (first.hAccM === null || sample.hAccM === null || first.hAccM <= ACCURACY_RATIO * sample.hAccM) return false;
  return getDistanceM(first, sample) <= first.hAccM + sample.hAccM;
}
