import { loadHelsinkiBytes } from "./helsinki-asset";
import { createTileServer, TILE_JSON_PATH, type TileServer } from "./tile-server";

export const SAMPLE_TILE_ORIGIN = "https://tiles.test";
export const SAMPLE_TILE_SOURCE_URL = `${SAMPLE_TILE_ORIGIN}${TILE_JSON_PATH}`;

let tileServer: Promise<TileServer> | undefined;

export const serveHelsinkiTiles: TileServer = async (request) => {
  const handleRequest = await (tileServer ??= loadHelsinkiBytes().then(createTileServer));
  return handleRequest(request);
};
