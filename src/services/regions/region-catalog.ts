import { availableStorageBytesAtom, installedRegionsAtom, regionDownloadsAtom } from "@/atoms/region-atoms";
import { getRegionFileNames, type Region, type RegionDescription } from "@/domain/regions/region";
import type { DownloadProgress, RegionDownload } from "@/domain/regions/region-transfer";
import { parseName } from "@/domain/text/name";
import type { ServiceContext } from "@/services/service-context";
import {
  deleteRegionRow,
  insertRegion,
  listCompleteRegions,
  listDownloads,
  saveDownloadProgress,
  updateRegionName,
} from "@/storage/region-repository";
import { logError } from "@/utils/log-error";
import type { RegionDirectory } from "./region-directory";

export type RegionCatalog = ReturnType<typeof createRegionCatalog>;

/** Keeps the region tables and atoms in step. A region exists only while it has both its row and its files. */
export function createRegionCatalog({ store, database }: ServiceContext, directory: RegionDirectory) {
  function createRegion(description: RegionDescription): Region {
    const { id } = description;
    return { ...description, fileName: getRegionFileNames(id).tiles, sizeBytes: directory.getSizeBytes(id) };
  }

  function createPausedDownload(progress: DownloadProgress): RegionDownload {
    return { ...progress, status: "paused", failure: null, sizeBytes: directory.getSizeBytes(progress.region.id) };
  }

  function measureStorage(): void {
    store.set(availableStorageBytesAtom, directory.getAvailableBytes());
  }

  function updateDownload(regionId: string, changes: Partial<RegionDownload>): void {
    store.set(regionDownloadsAtom, (downloads) =>
      downloads.map((download) => (download.region.id === regionId ? { ...download, ...changes } : download)),
    );
  }

  function removeDownload(regionId: string): void {
    store.set(regionDownloadsAtom, (downloads) => downloads.filter((download) => download.region.id !== regionId));
  }

  /** Never rejects: a row that cannot be deleted now is deleted at the next launch. */
  function deleteRow(regionId: string): Promise<void> {
    return database.runTransaction((transaction) => deleteRegionRow(transaction, regionId)).catch(logError);
  }

  /** The files go first, because on a full disk the database cannot commit until they have. */
  async function deleteRegion(regionId: string): Promise<void> {
    store.set(installedRegionsAtom, (regions) => regions.filter((region) => region.id !== regionId));
    removeDownload(regionId);
    await directory.deleteFiles(regionId);
    await deleteRow(regionId);
    measureStorage();
  }

  async function loadRegions(): Promise<void> {
    const fileNames = new Set(directory.listFileNames());
    const regions: Region[] = [];
    for (const description of await listCompleteRegions(database)) {
      const hasFiles = Object.values(getRegionFileNames(description.id)).every((name) => fileNames.has(name));
      // A row outlives its files when the process dies during a deletion.
      if (hasFiles) regions.push(createRegion(description));
      else await deleteRow(description.id);
    }
    const downloads = (await listDownloads(database))
      .map(createPausedDownload)
      .map((download) =>
        fileNames.has(getRegionFileNames(download.region.id).tiles) ? download : { ...download, completedTileCount: 0 },
      );
    store.set(installedRegionsAtom, regions);
    store.set(regionDownloadsAtom, downloads);
    directory.deleteOrphanedFiles([...regions, ...downloads.map(({ region }) => region)].map(({ id }) => id));
  }

  async function addCompleteRegion(description: RegionDescription): Promise<Region> {
    const region = createRegion(description);
    await database.runTransaction(async (transaction) => {
      await deleteRegionRow(transaction, region.id);
      await insertRegion(transaction, region);
    });
    store.set(installedRegionsAtom, (regions) => [...regions, region]);
    removeDownload(region.id);
    measureStorage();
    return region;
  }

  async function renameRegion(regionId: string, text: string): Promise<void> {
    const name = parseName(text);
    await database.runTransaction((transaction) => updateRegionName(transaction, regionId, name));
    store.set(installedRegionsAtom, (regions) =>
      regions.map((region) => (region.id === regionId ? { ...region, name } : region)),
    );
  }

  async function addDownload(progress: DownloadProgress): Promise<void> {
    await database.runTransaction(async (transaction) => {
      await insertRegion(transaction, progress.region);
      await saveDownloadProgress(transaction, progress);
    });
    store.set(regionDownloadsAtom, (downloads) => [...downloads, createPausedDownload(progress)]);
  }

  async function saveProgress(progress: DownloadProgress): Promise<void> {
    const { region, tileSourceUrl, completedTileCount } = progress;
    await database.runTransaction((transaction) => saveDownloadProgress(transaction, progress));
    updateDownload(region.id, { tileSourceUrl, completedTileCount, sizeBytes: directory.getSizeBytes(region.id) });
    measureStorage();
  }

  return {
    loadRegions,
    measureStorage,
    addCompleteRegion,
    renameRegion,
    deleteRegion,
    addDownload,
    saveProgress,
    updateDownload,
  };
}
