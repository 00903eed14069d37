import { sum } from "d3-array";
import { extractPlaces } from "@/domain/places/extract-places";
import type { IndexedPlace } from "@/domain/places/place";
import { assertSupportedLayers, type TilesetSummary } from "@/domain/regions/mbtiles-metadata";
import { RegionError } from "@/domain/regions/region-error";
import { MAX_TILE_BYTES } from "@/domain/regions/region-limits";
import { detectTileEncoding, getRegionFormat, TILE_SIGNATURE_BYTES } from "@/domain/regions/tile-data";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import { verifyTile } from "@/domain/regions/verify-tile";
import type { Clock } from "@/ports/clock";
import { createYielder } from "@/services/scheduler/yielder";
import type { Database } from "@/storage/database";
import { listZoomLevels, readTileData, readTilePage, streamTilePages } from "@/storage/mbtiles-repository";
import { createPlaceIndex, insertPlaces } from "@/storage/place-index-repository";
import { clamp } from "@/utils/clamp";
import { isGzip } from "@/utils/gzip";
import type { RegionDirectory } from "./region-directory";

/** OpenMapTiles has every name at this zoom. */
const INDEXED_ZOOM = 14;
const PLACES_PER_TRANSACTION = 10_000;
const INDEX_BYTES_PER_PLACE = 120;

/** A damaged image only leaves a gap in the map, so its signature is all that needs checking. */
const PAGE_SIZES = { vector: { tileCount: 16 }, raster: { tileCount: 256, byteCount: TILE_SIGNATURE_BYTES } };
/** A gzip stream ends with its decompressed size, in 4 bytes. */
const SIZE_FIELD_PAGE = { tileCount: 256, byteCount: -4 };

interface ScanOptions {
  clock: Clock;
  directory: RegionDirectory;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export async function summarizeTiles(
  tiles: Database,
): Promise<TilesetSummary & { tileCount: number; isCompressed: boolean }> {
  const [firstTile] = await readTilePage(tiles, { tileCount: 1, byteCount: TILE_SIGNATURE_BYTES });
  const zoomLevels = await listZoomLevels(tiles);
  const lastLevel = zoomLevels.at(-1);
  if (!firstTile || !lastLevel) throw new RegionError("noTiles", "tiles must have at least one non-empty row");

  const encoding = detectTileEncoding(firstTile.data);
  if (!encoding) {
    throw new RegionError("unsupportedFormat", `tile_data has the unknown signature ${firstTile.data.join()}`);
  }
  return {
    encoding,
    bounds: getRangeBounds(lastLevel),
    minZoom: firstTile.zoom,
    maxZoom: lastLevel.zoom,
    tileCount: sum(zoomLevels, (level) => level.tileCount),
    isCompressed: isGzip(firstTile.data),
  };
}

function decodeLittleEndian(bytes: Uint8Array): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

function rejectAsDamaged(error: unknown): never {
  throw new RegionError("damaged", String(error));
}

/** Verifies every tile of a region and builds its place index, holding only one page of tiles in memory. */
export async function scanTiles(
  regionId: string,
  { clock, directory, signal, onProgress }: ScanOptions,
): Promise<TilesetSummary> {
  const tiles = await directory.getTileDatabase(regionId);
  const summary = await summarizeTiles(tiles);
  const format = getRegionFormat(summary.encoding);
  const indexedZoom = clamp(INDEXED_ZOOM, summary.minZoom, summary.maxZoom);
  const placeIndex = await directory.getPlaceIndex(regionId);
  await placeIndex.runTransaction(createPlaceIndex);

  const yieldIfDue = createYielder(clock);
  const layerNames = new Set<string>();
  let unsavedPlaces: IndexedPlace[] = [];
  let scannedTileCount = 0;

  async function savePlaces(): Promise<void> {
    directory.assertStorageAvailable(unsavedPlaces.length * INDEX_BYTES_PER_PLACE);
    await placeIndex.runTransaction((transaction) => insertPlaces(transaction, unsavedPlaces));
    unsavedPlaces = [];
  }

  /** Takes seconds where decompressing every tile takes minutes. Reading a page checks its tiles' stored sizes. */
  async function assertTileSizes(): Promise<void> {
    for await (const page of streamTilePages(tiles, SIZE_FIELD_PAGE)) {
      signal.throwIfAborted();
      const candidateTile = summary.isCompressed && page.find(({ data }) => decodeLittleEndian(data) > MAX_TILE_BYTES);
      const data = candidateTile && (await readTileData(tiles, candidateTile));
      // A truncated tile can end in any bytes, so only decompressing it tells which failure to report.
      if (data) await verifyTile(data, format, yieldIfDue);
    }
  }

  if (format === "vector") await assertTileSizes();
  for await (const page of streamTilePages(tiles, PAGE_SIZES[format])) {
    for (const { data, ...address } of page) {
      signal.throwIfAborted();
      const tile = await verifyTile(data, format, yieldIfDue);
      for (const layerName of Object.keys(tile?.layers ?? {})) layerNames.add(layerName);
      if (tile && address.zoom === indexedZoom) {
        const places = await extractPlaces(tile, address, yieldIfDue).catch(rejectAsDamaged);
        for (const place of places) unsavedPlaces.push(place);
      }
      if (unsavedPlaces.length >= PLACES_PER_TRANSACTION) await savePlaces();
    }
    scannedTileCount += page.length;
    onProgress?.(scannedTileCount / summary.tileCount);
    await clock.yieldToEventLoop();
  }

  signal.throwIfAborted();
  if (format === "vector") assertSupportedLayers([...layerNames]);
  await savePlaces();
  return summary;
}
