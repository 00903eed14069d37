import { readFile } from "node:fs/promises";
import { describeTileset } from "@/domain/regions/mbtiles-metadata";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import { listZoomLevels, readMetadata, readTileData } from "@/storage/mbtiles-repository";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";
import type { RegionTiles } from "./standalone-router";

export async function openRegionFile(filePath: string): Promise<RegionTiles> {
  const database = await openSqlJsDatabase(await readFile(filePath));
  // The copy in memory has no other user, so SQLite need not lock and check it again for every tile.
  await database.runScript("PRAGMA locking_mode = EXCLUSIVE");
  const { zoom } = ROUTING_PROFILE;
  const tileRange = (await listZoomLevels(database)).find((level) => level.zoom === zoom);
  if (!tileRange) throw new Error(`${filePath} must have tiles at zoom ${zoom}`);

  const summary = { encoding: "pbf" as const, bounds: getRangeBounds(tileRange), minZoom: zoom, maxZoom: zoom };
  const { bounds, isRoutable } = describeTileset(filePath, await readMetadata(database), summary);
  if (!isRoutable) throw new Error(`${filePath} must be built with \`npm run region:build\` to be routable`);
  return { bounds, readTile: (address) => readTileData(database, address) };
}
