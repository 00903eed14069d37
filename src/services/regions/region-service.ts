import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Region, TileAddress } from "@/domain/regions/region";
import { getRegionFailure } from "@/domain/regions/region-error";
import type { RegionThumbnail } from "@/domain/regions/region-thumbnail";
import type { DownloadEstimate, DownloadPlan } from "@/domain/regions/region-transfer";
import type { TileSource, TileStatus } from "@/domain/regions/tile-source";
import { SERVER_FAILURES, type ServerTestResult } from "@/domain/settings/server-url";
import type { RegionFileStore } from "@/ports/region-file-store";
import type { SqlReader } from "@/ports/sql-database";
import type { ServiceContext } from "@/services/service-context";
import { readTileData } from "@/storage/mbtiles-repository";
import { logError } from "@/utils/log-error";
import { createCoverageLoader } from "./coverage-loader";
import { createThumbnail } from "./create-thumbnail";
import { estimateDownload } from "./estimate-download";
import { createRegionCatalog } from "./region-catalog";
import { createRegionDirectory } from "./region-directory";
import { createRegionDownloader } from "./region-downloader";
import { createRegionImporter } from "./region-importer";
import { createTileClient, INTERACTIVE_POLICY } from "./tile-client";

export interface RegionService {
  /** The tile's bytes, which may be gzipped. Null when the region has no such tile or has been deleted. */
  readStoredTile: (region: Region, address: TileAddress) => Promise<Uint8Array | null>;
  /** The absolute path of the region's MBTiles file, without a URL scheme. */
  getFilePath: (region: Region) => string;
  getPlaceIndex: (regionId: string) => Promise<SqlReader>;
  getThumbnail: (region: Region) => Promise<RegionThumbnail>;
  /** Fills `tileCoveragesAtom`, reading each region once. Maps call it, so a launch in the background reads nothing. */
  loadCoverages: () => Promise<void>;
  /** Updates `availableStorageBytesAtom`, which other apps change too. */
  measureStorage: () => void;
  renameRegion: (regionId: string, name: string) => Promise<void>;
  /** Also cancels and discards a download. */
  deleteRegion: (regionId: string) => Promise<void>;

  /** Opens the file picker, and resolves when the import has ended. `regionImportAtom` has its progress or failure. */
  importRegion: () => Promise<void>;
  /** Also dismisses a failed import. */
  cancelImport: () => Promise<void>;

  /** Rejects when `tileSourceUrl` does not answer with usable TileJSON. */
  loadTileSource: (tileSourceUrl: string) => Promise<TileSource>;
  fetchTileStatus: (tileUrl: string) => Promise<TileStatus>;
  testTileSource: (tileSourceUrl: string) => Promise<ServerTestResult>;
  estimateDownload: (visibleBounds: Bounds, signal: AbortSignal) => Promise<DownloadEstimate>;
  /** Resolves to the region's id once the download has begun. `regionDownloadsAtom` has its progress or failure. */
  startDownload: (plan: DownloadPlan, name: string) => Promise<string>;
  pauseDownload: (regionId: string) => Promise<void>;
  /** Resolves when the download has completed or paused again. */
  resumeDownload: (regionId: string) => Promise<void>;
}

export async function createRegionService(
  context: ServiceContext,
  { regionFiles }: { regionFiles: RegionFileStore },
): Promise<RegionService> {
  const { store, clock } = context;
  const directory = createRegionDirectory(regionFiles);
  const catalog = createRegionCatalog(context, directory);
  const tileClient = createTileClient(context);
  const importer = createRegionImporter(context, { regionFiles, directory, catalog });
  const downloader = createRegionDownloader(context, { tileClient, directory, catalog });
  const thumbnails = new Map<string, RegionThumbnail>();
  await catalog.loadRegions().catch(logError);

  async function readStoredTile(region: Region, address: TileAddress): Promise<Uint8Array | null> {
    // Opening a deleted region's file would create it again.
    if (!store.get(installedRegionsAtom).some(({ id }) => id === region.id)) return null;
    return readTileData(await directory.getTileDatabase(region.id), address);
  }

  function loadTileSource(tileSourceUrl: string): Promise<TileSource> {
    return tileClient.fetchTileSource(tileSourceUrl, INTERACTIVE_POLICY, new AbortController().signal);
  }

  return {
    ...importer,
    ...downloader,
    ...createCoverageLoader(context, directory),
    readStoredTile,
    loadTileSource,
    renameRegion: catalog.renameRegion,
    getPlaceIndex: directory.getPlaceIndex,
    measureStorage: catalog.measureStorage,
    getFilePath: (region) => regionFiles.getPath(region.fileName),

    fetchTileStatus: (tileUrl) =>
      tileClient.fetchBody(tileUrl, INTERACTIVE_POLICY, new AbortController().signal).then(
        (body) => (body ? "served" : "empty"),
        () => "failed",
      ),

    async getThumbnail(region) {
      const thumbnail = thumbnails.get(region.id) ?? (await createThumbnail(region, directory, clock));
      thumbnails.set(region.id, thumbnail);
      return thumbnail;
    },

    async deleteRegion(regionId) {
      await downloader.pauseDownload(regionId);
      await catalog.deleteRegion(regionId);
      thumbnails.delete(regionId);
    },

    testTileSource: (tileSourceUrl) =>
      loadTileSource(tileSourceUrl).then(
        () => "ok",
        (error: unknown) => SERVER_FAILURES.find((failure) => failure === getRegionFailure(error)) ?? "unexpectedReply",
      ),

    async estimateDownload(visibleBounds, signal) {
      try {
        const { tileSourceUrl } = store.get(settingsAtom);
        const availableBytes = directory.getAvailableBytes();
        return await estimateDownload(visibleBounds, { clock, tileClient, tileSourceUrl, availableBytes, signal });
      } catch (error) {
        return { status: "failed", failure: getRegionFailure(error) };
      }
    },
  };
}
