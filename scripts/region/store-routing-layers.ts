import { readFile, stat, writeFile } from "node:fs/promises";
import { constants, deflateRawSync, gunzipSync, gzipSync } from "node:zlib";
import { PbfReader } from "pbf";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import { findRoutingLayer } from "@/domain/routing/graph/read-routing-layer";
import { GZIP_HEADER_BYTES } from "@/utils/gzip";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

/** sql.js holds the whole file in memory. A larger region keeps its compression, and routes somewhat slower. */
const MAX_FILE_BYTES = 500_000_000;
/** The CRC-32 and the length of the uncompressed data. */
const GZIP_TRAILER_BYTES = 8;

/** An ordinary gzip stream of the same tile, whose first layer is in stored (uncompressed) deflate blocks. */
export function storeFirstLayer(tileBytes: Uint8Array): Uint8Array {
  const reader = new PbfReader(tileBytes);
  reader.nextField();
  reader.readBytes();

  const gzipBytes = gzipSync(tileBytes, { level: 0 });
  return Buffer.concat([
    gzipBytes.subarray(0, GZIP_HEADER_BYTES),
    deflateRawSync(tileBytes.subarray(0, reader.pos), { level: 0, finishFlush: constants.Z_SYNC_FLUSH }),
    deflateRawSync(tileBytes.subarray(reader.pos), { level: 9 }),
    gzipBytes.subarray(-GZIP_TRAILER_BYTES),
  ]);
}

/** Rewrites an MBTiles file so that the router can read each tile's `routing` layer without inflating it. */
export async function storeRoutingLayers(filePath: string): Promise<void> {
  if ((await stat(filePath)).size > MAX_FILE_BYTES) return;

  const database = await openSqlJsDatabase(await readFile(filePath));
  const rows = await database.query<{ id: number; data: Uint8Array }>(
    "SELECT rowid AS id, tile_data AS data FROM tiles WHERE zoom_level = ?",
    [ROUTING_PROFILE.zoom],
  );
  await database.runScript("BEGIN");
  for (const { id, data } of rows) {
    const tileBytes = gunzipSync(data);
    if (!findRoutingLayer(tileBytes)) continue;
    await database.run("UPDATE tiles SET tile_data = ? WHERE rowid = ?", [storeFirstLayer(tileBytes), id]);
  }
  await database.runScript("COMMIT; VACUUM");
  await writeFile(filePath, database.exportBytes());
  await database.close();
}
