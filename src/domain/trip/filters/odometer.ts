import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { clamp } from "@/utils/clamp";
import { getIntervalSec, MAX_VELOCITY_INTERVAL_SEC, type Sample } from "../sample";

/** A slower step is drift, or includes a rest. */
const MIN_PROGRESS_SPEED_MPS = 0.25;
const EQUAL_WEIGHT_ACCURACY_M = 7.5;

export interface OdometerStep {
  lengthM: number;
  durationSec: number;
}

export interface Odometer {
  /** The last counted position. */
  anchor: Coordinates;
  anchorTimeMs: number;
  /** Reported speed, integrated since `anchor`. Null when a part of that interval has no usable speed. */
  speedIntegralM: number | null;
  lastStep: OdometerStep | null;
  countedM: number;
  /** `countedM` and the step in progress. It never decreases. */
  distanceM: number;
}

export function createOdometer(sample: Sample): Odometer {
  return { anchor: sample, anchorTimeMs: sample.timeMs, speedIntegralM: 0, lastStep: null, countedM: 0, distanceM: 0 };
}

function integrateSpeed(integralM: number | null, previous: Sample, sample: Sample): number | null {
  const intervalSec = getIntervalSec(previous, sample);
  if (integralM === null || previous.speedMps === null || sample.speedMps === null) return null;
  if (intervalSec > MAX_VELOCITY_INTERVAL_SEC) return null;
  return integralM + ((previous.speedMps + sample.speedMps) / 2) * intervalSec;
}

/**
 * Position noise lengthens a chord. The speed integral is free of that error, but some phones bias it.
 * So the less accurate the positions are, the more the integral weighs.
 */
function refineStepM(chordM: number, speedIntegralM: number | null, hAccM: number | null): number {
  if (speedIntegralM === null || hAccM === null) return chordM;
  const integralWeight = hAccM / (hAccM + EQUAL_WEIGHT_ACCURACY_M);
  const boundedIntegralM = clamp(speedIntegralM, chordM / 2, chordM * 2);
  return chordM + integralWeight * (boundedIntegralM - chordM);
}

/** True while the next step can be expected, judging by the pace of `lastStep`. */
function isStepInProgress(lastStep: OdometerStep | null, elapsedSec: number): boolean {
  if (!lastStep || lastStep.lengthM < MIN_PROGRESS_SPEED_MPS * lastStep.durationSec) return false;
  return elapsedSec <= 2 * lastStep.durationSec;
}

interface OdometerInput {
  previous: Sample;
  sample: Sample;
  /** The smoothed position of `sample`. */
  position: Coordinates;
  minimumStepM: number;
  isSpeedReliable: boolean;
}

/** Counts a step each time `position` is `minimumStepM` from the last counted position. */
export function advanceOdometer(odometer: Odometer, input: OdometerInput): Odometer {
  const { anchor, anchorTimeMs, lastStep, countedM, distanceM } = odometer;
  const { previous, sample, position, minimumStepM, isSpeedReliable } = input;
  const chordM = getDistanceM(anchor, position);
  const speedIntegralM = integrateSpeed(odometer.speedIntegralM, previous, sample);
  const lengthM = isSpeedReliable ? refineStepM(chordM, speedIntegralM, sample.hAccM) : chordM;
  const durationSec = (sample.timeMs - anchorTimeMs) / 1000;
  const distanceWithStepM = Math.max(distanceM, countedM + lengthM);

  if (chordM < minimumStepM) {
    const shownM = isStepInProgress(lastStep, durationSec) ? distanceWithStepM : distanceM;
    return { anchor, anchorTimeMs, speedIntegralM, lastStep, countedM, distanceM: shownM };
  }
  return {
    anchor: position,
    anchorTimeMs: sample.timeMs,
    speedIntegralM: 0,
    lastStep: { lengthM, durationSec },
    countedM: countedM + lengthM,
    distanceM: distanceWithStepM,
  };
}
