import type { Sample } from "../sample";
import type { OdometerStep } from "./odometer";

/** Position noise and times rounded to a second dominate distance ÷ time over a shorter interval. */
const MIN_WINDOW_SEC = 10;
/** A reported speed is a spike when it exceeds the previous one by more than this factor. */
const MAX_SPEED_RATIO = 1.5;

export interface MaxSpeed {
  maxSpeedMps: number;
  /** The steps that have not yet filled `MIN_WINDOW_SEC`. */
  windowM: number;
  windowSec: number;
}

export const INITIAL_MAX_SPEED: MaxSpeed = { maxSpeedMps: 0, windowM: 0, windowSec: 0 };

export function addReportedSpeed(state: MaxSpeed, previous: Sample, sample: Sample): MaxSpeed {
  const speedMps = sample.speedMps ?? 0;
  const isSpike = speedMps > MAX_SPEED_RATIO * (previous.speedMps ?? 0);
  return isSpike || speedMps <= state.maxSpeedMps ? state : { maxSpeedMps: speedMps, windowM: 0, windowSec: 0 };
}

/** Distance ÷ time, for steps that no reported speed describes. */
export function addStepSpeed(state: MaxSpeed, step: OdometerStep): MaxSpeed {
  const windowM = state.windowM + step.lengthM;
  const windowSec = state.windowSec + step.durationSec;
  if (windowSec < MIN_WINDOW_SEC) return { maxSpeedMps: state.maxSpeedMps, windowM, windowSec };
  return { maxSpeedMps: Math.max(state.maxSpeedMps, windowM / windowSec), windowM: 0, windowSec: 0 };
}
