import { projectToPlane } from "@/domain/geo/local-plane";
import { getIntervalSec, getSmoothingGain, type Sample } from "../sample";
import { getReportedVelocity, type Velocity, ZERO_VELOCITY } from "./velocity";

/** A receiver at rest rarely reports more than this. */
const MOVING_SPEED_MPS = 0.7;
/** Noise points in all directions and cancels in the mean velocity. A slow walk does not. */
const SLOW_MEAN_SPEED_MPS = 0.25;
const TIME_CONSTANT_SEC = 10;

/** `unknown`: the source reports no speed. */
export type Motion = "moving" | "slow" | "stationary" | "unknown";

/** Without a reported course, the direction is that of the displacement. */
function estimateVelocity(previous: Sample, sample: Sample): Velocity {
  if (!sample.speedMps) return ZERO_VELOCITY;
  const { x, y } = projectToPlane(previous, sample);
  const lengthM = Math.hypot(x, y);
  if (lengthM === 0) return ZERO_VELOCITY;
  return { eastMps: (sample.speedMps * x) / lengthM, northMps: (sample.speedMps * y) / lengthM };
}

export function updateMeanVelocity(mean: Velocity, previous: Sample, sample: Sample): Velocity {
  const velocity = getReportedVelocity(sample) ?? estimateVelocity(previous, sample);
  const gain = getSmoothingGain(getIntervalSec(previous, sample), TIME_CONSTANT_SEC);
  return {
    eastMps: mean.eastMps + gain * (velocity.eastMps - mean.eastMps),
    northMps: mean.northMps + gain * (velocity.northMps - mean.northMps),
  };
}

export function detectMotion(meanVelocity: Velocity, { speedMps }: Sample): Motion {
  if (speedMps === null) return "unknown";
  if (speedMps > MOVING_SPEED_MPS) return "moving";
  return Math.hypot(meanVelocity.eastMps, meanVelocity.northMps) > SLOW_MEAN_SPEED_MPS ? "slow" : "stationary";
}
