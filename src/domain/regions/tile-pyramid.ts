import { pointToTileFraction, tileToBBOX } from "@mapbox/tilebelt";
import { range, sum } from "d3-array";
import type { Bounds } from "@/domain/geo/bounds";
import { clamp } from "@/utils/clamp";
import type { Region, TileAddress } from "./region";

/** The tiles that cover `bounds` at each zoom of a range. */
export type TilePyramid = Pick<Region, "bounds" | "minZoom" | "maxZoom">;

/** Inclusive. Columns are not wrapped, so `maxX` exceeds the last column of an area that crosses the antimeridian. */
export interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** In tiles. Bounds that end on a tile's edge, give or take rounding, do not include the next tile. */
const EDGE_TOLERANCE = 1e-6;

/** The position in tiles, with an unwrapped `x`. */
export function projectToTileGrid(lon: number, lat: number, zoom: number): { x: number; y: number } {
  const [, y] = pointToTileFraction(0, lat, zoom);
  return { x: (lon / 360 + 0.5) * 2 ** zoom, y: clamp(y, 0, 2 ** zoom) };
}

export function getTileRange([west, south, east, north]: Bounds, zoom: number): TileRange {
  const northWest = projectToTileGrid(west, north, zoom);
  const southEast = projectToTileGrid(east, south, zoom);
  const minX = Math.floor(northWest.x + EDGE_TOLERANCE);
  return {
    zoom,
    minX,
    minY: Math.floor(northWest.y + EDGE_TOLERANCE),
    maxX: Math.min(Math.floor(southEast.x - EDGE_TOLERANCE), minX + 2 ** zoom - 1),
    maxY: Math.floor(southEast.y - EDGE_TOLERANCE),
  };
}

export function getRangeBounds({ zoom, minX, minY, maxX, maxY }: TileRange): Bounds {
  const [west, , , north] = tileToBBOX([minX, minY, zoom]);
  const [, south, east] = tileToBBOX([maxX, maxY, zoom]);
  return [west, south, east, north];
}

function listRanges({ bounds, minZoom, maxZoom }: TilePyramid): TileRange[] {
  return range(minZoom, maxZoom + 1).map((zoom) => getTileRange(bounds, zoom));
}

function countRangeTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function countTiles(pyramid: TilePyramid): number {
  return sum(listRanges(pyramid), countRangeTiles);
}

/** Ordered by zoom, row and column. Check `countTiles` first: a continent has millions. */
export function listTiles(pyramid: TilePyramid): TileAddress[] {
  return listRanges(pyramid).flatMap(({ zoom, minX, minY, maxX, maxY }) =>
    range(minY, maxY + 1).flatMap((y) =>
      range(minX, maxX + 1).map((x) => ({ zoom, x: (x + 2 ** zoom) % 2 ** zoom, y })),
    ),
  );
}

/** The pyramid's highest zoom at which its area is no larger than one tile, or else its lowest zoom. */
export function getOverviewZoom({ bounds: [west, south, east, north], minZoom, maxZoom }: TilePyramid): number {
  const northWest = projectToTileGrid(west, north, 0);
  const southEast = projectToTileGrid(east, south, 0);
  const zoom = Math.floor(-Math.log2(Math.max(southEast.x - northWest.x, southEast.y - northWest.y)));
  return clamp(zoom, minZoom, maxZoom);
}

/** Converts between XYZ rows and the TMS rows of MBTiles, in either direction. */
export function flipTileRow(row: number, zoom: number): number {
  return 2 ** zoom - 1 - row;
}
