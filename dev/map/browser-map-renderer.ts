import { strFromU8, unzipSync } from "fflate";
import { addProtocol } from "maplibre-gl";
import baseTilesAsset from "@/assets/map/base.mbtiles";
import styleResourcesAsset from "@/assets/map/style-resources.zip";
import type { MapAssets } from "@/domain/map/map-assets";
import type { Adapters } from "@/ports/adapters";
import type { MapRenderer } from "@/ports/map-renderer";
import type { Network } from "@/ports/network";
import type { SqlReader } from "@/ports/sql-database";
import { fetchAsset } from "@dev/browser/fetch-asset";
import { decompressTile } from "@dev/regions/decompress-tile";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";
import { BrowserMapView, NETWORK_URL_PREFIX } from "./browser-map-view";

const BASE_FILE_NAME = "base.mbtiles";
const ASSETS: MapAssets = { baseTilesUrl: `mbtiles:///${BASE_FILE_NAME}`, resourcesUrl: "bundled://resources/" };

/** A copy, because maplibre-gl transfers the buffer to its worker. */
function copyToBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function serveResources(files: Record<string, Uint8Array>): void {
  addProtocol("bundled", async ({ url, type }) => {
    const bytes = files[url.slice(ASSETS.resourcesUrl.length)];
    if (!bytes) throw new Error(`style-resources.zip has no entry for url ${url}`);
    return { data: type === "json" ? (JSON.parse(strFromU8(bytes)) as unknown) : copyToBuffer(bytes) };
  });
}

/** What MapLibre Native has built in. */
function serveMbtiles(openFile: (fileName: string) => Promise<SqlReader>): void {
  const databases: Record<string, Promise<SqlReader>> = {};
  addProtocol("mbtiles", async ({ url, type }) => {
    if (type === "json") return { data: { tiles: [`${url}?{z}/{x}/{y}`], scheme: "tms" } };

    const { pathname, search } = new URL(url);
    const fileName = decodeURI(pathname.slice(pathname.lastIndexOf("/") + 1));
    const database = await (databases[fileName] ??= openFile(fileName));
    const [tile] = await database.query<{ bytes: Uint8Array }>(
      "SELECT tile_data AS bytes FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
      search.slice(1).split("/").map(Number),
    );
    if (!tile) return { data: new ArrayBuffer(0) };
    return { data: copyToBuffer(decompressTile(tile.bytes)) };
  });
}

/** Tile requests go through the simulated network, so that its fake servers, offline switch and log apply. */
function serveTileSource(network: Network): void {
  addProtocol("network", async (request, { signal }) => {
    const url = request.url.slice(NETWORK_URL_PREFIX.length);
    const response = await network.sendRequest({ url, signal }).catch(() => null);
    return { data: response?.status === 200 ? copyToBuffer(response.body) : new ArrayBuffer(0) };
  });
}

export function createBrowserMapRenderer({
  regionFiles,
  network,
}: Pick<Adapters, "regionFiles" | "network">): MapRenderer {
  async function prepareAssets(): Promise<MapAssets> {
    const [baseTiles, styleResources] = await Promise.all([
      fetchAsset(baseTilesAsset),
      fetchAsset(styleResourcesAsset),
    ]);
    serveResources(unzipSync(styleResources));
    serveMbtiles((fileName) =>
      fileName === BASE_FILE_NAME ? openSqlJsDatabase(baseTiles) : regionFiles.openDatabase(fileName),
    );
    serveTileSource(network);
    return ASSETS;
  }

  return { MapView: BrowserMapView, isPressSupported: true, prepareAssets };
}
