import { noticeAtom } from "@/atoms/notice-atoms";
import { installedRegionsAtom, regionImportAtom } from "@/atoms/region-atoms";
import type { Region } from "@/domain/regions/region";
import type { PickedRegionFile } from "@/ports/region-file-store";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createPickedFile } from "./picked-file";

/** Chooses `file` in the picker, and resolves when the import has ended in any way. */
export function importPickedFile(app: SimulatedApp, file: PickedRegionFile): Promise<void> {
  app.adapters.regionFiles.nextPickedFile = file;
  return app.runtime.regions.importRegion();
}

/** Imports an MBTiles file as the user would, without leaving a snackbar. Rejects when the import fails. */
export async function installRegion(app: SimulatedApp, fileName: string, bytes: Uint8Array): Promise<Region> {
  const { store } = app.runtime;
  const notice = store.get(noticeAtom);
  await importPickedFile(app, createPickedFile(fileName, bytes));

  const failedImport = store.get(regionImportAtom);
  const region = store.get(installedRegionsAtom).at(-1);
  if (failedImport || !region) throw new Error(`import must succeed, received ${JSON.stringify(failedImport)}`);
  store.set(noticeAtom, notice);
  return region;
}
