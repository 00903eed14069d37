import { formatterAtom } from "@/atoms/settings-atoms";
import type { ImportFailure, ImportResult } from "@/atoms/transfer-atoms";
import { getBaseName, getUrlFileName } from "@/domain/gpx/file-names";
import { assertWithinLimit, BYTES_PER_GB, ImportError } from "@/domain/gpx/import-error";
import { isZip } from "@/domain/gpx/zip-directory";
import { i18n } from "@/i18n";
import type { ImportFile, TraceFileStore } from "@/ports/trace-file-store";
import type { ServiceContext } from "@/services/service-context";
import type { TraceService } from "@/services/traces/trace-service";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import { discardUncommittedImport, hasUncommittedImport } from "@/storage/import-repository";
import { AbortError } from "@/utils/abort";
import { logError } from "@/utils/log-error";
import { type ByteSink, createUnreadableError, forEachSlice, readRange, streamRange } from "./file-reader";
import { createImportBatch, type ImportBatch } from "./import-batch";
import { importDocument } from "./import-document";
import type { Transfer } from "./transfer";
import { listGpxEntries, streamZipEntry } from "./zip-reader";

/** Bytes that are parsed and measured between two yields. */
const SLICE_SIZE = 8 * 1024;

export interface GpxDependencies {
  traceFiles: TraceFileStore;
  traces: TraceService;
  waypoints: Pick<WaypointService, "emitChange">;
}

/** Removes what a cancelled, failed or interrupted import has written. */
export async function rollBackImport({ database }: ServiceContext, traces: TraceService): Promise<void> {
  if (!(await hasUncommittedImport(database))) return;
  await database.runTransaction(discardUncommittedImport);
  void traces.purgeRemovedPoints();
}

function describeFailure({ store }: ServiceContext, fileName: string, error: unknown): ImportFailure {
  // Every fault of the file itself is an ImportError, which leaves only the database.
  if (!(error instanceof ImportError)) logError(error);
  const { code, value } = error instanceof ImportError ? error : ({ code: "storage", value: "" } as const);
  const valueText = typeof value === "number" ? store.get(formatterAtom).formatNumber(value) : value;
  return { fileName, code, message: i18n.t(`gpx.importErrors.${code}`, { value: valueText }) };
}

/** Imports each file completely or not at all. A file that fails does not stop the others; cancelling does. */
export async function importFiles(
  context: ServiceContext,
  { traceFiles, traces, waypoints }: GpxDependencies,
  urls: string[],
  transfer: Transfer,
): Promise<ImportResult> {
  const result: ImportResult = { type: "importResult", traces: [], waypointCount: 0, duplicateCount: 0, failures: [] };
  /** What progress and failures refer to: the picked file, or an entry in it. */
  let fileName = "";

  async function openFile(url: string): Promise<ImportFile> {
    try {
      assertWithinLimit("fileSizeGB", traceFiles.getByteCount(url) / BYTES_PER_GB);
      return await traceFiles.openFile(url);
    } catch (error) {
      traceFiles.discardUnopenedFile(url);
      throw error instanceof ImportError ? error : createUnreadableError(error);
    }
  }

  /** Returns a function that makes a sink report progress and yield after each slice. */
  function createProgressTracker(byteCount: number): (sink: ByteSink) => ByteSink {
    let readByteCount = 0;
    return (sink) => async (slice) => {
      await sink(slice);
      readByteCount += slice.length;
      transfer.showProgress("importing", fileName, readByteCount / byteCount);
      await transfer.yieldOrAbort();
    };
  }

  async function readGpxFile(file: ImportFile, batch: ImportBatch): Promise<void> {
    const trackProgress = createProgressTracker(file.byteCount);
    await importDocument(batch, file.name, (sink) =>
      streamRange(file, 0, file.byteCount, (bytes) => forEachSlice(bytes, SLICE_SIZE, trackProgress(sink))),
    );
  }

  async function readZipFile(file: ImportFile, batch: ImportBatch): Promise<void> {
    const { entries, unzippedByteCount } = await listGpxEntries(file, transfer);
    const trackProgress = createProgressTracker(unzippedByteCount);
    for (const entry of entries) {
      fileName = getBaseName(entry.path);
      await importDocument(batch, entry.path, (sink) => streamZipEntry(file, entry, SLICE_SIZE, trackProgress(sink)));
    }
    fileName = file.name;
  }

  async function stageFile(url: string): Promise<ImportBatch> {
    const file = await openFile(url);
    try {
      fileName = file.name;
      const isZipFile = isZip(await readRange(file, 0, 2));
      const batch = createImportBatch(context, traces, transfer, isZipFile ? "zipWaypointCount" : "waypointCount");
      const readFile = isZipFile ? readZipFile : readGpxFile;
      await readFile(file, batch);
      return batch;
    } finally {
      file.close();
    }
  }

  async function importFile(url: string): Promise<void> {
    await rollBackImport(context, traces);
    const batch = await stageFile(url);
    const content = await batch.commit();
    result.traces = result.traces.concat(content.traces);
    result.waypointCount += content.waypointCount;
    result.duplicateCount += content.duplicateCount;
  }

  for (const [index, url] of urls.entries()) {
    fileName = getUrlFileName(url);
    transfer.showProgress("importing", fileName, null);
    try {
      await importFile(url);
    } catch (error) {
      if (error instanceof AbortError) {
        for (const unopenedUrl of urls.slice(index + 1)) traceFiles.discardUnopenedFile(unopenedUrl);
        break;
      }
      result.failures.push(describeFailure(context, fileName, error));
    }
  }

  await rollBackImport(context, traces).catch(logError);
  if (result.waypointCount > 0) waypoints.emitChange();
  return result;
}
