import { z } from "zod";
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { METRES_PER_DEGREE } from "@/domain/geo/local-plane";

const MAX_MERCATOR_LAT = 85.051129;
export const WORLD_BOUNDS: Bounds = [-180, -MAX_MERCATOR_LAT, 180, MAX_MERCATOR_LAT];

const lonSchema = z.number().min(-360).max(360);
const latSchema = z.number().min(-90).max(90);

/** Bounds in MBTiles metadata or TileJSON, where `east` is less than `west` across the antimeridian. */
export const declaredBoundsSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .refine(([west, south, east, north]) => west !== east && south < north)
  .transform(([west, south, east, north]): Bounds => [west, south, east < west ? east + 360 : east, north]);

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

export function getBoundsCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: normalizeSignedAngleDeg((west + east) / 2) };
}

/** The width is measured at the middle latitude. */
export function measureBounds([west, south, east, north]: Bounds): { widthM: number; heightM: number } {
  return {
    widthM: (east - west) * METRES_PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE),
    heightM: (north - south) * METRES_PER_DEGREE,
  };
}
