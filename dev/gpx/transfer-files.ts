import { type ImportResult, transferAtom } from "@/atoms/transfer-atoms";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { SharedFile } from "./fake-trace-file-store";
import { createGpx, createWaypointGridElements } from "./sample-gpx";

/** File contents by name. */
type Files = Record<string, string | Uint8Array>;

/** Chooses what the file picker returns next. */
export function selectFiles({ adapters: { traceFiles } }: SimulatedApp, files: Files): void {
  traceFiles.pickedUrls = Object.entries(files).map(([name, content]) => traceFiles.addFile(name, content));
}

export async function importFiles(app: SimulatedApp, files: Files): Promise<ImportResult> {
  app.runtime.gpx.dismissResult();
  selectFiles(app, files);
  await app.runtime.gpx.importPickedFiles();
  const result = app.runtime.store.get(transferAtom);
  if (result?.type !== "importResult") throw new Error(`expected an importResult, received ${JSON.stringify(result)}`);
  return result;
}

export function importWaypointGrid(app: SimulatedApp, waypointCount: number): Promise<ImportResult> {
  return importFiles(app, { "huts.gpx": createGpx(createWaypointGridElements(waypointCount)) });
}

function takeSharedFile(app: SimulatedApp): SharedFile {
  const file = app.adapters.traceFiles.sharedFiles.pop();
  if (!file) throw new Error("the export shared no file");
  return file;
}

export async function exportTrace(app: SimulatedApp, traceId: string): Promise<SharedFile> {
  await app.runtime.gpx.exportTrace(traceId);
  return takeSharedFile(app);
}

export async function exportBackup(app: SimulatedApp): Promise<SharedFile> {
  await app.runtime.gpx.exportAll();
  return takeSharedFile(app);
}
