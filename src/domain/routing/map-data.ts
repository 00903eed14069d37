import type { VectorTile } from "@mapbox/vector-tile";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { TileAddress } from "@/domain/regions/region";
import { verifyTile } from "@/domain/regions/verify-tile";
import type { YieldOrAbort } from "./graph/graph";
import { getMetresPerUnit, getTileAddress, type GridPoint, projectToGrid, TILE_UNITS } from "./graph/grid";
import { readRoutingLayer } from "./graph/read-routing-layer";

/** A point this near any feature, such as a way, a peak or a forest, is on the map. */
export const MAX_FEATURE_DISTANCE_M = 200;

/** About 45 km in Lapland. It limits the work in a region whose bounds are mostly sea. */
const MAX_EMPTY_TILE_COUNT = 50;

const TILE_AXES: GridPoint[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

interface RegionTiles {
  /** The tile's bytes from each region that has it. */
  readTileVersions: (address: TileAddress) => Promise<Uint8Array[]>;
  yieldOrAbort: YieldOrAbort;
}

async function hasFeatureNear(tile: VectorTile, point: GridPoint, yieldOrAbort: YieldOrAbort): Promise<boolean> {
  for (const layer of Object.values(tile.layers)) {
    const scale = layer.extent / TILE_UNITS;
    const x = (point.x - getTileAddress(point).x * TILE_UNITS) * scale;
    const y = (point.y - getTileAddress(point).y * TILE_UNITS) * scale;
    const margin = (MAX_FEATURE_DISTANCE_M / getMetresPerUnit(point)) * scale;
    for (let index = 0; index < layer.length; index += 1) {
      const [minX = 0, minY = 0, maxX = 0, maxY = 0] = layer.feature(index).bbox();
      if (Math.max(minX - x, x - maxX, minY - y, y - maxY) <= margin) return true;
      await yieldOrAbort();
    }
  }
  return false;
}

async function hasWaysInDirection(tiles: RegionTiles, origin: TileAddress, direction: GridPoint): Promise<boolean> {
  for (let offset = 1; offset <= MAX_EMPTY_TILE_COUNT; offset += 1) {
    const address = { zoom: origin.zoom, x: origin.x + offset * direction.x, y: origin.y + offset * direction.y };
    for (const tileBytes of await tiles.readTileVersions(address)) {
      if (await readRoutingLayer(tileBytes, tiles.yieldOrAbort)) return true;
    }
  }
  return false;
}

/**
 * A region's bounds are a rectangle, but its data can end at a national border. Blank ground with ways on two opposite
 * sides is a wilderness, and any other blank ground is taken to be beyond that border.
 */
export async function isWithinMapData(tiles: RegionTiles, coordinates: Coordinates): Promise<boolean> {
  const point = projectToGrid(coordinates);
  const address = getTileAddress(point);
  for (const tileBytes of await tiles.readTileVersions(address)) {
    const tile = await verifyTile(tileBytes, "vector", tiles.yieldOrAbort);
    if (tile && (await hasFeatureNear(tile, point, tiles.yieldOrAbort))) return true;
  }
  for (const { x, y } of TILE_AXES) {
    const hasWaysAhead = await hasWaysInDirection(tiles, address, { x, y });
    if (hasWaysAhead && (await hasWaysInDirection(tiles, address, { x: -x, y: -y }))) return true;
  }
  return false;
}
