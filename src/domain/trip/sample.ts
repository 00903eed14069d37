import type { Coordinates } from "@/domain/geo/coordinates";

/** The filters' input: a live fix or an imported point. Null means that the source reported no value. */
export interface Sample extends Coordinates {
  /** Time since an arbitrary origin. It never decreases within a segment. */
  timeMs: number;
  altM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  hAccM: number | null;
  vAccM: number | null;
}

/** An airliner in a jet stream. */
export const MAX_SPEED_MPS = 400;

/** A reported velocity says little about a longer interval between two samples. */
export const MAX_VELOCITY_INTERVAL_SEC = 10;

export function getIntervalSec(from: Pick<Sample, "timeMs">, to: Pick<Sample, "timeMs">): number {
  return (to.timeMs - from.timeMs) / 1000;
}

/** The weight of a new value in an exponential mean. It makes the mean independent of the sampling rate. */
export function getSmoothingGain(intervalSec: number, timeConstantSec: number): number {
  return timeConstantSec > 0 ? 1 - Math.exp(-intervalSec / timeConstantSec) : 1;
}
