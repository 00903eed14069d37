import pLimit from "p-limit";
import { noticeAtom } from "@/atoms/notice-atoms";
import { formatterAtom } from "@/atoms/settings-atoms";
import { type ExportFailure, type ImportResult, transferAtom } from "@/atoms/transfer-atoms";
import { BackupLimitError } from "@/domain/gpx/backup-limits";
import { i18n } from "@/i18n";
import type { ExportFile } from "@/ports/trace-file-store";
import { type Job, startJob } from "@/services/scheduler/job";
import type { ServiceContext } from "@/services/service-context";
import { isAbortError } from "@/utils/abort";
import { logError } from "@/utils/log-error";
import { describeBackupLimit } from "./describe-failures";
import { createExporter } from "./export-traces";
import { type GpxDependencies, importFiles, rollBackImport } from "./import-files";
import { createTransfer, type Transfer } from "./transfer";

const FILE_URL_PATTERN = /^(file|content):/;

/** No function rejects: progress, results and errors appear in `TransferDialog` or as notices. */
export interface GpxService {
  importPickedFiles: () => Promise<void>;
  exportTrace: (traceId: string) => Promise<void>;
  /** Shares a zip from which an import restores every trace and waypoint. */
  exportAll: () => Promise<void>;
  cancelTransfer: () => void;
  dismissResult: () => void;
}

function isEmptyResult({ traces, waypointCount, duplicateCount, failures }: ImportResult): boolean {
  return traces.length + waypointCount + duplicateCount + failures.length === 0;
}

function mergeResults(a: ImportResult, b: ImportResult): ImportResult {
  return {
    type: "importResult",
    traces: a.traces.concat(b.traces),
    waypointCount: a.waypointCount + b.waypointCount,
    duplicateCount: a.duplicateCount + b.duplicateCount,
    failures: a.failures.concat(b.failures),
  };
}

export function createGpxService(context: ServiceContext, dependencies: GpxDependencies): GpxService {
  const { store, device } = context;
  const { traceFiles, traces } = dependencies;
  // Transfers share one dialog and one staging table, and "Open with" can start one at any moment.
  const enqueue = pLimit(1);
  let activeJob: Job<unknown> | null = null;
  let isPickingOrExporting = false;

  function runTransfer<Result>(work: (transfer: Transfer) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      const job = startJob(device, (signal) => work(createTransfer(context, signal)));
      activeJob = job;
      try {
        return await job.completion;
      } finally {
        activeJob = null;
        if (store.get(transferAtom)?.type === "progress") store.set(transferAtom, null);
      }
    });
  }

  /** A double tap must not open a second picker or share sheet, which both platforms reject. */
  async function runUnlessBusy<Result>(work: () => Promise<Result>): Promise<Result | void> {
    if (isPickingOrExporting) return;
    isPickingOrExporting = true;
    const result = await work().catch(logError);
    isPickingOrExporting = false;
    return result;
  }

  async function importUrls(urls: string[]): Promise<void> {
    const importedTraces = await runTransfer(async (transfer) => {
      // "Open with" can start an import before the user has read the previous one's result.
      const previous = store.get(transferAtom);
      const result = await importFiles(context, dependencies, urls, transfer);
      const shownResult = previous?.type === "importResult" ? mergeResults(previous, result) : result;
      if (isEmptyResult(result)) store.set(noticeAtom, { message: i18n.t("gpx.importCancelled") });
      if (!isEmptyResult(shownResult)) store.set(transferAtom, shownResult);
      return result.traces;
    });
    // The result is already on screen while the summaries are built.
    await traces.registerTraces(importedTraces.map(({ id }) => id));
  }

  async function importPickedFiles(): Promise<void> {
    const urls = (await runUnlessBusy(traceFiles.pickFiles)) ?? [];
    if (urls.length > 0) await importUrls(urls).catch(logError);
  }

  function writeExport(traceId: string | null): Promise<ExportFile | null> {
    return runTransfer((transfer) => {
      const exporter = createExporter(context, traceFiles, transfer);
      return traceId === null ? exporter.exportBackup() : exporter.exportTrace(traceId);
    });
  }

  async function exportAndShare(traceId: string | null): Promise<void> {
    let step: ExportFailure["step"] = "write";
    try {
      const file = await writeExport(traceId);
      step = "share";
      if (file) await file.share();
      else store.set(noticeAtom, { message: i18n.t("gpx.nothingToExport") });
    } catch (error) {
      if (isAbortError(error)) return;
      const limitMessage =
        error instanceof BackupLimitError ? describeBackupLimit(store.get(formatterAtom), error) : undefined;
      if (!limitMessage) logError(error);
      store.set(transferAtom, { type: "exportFailure", step, traceId, limitMessage });
    }
  }

  // Queued rather than awaited, so that launch does not wait for them and the first transfer does.
  enqueue(() => rollBackImport(context, traces)).catch(logError);
  enqueue(traceFiles.deleteTemporaryFiles).catch(logError);
  device.subscribeToOpenedUrls((url) => {
    if (FILE_URL_PATTERN.test(url)) importUrls([url]).catch(logError);
  });

  return {
    importPickedFiles,
    exportTrace: (traceId) => runUnlessBusy(() => exportAndShare(traceId)),
    exportAll: () => runUnlessBusy(() => exportAndShare(null)),
    cancelTransfer: () => void activeJob?.abort(),
    dismissResult: () => store.set(transferAtom, null),
  };
}
