import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "./angles";
import { type Coordinates, EARTH_RADIUS_M } from "./coordinates";

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** Equirectangular projection around `origin`. It is continuous across the antimeridian. */
export function projectToPlane(origin: Coordinates, point: Coordinates): PlanePoint {
  return {
    x: normalizeSignedAngleDeg(point.lon - origin.lon) * getMetresPerLonDegree(origin.lat),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function unprojectFromPlane(origin: Coordinates, point: PlanePoint): Coordinates {
  const lonOffsetDeg = point.x / getMetresPerLonDegree(origin.lat);
  return { lat: origin.lat + point.y / METRES_PER_DEGREE, lon: normalizeSignedAngleDeg(origin.lon + lonOffsetDeg) };
}

/** Cheaper than `getDistanceM`, but accurate only over a few kilometres. */
export function getPlanarDistanceM(from: Coordinates, to: Coordinates): number {
  const { x, y } = projectToPlane(from, to);
  return Math.hypot(x, y);
}
