import { normalizeSignedAngleDeg, unwrapLongitude } from "./angles";
import type { Coordinates } from "./coordinates";
import { getMetresPerLonDegree, METRES_PER_DEGREE } from "./local-plane";
import { MAX_MERCATOR_LAT } from "./mercator";

/** Degrees, in MapLibre's order. `west` or `east` is outside ±180 when the area crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const WORLD_BOUNDS: Bounds = [-180, -MAX_MERCATOR_LAT, 180, MAX_MERCATOR_LAT];

/** The bounds of a line whose consecutive points are joined the short way round, or null when it is empty. */
export function getLineBounds(line: readonly Coordinates[]): Bounds | null {
  const [firstPoint] = line;
  if (!firstPoint) return null;

  let [west, south, east, north] = [firstPoint.lon, firstPoint.lat, firstPoint.lon, firstPoint.lat];
  let unwrappedLon = firstPoint.lon;
  for (const point of line) {
    unwrappedLon += normalizeSignedAngleDeg(point.lon - unwrappedLon);
    west = Math.min(west, unwrappedLon);
    east = Math.max(east, unwrappedLon);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  return [west, south, east, north];
}

export function extendBounds(bounds: Bounds | null, point: Coordinates): Bounds {
  if (!bounds) return [point.lon, point.lat, point.lon, point.lat];
  const [west, south, east, north] = bounds;
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return [Math.min(west, lon), Math.min(south, point.lat), Math.max(east, lon), Math.max(north, point.lat)];
}

export function getBoundsCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: normalizeSignedAngleDeg((west + east) / 2) };
}

/** The width is measured at the middle latitude. */
export function measureBounds([west, south, east, north]: Bounds): { widthM: number; heightM: number } {
  return {
    widthM: (east - west) * getMetresPerLonDegree((south + north) / 2),
    heightM: (north - south) * METRES_PER_DEGREE,
  };
}

export function getBoundsAreaDeg2([west, south, east, north]: Bounds): number {
  return (east - west) * (north - south);
}

/** Zero when `point` is inside `bounds`. */
export function getDistanceToBoundsDeg([west, south, east, north]: Bounds, point: Coordinates): number {
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return Math.hypot(Math.max(west - lon, 0, lon - east), Math.max(south - point.lat, 0, point.lat - north));
}

export function containsPoint(bounds: Bounds, point: Coordinates): boolean {
  return getDistanceToBoundsDeg(bounds, point) === 0;
}

export function doBoundsIntersect([west, south, east, north]: Bounds, other: Bounds): boolean {
  const [halfWidth, halfHeight] = [(east - west) / 2, (north - south) / 2];
  const grownOther: Bounds = [other[0] - halfWidth, other[1] - halfHeight, other[2] + halfWidth, other[3] + halfHeight];
  return containsPoint(grownOther, { lat: south + halfHeight, lon: west + halfWidth });
}

export function spansAllLongitudes([west, , east]: Bounds): boolean {
  return Math.round(east - west) >= 360;
}

/** The part of `area` that is inside `coverage`, or null. `area` may lie in any copy of the world. */
export function clipBounds(area: Bounds, coverage: Bounds): Bounds | null {
  const lonOffsetDeg = 360 * Math.round((coverage[0] + coverage[2] - area[0] - area[2]) / 2 / 360);
  const [minLon, maxLon] = spansAllLongitudes(coverage) ? [-Infinity, Infinity] : [coverage[0], coverage[2]];
  const west = Math.max(area[0] + lonOffsetDeg, minLon);
  const east = Math.min(area[2] + lonOffsetDeg, maxLon);
  const south = Math.max(area[1], coverage[1]);
  const north = Math.min(area[3], coverage[3]);
  return west < east && south < north ? [west, south, east, north] : null;
}
