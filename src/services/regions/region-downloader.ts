import { sum } from "d3-array";
import uuid from "react-native-uuid";
import { noticeAtom } from "@/atoms/notice-atoms";
import { regionDownloadsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { canSupplyRegion } from "@/domain/regions/download-area";
import { createMetadata, DOWNLOAD_METADATA_KEY } from "@/domain/regions/mbtiles-metadata";
import type { RegionDescription, TileAddress } from "@/domain/regions/region";
import { getRegionFailure, isFixableInSettings, RegionError } from "@/domain/regions/region-error";
import type { DownloadPlan, DownloadProgress } from "@/domain/regions/region-transfer";
import { listTiles } from "@/domain/regions/tile-pyramid";
import type { TileSource } from "@/domain/regions/tile-source";
import { parseName } from "@/domain/text/name";
import { i18n } from "@/i18n";
import { type Job, startJob } from "@/services/scheduler/job";
import type { ServiceContext } from "@/services/service-context";
import {
  createTileTable,
  hasMetadata,
  listStoredAddresses,
  replaceMetadata,
  saveTiles,
} from "@/storage/mbtiles-repository";
import { logError } from "@/utils/log-error";
import type { RegionCatalog } from "./region-catalog";
import type { RegionDirectory } from "./region-directory";
import { scanTiles, summarizeTiles } from "./scan-tiles";
import { DOWNLOAD_POLICY, type TileClient } from "./tile-client";

/** Progress is committed after each batch, so an interruption loses at most this many tiles. */
const TILES_PER_BATCH = 32;
/** Some servers put a new token in every TileJSON. Once this many passes have saved no tile, the rest are empty. */
const MAX_EMPTY_PASS_COUNT = 2;

interface Dependencies {
  tileClient: TileClient;
  directory: RegionDirectory;
  catalog: RegionCatalog;
}

function formatAddress({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

export function createRegionDownloader(
  { store, clock, device }: ServiceContext,
  { tileClient, directory, catalog }: Dependencies,
) {
  const jobs = new Map<string, Job>();

  function findDownload(regionId: string): DownloadProgress | undefined {
    return store.get(regionDownloadsAtom).find(({ region }) => region.id === regionId);
  }

  async function fetchUnchangedSource(download: DownloadProgress, signal: AbortSignal): Promise<TileSource> {
    const source = await tileClient.fetchTileSource(download.tileSourceUrl, DOWNLOAD_POLICY, signal);
    if (!canSupplyRegion(source, download.region)) {
      throw new RegionError("sourceChanged", `the tile source no longer supplies region ${download.region.id}`);
    }
    return source;
  }

  /** Requests each tile that is not stored, including those that an earlier pass found empty. */
  async function runDownloadPass(download: DownloadProgress, signal: AbortSignal) {
    let source = await fetchUnchangedSource(download, signal);
    const urlTemplates = new Set([source.urlTemplate]);
    const tileDatabase = await directory.getTileDatabase(download.region.id);
    await tileDatabase.runTransaction(createTileTable);
    const storedKeys = new Set((await listStoredAddresses(tileDatabase)).map(formatAddress));
    const addresses = listTiles(download.region).filter((address) => !storedKeys.has(formatAddress(address)));
    let savedTileCount = 0;

    for (let index = 0; index < addresses.length; index += TILES_PER_BATCH) {
      const batch = addresses.slice(index, index + TILES_PER_BATCH);
      const tiles = await tileClient.fetchTiles(source, batch, DOWNLOAD_POLICY, signal);
      // A missing tile is an empty one only if the server still has the map, at the same URL.
      if (tiles.length < batch.length) source = await fetchUnchangedSource(download, signal);
      urlTemplates.add(source.urlTemplate);

      directory.assertStorageAvailable(sum(tiles, (tile) => tile.data.length));
      await tileDatabase.runTransaction((transaction) => saveTiles(transaction, tiles));
      await catalog.saveProgress({ ...download, completedTileCount: storedKeys.size + index + batch.length });
      savedTileCount += tiles.length;
    }
    return { savedTileCount, hasTileUrlChanged: urlTemplates.size > 1 };
  }

  async function downloadTiles(download: DownloadProgress, signal: AbortSignal): Promise<void> {
    let emptyPassCount = 0;
    while (emptyPassCount < MAX_EMPTY_PASS_COUNT) {
      const { savedTileCount, hasTileUrlChanged } = await runDownloadPass(download, signal);
      if (!hasTileUrlChanged) return;
      if (savedTileCount === 0) emptyPassCount += 1;
    }
  }

  /** Continues from the source in Settings if it has the same map, as after a corrected key. Otherwise rejects. */
  async function retryWithConfiguredSource(regionId: string, error: unknown, signal: AbortSignal): Promise<void> {
    const download = findDownload(regionId);
    const { tileSourceUrl } = store.get(settingsAtom);
    const failure = getRegionFailure(error);
    const canBeWrongAddress = failure === "unreachable" || isFixableInSettings(failure);
    if (!download || !canBeWrongAddress) throw error;
    if (tileSourceUrl === "" || tileSourceUrl === download.tileSourceUrl) throw error;
    const source = await tileClient.fetchTileSource(tileSourceUrl, DOWNLOAD_POLICY, signal);
    const { region } = download;
    // One provider's raster styles, such as topographic and satellite, differ only in their path.
    const hasSameStyle =
      region.format === "vector" || tileSourceUrl.split("?")[0] === download.tileSourceUrl.split("?")[0];
    if (!canSupplyRegion(source, region) || source.attribution !== region.attribution || !hasSameStyle) throw error;
    await downloadTiles({ ...download, tileSourceUrl }, signal);
  }

  /** The metadata is written after the last tile, so a download that has it needs no connection. */
  async function completeTileFile(download: DownloadProgress, signal: AbortSignal): Promise<void> {
    const { region } = download;
    const tileDatabase = await directory.getTileDatabase(region.id);
    if (await hasMetadata(tileDatabase)) return;
    await downloadTiles(download, signal).catch((error) => retryWithConfiguredSource(region.id, error, signal));
    const { encoding } = await summarizeTiles(tileDatabase);
    const metadata = { ...createMetadata(region, encoding), [DOWNLOAD_METADATA_KEY]: "1" };
    await tileDatabase.runTransaction((transaction) => replaceMetadata(transaction, metadata));
  }

  async function installRegion(region: RegionDescription, signal: AbortSignal): Promise<void> {
    await scanTiles(region.id, { clock, directory, signal });
    await catalog.addCompleteRegion(region);
    store.set(noticeAtom, { message: i18n.t("regions.installed", { name: region.name }) });
  }

  async function runDownload(download: DownloadProgress, signal: AbortSignal): Promise<void> {
    const { region } = download;
    try {
      catalog.updateDownload(region.id, { status: "downloading", failure: null });
      await completeTileFile(download, signal);
      catalog.updateDownload(region.id, { status: "indexing" });
      await installRegion(region, signal);
    } catch (error) {
      const failure = signal.aborted ? null : getRegionFailure(error);
      if (failure === "fileAccess") logError(error);
      catalog.updateDownload(region.id, { status: "paused", failure });
      if (failure) store.set(noticeAtom, { message: i18n.t("regions.download.stopped", { name: region.name }) });
    } finally {
      jobs.delete(region.id);
    }
  }

  async function resumeDownload(regionId: string): Promise<void> {
    const download = findDownload(regionId);
    if (!download) return;
    const job = jobs.get(regionId) ?? startJob(device, (signal) => runDownload(download, signal));
    jobs.set(regionId, job);
    await job.completion;
  }

  async function startDownload({ region, tileSourceUrl }: DownloadPlan, name: string): Promise<string> {
    const id = uuid.v4();
    await catalog.addDownload({
      region: { ...region, id, name: parseName(name) },
      tileSourceUrl,
      completedTileCount: 0,
    });
    void resumeDownload(id);
    return id;
  }

  async function pauseDownload(regionId: string): Promise<void> {
    await jobs.get(regionId)?.abort();
  }

  return { startDownload, pauseDownload, resumeDownload };
}
