import uuid from "react-native-uuid";
import { noticeAtom } from "@/atoms/notice-atoms";
import { regionImportAtom } from "@/atoms/region-atoms";
import {
  assertSupportedLayers,
  createMetadata,
  describeTileset,
  listDeclaredLayerNames,
} from "@/domain/regions/mbtiles-metadata";
import { getRegionFileNames, type RegionDescription } from "@/domain/regions/region";
import { getRegionFailure, RegionError } from "@/domain/regions/region-error";
import { MAX_REGION_FILE_BYTES } from "@/domain/regions/region-limits";
import { assertSqliteHeader, SQLITE_HEADER_BYTES } from "@/domain/regions/sqlite-header";
import { i18n } from "@/i18n";
import type { PickedRegionFile, RegionFileStore } from "@/ports/region-file-store";
import { type Job, startJob } from "@/services/scheduler/job";
import type { ServiceContext } from "@/services/service-context";
import { prepareImportedSchema, readMetadata, replaceMetadata } from "@/storage/mbtiles-repository";
import { logError } from "@/utils/log-error";
import { getWholePercent } from "@/utils/round";
import type { RegionCatalog } from "./region-catalog";
import type { RegionDirectory } from "./region-directory";
import { scanTiles } from "./scan-tiles";

const COPY_CHUNK_BYTES = 4_000_000;

interface Dependencies {
  regionFiles: RegionFileStore;
  directory: RegionDirectory;
  catalog: RegionCatalog;
}

export function createRegionImporter(
  { store, clock, device }: ServiceContext,
  { regionFiles, directory, catalog }: Dependencies,
) {
  let job: Job | null = null;

  function reportProgress(status: "copying" | "checking", fileName: string, exactFraction: number): void {
    const fraction = getWholePercent(exactFraction) / 100;
    store.set(regionImportAtom, (previous) =>
      previous?.status === status && previous.fraction === fraction ? previous : { status, fileName, fraction },
    );
  }

  async function copyFile(file: PickedRegionFile, regionId: string, signal: AbortSignal): Promise<void> {
    const { name, sizeBytes } = file;
    reportProgress("copying", name, 0);
    let chunk = await file.readBytes(SQLITE_HEADER_BYTES);
    // A cloud provider may offer a file that it can only stream, which reads as empty.
    if (chunk.length === 0 && sizeBytes > 0) throw new RegionError("fileAccess", `file ${name} returned no bytes`);
    assertSqliteHeader(chunk, sizeBytes);
    if (sizeBytes > MAX_REGION_FILE_BYTES) {
      throw new RegionError(
        "fileTooLarge",
        `sizeBytes must be at most ${MAX_REGION_FILE_BYTES}, received ${sizeBytes}`,
      );
    }

    const storedFileName = getRegionFileNames(regionId).tiles;
    directory.assertStorageAvailable(file.moveToStore ? 0 : sizeBytes);
    if (file.moveToStore) return file.moveToStore(storedFileName);

    let copiedBytes = 0;
    while (chunk.length > 0) {
      signal.throwIfAborted();
      await regionFiles.appendBytes(storedFileName, chunk);
      copiedBytes += chunk.length;
      reportProgress("copying", name, copiedBytes / sizeBytes);
      chunk = await file.readBytes(COPY_CHUNK_BYTES);
    }
    if (copiedBytes < sizeBytes) {
      throw new RegionError("truncated", `copiedBytes must be ${sizeBytes}, received ${copiedBytes}`);
    }
  }

  async function verifyCopy(fileName: string, regionId: string, signal: AbortSignal): Promise<RegionDescription> {
    const onProgress = (fraction: number) => reportProgress("checking", fileName, fraction);
    onProgress(0);
    const tiles = await directory.getTileDatabase(regionId);
    await tiles.runTransaction(prepareImportedSchema);
    const metadata = await readMetadata(tiles);

    // The scan would find a wrong schema too, but only after reading the whole file.
    const layerNames = listDeclaredLayerNames(metadata);
    if (metadata.format === "pbf" && layerNames.length > 0) assertSupportedLayers(layerNames);

    const summary = await scanTiles(regionId, { clock, directory, signal, onProgress });
    const region = { id: regionId, ...describeTileset(fileName, metadata, summary) };
    await tiles.runTransaction((transaction) => replaceMetadata(transaction, createMetadata(region, summary.encoding)));
    return region;
  }

  async function pickAndImport(signal: AbortSignal): Promise<void> {
    const regionId = uuid.v4();
    let fileName = "";
    try {
      const file = await regionFiles.pickFile();
      if (!file) return;
      fileName = file.name;
      await copyFile(file, regionId, signal).finally(file.close);
      const { name } = await catalog.addCompleteRegion(await verifyCopy(fileName, regionId, signal));
      store.set(regionImportAtom, null);
      store.set(noticeAtom, { message: i18n.t("regions.installed", { name }) });
    } catch (error) {
      await directory.deleteFiles(regionId);
      const failure = signal.aborted ? null : getRegionFailure(error);
      if (failure === "fileAccess") logError(error);
      store.set(regionImportAtom, failure && { status: "failed", fileName, failure });
    }
  }

  return {
    importRegion: (): Promise<void> => {
      job ??= startJob(device, (signal) => pickAndImport(signal).finally(() => (job = null)));
      return job.completion;
    },
    cancelImport: async (): Promise<void> => {
      await job?.abort();
      store.set(regionImportAtom, null);
    },
  };
}
