import type { Coordinates } from "@/domain/geo/coordinates";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import { getIntervalSec, getSmoothingGain, MAX_VELOCITY_INTERVAL_SEC, type Sample } from "../sample";
import { getReportedVelocity } from "./velocity";

const TIME_CONSTANT_SEC = 2;

/**
 * Predicts the position from the reported velocity, then blends `sample` in. A receiver measures velocity from the
 * Doppler shift, with far less noise than position, so this removes jitter without lagging behind.
 */
export function smoothPosition(position: Coordinates, previous: Sample, sample: Sample): Coordinates {
  const intervalSec = getIntervalSec(previous, sample);
  const velocity = getReportedVelocity(sample);
  if (!velocity || intervalSec > MAX_VELOCITY_INTERVAL_SEC) return sample;

  const previousVelocity = getReportedVelocity(previous) ?? velocity;
  const predictedX = ((previousVelocity.eastMps + velocity.eastMps) / 2) * intervalSec;
  const predictedY = ((previousVelocity.northMps + velocity.northMps) / 2) * intervalSec;
  const measured = projectToPlane(position, sample);
  const gain = getSmoothingGain(intervalSec, TIME_CONSTANT_SEC);
  return unprojectFromPlane(position, {
    x: predictedX + gain * (measured.x - predictedX),
    y: predictedY + gain * (measured.y - predictedY),
  });
}
