import { formatterAtom } from "@/atoms/settings-atoms";
import type { ImportFailure, ImportResult } from "@/atoms/transfer-atoms";
import { getBaseName, getUrlFileName } from "@/domain/gpx/file-names";
import { assertWithinLimit, BYTES_PER_GB, ImportError } from "@/domain/gpx/import-error";
import type { ImportFile, TraceFileStore } from "@/ports/trace-file-store";
import type { ServiceContext } from "@/services/service-context";
import type { TraceService } from "@/services/traces/trace-service";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import { discardUncommittedImport, hasUncommittedImport } from "@/storage/import-repository";
import { isAbortError } from "@/utils/abort";
import { logError } from "@/utils/log-error";
import { createLookahead } from "./count-content";
import { describeImportFailure } from "./describe-failures";
import { type ByteStream, createUnreadableError } from "./file-reader";
import { type GpxDocument, listDocuments } from "./gpx-documents";
import { createImportBatch, type ImportBatch } from "./import-batch";
import { importDocument } from "./import-document";
import type { Transfer } from "./transfer";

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
  const cause = error instanceof ImportError ? error : ({ code: "storage", value: "" } as const);
  return describeImportFailure(store.get(formatterAtom), fileName, cause);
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

  async function stageFile(file: ImportFile): Promise<ImportBatch> {
    fileName = file.name;
    const content = await listDocuments(file, transfer);
    const batch = createImportBatch(context, traces, transfer, content.waypointLimit);
    const countAhead = createLookahead(content, () => {
      transfer.showProgress("importing", file.name, null);
      return transfer.yieldOrAbort();
    });
    let readByteCount = 0;

    /** The code after `yield` runs once the slice has been staged. */
    async function* monitorDocument(document: GpxDocument): ByteStream {
      const documentName = getBaseName(document.path);
      fileName = documentName;
      for await (const slice of document.streamSlices()) {
        yield slice;
        readByteCount += slice.length;
        // The count may fail in any later entry.
        fileName = file.name;
        await countAhead({ ...batch.getCounts(), byteCount: readByteCount });
        fileName = documentName;
        transfer.showProgress("importing", fileName, readByteCount / content.byteCount);
        await transfer.yieldOrAbort();
      }
    }

    for (const document of content.documents) await importDocument(batch, document.path, monitorDocument(document));
    fileName = file.name;
    return batch;
  }

  async function importFile(url: string): Promise<void> {
    await rollBackImport(context, traces);
    const file = await openFile(url);
    const batch = await stageFile(file).finally(file.close);
    const content = await batch.commit();
    result.traces = result.traces.concat(content.traces);
    result.waypointCount += content.waypointCount;
    result.duplicateCount += content.duplicateCount;
  }

  async function discardFiles(unopenedUrls: string[]): Promise<void> {
    for (const url of unopenedUrls) traceFiles.discardUnopenedFile(url);
  }

  for (const [index, url] of urls.entries()) {
    fileName = getUrlFileName(url);
    transfer.showProgress("importing", fileName, null);
    try {
      await importFile(url);
    } catch (error) {
      if (isAbortError(error)) {
        await discardFiles(urls.slice(index + 1)).catch(logError);
        break;
      }
      result.failures.push(describeFailure(context, fileName, error));
    }
  }

  await rollBackImport(context, traces).catch(logError);
  if (result.waypointCount > 0) waypoints.emitChange();
  return result;
}
