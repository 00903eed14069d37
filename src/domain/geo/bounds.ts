import { normalizeSignedAngleDeg } from "./angles";
import type { Coordinates } from "./coordinates";

/** Degrees, in MapLibre's order. `west` or `east` is outside ±180 when the area crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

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
