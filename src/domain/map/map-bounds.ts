import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";

/** The equivalent of `lon` that is nearest to `referenceLon`. It may be outside ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return Math.abs(lon - referenceLon) <= 180 ? lon : referenceLon + normalizeSignedAngleDeg(lon - referenceLon);
}

export function extendBounds(bounds: Bounds | null, point: Coordinates): Bounds {
  if (!bounds) return [point.lon, point.lat, point.lon, point.lat];
  const [west, south, east, north] = bounds;
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return [Math.min(west, lon), Math.min(south, point.lat), Math.max(east, lon), Math.max(north, point.lat)];
}

/** Zero when `point` is inside `bounds`. */
export function getDistanceToBoundsDeg([west, south, east, north]: Bounds, point: Coordinates): number {
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return Math.hypot(Math.max(west - lon, 0, lon - east), Math.max(south - point.lat, 0, point.lat - north));
}

export function containsPoint(bounds: Bounds, point: Coordinates): boolean {
  return getDistanceToBoundsDeg(bounds, point) === 0;
}

export function getBoundsAreaDeg2([west, south, east, north]: Bounds): number {
  return (east - west) * (north - south);
}

export function doBoundsIntersect([west, south, east, north]: Bounds, other: Bounds): boolean {
  const [halfWidth, halfHeight] = [(east - west) / 2, (north - south) / 2];
  const grownOther: Bounds = [other[0] - halfWidth, other[1] - halfHeight, other[2] + halfWidth, other[3] + halfHeight];
  return containsPoint(grownOther, { lat: south + halfHeight, lon: west + halfWidth });
}
