import type { TileAddress } from "@/domain/regions/region";
import { RoutingError } from "../route";
import { buildTileGraph } from "./build-tile-graph";
import type { GraphSource, TileGraph, YieldOrAbort } from "./graph";
import { getTileKey, type TileCache } from "./tile-cache";

export interface GraphLimits {
  maxTileCount: number;
  maxPointCount: number;
}

interface GraphSourceOptions {
  /** The tile's bytes from each region that has it. */
  readTileVersions: (address: TileAddress) => Promise<Uint8Array[]>;
  cache: TileCache;
  limits: GraphLimits;
  yieldOrAbort: YieldOrAbort;
}

/** The graph of one request. It holds on to its tiles, because the search identifies nodes and edges by reference. */
export function createGraphSource({ readTileVersions, cache, limits, yieldOrAbort }: GraphSourceOptions): GraphSource {
  const tiles = new Map<number, TileGraph>();
  let pointCount = 0;

  const getLoadedTile = (address: TileAddress) => tiles.get(getTileKey(address));

  async function loadTile(address: TileAddress): Promise<TileGraph> {
    const loadedTile = getLoadedTile(address);
    if (loadedTile) return loadedTile;
    if (tiles.size >= limits.maxTileCount || pointCount >= limits.maxPointCount) {
      throw new RoutingError("tooFar", `search stopped at tileCount ${tiles.size} and pointCount ${pointCount}`);
    }

    const tile =
      cache.getTile(address) ?? (await buildTileGraph(address, await readTileVersions(address), yieldOrAbort));
    cache.storeTile(tile);
    tiles.set(getTileKey(address), tile);
    pointCount += tile.pointCount;
    return tile;
  }

  return { getLoadedTile, loadTile, yieldOrAbort };
}
