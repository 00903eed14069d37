import { sum } from "d3-array";
import { isPointInPolygon } from "geolib";
import type { Polygon } from "../fill-rings";
import { getSignedAreaDeg2, type Line, type Position } from "../line";
import { createSeaPolygons } from "../sea-polygons";

/** The tests use a grid of 100 × 100 units at the equator, 11 km on a side. */
export const GRID_SIZE = 100;
const UNITS_PER_DEGREE = 1000;

const toDegrees = ([x, y]: Position): Position => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];

export function createGridSea(ways: Line[]): Polygon[] {
  const waysInDegrees = ways.map((way) => way.map(toDegrees));
  return createSeaPolygons(waysInDegrees, [0, 0, ...toDegrees([GRID_SIZE, GRID_SIZE])]);
}

/** In square units. */
export function getArea(sea: Polygon[]): number {
  return sum(sea.flat(), getSignedAreaDeg2) * UNITS_PER_DEGREE ** 2;
}

export function getSurface(sea: Polygon[], position: Position): "sea" | "land" {
  const isInside = (ring: Line) => isPointInPolygon(toDegrees(position), ring);
  return sea.some(([outerRing = [], ...holes]) => isInside(outerRing) && !holes.some(isInside)) ? "sea" : "land";
}
