import type { TileAddress } from "@/domain/regions/region";
import type { TileGraph } from "./graph";

/** What a tile costs in points before its ways are counted, so that empty tiles cannot accumulate. */
const TILE_OVERHEAD_POINTS = 50;

export type TileCache = ReturnType<typeof createTileCache>;

export function getTileKey({ zoom, x, y }: TileAddress): number {
  return y * 2 ** zoom + x;
}

/** Evicts the least recently used tiles beyond `maxPointCount`. */
export function createTileCache(maxPointCount: number) {
  const tiles = new Map<number, TileGraph>();
  let pointCount = 0;

  function deleteTile(key: number): void {
    const tile = tiles.get(key);
    if (tile) pointCount -= tile.pointCount + TILE_OVERHEAD_POINTS;
    tiles.delete(key);
  }

  return {
    getTile: (address: TileAddress) => tiles.get(getTileKey(address)),

    /** Adds `tile`, or marks it as the most recently used. */
    storeTile(tile: TileGraph): void {
      const key = getTileKey(tile.address);
      deleteTile(key);
      tiles.set(key, tile);
      pointCount += tile.pointCount + TILE_OVERHEAD_POINTS;
      for (const oldestKey of tiles.keys()) {
        if (pointCount <= maxPointCount) break;
        deleteTile(oldestKey);
      }
    },
  };
}
