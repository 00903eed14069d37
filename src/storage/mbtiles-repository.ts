import type { MbtilesMetadata } from "@/domain/regions/mbtiles-metadata";
import type { TileAddress } from "@/domain/regions/region";
import { RegionError } from "@/domain/regions/region-error";
import { MAX_TILE_BYTES, MAX_TILE_ZOOM } from "@/domain/regions/region-limits";
import type { TileCoverage, TileSpan } from "@/domain/regions/tile-coverage";
import { flipTileRow, type TileRange } from "@/domain/regions/tile-pyramid";
import { assertTileSize } from "@/domain/regions/verify-tile";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

export interface StoredTile extends TileAddress {
  data: Uint8Array;
}

const MAX_METADATA_ROW_COUNT = 100;
const MAX_METADATA_VALUE_LENGTH = 200_000;

const TILE_KEY = "zoom_level, tile_column, tile_row";
const SELECT_TILE = "SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?";
const SELECT_METADATA = `
  SELECT name, CAST(value AS TEXT) AS value FROM metadata
  WHERE length(name) + length(value) <= ${MAX_METADATA_VALUE_LENGTH} LIMIT ${MAX_METADATA_ROW_COUNT}`;

/** Some tools write rows outside the grid. No map requests them, so they are ignored. */
const IS_ON_GRID = `
  typeof(zoom_level) = 'integer' AND typeof(tile_column) = 'integer' AND typeof(tile_row) = 'integer'
  AND min(zoom_level, tile_column, tile_row) >= 0 AND max(tile_column, tile_row) < 1 << zoom_level
  AND zoom_level <= ${MAX_TILE_ZOOM}`;

function getTileKey({ zoom, x, y }: TileAddress): number[] {
  return [zoom, x, flipTileRow(y, zoom)];
}

async function explainQuery(reader: SqlReader, sql: string): Promise<string> {
  const steps = await reader.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`);
  return steps.map((step) => step.detail).join("; ");
}

async function getObjectType(reader: SqlReader, name: string): Promise<"table" | "view" | undefined> {
  const [row] = await reader.query<{ type: "table" | "view" }>(
    "SELECT type FROM sqlite_master WHERE lower(name) = ? AND type IN ('table', 'view')",
    [name],
  );
  return row?.type;
}

/** `tiles` and `metadata` may be views. A recursive one might never end, and without an index each read is a sort. */
export async function prepareImportedSchema(transaction: SqlWriter): Promise<void> {
  const tilePlan = await explainQuery(
    transaction,
    `SELECT tile_data FROM tiles WHERE (${TILE_KEY}) > (0, 0, 0) ORDER BY ${TILE_KEY} LIMIT 1`,
  );
  const metadataPlan = await explainQuery(transaction, SELECT_METADATA);
  const isIndexed = !/RECURSIVE|AUTOMATIC|TEMP B-TREE/.test(tilePlan);
  if (metadataPlan.includes("RECURSIVE") || (!isIndexed && (await getObjectType(transaction, "tiles")) === "view")) {
    throw new RegionError("notMbtiles", `views must be indexed and finite, received ${tilePlan}; ${metadataPlan}`);
  }
  if (!isIndexed) await transaction.runScript(`CREATE INDEX taival_tile_index ON tiles (${TILE_KEY})`);
}

export async function createTileTable(transaction: SqlWriter): Promise<void> {
  await transaction.runScript(`
    CREATE TABLE IF NOT EXISTS tiles (
      zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB, UNIQUE (${TILE_KEY})
    )`);
}

export async function saveTiles(transaction: SqlWriter, tiles: StoredTile[]): Promise<void> {
  for (const tile of tiles) {
    await transaction.run("INSERT OR REPLACE INTO tiles VALUES (?, ?, ?, ?)", [...getTileKey(tile), tile.data]);
  }
}

export async function hasMetadata(reader: SqlReader): Promise<boolean> {
  return Boolean(await getObjectType(reader, "metadata"));
}

export async function readMetadata(reader: SqlReader): Promise<MbtilesMetadata> {
  const rows = await reader.query<{ name: string; value: string }>(SELECT_METADATA);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Dropping the table also drops its triggers, which could otherwise restore a deleted row. */
export async function replaceMetadata(transaction: SqlWriter, metadata: MbtilesMetadata): Promise<void> {
  const objectType = await getObjectType(transaction, "metadata");
  if (objectType) await transaction.runScript(`DROP ${objectType} metadata`);
  await transaction.runScript("CREATE TABLE metadata (name TEXT, value TEXT)");
  for (const row of Object.entries(metadata)) await transaction.run("INSERT INTO metadata VALUES (?, ?)", row);
}

/** The tile as it is stored, or null when it is missing or empty. */
export async function readTileData(reader: SqlReader, address: TileAddress): Promise<Uint8Array | null> {
  const [row] = await reader.query<{ data: Uint8Array | null }>(SELECT_TILE, getTileKey(address));
  return row?.data?.length ? row.data : null;
}

/** Reads every row's key at once, which suits a download but not an imported file of any size. */
export function listStoredAddresses(reader: SqlReader): Promise<TileAddress[]> {
  return reader.query("SELECT zoom_level AS zoom, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y FROM tiles");
}

interface TilePageOptions {
  /** The last tile of the previous page. */
  after?: TileAddress;
  tileCount: number;
  /** Reads only the start of each tile or, when negative, only its end. */
  byteCount?: number;
}

/** Non-empty tiles in key order. Rejects on an oversized tile without reading it. */
export async function readTilePage(
  reader: SqlReader,
  { after, tileCount, byteCount = MAX_TILE_BYTES }: TilePageOptions,
): Promise<StoredTile[]> {
  const byteRange = byteCount < 0 ? [byteCount, -byteCount] : [1, byteCount];
  const rows = await reader.query<{ zoom: number; x: number; tmsRow: number; sizeBytes: number; data: Uint8Array }>(
    `SELECT zoom_level AS zoom, tile_column AS x, tile_row AS tmsRow, length(tile_data) AS sizeBytes,
       CASE WHEN length(tile_data) <= ${MAX_TILE_BYTES} THEN substr(CAST(tile_data AS BLOB), ?, ?) END AS data
     FROM tiles WHERE (${TILE_KEY}) > (?, ?, ?) AND ${IS_ON_GRID} AND length(tile_data) > 0
     ORDER BY ${TILE_KEY} LIMIT ?`,
    [...byteRange, ...(after ? getTileKey(after) : [-1, 0, 0]), tileCount],
  );
  for (const row of rows) assertTileSize(row.sizeBytes);
  return rows.map(({ zoom, x, tmsRow, data }) => ({ zoom, x, y: flipTileRow(tmsRow, zoom), data }));
}

/** Every non-empty tile in key order, one page at a time. */
export async function* streamTilePages(reader: SqlReader, options: TilePageOptions): AsyncIterable<StoredTile[]> {
  let page = await readTilePage(reader, options);
  while (page.length > 0) {
    yield page;
    page = await readTilePage(reader, { ...options, after: page.at(-1) });
  }
}

/** The extent of the tiles at each zoom, in ascending order. */
export function listZoomLevels(reader: SqlReader): Promise<(TileRange & { tileCount: number })[]> {
  return reader.query(
    `SELECT zoom_level AS zoom, count(*) AS tileCount, min(tile_column) AS minX, max(tile_column) AS maxX,
       (1 << zoom_level) - 1 - max(tile_row) AS minY, (1 << zoom_level) - 1 - min(tile_row) AS maxY
     FROM tiles WHERE ${IS_ON_GRID} GROUP BY zoom_level ORDER BY zoom_level`,
  );
}

export async function readTileCoverage(reader: SqlReader, zoom: number): Promise<TileCoverage> {
  async function readSpans(groupAxis: "x" | "y", spanAxis: "x" | "y"): Promise<Map<number, TileSpan>> {
    const rows = await reader.query<TileSpan & { groupIndex: number }>(
      `SELECT ${groupAxis} AS groupIndex, min(${spanAxis}) AS min, max(${spanAxis}) AS max
       FROM (
         SELECT tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y FROM tiles WHERE zoom_level = ? AND ${IS_ON_GRID}
       ) GROUP BY groupIndex`,
      [zoom],
    );
    return new Map(rows.map(({ groupIndex, ...span }) => [groupIndex, span]));
  }

  const [spansByRow, spansByColumn] = await Promise.all([readSpans("y", "x"), readSpans("x", "y")]);
  return { zoom, spansByRow, spansByColumn };
}
