import { getIntervalSec, getSmoothingGain } from "../sample";
import type { AltitudeReading } from "./altitude-spike";

const WINDOW_SIZE = 5;
/** In a sparse log, an older reading belongs to other terrain. */
const MAX_WINDOW_SEC = 600;
const TIME_CONSTANT_SEC_PER_ERROR_M = 4;
const MAX_TIME_CONSTANT_SEC = 20;
/** Above this speed the time constant shrinks, so that the mean spans the same length of ground. */
const WALKING_SPEED_MPS = 2;

export interface SmoothedAltitude {
  /** Newest first. */
  readings: [AltitudeReading, ...AltitudeReading[]];
  /** The mean of `readings`, passed through an exponential mean whose time constant grows with the reported error. */
  smoothedM: number;
}

function getTimeConstantSec({ vAccM, groundSpeedMps }: AltitudeReading): number {
  const timeConstantSec = Math.min(TIME_CONSTANT_SEC_PER_ERROR_M * vAccM, MAX_TIME_CONSTANT_SEC);
  return timeConstantSec / Math.max(1, groundSpeedMps / WALKING_SPEED_MPS);
}

export function smoothAltitude(state: SmoothedAltitude | null, reading: AltitudeReading): SmoothedAltitude {
  if (!state || reading.isExact) return { readings: [reading], smoothedM: reading.altM };

  const readings: SmoothedAltitude["readings"] = [reading];
  let sumM = reading.altM;
  for (let index = 1; index < WINDOW_SIZE; index += 1) {
    const olderReading = state.readings[index - 1];
    if (!olderReading || getIntervalSec(olderReading, reading) > MAX_WINDOW_SEC) break;
    readings[index] = olderReading;
    sumM += olderReading.altM;
  }
  const meanM = sumM / readings.length;
  const gain = getSmoothingGain(getIntervalSec(state.readings[0], reading), getTimeConstantSec(reading));
  return { readings, smoothedM: state.smoothedM + gain * (meanM - state.smoothedM) };
}
