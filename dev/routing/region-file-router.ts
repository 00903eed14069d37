import { createStore } from "jotai";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { describeTileset } from "@/domain/regions/mbtiles-metadata";
import type { Region, TileAddress } from "@/domain/regions/region";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import { decompressTile } from "@/domain/regions/tile-data";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import { createOfflineRouter, type OfflineRouter } from "@/services/routing/offline-router";
import { listZoomLevels, readMetadata, readTileData } from "@/storage/mbtiles-repository";
import { createFakeClock } from "@dev/simulation/fake-clock";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

/** Opens an MBTiles file without installing it. Each router has default settings and its own, empty tile cache. */
export async function openRegionFile(fileBytes: Uint8Array): Promise<{ createRouter: () => OfflineRouter }> {
  const database = await openSqlJsDatabase(fileBytes);
  const { zoom } = ROUTING_PROFILE;
  const tileRange = (await listZoomLevels(database)).find((level) => level.zoom === zoom);
  if (!tileRange) throw new Error(`region must have tiles at zoom ${zoom}`);

  const summary = { encoding: "pbf" as const, bounds: getRangeBounds(tileRange), minZoom: zoom, maxZoom: zoom };
  const description = describeTileset("region", await readMetadata(database), summary);
  if (!description.isRoutable) throw new Error("region must be built with `npm run region:build` to be routable");

  const store = createStore();
  store.set(installedRegionsAtom, [{ ...description, id: "region", fileName: "region", sizeBytes: fileBytes.length }]);

  async function readTile(_region: Region, address: TileAddress): Promise<Uint8Array | null> {
    const tileData = await readTileData(database, address);
    return tileData && decompressTile(tileData);
  }

  return { createRouter: () => createOfflineRouter({ store, clock: createFakeClock(0) }, { readTile }) };
}
