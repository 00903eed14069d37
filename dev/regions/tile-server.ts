import { strToU8 } from "fflate";
import { listDeclaredLayerNames } from "@/domain/regions/mbtiles-metadata";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import { detectTileEncoding, TILE_MEDIA_TYPES } from "@/domain/regions/tile-data";
import type { HttpResponse } from "@/ports/network";
import { listZoomLevels, readMetadata, readTileData } from "@/storage/mbtiles-repository";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";
import { decompressTile } from "./decompress-tile";

export const TILE_JSON_PATH = "/tiles.json";
const TILE_PATH_PATTERN = /^\/(\d+)\/(\d+)\/(\d+)$/;

export type TileServer = (request: { url: string }) => Promise<HttpResponse & { mediaType?: string }>;

/** Answers TileJSON and tile requests from an MBTiles file, on the simulated network or behind `region:serve`. */
export async function createTileServer(mbtilesBytes: Uint8Array): Promise<TileServer> {
  const database = await openSqlJsDatabase(mbtilesBytes);
  const metadata = await readMetadata(database);
  const zoomLevels = await listZoomLevels(database);

  function createTileJson(origin: string) {
    return {
      tilejson: "3.0.0",
      tiles: [`${origin}/{z}/{x}/{y}`],
      name: metadata.name,
      format: metadata.format,
      attribution: metadata.attribution,
      bounds: metadata.bounds?.split(",").map(Number),
      minzoom: zoomLevels[0]?.zoom,
      maxzoom: zoomLevels.at(-1)?.zoom,
      [ROUTING_PROFILE.metadataKey]: metadata[ROUTING_PROFILE.metadataKey],
      ...(metadata.format === "pbf" && {
        vector_layers: listDeclaredLayerNames(metadata).map((id) => ({ id, fields: {} })),
      }),
    };
  }

  return async ({ url }) => {
    const { origin, pathname } = new URL(url);
    if (pathname === TILE_JSON_PATH) {
      return { status: 200, mediaType: "application/json", body: strToU8(JSON.stringify(createTileJson(origin))) };
    }
    const match = TILE_PATH_PATTERN.exec(pathname);
    if (!match) return { status: 404, body: new Uint8Array() };

    const data = await readTileData(database, { zoom: Number(match[1]), x: Number(match[2]), y: Number(match[3]) });
    const encoding = data && detectTileEncoding(data);
    if (!data || !encoding) return { status: 204, body: new Uint8Array() };
    return { status: 200, mediaType: TILE_MEDIA_TYPES[encoding], body: decompressTile(data) };
  };
}
