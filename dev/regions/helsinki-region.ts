import { Asset } from "expo-asset";
import helsinkiAsset from "./helsinki.mbtiles";
import { createTileServer, TILE_JSON_PATH, type TileServer } from "./tile-server";

export const SAMPLE_TILE_ORIGIN = "https://tiles.test";
export const SAMPLE_TILE_SOURCE_URL = `${SAMPLE_TILE_ORIGIN}${TILE_JSON_PATH}`;

let tileServer: Promise<TileServer> | undefined;

/** For bundled code. Node reads the file through install-region-file.ts. */
export async function loadHelsinkiBytes(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(helsinkiAsset).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const serveHelsinkiTiles: TileServer = async (request) => {
  const handleRequest = await (tileServer ??= loadHelsinkiBytes().then(createTileServer));
  return handleRequest(request);
};
