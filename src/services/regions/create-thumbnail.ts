import { fromByteArray } from "base64-js";
import type { Region } from "@/domain/regions/region";
import { drawThumbnailTile, listThumbnailTiles, type RegionThumbnail } from "@/domain/regions/region-thumbnail";
import { detectTileEncoding, TILE_MEDIA_TYPES } from "@/domain/regions/tile-data";
import { verifyTile } from "@/domain/regions/verify-tile";
import type { Clock } from "@/ports/clock";
import { createYielder } from "@/services/scheduler/yielder";
import { readTileData } from "@/storage/mbtiles-repository";
import type { RegionDirectory } from "./region-directory";

/** Draws the middle of a region from its own tiles. A native map in each list row would cost far more. */
export async function createThumbnail(
  region: Region,
  directory: RegionDirectory,
  clock: Clock,
): Promise<RegionThumbnail> {
  const tileDatabase = await directory.getTileDatabase(region.id);
  const yieldIfDue = createYielder(clock);
  const thumbnail: RegionThumbnail = { paths: {}, images: [] };

  for (const { address, frame } of listThumbnailTiles(region)) {
    const data = await readTileData(tileDatabase, address);
    const encoding = data && detectTileEncoding(data);
    if (!data || !encoding) continue;

    const vectorTile = await verifyTile(data, region.format, yieldIfDue);
    if (vectorTile) {
      await drawThumbnailTile(thumbnail.paths, vectorTile, frame, yieldIfDue);
    } else {
      thumbnail.images.push({ ...frame, dataUri: `data:${TILE_MEDIA_TYPES[encoding]};base64,${fromByteArray(data)}` });
    }
  }
  return thumbnail;
}
