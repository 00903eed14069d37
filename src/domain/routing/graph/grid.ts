import { pointToTileFraction } from "@mapbox/tilebelt";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getMetresPerLonDegree } from "@/domain/geo/local-plane";
import { unprojectLatitude } from "@/domain/geo/mercator";
import type { TileAddress } from "@/domain/regions/region";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";

export const TILE_UNITS = 4096;
const WORLD_UNITS = TILE_UNITS * 2 ** ROUTING_PROFILE.zoom;

/** Tile coordinates are rounded down, so a tile's border lies half a unit before its first integer coordinate. */
const BORDER_OFFSET_UNITS = 0.5;

/** A position in the routing tiles' units (0.6 m at the equator), counted from the world's north-west corner. */
export interface GridPoint {
  x: number;
  y: number;
}

export function projectToGrid({ lat, lon }: Coordinates): GridPoint {
  const [tileX, tileY] = pointToTileFraction(lon, lat, ROUTING_PROFILE.zoom);
  return { x: tileX * TILE_UNITS - BORDER_OFFSET_UNITS, y: tileY * TILE_UNITS - BORDER_OFFSET_UNITS };
}

export function unprojectFromGrid({ x, y }: GridPoint): Coordinates {
  const mercatorY = Math.PI * (1 - (2 * (y + BORDER_OFFSET_UNITS)) / WORLD_UNITS);
  return {
    lat: unprojectLatitude(mercatorY),
    lon: ((x + BORDER_OFFSET_UNITS) / WORLD_UNITS) * 360 - 180,
  };
}

export function getTileAddress({ x, y }: GridPoint): TileAddress {
  return {
    zoom: ROUTING_PROFILE.zoom,
    x: Math.floor((x + BORDER_OFFSET_UNITS) / TILE_UNITS),
    y: Math.floor((y + BORDER_OFFSET_UNITS) / TILE_UNITS),
  };
}

export function getTileCenter({ x, y }: TileAddress): GridPoint {
  return { x: (x + 0.5) * TILE_UNITS - BORDER_OFFSET_UNITS, y: (y + 0.5) * TILE_UNITS - BORDER_OFFSET_UNITS };
}

export function getMetresPerUnit(point: GridPoint): number {
  return (360 * getMetresPerLonDegree(unprojectFromGrid(point).lat)) / WORLD_UNITS;
}

export function getDistanceUnits(from: GridPoint, to: GridPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Clockwise from north, in [-180, 180]. */
export function getGridBearingDeg(from: GridPoint, to: GridPoint): number {
  return Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
}

export function interpolateGridPoint(start: GridPoint, end: GridPoint, fraction: number): GridPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getPoint(points: readonly GridPoint[], index: number): GridPoint {
  const point = points[index];
  if (!point) throw new RangeError(`index ${index} is outside a line of ${points.length} points`);
  return point;
}

export function getLengthUnits(points: readonly GridPoint[]): number {
  let lengthUnits = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthUnits += getDistanceUnits(getPoint(points, index - 1), getPoint(points, index));
  }
  return lengthUnits;
}

/** The point `offsetUnits` along `points`, or the last one when the line is shorter. */
export function getPointAlong(points: readonly GridPoint[], offsetUnits: number): GridPoint {
  let remainingUnits = offsetUnits;
  for (let index = 1; index < points.length; index += 1) {
    const start = getPoint(points, index - 1);
    const end = getPoint(points, index);
    const segmentUnits = getDistanceUnits(start, end);
    if (segmentUnits > remainingUnits) return interpolateGridPoint(start, end, remainingUnits / segmentUnits);
    remainingUnits -= segmentUnits;
  }
  return getPoint(points, points.length - 1);
}
