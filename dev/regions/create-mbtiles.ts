import type { MbtilesMetadata } from "@/domain/regions/mbtiles-metadata";
import { createTileTable, replaceMetadata, saveTiles, type StoredTile } from "@/storage/mbtiles-repository";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

export async function createMbtiles(tiles: StoredTile[], metadata: MbtilesMetadata = {}): Promise<Uint8Array> {
  const database = await openSqlJsDatabase();
  await createTileTable(database);
  await saveTiles(database, tiles);
  await replaceMetadata(database, metadata);
  return database.exportBytes();
}

/** A copy of an MBTiles file, changed by `sql`. */
export async function editMbtiles(bytes: Uint8Array, sql: string): Promise<Uint8Array> {
  const database = await openSqlJsDatabase(bytes);
  await database.runScript(sql);
  return database.exportBytes();
}
