import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getSegmentLengthM } from "@/domain/geo/line";
import { projectToPlane, unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";
import { clamp } from "@/utils/clamp";

/** Below this speed, a receiver's course is noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

/** A receiver at rest mostly reports less than this, and during a slow walk more. */
export const MIN_MOVING_SPEED_MPS = 0.3;

/** A position is averaged over about five fixes. One that is this far from its prediction is taken as it is. */
const MIN_SMOOTHING_GAIN = 0.2;
const MAX_SMOOTHED_DISTANCE_M = 80;

/** From this travel per fix on, travel outweighs jitter, and an average would cut across a roundabout. */
const MAX_SMOOTHED_TRAVEL_M = 7;

/** In a gap between fixes, travel probably continues for a minute, and may for five. A longer gap can be a rest. */
const MAX_EXPECTED_TRAVEL_SEC = 60;
const MAX_POSSIBLE_TRAVEL_SEC = 300;

/** A longer interval is a gap, after which the first fix can report no speed even during a walk. */
const MAX_STATIONARY_INTERVAL_SEC = 10;

/** What two consecutive fixes say about the travel between them. */
export interface Motion {
  /** The later fix with a smoothed position. Jitter would otherwise count as travel. */
  fix: Fix;
  /** The later fix's course. Null while standing still. */
  courseDeg: number | null;
  /** At the mean of the two reported speeds. It is independent of the error of the positions. */
  reportedTravelM: number;
  /** At least the distance between the positions. It is more when the way bends during a gap. */
  expectedTravelM: number;
  maxTravelM: number;
  /** The interval between the fixes, or 0 when it is a gap or the later one's speed shows travel. */
  stationarySec: number;
}

/** Zero while standing still. */
export function getMovingSpeedMps({ speedMps }: Fix): number {
  return speedMps !== null && speedMps >= MIN_COURSE_SPEED_MPS ? speedMps : 0;
}

/** Null while standing still. */
export function getReliableCourseDeg(fix: Fix | null): number | null {
  return fix && getMovingSpeedMps(fix) > 0 ? fix.courseDeg : null;
}

function predictPosition(origin: Coordinates, courseDeg: number | null, travelM: number): Coordinates {
  if (courseDeg === null) return origin;
  const courseRad = courseDeg * RADIANS_PER_DEGREE;
  return unprojectFromPlane(origin, { x: travelM * Math.sin(courseRad), y: travelM * Math.cos(courseRad) });
}

/** A complementary filter: the dead-reckoned `prediction`, corrected towards `fix`. */
function smoothFix(prediction: Coordinates, fix: Fix, travelM: number): Fix {
  const { x, y } = projectToPlane(prediction, fix);
  const gain = Math.max(
    MIN_SMOOTHING_GAIN,
    Math.hypot(x, y) / MAX_SMOOTHED_DISTANCE_M,
    travelM / MAX_SMOOTHED_TRAVEL_M,
  );
  return gain >= 1 ? fix : { ...fix, ...unprojectFromPlane(prediction, { x: gain * x, y: gain * y }) };
}

/** `lastFix` is the `fix` of the previous result. */
export function measureMotion(lastFix: Fix | null, fix: Fix): Motion {
  if (!lastFix)
    return { fix, courseDeg: null, reportedTravelM: 0, expectedTravelM: 0, maxTravelM: 0, stationarySec: 0 };

  const intervalSec = clamp((fix.ts - lastFix.ts) / 1000, 0, MAX_POSSIBLE_TRAVEL_SEC);
  const lastSpeedMps = getMovingSpeedMps(lastFix);
  const speedMps = getMovingSpeedMps(fix);
  const reportedTravelM = ((lastSpeedMps + speedMps) / 2) * Math.min(intervalSec, MAX_EXPECTED_TRAVEL_SEC);
  const courseDeg = getReliableCourseDeg(fix);
  const smoothedFix = smoothFix(predictPosition(lastFix, courseDeg, reportedTravelM), fix, reportedTravelM);
  const expectedTravelM = Math.max(reportedTravelM, getSegmentLengthM(lastFix, smoothedFix));
  const maxTravelM = Math.max(expectedTravelM, Math.max(lastSpeedMps, speedMps) * intervalSec);
  const isStationary = (fix.speedMps ?? 0) < MIN_MOVING_SPEED_MPS && intervalSec <= MAX_STATIONARY_INTERVAL_SEC;
  const stationarySec = isStationary ? intervalSec : 0;
  return { fix: smoothedFix, courseDeg, reportedTravelM, expectedTravelM, maxTravelM, stationarySec };
}
