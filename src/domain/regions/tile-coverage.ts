import { range } from "d3-array";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import { projectToTileGrid } from "./tile-pyramid";

/** Inclusive tile coordinates. */
export interface TileSpan {
  min: number;
  max: number;
}

/**
 * Where a region has data: between the first and last stored tile of each row and column. A file omits both empty
 * tiles and those beyond its extract's border, and only their position tells them apart.
 */
export interface TileCoverage {
  zoom: number;
  spansByRow: Map<number, TileSpan>;
  spansByColumn: Map<number, TileSpan>;
}

function hasOverlappingSpan(spans: Map<number, TileSpan>, indexes: TileSpan, { min, max }: TileSpan): boolean {
  return range(indexes.min, indexes.max + 1).some((index) => {
    const span = spans.get(index);
    return span !== undefined && span.min <= max && span.max >= min;
  });
}

export function doesCoverageIntersect(coverage: TileCoverage, [west, south, east, north]: Bounds): boolean {
  const { zoom, spansByRow, spansByColumn } = coverage;
  const wrappedWest = normalizeSignedAngleDeg(west);
  const northWest = projectToTileGrid(wrappedWest, north, zoom);
  const southEast = projectToTileGrid(wrappedWest + (east - west), south, zoom);
  const columns = { min: Math.floor(northWest.x), max: Math.floor(southEast.x) };
  const rows = { min: Math.floor(northWest.y), max: Math.floor(southEast.y) };
  return hasOverlappingSpan(spansByRow, rows, columns) || hasOverlappingSpan(spansByColumn, columns, rows);
}
