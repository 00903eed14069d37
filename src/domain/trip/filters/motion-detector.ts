import { projectToPlane } from "@/domain/geo/local-plane";
import { getIntervalSec, getSmoothingGain, type Sample } from "../sample";
import { getReportedVelocity, type Velocity } from "./velocity";

/** A receiver at rest rarely reports more than this. */
export const MOVING_SPEED_MPS = 0.7;
/** Noise points in all directions and cancels in the mean velocity. A slow walk does not. */
export const SLOW_MEAN_SPEED_MPS = { fromRest: 0.33, inMotion: 0.2 };
const TIME_CONSTANT_SEC = 10;
const ZERO_VELOCITY: Velocity = { eastMps: 0, northMps: 0 };

/** `unknown`: there is no speed to judge by. */
export type MotionState = "moving" | "slow" | "stationary" | "unknown";

export interface MotionDetector {
  motion: MotionState;
  meanVelocity: Velocity;
}

export const INITIAL_MOTION_DETECTOR: MotionDetector = { motion: "unknown", meanVelocity: ZERO_VELOCITY };

export function isInMotion(motion: MotionState): boolean {
  return motion === "moving" || motion === "slow";
}

/** For a sample that lacks a course or a speed. A position with a reported error is too noisy to give the speed. */
function estimateVelocity(previous: Sample, sample: Sample): Velocity {
  const { x, y } = projectToPlane(previous, sample);
  const lengthM = Math.hypot(x, y);
  const intervalSec = getIntervalSec(previous, sample);
  if (lengthM === 0 || intervalSec === 0) return ZERO_VELOCITY;
  const speedMps = sample.speedMps ?? (sample.hAccM === null ? lengthM / intervalSec : 0);
  return { eastMps: (speedMps * x) / lengthM, northMps: (speedMps * y) / lengthM };
}

export function hasMovingSpeed({ speedMps }: Pick<Sample, "speedMps">): boolean {
  return speedMps !== null && speedMps > MOVING_SPEED_MPS;
}

function classifyMotion(wasInMotion: boolean, meanVelocity: Velocity, previous: Sample, sample: Sample): MotionState {
  // One fast sample during a rest is a spike.
  if (hasMovingSpeed(sample) && (wasInMotion || hasMovingSpeed(previous))) return "moving";
  const thresholdMps = wasInMotion ? SLOW_MEAN_SPEED_MPS.inMotion : SLOW_MEAN_SPEED_MPS.fromRest;
  if (Math.hypot(meanVelocity.eastMps, meanVelocity.northMps) > thresholdMps) return "slow";
  return sample.speedMps === null ? "unknown" : "stationary";
}

export function detectMotion(detector: MotionDetector, previous: Sample, sample: Sample): MotionDetector {
  const velocity = getReportedVelocity(sample) ?? estimateVelocity(previous, sample);
  const gain = getSmoothingGain(getIntervalSec(previous, sample), TIME_CONSTANT_SEC);
  const { eastMps, northMps } = detector.meanVelocity;
  const meanVelocity = {
    eastMps: eastMps + gain * (velocity.eastMps - eastMps),
    northMps: northMps + gain * (velocity.northMps - northMps),
  };
  return { motion: classifyMotion(isInMotion(detector.motion), meanVelocity, previous, sample), meanVelocity };
}
