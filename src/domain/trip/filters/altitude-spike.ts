import { getIntervalSec } from "../sample";

/** Faster than anyone climbs on foot. */
const MAX_CLIMB_RATE_MPS = 0.5;
/** Lets vehicles, lifts and aircraft climb in proportion to their speed. */
const MAX_GRADIENT = 0.3;
const ACCURACY_FACTOR = 2;
const MIN_TOLERANCE_M = 10;

export interface AltitudeReading {
  timeMs: number;
  altM: number;
  vAccM: number;
  groundSpeedMps: number;
  /** Read from a terrain model, as in a planned route. */
  isExact: boolean;
}

/** The limit grows with the time since `lastAccepted`, so a lasting change of altitude is accepted in the end. */
export function isAltitudeSpike(
  lastAccepted: Pick<AltitudeReading, "altM" | "timeMs">,
  reading: AltitudeReading,
): boolean {
  const maxRateMps = MAX_CLIMB_RATE_MPS + MAX_GRADIENT * reading.groundSpeedMps;
  const toleranceM = Math.max(MIN_TOLERANCE_M, ACCURACY_FACTOR * reading.vAccM);
  return Math.abs(reading.altM - lastAccepted.altM) > toleranceM + maxRateMps * getIntervalSec(lastAccepted, reading);
}
